import { Colors } from '@/Theme';
import type { IconName } from '@/types/icon';
import Icon from '../Icon/Icon';
import Touchable, { type TouchableProps } from '../Touchable/Touchable';
import { styles } from './RoundButton.styles';

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    /** Read by screen readers; not drawn. */
    label: string;
    color?: string;
}

export default function RoundButton({
    icon,
    label,
    color = Colors.accent,
    style,
    ...touchableProps
}: RoundButtonProps) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} color={color} />
        </Touchable>
    );
}
