import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import Drawing from '@/components/drawing/Drawing/Drawing';
import { getPolarPoint, traceArc, traceEllipse, tracePolygon } from '@/components/drawing/geometry';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import { type Climate, CLIMATE_SCORE_LIMIT } from '@/engine';
import { ClimateColors, Colors } from '@/Theme';
import { type ClimateAxisName, formatClimateValue } from '../climateFactors';
import { styles } from './ClimateDial.styles';

const WIDTH = styles.ends.width;
const CENTRE = { x: WIDTH / 2, y: WIDTH / 2 };
const BAND_WIDTH = 11;
const RADIUS = (WIDTH - BAND_WIDTH) / 2;
const NEEDLE_LENGTH = RADIUS - 9;
const PIVOT_RADIUS = 5;
const GAP_DEGREES = 1;

const BANDS = [
    { from: -CLIMATE_SCORE_LIMIT, to: -1.5, side: 'negative', opacity: 1 },
    { from: -1.5, to: -0.5, side: 'negative', opacity: 0.55 },
    { from: -0.5, to: 0.5, side: null, opacity: 1 },
    { from: 0.5, to: 1.5, side: 'positive', opacity: 0.55 },
    { from: 1.5, to: CLIMATE_SCORE_LIMIT, side: 'positive', opacity: 1 },
] as const;

function toBearing(score: number): number {
    return (90 * score) / CLIMATE_SCORE_LIMIT;
}

function traceNeedle(bearing: number): string {
    const pointer = tracePolygon([
        getPolarPoint(CENTRE, PIVOT_RADIUS, bearing - 40),
        getPolarPoint(CENTRE, NEEDLE_LENGTH, bearing),
        getPolarPoint(CENTRE, PIVOT_RADIUS, bearing + 40),
    ]);
    return pointer + traceEllipse(CENTRE.x, CENTRE.y, PIVOT_RADIUS);
}

interface ClimateDialProps {
    climate: Climate;
    axisName: ClimateAxisName;
}

/** The total of one axis. */
export default function ClimateDial({ climate, axisName }: ClimateDialProps) {
    const { t } = useTranslation('analysis');
    const { score, band } = climate[axisName];
    const reading = `${t(`climate.bands.${band}`)} ${formatClimateValue(score)}`;

    return (
        <View style={styles.dial}>
            <TermLabel concept={{ key: `basics.${axisName}` }} />
            <Drawing
                label={t(`climate.${axisName}.dialLabel`, { reading })}
                width={WIDTH}
                height={CENTRE.y + PIVOT_RADIUS}
            >
                {BANDS.map(({ from, to, side, opacity }) => (
                    <Path
                        key={from}
                        d={traceArc(CENTRE, RADIUS, toBearing(from) + GAP_DEGREES, toBearing(to) - GAP_DEGREES)}
                        fill="none"
                        stroke={side ? ClimateColors[axisName][side] : Colors.switchTrack}
                        strokeOpacity={opacity}
                        strokeWidth={BAND_WIDTH}
                    />
                ))}
                <Path d={traceNeedle(toBearing(score))} fill={Colors.text} />
            </Drawing>
            <View aria-hidden style={styles.ends}>
                {(['negative', 'positive'] as const).map((side) => (
                    <AppText key={side} variant="caption" tone="secondary" isDense>
                        {t(`climate.${axisName}.${side}`)}
                    </AppText>
                ))}
            </View>
            <AppText variant="subtitle" style={styles.reading}>
                {reading}
            </AppText>
        </View>
    );
}
