import type { Point, Size } from '@/components/drawing/geometry';
import { type Climate, CLIMATE_SCORE_LIMIT } from '@/engine';
import type { ClimateFactor } from './climateFactors';

export const PLANE_HEIGHT = 210;
export const LABEL_SIZE: Size = { width: 76, height: 26 };
export const LABEL_GAP = 8;

const PLANE_PADDING = 16;
const LABEL_PITCH = LABEL_SIZE.height + 8;

interface PlaneMarker {
    name: ClimateFactor['name'] | 'total';
    warmth: number;
    wetness: number;
    dot: Point;
    /** The middle of the label's left edge. */
    labelAnchor: Point;
}

/** Dry to wet runs left to right, and cold to warm runs upwards. */
export function toPlanePoint(warmth: number, wetness: number, width: number): Point {
    return {
        x: width / 2 + (wetness / CLIMATE_SCORE_LIMIT) * (width / 2 - PLANE_PADDING),
        y: PLANE_HEIGHT / 2 - (warmth / CLIMATE_SCORE_LIMIT) * (PLANE_HEIGHT / 2 - PLANE_PADDING),
    };
}

/** The heights of labels in a column: evenly spaced, in the order of `dots` from the top, and centred on them. */
function stackLabels(dots: Point[]): number[] {
    const stackHeight = (dots.length - 1) * LABEL_PITCH;
    const meanY = dots.reduce((sum, { y }) => sum + y, 0) / dots.length;
    const firstY = Math.min(
        Math.max(meanY - stackHeight / 2, PLANE_PADDING),
        PLANE_HEIGHT - PLANE_PADDING - stackHeight,
    );
    // Of two level dots, the one nearer the labels takes the outer label, so that their leaders do not cross.
    const outwards = (y: number) => (y < firstY + stackHeight / 2 ? -1 : 1);
    const sortedDots = [...dots].sort(
        (first, second) => first.y - second.y || outwards(first.y) * (first.x - second.x),
    );
    return dots.map((dot) => firstY + sortedDots.indexOf(dot) * LABEL_PITCH);
}

/** A dot at the exact value of each factor and of the total, in a plot of `width`, with labels to its right. */
export function layOutPlane({ warmth, wetness }: Climate, width: number): PlaneMarker[] {
    const values: Pick<PlaneMarker, 'name' | 'warmth' | 'wetness'>[] = [
        { name: 'month', warmth: warmth.month.value, wetness: wetness.month.value },
        { name: 'mainQi', warmth: warmth.mainQi.value, wetness: wetness.mainQi.value },
    ];
    if (warmth.hour && wetness.hour) {
        values.push({ name: 'hour', warmth: warmth.hour.value, wetness: wetness.hour.value });
    }
    values.push({ name: 'total', warmth: warmth.score, wetness: wetness.score });

    const dots = values.map((value) => toPlanePoint(value.warmth, value.wetness, width));
    const labelYs = stackLabels(dots);
    return values.map((value, index) => ({
        ...value,
        dot: dots[index],
        labelAnchor: { x: width + LABEL_GAP, y: labelYs[index] },
    }));
}
