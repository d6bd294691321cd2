import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import Drawing from '@/components/drawing/Drawing/Drawing';
import type { StrengthSeries } from '@/engine';
import { Colors } from '@/Theme';
import { layOutLines, PLOT_HEIGHT, SCORE_TICKS, toPlotY } from '../graphLayout';
import StrengthLine from '../StrengthLine/StrengthLine';

interface StrengthPlotProps {
    title: string;
    seriesList: StrengthSeries[];
    width: number;
    columnWidth: number;
}

export default function StrengthPlot({ title, seriesList, width, columnWidth }: StrengthPlotProps) {
    const { t } = useTranslation('graphs');
    const lines = layOutLines(seriesList, columnWidth);
    const descriptions = seriesList.map(
        ({ position, points }) => `${t(`lines.${position}`)}: ${points.map(({ score }) => score).join(', ')}.`,
    );

    return (
        <Drawing label={t('plotLabel', { title, lines: descriptions.join(' ') })} width={width} height={PLOT_HEIGHT}>
            <Path d={SCORE_TICKS.map((score) => `M0 ${toPlotY(score)}H${width}`).join('')} stroke={Colors.card} />
            {seriesList.map(({ position }, index) => (
                <StrengthLine key={position} position={position} points={lines[index]} />
            ))}
        </Drawing>
    );
}
