import TermButton from '@/components/terms/TermButton/TermButton';
import Tile from '@/components/terms/Tile/Tile';
import AppText from '@/components/ui/AppText/AppText';
import { getCharacterKey } from '@/content/characters';
import type { ClimateFactor } from '../climateFactors';
import { LABEL_SIZE } from '../planeLayout';
import { styles } from './PlaneLabel.styles';

interface PlaneLabelProps {
    title: string;
    /** `null` for the total. */
    character: ClimateFactor['character'];
}

export default function PlaneLabel({ title, character }: PlaneLabelProps) {
    const key = character ? getCharacterKey(character.kind, character.index) : 'basics.climateRelation';

    return (
        <TermButton concept={{ key }} aria-label={title} style={[styles.label, LABEL_SIZE, !character && styles.total]}>
            {character && <Tile {...character} size={LABEL_SIZE.height} />}
            <AppText variant="caption" isBold={!character} isDense numberOfLines={1} style={styles.title}>
                {title}
            </AppText>
        </TermButton>
    );
}
