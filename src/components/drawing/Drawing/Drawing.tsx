import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '../geometry';
import { styles } from './Drawing.styles';

interface DrawingProps extends Size {
    /** The text alternative. Omit it only when adjacent text or the enclosing control says the same. */
    label?: string;
    viewBox?: string;
    children: ReactNode;
}

export default function Drawing({ label, width, height, viewBox, children }: DrawingProps) {
    // The native SVG view runs its own hit test on every path, so it is excluded from touch handling.
    const picture = (
        <View aria-hidden style={styles.picture}>
            <Svg width={width} height={height} viewBox={viewBox}>
                {children}
            </Svg>
        </View>
    );

    return label === undefined ? (
        picture
    ) : (
        <View accessible role="img" aria-label={label}>
            {picture}
        </View>
    );
}
