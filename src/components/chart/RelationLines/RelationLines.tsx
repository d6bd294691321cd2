import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { getTermShortTitle } from '@/content/glossary';
import type { Relation } from '@/engine';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useLanguage } from '@/hooks/useLanguage';
import { Sizes } from '@/Theme';
import type { ColumnLabel } from '@/types/chartColumn';
import type { ColumnMetrics } from '../PillarBoard/columnMetrics';
import RelationLine from '../RelationLine/RelationLine';
import { layOutLines } from './relationLayout';
import { styles } from './RelationLines.styles';

/** Average glyph widths at the caption size. The label's padding absorbs the error of the estimate. */
const GLYPH_WIDTHS = { en: 5.5, ko: 10 };
const LABEL_PADDING = 16;

interface RelationLinesProps {
    title?: string;
    relations: Relation<ColumnLabel>[];
    /** The board's columns from left to right. */
    columnLabels: readonly ColumnLabel[];
    metrics: ColumnMetrics;
}

export default memo(function RelationLines({ title, relations, columnLabels, metrics }: RelationLinesProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const fontScale = useDenseFontScale();
    const names = relations.map(({ term }) => getTermShortTitle(`relation.${term}`, language));
    const requests = relations.map(({ part, members }, index) => ({
        part,
        columnIndexes: members.map((member) => columnLabels.indexOf(member)),
        labelWidth: names[index].length * GLYPH_WIDTHS[language] * fontScale + LABEL_PADDING,
    }));
    const layouts = layOutLines(requests, columnLabels.length, metrics.columnWidth);
    const rowCount = Math.max(0, ...layouts.map(({ rowIndex }) => rowIndex + 1));

    return (
        <View role="group" aria-label={title ?? t('board.natalRelations')}>
            {title !== undefined && (
                <AppText variant="caption" tone="secondary" isBold style={styles.title}>
                    {title}
                </AppText>
            )}
            {relations.length === 0 && (
                <AppText variant="caption" tone="secondary" style={styles.empty}>
                    {t('board.noRelations')}
                </AppText>
            )}
            <View style={{ marginLeft: metrics.rowLabelWidth, height: rowCount * Sizes.denseTouchTarget }}>
                {relations.map((relation, index) => (
                    <RelationLine key={index} relation={relation} name={names[index]} layout={layouts[index]} />
                ))}
            </View>
        </View>
    );
});
