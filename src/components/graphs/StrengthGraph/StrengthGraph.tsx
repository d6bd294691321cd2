import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import type { PillarPosition } from '@/engine';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { Spacing } from '@/Theme';
import GraphColumn, { type ColumnDefinition } from '../GraphColumn/GraphColumn';
import ScoreAxis, { SCORE_AXIS_WIDTH } from '../ScoreAxis/ScoreAxis';
import { selectSeries } from '../selectSeries';
import StageReadout from '../StageReadout/StageReadout';
import StrengthPlot from '../StrengthPlot/StrengthPlot';
import { styles } from './StrengthGraph.styles';

interface StrengthGraphProps {
    title: string;
    columns: ColumnDefinition[];
    hiddenPositions: PillarPosition[];
    selectedIndex: number | null;
    onSelect: (index: number) => void;
}

export default function StrengthGraph({
    title,
    columns,
    hiddenPositions,
    selectedIndex,
    onSelect,
}: StrengthGraphProps) {
    const { t } = useTranslation('graphs');
    const { pillars } = useCurrentChart().chart;
    // The graph extends into the card's padding, which keeps eleven columns 24 points wide on the narrowest phone.
    const plotWidth = useCardWidth(Spacing.small) - SCORE_AXIS_WIDTH;
    const columnWidth = plotWidth / columns.length;
    const luckPillars = columns.map(({ pillar }) => pillar);
    const seriesList = selectSeries(pillars, luckPillars, hiddenPositions);

    return (
        <>
            <View style={styles.graph}>
                <ScoreAxis />
                <View>
                    <View style={styles.plot}>
                        <StrengthPlot
                            title={title}
                            seriesList={seriesList}
                            width={plotWidth}
                            columnWidth={columnWidth}
                        />
                    </View>
                    <View role="radiogroup" aria-label={title} style={styles.columns}>
                        {columns.map((column, index) => (
                            <GraphColumn
                                key={index}
                                column={column}
                                width={columnWidth}
                                isSelected={index === selectedIndex}
                                onPress={() => onSelect(index)}
                            />
                        ))}
                    </View>
                </View>
            </View>
            {seriesList.length === 0 ? (
                <AppText tone="secondary">{t('allHidden')}</AppText>
            ) : (
                selectedIndex !== null && (
                    <StageReadout column={columns[selectedIndex]} columnIndex={selectedIndex} seriesList={seriesList} />
                )
            )}
        </>
    );
}
