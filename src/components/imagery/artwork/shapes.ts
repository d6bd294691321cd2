import { formatPoint, getPolarPoint, traceEllipse } from '@/components/drawing/geometry';
import type { Season } from '@/engine';
import type { ColorName } from './palette';

export interface Shape {
    path: string;
    /** Several colours make a gradient from the top of the shape to its bottom. */
    color: ColorName | ColorName[];
    /** When set, the path is stroked instead of filled. */
    strokeWidth?: number;
    opacity?: number;
    /** When set, the shape is drawn only in this season. */
    season?: Season;
}

/** Shapes from back to front. The origin is where the motif meets the ground, so heights are negative. */
export type Motif = readonly Shape[];

export function fillPath(color: Shape['color'], path: string, opacity?: number): Shape {
    return { color, path, opacity };
}

export function strokePath(color: ColorName, strokeWidth: number, path: string, opacity?: number): Shape {
    return { color, strokeWidth, path, opacity };
}

export function fillSnow(path: string): Shape {
    return { color: 'snow', path, season: 'winter' };
}

/** Calls `trace` with each list of arguments and joins the results into one path. */
export function traceEach(trace: (...values: number[]) => string, argumentLists: readonly number[][]): string {
    return argumentLists.map((values) => trace(...values)).join('');
}

/** A three-lobed mound on a nearly flat base: foliage or a cloud. */
export function traceMound(x: number, y: number, radius: number): string {
    const traceLobe = (size: number, deltaX: number, deltaY: number) =>
        `a${size * radius} ${size * radius} 0 0 1 ${deltaX * radius} ${deltaY * radius}`;
    const lobes = traceLobe(0.36, 0.42, -0.5) + traceLobe(0.6, 1.1, -0.06) + traceLobe(0.4, 0.48, 0.56);
    return `M${x - radius} ${y}${lobes}q${-radius} ${radius / 4} ${-2 * radius} 0Z`;
}

export function traceBlade(x: number, y: number, height: number, lean: number): string {
    const rise = `q${lean * 0.1} ${-height * 0.75} ${lean + 1.5} ${-height}`;
    return `M${x - 1.5} ${y}${rise}Q${x + lean * 0.3} ${y - height * 0.6} ${x + 1.5} ${y}Z`;
}

export function traceTuft(x: number, y: number, height: number): string {
    return traceEach(traceBlade, [
        [x - 2, y, height * 0.7, -height * 0.45],
        [x, y, height, height * 0.1],
        [x + 2, y, height * 0.65, height * 0.5],
    ]);
}

export function traceLeaf(x: number, y: number, length: number, bearing: number): string {
    const formatVertex = (ratio: number, turn: number) =>
        formatPoint(getPolarPoint({ x, y }, length * ratio, bearing + turn));
    return `M${x} ${y}Q${formatVertex(0.65, -48)} ${formatVertex(1, 0)}Q${formatVertex(0.65, 48)} ${x} ${y}Z`;
}

export function traceFlower(x: number, y: number, radius: number): string {
    return [0, 72, 144, 216, 288]
        .map((bearing) => getPolarPoint({ x, y }, radius * 0.58, bearing))
        .map((petal) => traceEllipse(petal.x, petal.y, radius * 0.46))
        .join('');
}

export function traceConifer(x: number, y: number, height: number): string {
    const traceTier = (base: number, halfWidth: number) =>
        `M${x - halfWidth} ${base}l${halfWidth} ${-height / 2}l${halfWidth} ${height / 2}Z`;
    return traceEach(traceTier, [
        [y, height * 0.28],
        [y - height / 4, height * 0.23],
        [y - height / 2, height * 0.17],
    ]);
}

/** A tiled roof with upturned eaves; `y` is its lower edge. */
function traceRoof(x: number, y: number, halfWidth: number, height: number): string {
    const formatVertex = (across: number, up: number) => formatPoint({ x: x + across * halfWidth, y: y - up * height });
    return [
        `M${formatVertex(-1, 0.42)}Q${formatVertex(-0.66, 0.36)} ${formatVertex(-0.56, 1)}`,
        `Q${formatVertex(0, 0.82)} ${formatVertex(0.56, 1)}Q${formatVertex(0.66, 0.36)} ${formatVertex(1, 0.42)}`,
        `Q${formatVertex(0.88, 0)} ${formatVertex(0.55, 0)}L${formatVertex(-0.55, 0)}`,
        `Q${formatVertex(-0.88, 0)} ${formatVertex(-1, 0.42)}Z`,
    ].join('');
}

/** Roofs from `traceRoof` arguments, with their winter snow. */
export function createRoofs(roofs: readonly number[][]): Motif {
    const snowCaps = roofs.map(([x, y, halfWidth, height]) => [x, y - height * 0.42, halfWidth * 0.86, height * 0.62]);
    return [fillPath('roof', traceEach(traceRoof, roofs)), fillSnow(traceEach(traceRoof, snowCaps))];
}

export function traceFlame(x: number, y: number, height: number): string {
    const formatVertex = (across: number, up: number) => formatPoint({ x: x + across * height, y: y - up * height });
    return [
        `M${x} ${y}C${formatVertex(-0.62, 0.08)} ${formatVertex(-0.2, 0.62)} ${formatVertex(0.06, 1)}`,
        `C${formatVertex(0.08, 0.62)} ${formatVertex(0.66, 0.12)} ${x} ${y}Z`,
    ].join('');
}

/** A flame standing on (`x`, `y`), with a bright core. */
export function createFire(x: number, y: number, height: number): Motif {
    return [fillPath('flame', traceFlame(x, y, height)), fillPath('glow', traceFlame(x, y, height * 0.55))];
}

export function createHalo(color: ColorName, x: number, y: number, radius: number): Motif {
    return [1, 0.76, 0.54].map((ratio) => fillPath(color, traceEllipse(x, y, radius * ratio), 0.13));
}

export function traceSparkle(x: number, y: number, radius: number): string {
    const curve = `Q${x} ${y} `;
    return `M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}Z`;
}
