import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { getPolarPoint, ORIGIN, traceLine } from '@/components/drawing/geometry';
import { MOUNTAIN_DEGREES, MOUNTAINS } from '@/engine';
import { Colors } from '@/Theme';
import { ROSE_RADII } from '../roseLayout';

const { hub, ringInner, mountains, ringOuter, rim } = ROSE_RADII;
const TICK_DEGREES = 5;

function traceSpokes(bearings: number[], fromRadius: number, toRadius: number): string {
    return bearings
        .map((bearing) => traceLine([fromRadius, toRadius].map((radius) => getPolarPoint(ORIGIN, radius, bearing))))
        .join('');
}

const MOUNTAIN_CENTRES = MOUNTAINS.map(({ bearing }) => bearing);
const MOUNTAIN_EDGES = MOUNTAIN_CENTRES.map((bearing) => bearing + MOUNTAIN_DEGREES / 2);
// A sector is three mountains, and the first is centred on north.
const SECTOR_EDGES = MOUNTAIN_EDGES.filter((_, index) => index % 3 === 1);
const TICK_BEARINGS = Array.from({ length: 360 / TICK_DEGREES }, (_, index) => index * TICK_DEGREES);

const DIVIDERS = traceSpokes(MOUNTAIN_EDGES, ringInner, ringOuter) + traceSpokes(SECTOR_EDGES, hub, ringInner);
const TICKS = traceSpokes(TICK_BEARINGS, rim - 2.5, rim) + traceSpokes(MOUNTAIN_CENTRES, rim - 5, rim);

function RoseFace() {
    return (
        <>
            <Circle r={rim} fill={Colors.bar} />
            <Circle r={mountains} fill="none" stroke={Colors.divider} strokeWidth={ringOuter - ringInner + 1} />
            <Circle r={mountains} fill="none" stroke={Colors.screen} strokeWidth={ringOuter - ringInner - 0.5} />
            <Circle r={hub} fill={Colors.screen} stroke={Colors.divider} strokeWidth={0.75} />
            <Path d={DIVIDERS} stroke={Colors.divider} strokeWidth={0.75} />
            <Path d={TICKS} stroke={Colors.switchTrack} strokeWidth={0.75} />
        </>
    );
}

export default memo(RoseFace);
