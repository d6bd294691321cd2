import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import type { PillarPosition, Stem } from '@/engine';
import LineSample from '../LineSample/LineSample';
import { styles } from './LineToggle.styles';

interface LineToggleProps {
    position: PillarPosition;
    stem: Stem;
    isVisible: boolean;
    onToggle: (position: PillarPosition) => void;
}

/** A legend entry that switches its line on and off. */
export default function LineToggle({ position, stem, isVisible, onToggle }: LineToggleProps) {
    const { t } = useTranslation('graphs');

    return (
        <Touchable
            role="checkbox"
            aria-label={t(`lines.${position}`)}
            aria-checked={isVisible}
            onPress={() => onToggle(position)}
            style={[styles.toggle, isVisible && styles.visible]}
        >
            <View style={styles.title}>
                <AppText variant="caption" tone={isVisible ? 'primary' : 'secondary'} isDense>
                    {t(`shortLines.${position}`)}
                </AppText>
                <CharacterText characters={[{ kind: 'stem', index: stem }]} />
            </View>
            <View style={styles.sample}>
                {isVisible ? (
                    <LineSample position={position} />
                ) : (
                    <Icon name="eye-off-outline" size={styles.sample.height} />
                )}
            </View>
        </Touchable>
    );
}
