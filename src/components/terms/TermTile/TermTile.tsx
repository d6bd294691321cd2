import { getCharacterKey } from '@/content/characters';
import { Sizes } from '@/Theme';
import TermButton from '../TermButton/TermButton';
import Tile, { type TileProps } from '../Tile/Tile';

/** A `Tile` that opens its stem's or branch's explanation. */
export default function TermTile({ kind, index, size }: TileProps) {
    return (
        <TermButton concept={{ key: getCharacterKey(kind, index) }} hitSlop={Math.max(0, Sizes.touchTarget - size) / 2}>
            <Tile kind={kind} index={index} size={size} />
        </TermButton>
    );
}
