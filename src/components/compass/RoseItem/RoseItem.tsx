import { createContext, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import type { Point } from '@/components/drawing/geometry';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { ROSE_SIZE } from '../roseLayout';
import { styles } from './RoseItem.styles';

interface RoseContextValue {
    /** Points per rose unit. */
    scale: number;
    /** Cancels the rose's rotation. */
    uprightStyle: AnimatedStyle<ViewStyle>;
}

export const RoseContext = createContext<RoseContextValue | null>(null);

interface RoseItemProps {
    /** In rose units, like `size`. */
    centre: Point;
    size: number;
    children: ReactNode;
}

/** Travels with the rose and stays upright. The rose handles touches, and the lists are its text alternative. */
export default function RoseItem({ centre, size, children }: RoseItemProps) {
    const { scale, uprightStyle } = useRequiredContext(RoseContext, 'Rose');
    const inset = (ROSE_SIZE - size) / 2;
    const frame = {
        left: (inset + centre.x) * scale,
        top: (inset + centre.y) * scale,
        width: size * scale,
        height: size * scale,
    };

    return (
        <Animated.View aria-hidden style={[styles.item, frame, uprightStyle]}>
            {children}
        </Animated.View>
    );
}
