import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { getPolarPoint, ORIGIN } from '@/components/drawing/geometry';
import RowButton from '@/components/ui/RowButton/RowButton';
import { getTermTitle } from '@/content/glossary';
import { getDirectionCharacter } from '@/content/mountains';
import { type Mountain, MOUNTAINS } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenConcept } from '@/hooks/useOpenConcept';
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
    const language = useLanguage();
    const script = useSetting('script');
    const openConcept = useOpenConcept();

    const renderMountain = ({ hanja, bearing }: Mountain) => {
        const character = getDirectionCharacter(hanja);
        const color = character.element ? ElementColors[character.element].text : Colors.textSecondary;
        // Unlike a `Pressable`, a `RowButton` is cancelled by the drag gesture.
        return (
            <RoseItem key={hanja} centre={getPolarPoint(ORIGIN, ROSE_RADII.mountains, bearing)} size={LABEL_SIZE}>
                <RowButton
                    label={`${getTermTitle(character.key, language)}, ${bearing}°`}
                    onPress={() => openConcept({ key: character.key })}
                    style={styles.mountain}
                >
                    <Text
                        allowFontScaling={false}
                        style={[styles[script], { color, fontSize: FontSizes.body * scale }]}
                    >
                        {character[script]}
                    </Text>
                </RowButton>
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
                    isDecorative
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
