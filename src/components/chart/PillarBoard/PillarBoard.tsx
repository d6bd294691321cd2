import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { PILLAR_COLUMN_ORDER, UNKNOWN_VALUE } from '@/Constants';
import { listNatalColumns } from '@/content/chartColumns';
import type { Birth, PillarAnalysis, Relation } from '@/engine';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useLanguage } from '@/hooks/useLanguage';
import { Sizes, Spacing } from '@/Theme';
import type { ChartColumn, ColumnLabel } from '@/types/chartColumn';
import PillarColumn from '../PillarColumn/PillarColumn';
import RelationLines from '../RelationLines/RelationLines';
import RowLabels from '../RowLabels/RowLabels';
import VoidLabel from '../VoidLabel/VoidLabel';
import { getColumnMetrics } from './columnMetrics';
import { styles } from './PillarBoard.styles';

const LUCK_AND_PILLAR_COLUMN_ORDER = ['monthly', 'yearly', 'major', ...PILLAR_COLUMN_ORDER] as const;
const HORIZONTAL_INSET = 2 * (Spacing.gutter + styles.card.paddingHorizontal);

interface PillarBoardProps {
    analysis: PillarAnalysis;
    /** Lets each pillar's heading open its working. */
    birth?: Birth;
    /** The monthly, yearly and major columns, in that order, and the relations that they form with the chart. */
    luck?: { columns: ChartColumn[]; relations: Relation<ColumnLabel>[] };
    /** Drawn at the top right. */
    accessory?: ReactNode;
}

/** A card with a chart's pillars in columns and the relation lines between them. */
export default memo(function PillarBoard({ analysis, birth, luck, accessory }: PillarBoardProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const fontScale = useDenseFontScale();
    const windowWidth = useWindowDimensions().width;
    // Starts at the width of a full-width card, so that the first frame is usually the final one.
    const [width, setWidth] = useState(Math.min(windowWidth, Sizes.maxContentWidth) - HORIZONTAL_INSET);

    const columns = [...(luck?.columns ?? []), ...listNatalColumns(analysis.pillars)];
    const metrics = useMemo(
        () => getColumnMetrics(width, columns.length, language, fontScale),
        [width, columns.length, language, fontScale],
    );
    const grid = { columnLabels: luck ? LUCK_AND_PILLAR_COLUMN_ORDER : PILLAR_COLUMN_ORDER, metrics };

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        // A hidden screen measures 0.
        if (layout.width > 0) {
            setWidth(layout.width);
        }
    }

    return (
        <Card testID="pillar-board" style={styles.card}>
            <View style={styles.toolbar}>
                <VoidLabel analysis={analysis} />
                {accessory}
            </View>
            <View onLayout={handleLayout} style={styles.columns}>
                {metrics.rowLabelWidth > 0 && <RowLabels metrics={metrics} />}
                {luck && (
                    <View
                        style={[
                            styles.luckPanel,
                            { left: metrics.rowLabelWidth, width: luck.columns.length * metrics.columnWidth },
                        ]}
                    />
                )}
                {columns.map((column) => (
                    <PillarColumn key={column.label} {...column} analysis={analysis} birth={birth} metrics={metrics} />
                ))}
            </View>
            {luck && <RelationLines title={t('board.luckRelations')} relations={luck.relations} {...grid} />}
            <RelationLines title={luck && t('board.natalRelations')} relations={analysis.relations} {...grid} />
            {analysis.pillars.hour === null && (
                <AppText variant="caption" tone="secondary" style={styles.hourRelations}>
                    {t('board.hourRelations', { value: UNKNOWN_VALUE })}
                </AppText>
            )}
        </Card>
    );
});
