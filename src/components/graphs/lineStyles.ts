import { getPolarPoint, type Point, traceEllipse, tracePolygon } from '@/components/drawing/geometry';
import type { PillarPosition } from '@/engine';

interface LineStyle {
    strokeWidth: number;
    dashes?: number[];
    traceMarker: (centre: Point) => string;
}

function createPolygonTracer(radius: number, bearings: number[]): LineStyle['traceMarker'] {
    return (centre) => tracePolygon(bearings.map((bearing) => getPolarPoint(centre, radius, bearing)));
}

/** A line's colour is its stem's element, which can repeat, so each position has its own dashes and marker. */
export const LINE_STYLES: Record<PillarPosition, LineStyle> = {
    year: { strokeWidth: 1.4, dashes: [9, 4], traceMarker: createPolygonTracer(4.4, [45, 135, 225, 315]) },
    month: { strokeWidth: 1.4, dashes: [4, 3], traceMarker: createPolygonTracer(4.8, [0, 120, 240]) },
    day: { strokeWidth: 2.4, traceMarker: ({ x, y }) => traceEllipse(x, y, 4) },
    hour: { strokeWidth: 1.6, dashes: [1.6, 2.6], traceMarker: createPolygonTracer(4.4, [0, 90, 180, 270]) },
};
