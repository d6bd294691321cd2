import { ActivityIndicator } from 'react-native';
import { Colors, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import Touchable, { type TouchableProps } from '../Touchable/Touchable';
import { styles } from './Button.styles';

const LABEL_COLORS = { primary: Colors.onAccent, secondary: Colors.text, destructive: Colors.onAccent };

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    variant?: keyof typeof LABEL_COLORS;
    icon?: IconName;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
}

export default function Button({
    label,
    variant = 'primary',
    icon,
    isBusy,
    disabled,
    style,
    ...touchableProps
}: ButtonProps) {
    const color = LABEL_COLORS[variant];

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, styles[variant], style]}
            {...touchableProps}
        >
            {isBusy && <ActivityIndicator aria-hidden color={color} />}
            {!isBusy && icon && <Icon name={icon} size={Sizes.smallIcon} color={color} />}
            <AppText variant="subtitle" style={[styles.label, { color }]}>
                {label}
            </AppText>
        </Touchable>
    );
}
