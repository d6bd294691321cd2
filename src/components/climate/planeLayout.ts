import type { Point } from '@/components/drawing/geometry';
import { type Climate, CLIMATE_SCORE_LIMIT } from '@/engine';
import type { ClimateFactor } from './climateFactors';

/** Factors have whole values, and one step is at least this long, so only equal values could overlap. */
export const MARKER_SIZE = 38;

const PLANE_PADDING = 22;

export const PLANE_HEIGHT = 2 * (CLIMATE_SCORE_LIMIT * MARKER_SIZE + PLANE_PADDING);

interface PlaneMarker {
    name: ClimateFactor['name'];
    character: NonNullable<ClimateFactor['character']>;
    warmth: number;
    wetness: number;
    centre: Point;
}

/** Dry to wet runs left to right, and cold to warm runs upwards. */
function toPlanePoint(warmth: number, wetness: number, width: number): Point {
    return {
        x: width / 2 + (wetness * (width / 2 - PLANE_PADDING)) / CLIMATE_SCORE_LIMIT,
        y: PLANE_HEIGHT / 2 - warmth * MARKER_SIZE,
    };
}

/** Path data for a horizontal and a vertical line through a value. */
export function traceCrosshair(warmth: number, wetness: number, width: number): string {
    const { x, y } = toPlanePoint(warmth, wetness, width);
    return `M0 ${y}H${width}M${x} 0V${PLANE_HEIGHT}`;
}

/** A marker for each known factor. Factors with equal values stand side by side. */
export function layOutPlane(climate: Climate, factors: ClimateFactor[], width: number): PlaneMarker[] {
    const markers = factors.flatMap(({ name, character }) => {
        const warmth = climate.warmth[name];
        const wetness = climate.wetness[name];
        return character && warmth && wetness
            ? [{ name, character, warmth: warmth.value, wetness: wetness.value }]
            : [];
    });

    return markers.map((marker) => {
        const group = markers.filter(({ warmth, wetness }) => warmth === marker.warmth && wetness === marker.wetness);
        const groupSpan = (group.length - 1) * MARKER_SIZE;
        const { x, y } = toPlanePoint(marker.warmth, marker.wetness, width);
        const firstX = Math.min(Math.max(x - groupSpan / 2, PLANE_PADDING), width - PLANE_PADDING - groupSpan);
        return { ...marker, centre: { x: firstX + group.indexOf(marker) * MARKER_SIZE, y } };
    });
}
