import { getPolarPoint, type Point, type Size } from '@/components/drawing/geometry';
import { type Climate, CLIMATE_SCORE_LIMIT } from '@/engine';
import type { ClimateFactor } from './climateFactors';

export const PLANE_HEIGHT = 230;
export const LABEL_SIZE: Size = { width: 76, height: 26 };
export const DOT_SIZE: Size = { width: 14, height: 14 };

const PLANE_PADDING = 16;
const CLEARANCE = 3;
const DOT_CORE_SIZE: Size = { width: 6, height: 6 };
/** The fractions of a leader line at which it is tested against an obstacle. */
const LEADER_SAMPLES = [0.15, 0.3, 0.45, 0.6, 0.75, 0.9];

/** Offsets of a label's centre from its dot, nearest first. */
const LABEL_OFFSETS = [24, 36, 50, 62, 76, 92, 110].flatMap((distance) =>
    [0, 180, 90, 270, 60, 240, 120, 300, 30, 210, 150, 330].map((bearing) => ({ distance, bearing })),
);

interface Box extends Point, Size {}

interface PlaneMarker {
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

function isLeaderClear(dot: Point, labelCentre: Point, obstacle: Box): boolean {
    return LEADER_SAMPLES.every((ratio) => {
        const x = dot.x + (labelCentre.x - dot.x) * ratio;
        const y = dot.y + (labelCentre.y - dot.y) * ratio;
        return areApart({ x, y, width: 0, height: 0 }, obstacle);
    });
}

/** The label centres for `dot`, nearest first, that lie in the plot and keep the label and its leader off `dots`. */
function listCandidates(dot: Point, dots: Point[], width: number): Box[] {
    const distinctDots = dots.filter((other) => Math.hypot(other.x - dot.x, other.y - dot.y) > DOT_SIZE.width / 2);
    return LABEL_OFFSETS.map(({ distance, bearing }) => ({ ...getPolarPoint(dot, distance, bearing), ...LABEL_SIZE }))
        .filter(({ x }) => Math.abs(x - width / 2) <= (width - LABEL_SIZE.width) / 2 - CLEARANCE)
        .filter(({ y }) => Math.abs(y - PLANE_HEIGHT / 2) <= (PLANE_HEIGHT - LABEL_SIZE.height) / 2 - CLEARANCE)
        .filter((label) => dots.every((other) => areApart(label, { ...other, ...DOT_SIZE })))
        .filter((label) => distinctDots.every((other) => isLeaderClear(dot, label, { ...other, ...DOT_CORE_SIZE })));
}

/** A label for each of `dots`, found by backtracking, such that no label covers another or another's leader. */
function placeLabels(dots: Point[], candidates: Box[][], placed: Box[] = []): Box[] | null {
    if (placed.length === dots.length) {
        return placed;
    }
    const dot = dots[placed.length];
    for (const label of candidates[placed.length]) {
        const isFree = placed.every(
            (other, index) =>
                areApart(label, other) && isLeaderClear(dot, label, other) && isLeaderClear(dots[index], other, label),
        );
        const labels = isFree ? placeLabels(dots, candidates, [...placed, label]) : null;
        if (labels) {
            return labels;
        }
    }
    return null;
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
    const candidates = dots.map((dot) => listCandidates(dot, dots, width));
    // Only a window narrower than any phone has no solution; the labels then sit on their dots.
    const labelCentres = placeLabels(dots, candidates) ?? dots;
    return values.map((value, index) => ({ ...value, dot: dots[index], labelCentre: labelCentres[index] }));
}
