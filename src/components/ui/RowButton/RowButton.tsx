import { RectButton, type RectButtonProps } from 'react-native-gesture-handler';
import { Colors } from '@/Theme';

interface RowButtonProps extends RectButtonProps {
    /** Read by screen readers in place of the content. */
    label?: string;
}

/** A button inside a view that is swiped or dragged. Unlike a `Pressable`, it is cancelled by that gesture. */
export default function RowButton({ label, ...buttonProps }: RowButtonProps) {
    // The native button receives its props unmapped, so `aria-label` would not reach the platform.
    return (
        <RectButton
            accessible
            accessibilityRole="button"
            accessibilityLabel={label}
            rippleColor={Colors.ripple}
            underlayColor={Colors.text}
            {...buttonProps}
        />
    );
}
