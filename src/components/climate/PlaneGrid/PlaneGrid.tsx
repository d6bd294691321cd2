import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CLIMATE_SCORE_LIMIT } from '@/engine';
import { ClimateColors, Colors, Radii } from '@/Theme';
import { PLANE_HEIGHT, traceCrosshair } from '../planeLayout';

const GRID_VALUES = Array.from({ length: 2 * CLIMATE_SCORE_LIMIT + 1 }, (_, index) => index - CLIMATE_SCORE_LIMIT);

interface PlaneGridProps {
    width: number;
}

export default function PlaneGrid({ width }: PlaneGridProps) {
    const gradientId = useId();
    const traceGridLines = (value: number) => traceCrosshair(value, value, width);

    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
                    <Stop offset={0} stopColor={ClimateColors.warmth.positive} stopOpacity={0.3} />
                    <Stop offset={0.5} stopColor={Colors.bar} stopOpacity={0.3} />
                    <Stop offset={1} stopColor={ClimateColors.warmth.negative} stopOpacity={0.3} />
                </LinearGradient>
            </Defs>
            <Rect width={width} height={PLANE_HEIGHT} rx={Radii.tile} fill={Colors.bar} />
            <Rect width={width} height={PLANE_HEIGHT} rx={Radii.tile} fill={`url(#${gradientId})`} />
            <Path d={GRID_VALUES.map(traceGridLines).join('')} stroke={Colors.text} strokeOpacity={0.07} />
            <Path d={traceGridLines(0)} stroke={Colors.switchTrack} />
        </>
    );
}
