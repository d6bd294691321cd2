import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { getTermTitle } from '@/content/glossary';
import type { Branch, PillarPosition } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import type { Concept } from '@/types/concept';
import { styles } from './BranchTargets.styles';

const TILE_SIZE = 32;

interface BranchTargetsProps {
    concept: Concept;
    branches: Branch[];
    /** The pillars that hold one of `branches`. */
    positions: PillarPosition[];
    /** Shown when `positions` is empty. */
    emptyText: string;
}

/** The branches that a rule looks for, and where they were found. */
export default function BranchTargets({ concept, branches, positions, emptyText }: BranchTargetsProps) {
    const { t } = useTranslation('dayPillar');
    const language = useLanguage();
    const pillarNames = positions.map((position) => getTermTitle(`pillar.${position}`, language).toLowerCase());

    return (
        <View role="group" aria-label={getTermTitle(concept.key, language)} style={styles.row}>
            <View style={styles.description}>
                <TermHeading concept={concept} />
                {positions.length > 0 ? (
                    <AppText>{t('targets.found', { pillars: pillarNames.join(', ') })}</AppText>
                ) : (
                    <AppText tone="secondary">{emptyText}</AppText>
                )}
            </View>
            {branches.map((branch) => (
                <TermTile key={branch} kind="branch" index={branch} size={TILE_SIZE} />
            ))}
        </View>
    );
}
