import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import Anchored from '@/components/drawing/Anchored/Anchored';
import Drawing from '@/components/drawing/Drawing/Drawing';
import { getPolarPoint, traceLine, tracePolygon } from '@/components/drawing/geometry';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import { getTermTitle } from '@/content/glossary';
import { type Element, ELEMENTS, type ElementShare } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { Colors, ElementColors } from '@/Theme';
import { styles } from './ElementRadar.styles';

const { width: WIDTH, height: HEIGHT } = styles.radar;
const LABEL_SIDE = styles.label.width;
const RADIUS = 86;
const LABEL_RADIUS = RADIUS + LABEL_SIDE / 2 + 4;
const CENTRE = { x: WIDTH / 2, y: LABEL_RADIUS + LABEL_SIDE / 2 };
const PERCENTAGE_PER_RING = 10;
const MIN_RING_COUNT = 3;

function getVertex(index: number, radius: number) {
    return getPolarPoint(CENTRE, radius, (360 * index) / ELEMENTS.length);
}

function tracePentagon(radius: number): string {
    return tracePolygon(ELEMENTS.map((_, index) => getVertex(index, radius)));
}

const SPOKES = ELEMENTS.map((_, index) => traceLine([CENTRE, getVertex(index, RADIUS)])).join('');

interface ElementRadarProps {
    shares: ElementShare[];
    selectedElement: Element | null;
    onToggle: (element: Element) => void;
}

export default function ElementRadar({ shares, selectedElement, onToggle }: ElementRadarProps) {
    const { t } = useTranslation('analysis');
    const language = useLanguage();
    const ringCount = Math.max(
        MIN_RING_COUNT,
        ...shares.map(({ percentage }) => Math.ceil(percentage / PERCENTAGE_PER_RING)),
    );
    const ringSpacing = RADIUS / ringCount;
    const rings = Array.from({ length: ringCount }, (_, index) => tracePentagon((index + 1) * ringSpacing)).join('');
    const vertices = shares.map(({ percentage }, index) =>
        getVertex(index, (percentage / PERCENTAGE_PER_RING) * ringSpacing),
    );
    const titles = shares.map(({ element }) => getTermTitle(`element.${element}`, language));
    const readings = shares.map(({ percentage }, index) => `${titles[index]} ${percentage}%`);

    return (
        <View style={styles.radar}>
            <Drawing label={t('elements.radarLabel', { shares: readings.join(', ') })} width={WIDTH} height={HEIGHT}>
                <Path d={tracePentagon(RADIUS)} fill={Colors.bar} />
                <Path d={rings + SPOKES} fill="none" stroke={Colors.divider} />
                <Path
                    d={tracePolygon(vertices)}
                    fill={Colors.text}
                    fillOpacity={0.2}
                    stroke={Colors.text}
                    strokeWidth={1.5}
                    strokeLinejoin="round"
                />
                {shares.map(({ element }, index) => (
                    <Circle
                        key={element}
                        cx={vertices[index].x}
                        cy={vertices[index].y}
                        r={element === selectedElement ? 6 : 4}
                        fill={ElementColors[element].text}
                    />
                ))}
            </Drawing>
            {shares.map(({ element, percentage }, index) => (
                <Anchored key={element} centre={getVertex(index, LABEL_RADIUS)} width={LABEL_SIDE} height={LABEL_SIDE}>
                    <Touchable
                        aria-label={readings[index]}
                        aria-expanded={element === selectedElement}
                        onPress={() => onToggle(element)}
                        style={[styles.label, element === selectedElement && styles.selectedLabel]}
                    >
                        <AppText isBold isDense style={{ color: ElementColors[element].text }}>
                            {titles[index]}
                        </AppText>
                        <AppText isDense>{`${percentage}%`}</AppText>
                    </Touchable>
                </Anchored>
            ))}
        </View>
    );
}
