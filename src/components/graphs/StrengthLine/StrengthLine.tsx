import { Path } from 'react-native-svg';
import { type Point, traceLine } from '@/components/drawing/geometry';
import type { PillarPosition } from '@/engine';
import { Colors, GraphColors } from '@/Theme';
import { LINE_STYLES } from '../lineStyles';

interface StrengthLineProps {
    position: PillarPosition;
    points: Point[];
    /** Defaults to every point. */
    markerPoints?: Point[];
}

export default function StrengthLine({ position, points, markerPoints = points }: StrengthLineProps) {
    const { strokeWidth, traceMarker } = LINE_STYLES[position];
    const color = GraphColors[position];

    return (
        <>
            <Path d={traceLine(points)} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinejoin="round" />
            <Path d={markerPoints.map(traceMarker).join('')} fill={color} stroke={Colors.bar} />
        </>
    );
}
