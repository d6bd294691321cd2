import { useWindowDimensions } from 'react-native';
import { Sizes, Spacing } from '@/Theme';

/** The width inside a full-width card with `padding`. It is derived, not measured, so a drawing renders only once. */
export function useCardWidth(padding: number = Spacing.medium): number {
    const { width } = useWindowDimensions();
    return Math.min(width, Sizes.maxContentWidth) - 2 * (Spacing.gutter + padding);
}
