import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { getColumnKey, isNatalLabel } from '@/content/chartColumns';
import { createRelationConcept } from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import type { Relation } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import type { ColumnLabel } from '@/types/chartColumn';
import { styles } from './PeriodRelation.styles';

interface PeriodRelationProps {
    relation: Relation<ColumnLabel>;
}

/** A relation's name, its characters and the natal pillars that it involves. */
export default function PeriodRelation({ relation }: PeriodRelationProps) {
    const language = useLanguage();
    const concept = createRelationConcept(relation);
    const title = getTermTitle(concept.key, language);
    const natalPillars = relation.members
        .filter(isNatalLabel)
        .map((position) => getTermShortTitle(getColumnKey(position), language))
        .join(', ');

    return (
        <TermButton concept={concept} aria-label={`${title}: ${natalPillars}`} style={styles.relation}>
            <AppText isDense style={styles.title}>
                {title}
            </AppText>
            <View style={styles.members}>
                <CharacterText characters={relation.characters.map((index) => ({ kind: relation.part, index }))} />
                <AppText variant="caption" tone="secondary" isDense>
                    {natalPillars}
                </AppText>
            </View>
        </TermButton>
    );
}
