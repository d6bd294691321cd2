import { useTranslation } from 'react-i18next';
import TermButton from '@/components/terms/TermButton/TermButton';
import Tile, { type TileProps } from '@/components/terms/Tile/Tile';
import { getCharacterElement, getCharacterKey } from '@/content/characters';
import { getTermTitle } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import { styles } from './ColumnTile.styles';

interface ColumnTileProps extends Omit<TileProps, 'caption'> {
    isDayStem?: boolean;
    isVoid?: boolean;
}

/** A tile that names its element, so that colour is not the only signal. */
export default function ColumnTile({ kind, index, size, isDayStem, isVoid }: ColumnTileProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const key = getCharacterKey(kind, index);
    const title = getTermTitle(key, language);
    // The Korean title is already the reading followed by the element, as in 경금.
    const caption = language === 'ko' ? title : getTermTitle(`element.${getCharacterElement(kind, index)}`, language);

    return (
        <TermButton
            concept={{ key }}
            aria-label={isVoid ? t('board.voidBranch', { branch: title }) : title}
            style={[styles.ring, isDayStem && styles.dayStemRing, isVoid && styles.voidRing]}
        >
            <Tile kind={kind} index={index} size={size} caption={caption} />
        </TermButton>
    );
}
