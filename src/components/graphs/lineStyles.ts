import { getPolarPoint, type Point, traceEllipse, tracePolygon } from '@/components/drawing/geometry';
import type { PillarPosition } from '@/engine';

interface LineStyle {
    strokeWidth: number;
    traceMarker: (centre: Point) => string;
}

function createPolygonTracer(radius: number, bearings: number[]): LineStyle['traceMarker'] {
    return (centre) => tracePolygon(bearings.map((bearing) => getPolarPoint(centre, radius, bearing)));
}

/** Each position has its own marker, so colour is not the only signal. */
export const LINE_STYLES: Record<PillarPosition, LineStyle> = {
    year: { strokeWidth: 1.5, traceMarker: createPolygonTracer(4.4, [45, 135, 225, 315]) },
    month: { strokeWidth: 1.5, traceMarker: createPolygonTracer(4.8, [0, 120, 240]) },
    day: { strokeWidth: 2.8, traceMarker: ({ x, y }) => traceEllipse(x, y, 4) },
    hour: { strokeWidth: 1.5, traceMarker: createPolygonTracer(4.4, [0, 90, 180, 270]) },
};
