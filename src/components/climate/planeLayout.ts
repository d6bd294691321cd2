import { getPolarPoint, type Point, type Size } from '@/components/drawing/geometry';
import { type Climate, CLIMATE_SCORE_LIMIT } from '@/engine';
import type { ClimateFactor } from './climateFactors';

export const PLANE_HEIGHT = 230;
export const LABEL_SIZE: Size = { width: 76, height: 26 };
export const DOT_SIZE: Size = { width: 14, height: 14 };

const PLANE_PADDING = 16;
const CLEARANCE = 3;

/** Offsets of a label's centre from its dot, nearest first. */
const LABEL_OFFSETS = [24, 36, 50, 62, 76, 92, 110].flatMap((distance) =>
    [0, 180, 90, 270, 60, 240, 120, 300, 30, 210, 150, 330].map((bearing) => ({ distance, bearing })),
);

interface Box extends Point, Size {}

export interface PlaneMarker {
    name: ClimateFactor['name'] | 'total';
    warmth: number;
    wetness: number;
    dot: Point;
    labelCentre: Point;
}

/** Dry to wet runs left to right, and cold to warm runs upwards. */
export function toPlanePoint(warmth: number, wetness: number, width: number): Point {
    return {
        x: width / 2 + (wetness / CLIMATE_SCORE_LIMIT) * (width / 2 - PLANE_PADDING),
        y: PLANE_HEIGHT / 2 - (warmth / CLIMATE_SCORE_LIMIT) * (PLANE_HEIGHT / 2 - PLANE_PADDING),
    };
}

function areApart(first: Box, second: Box): boolean {
    return (
        Math.abs(first.x - second.x) >= (first.width + second.width) / 2 + CLEARANCE ||
        Math.abs(first.y - second.y) >= (first.height + second.height) / 2 + CLEARANCE
    );
}

function findLabelCentre(dot: Point, obstacles: Box[], width: number): Point {
    const freeCentres = LABEL_OFFSETS.map(({ distance, bearing }) => getPolarPoint(dot, distance, bearing))
        .filter(({ x }) => Math.abs(x - width / 2) <= (width - LABEL_SIZE.width) / 2 - CLEARANCE)
        .filter(({ y }) => Math.abs(y - PLANE_HEIGHT / 2) <= (PLANE_HEIGHT - LABEL_SIZE.height) / 2 - CLEARANCE)
        .filter((centre) => obstacles.every((obstacle) => areApart({ ...centre, ...LABEL_SIZE }, obstacle)));
    return freeCentres[0];
}

/** A dot at the exact value of each factor and of the total, with a label at the nearest free position. */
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
    const obstacles: Box[] = dots.map((dot) => ({ ...dot, ...DOT_SIZE }));
    return values.map((value, index) => {
        const labelCentre = findLabelCentre(dots[index], obstacles, width);
        obstacles.push({ ...labelCentre, ...LABEL_SIZE });
        return { ...value, dot: dots[index], labelCentre };
    });
}
