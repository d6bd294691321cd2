import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Colors } from '@/Theme';
import { styles } from './Touchable.styles';

const RIPPLE = { color: Colors.ripple, foreground: true };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback and, by default, the button role. */
export default function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role="button"
            android_ripple={RIPPLE}
            disabled={disabled}
            style={({ pressed }) => [styles.clipped, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}
