import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import Anchored from '@/components/drawing/Anchored/Anchored';
import Drawing from '@/components/drawing/Drawing/Drawing';
import { traceEllipse, traceLine, tracePolygon } from '@/components/drawing/geometry';
import AppText from '@/components/ui/AppText/AppText';
import type { Climate } from '@/engine';
import { useCardWidth } from '@/hooks/useCardWidth';
import { Colors } from '@/Theme';
import { type ClimateFactor, formatClimateValue } from '../climateFactors';
import PlaneGrid from '../PlaneGrid/PlaneGrid';
import PlaneLabel from '../PlaneLabel/PlaneLabel';
import { LABEL_GAP, LABEL_SIZE, layOutPlane, PLANE_HEIGHT } from '../planeLayout';
import { styles } from './ClimatePlane.styles';

const FACTOR_RADIUS = 3.5;
// A ring, so that the total stays visible around a factor with the same value.
const TOTAL_RADIUS = 6.5;

interface ClimatePlaneProps {
    climate: Climate;
    factors: ClimateFactor[];
}

/** The factors and their total on both axes at once. */
export default function ClimatePlane({ climate, factors }: ClimatePlaneProps) {
    const { t } = useTranslation('analysis');
    const width = useCardWidth() - LABEL_GAP - LABEL_SIZE.width;
    const markers = layOutPlane(climate, width);
    const factorDots = markers.filter(({ name }) => name !== 'total').map(({ dot }) => dot);
    const [total] = markers.filter(({ name }) => name === 'total');
    const descriptions = markers.map(({ name, warmth, wetness }) =>
        t('climate.plane.pointLabel', {
            name: t(`climate.plane.markers.${name}`),
            warmth: formatClimateValue(warmth),
            wetness: formatClimateValue(wetness),
        }),
    );

    const renderCorners = (warmth: 'warm' | 'cold') => (
        <View aria-hidden style={[styles.corners, { width }]}>
            {(['dry', 'wet'] as const).map((wetness) => (
                <AppText key={wetness} variant="caption" tone="secondary" isDense>
                    {t(`climate.plane.corners.${warmth}.${wetness}`)}
                </AppText>
            ))}
        </View>
    );

    return (
        <View style={styles.plane}>
            {renderCorners('warm')}
            <View>
                <Drawing label={descriptions.join(' ')} width={width} height={PLANE_HEIGHT}>
                    <PlaneGrid width={width} />
                    <Path
                        d={tracePolygon(factorDots)}
                        fill={Colors.text}
                        fillOpacity={0.12}
                        stroke={Colors.text}
                        strokeOpacity={0.5}
                        strokeDasharray={[3, 3]}
                    />
                    <Path
                        d={markers.map(({ dot, labelAnchor }) => traceLine([dot, labelAnchor])).join('')}
                        stroke={Colors.textSecondary}
                    />
                    <Path
                        d={traceEllipse(total.dot.x, total.dot.y, TOTAL_RADIUS)}
                        fill={Colors.bar}
                        stroke={Colors.text}
                        strokeWidth={2}
                    />
                    <Path
                        d={factorDots.map(({ x, y }) => traceEllipse(x, y, FACTOR_RADIUS)).join('')}
                        fill={Colors.text}
                    />
                </Drawing>
                {markers.map(({ name, labelAnchor }) => (
                    <Anchored
                        key={name}
                        centre={{ ...labelAnchor, x: labelAnchor.x + LABEL_SIZE.width / 2 }}
                        {...LABEL_SIZE}
                    >
                        <PlaneLabel
                            title={t(`climate.plane.markers.${name}`)}
                            character={factors.find((factor) => factor.name === name)?.character ?? null}
                        />
                    </Anchored>
                ))}
            </View>
            {renderCorners('cold')}
        </View>
    );
}
