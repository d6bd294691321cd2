import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { createRelationConcept } from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import { getRelationColor } from '@/content/relationColor';
import type { ComparedRelationGroup } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import type { ComparedSide } from '@/types/comparedCharts';
import { styles } from './CrossRelationRow.styles';

interface CrossRelationRowProps {
    group: ComparedRelationGroup;
    chartNames: Record<ComparedSide, string>;
}

/** A line from the first chart's characters to the second's, labelled with their relation. */
export default function CrossRelationRow({ group, chartNames }: CrossRelationRowProps) {
    const language = useLanguage();
    // The Concept Sheet works through one relation, which stands for its group.
    const [relation] = group.relations;
    const members = relation.members.map(({ chart, position }) => ({ chartName: chartNames[chart], position }));
    const concept = createRelationConcept({ ...relation, members });
    const stroke = <View style={[styles.stroke, { backgroundColor: getRelationColor(relation.kind) }]} />;

    function describeMembers(side: ComparedSide): string {
        const positions = group[side].flatMap((source) => source.positions);
        return `${chartNames[side]} ${positions.map((position) => getTermTitle(`pillar.${position}`, language)).join(', ')}`;
    }

    function renderMembers(side: ComparedSide) {
        return group[side].map(({ character, positions }) => (
            <View key={character} style={[styles.member, styles[side]]}>
                <AppText
                    variant="caption"
                    tone="secondary"
                    isDense
                    style={[styles.positions, side === 'first' && styles.rightAligned]}
                >
                    {positions.map((position) => getTermShortTitle(`pillar.${position}`, language)).join(', ')}
                </AppText>
                <CharacterText characters={[{ kind: relation.part, index: character }]} />
            </View>
        ));
    }

    return (
        <TermButton
            concept={concept}
            aria-label={`${getTermTitle(concept.key, language)}: ${describeMembers('first')}; ${describeMembers('second')}`}
            style={styles.row}
        >
            <View style={styles.members}>{renderMembers('first')}</View>
            {stroke}
            <View style={styles.label}>
                <AppText isDense>{getTermShortTitle(concept.key, language)}</AppText>
            </View>
            {stroke}
            <View style={styles.members}>{renderMembers('second')}</View>
        </TermButton>
    );
}
