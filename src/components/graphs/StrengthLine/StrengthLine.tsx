import { Path } from 'react-native-svg';
import { type Point, traceLine } from '@/components/drawing/geometry';
import { getStemElement, type PillarPosition, type Stem } from '@/engine';
import { Colors, ElementColors } from '@/Theme';
import { LINE_STYLES } from '../lineStyles';

interface StrengthLineProps {
    position: PillarPosition;
    stem: Stem;
    points: Point[];
    /** Defaults to every point. */
    markerPoints?: Point[];
}

export default function StrengthLine({ position, stem, points, markerPoints = points }: StrengthLineProps) {
    const { strokeWidth, dashes, traceMarker } = LINE_STYLES[position];
    const color = ElementColors[getStemElement(stem)].text;

    return (
        <>
            <Path
                d={traceLine(points)}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeDasharray={dashes}
                strokeLinejoin="round"
            />
            <Path d={markerPoints.map(traceMarker).join('')} fill={color} stroke={Colors.bar} />
        </>
    );
}
