import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import Anchored from '@/components/drawing/Anchored/Anchored';
import Drawing from '@/components/drawing/Drawing/Drawing';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import type { Climate } from '@/engine';
import { useCardWidth } from '@/hooks/useCardWidth';
import { Colors, Sizes } from '@/Theme';
import { type ClimateFactor, formatClimateValue } from '../climateFactors';
import PlaneGrid from '../PlaneGrid/PlaneGrid';
import { layOutPlane, MARKER_SIZE, PLANE_HEIGHT, traceCrosshair } from '../planeLayout';
import { styles } from './ClimatePlane.styles';

interface ClimatePlaneProps {
    climate: Climate;
    factors: ClimateFactor[];
}

/** The factors and their total on both axes at once. */
export default function ClimatePlane({ climate, factors }: ClimatePlaneProps) {
    const { t } = useTranslation('analysis');
    const width = useCardWidth();
    const markers = layOutPlane(climate, factors, width);
    const total = { name: 'total', warmth: climate.warmth.score, wetness: climate.wetness.score } as const;
    const descriptions = [...markers, total].map(({ name, warmth, wetness }) =>
        t('climate.plane.pointLabel', {
            name: t(`climate.plane.markers.${name}`),
            warmth: formatClimateValue(warmth),
            wetness: formatClimateValue(wetness),
        }),
    );

    const renderCaptions = (captions: string[]) => (
        <View aria-hidden style={styles.captions}>
            {captions.map((caption) => (
                <AppText key={caption} variant="caption" tone="secondary" isDense>
                    {caption}
                </AppText>
            ))}
        </View>
    );

    return (
        <View style={[styles.plane, { width }]}>
            {renderCaptions([t('climate.plane.corners.warm.dry'), t('climate.plane.corners.warm.wet')])}
            <View>
                <Drawing label={descriptions.join(' ')} width={width} height={PLANE_HEIGHT}>
                    <PlaneGrid width={width} />
                    <Path
                        d={traceCrosshair(total.warmth, total.wetness, width)}
                        stroke={Colors.text}
                        strokeDasharray={[4, 4]}
                    />
                </Drawing>
                {markers.map(({ name, character, centre }) => (
                    <Anchored key={name} centre={centre} width={MARKER_SIZE} height={MARKER_SIZE}>
                        <TermTile {...character} size={Sizes.denseTouchTarget} />
                        <View style={styles.nameTag}>
                            <AppText variant="micro" allowFontScaling={false}>
                                {t(`climate.plane.markers.${name}`)}
                            </AppText>
                        </View>
                    </Anchored>
                ))}
            </View>
            {renderCaptions([
                t('climate.plane.corners.cold.dry'),
                t('climate.plane.totalLegend'),
                t('climate.plane.corners.cold.wet'),
            ])}
        </View>
    );
}
