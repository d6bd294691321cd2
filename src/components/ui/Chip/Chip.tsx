import { useControlColor } from '@/hooks/useControlColor';
import { Colors, FontSizes, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import Touchable, { type TouchableProps } from '../Touchable/Touchable';
import { styles } from './Chip.styles';

const VERTICAL_HIT_SLOP = (Sizes.touchTarget - styles.chip.minHeight) / 2;
const HIT_SLOP = { top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP };

interface ChipProps extends Omit<TouchableProps, 'children'> {
    label: string;
    icon?: IconName;
    /** When defined, the chip is a checkbox; pass `role="radio"` for an exclusive choice. */
    isSelected?: boolean;
    /** Limits the font scale, for a chip in a row that cannot wrap. */
    isDense?: boolean;
}

export default function Chip({ label, icon, isSelected, isDense, style, ...touchableProps }: ChipProps) {
    const controlColor = useControlColor();

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            style={[styles.chip, isSelected ? styles.selected : { backgroundColor: controlColor }, style]}
            {...touchableProps}
        >
            {icon && <Icon name={icon} size={FontSizes.subtitle} color={isSelected ? Colors.accent : Colors.text} />}
            <AppText
                tone={isSelected ? 'accent' : 'primary'}
                isBold={isSelected}
                isDense={isDense}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}
