import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import TermButton from '@/components/terms/TermButton/TermButton';
import { getColumnKey } from '@/content/chartColumns';
import { createRelationConcept } from '@/content/concepts';
import { getTermTitle } from '@/content/glossary';
import { getRelationColor } from '@/content/relationColor';
import type { Relation } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes, Sizes } from '@/Theme';
import type { ColumnLabel } from '@/types/chartColumn';
import CellText from '../CellText/CellText';
import { getSpanWidth, type LineLayout, NODE_WIDTH, type Span } from '../RelationLines/relationLayout';
import { styles } from './RelationLine.styles';

interface RelationLineProps {
    relation: Relation<ColumnLabel>;
    name: string;
    layout: LineLayout;
}

/** Repeats each member's character under its column, so the line reads without tracing it up to the tiles. */
export default function RelationLine({ relation, name, layout }: RelationLineProps) {
    const language = useLanguage();
    const { rowIndex, nodeCenters, label, bounds } = layout;
    const concept = createRelationConcept(relation);
    const memberTitles = relation.members.map((member) => getTermTitle(getColumnKey(member), language));
    const stroke = { left: Math.min(...nodeCenters), right: Math.max(...nodeCenters) };
    const toFrame = (span: Span) => ({ left: span.left - bounds.left, width: getSpanWidth(span) });

    return (
        <TermButton
            concept={concept}
            aria-label={`${getTermTitle(concept.key, language)}: ${memberTitles.join(', ')}`}
            style={[
                styles.line,
                { top: rowIndex * Sizes.denseTouchTarget, left: bounds.left, width: getSpanWidth(bounds) },
            ]}
        >
            <View style={[styles.stroke, { backgroundColor: getRelationColor(relation.kind) }, toFrame(stroke)]} />
            {nodeCenters.map((center, index) => (
                <View key={index} style={[styles.node, { left: center - NODE_WIDTH / 2 - bounds.left }]}>
                    <CharacterText
                        characters={[{ kind: relation.part, index: relation.characters[index] }]}
                        fontSize={FontSizes.body}
                    />
                </View>
            ))}
            <View style={[styles.label, toFrame(label)]}>
                <CellText variant="caption">{name}</CellText>
            </View>
        </TermButton>
    );
}
