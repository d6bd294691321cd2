import { useWindowDimensions } from 'react-native';
import { DENSE_MAX_FONT_SCALE } from '@/Constants';

/** The factor by which the system font setting enlarges `isDense` text, for sizing the cells that hold it. */
export function useDenseFontScale(): number {
    const { fontScale } = useWindowDimensions();
    return Math.min(Math.max(fontScale, 1), DENSE_MAX_FONT_SCALE);
}
