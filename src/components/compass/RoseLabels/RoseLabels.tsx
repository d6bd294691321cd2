import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { getPolarPoint, ORIGIN } from '@/components/drawing/geometry';
import { getDirectionCharacter } from '@/content/mountains';
import { type Mountain, MOUNTAINS } from '@/engine';
import { useSetting } from '@/hooks/useSettings';
import { Colors, ElementColors, FontSizes } from '@/Theme';
import RoseItem from '../RoseItem/RoseItem';
import { ROSE_RADII } from '../roseLayout';
import { styles } from './RoseLabels.styles';

const LABEL_SIZE = 25;
const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;

interface RoseLabelsProps {
    scale: number;
}

function RoseLabels({ scale }: RoseLabelsProps) {
    const { t } = useTranslation('compass');
    const script = useSetting('script');

    const renderMountain = ({ hanja, bearing }: Mountain) => {
        const character = getDirectionCharacter(hanja);
        const color = character.element ? ElementColors[character.element].text : Colors.textSecondary;
        return (
            <RoseItem key={hanja} centre={getPolarPoint(ORIGIN, ROSE_RADII.mountains, bearing)} size={LABEL_SIZE}>
                <Text allowFontScaling={false} style={[styles[script], { color, fontSize: FontSizes.body * scale }]}>
                    {character[script]}
                </Text>
            </RoseItem>
        );
    };

    return (
        <>
            {MOUNTAINS.map(renderMountain)}
            {CARDINAL_POINTS.map((name, index) => (
                <RoseItem
                    key={name}
                    centre={getPolarPoint(ORIGIN, ROSE_RADII.cardinalPoints, 90 * index)}
                    size={LABEL_SIZE}
                >
                    <Text
                        allowFontScaling={false}
                        style={[styles.cardinalPoint, { fontSize: FontSizes.micro * scale }]}
                    >
                        {t(`cardinalPoints.${name}`)}
                    </Text>
                </RoseItem>
            ))}
        </>
    );
}

export default memo(RoseLabels);
