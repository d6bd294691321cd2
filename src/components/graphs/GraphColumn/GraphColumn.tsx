import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import { formatPillarReading } from '@/content/characters';
import type { Pillar } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import { styles } from './GraphColumn.styles';

/** A narrower column cannot hold four digits. */
const MIN_FULL_TICK_WIDTH = 32;

export interface ColumnDefinition {
    pillar: Pillar;
    /** The age or year on the axis. */
    tick: string;
    shortTick?: string;
    title: string;
    /** Whether the period holds today. */
    isCurrent: boolean;
}

interface GraphColumnProps {
    column: ColumnDefinition;
    width: number;
    isSelected: boolean;
    onPress: () => void;
}

/** One period's axis labels, and the touch target for all the points above them. */
export default function GraphColumn({ column, width, isSelected, onPress }: GraphColumnProps) {
    const { t } = useTranslation('graphs');
    const language = useLanguage();
    const { pillar, tick, shortTick = tick, title, isCurrent } = column;
    const label = `${title}, ${formatPillarReading(pillar, language)}`;

    return (
        <Touchable
            role="radio"
            aria-label={isCurrent ? `${label}, ${t('now')}` : label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.column, isSelected && styles.selected, { width }]}
        >
            <View style={[styles.tick, isCurrent && styles.currentTick]}>
                <AppText variant="micro" allowFontScaling={false} style={isCurrent && styles.currentText}>
                    {width < MIN_FULL_TICK_WIDTH ? shortTick : tick}
                </AppText>
            </View>
            <CharacterText characters={[{ kind: 'stem', index: pillar.stem }]} fontSize={FontSizes.body} />
            <CharacterText characters={[{ kind: 'branch', index: pillar.branch }]} fontSize={FontSizes.body} />
        </Touchable>
    );
}
