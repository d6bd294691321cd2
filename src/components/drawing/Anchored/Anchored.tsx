import { View, type ViewProps } from 'react-native';
import type { Point, Size } from '../geometry';
import { styles } from './Anchored.styles';

interface AnchoredProps extends ViewProps, Size {
    centre: Point;
}

/** A box centred on a point of a drawing. Labels and controls are views, so they get the app's fonts and touches. */
export default function Anchored({ centre, width, height, style, ...viewProps }: AnchoredProps) {
    const frame = { left: centre.x - width / 2, top: centre.y - height / 2, width, height };

    return <View style={[styles.box, frame, style]} {...viewProps} />;
}
