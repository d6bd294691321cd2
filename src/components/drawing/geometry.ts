export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** `bearing` is in degrees clockwise from the top. */
export function getPolarPoint(centre: Point, radius: number, bearing: number): Point {
    const radians = (bearing * Math.PI) / 180;
    return { x: centre.x + radius * Math.sin(radians), y: centre.y - radius * Math.cos(radians) };
}

/** Rotates a point clockwise about the origin. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
    const radians = (degrees * Math.PI) / 180;
    return { x: x * Math.cos(radians) - y * Math.sin(radians), y: x * Math.sin(radians) + y * Math.cos(radians) };
}

/** The clockwise turn between two bearings, from −180 to 180 degrees. */
export function getShortestTurn(fromBearing: number, toBearing: number): number {
    const turn = toBearing - fromBearing;
    return turn - 360 * Math.round(turn / 360);
}

export function formatPoint({ x, y }: Point): string {
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

// Each `trace` function returns SVG path data. Concatenated path data is drawn by one native view.

export function traceLine(points: readonly Point[]): string {
    return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points: readonly Point[]): string {
    return `${traceLine(points)}Z`;
}

/** A clockwise arc of at most 180°. */
export function traceArc(centre: Point, radius: number, startBearing: number, endBearing: number): string {
    const start = formatPoint(getPolarPoint(centre, radius, startBearing));
    const end = formatPoint(getPolarPoint(centre, radius, endBearing));
    return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
    const arc = `A${radiusX} ${radiusY} 0 0 1`;
    return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

export function traceRectangle(left: number, top: number, width: number, height: number): string {
    return `M${left} ${top}h${width}v${height}h${-width}Z`;
}
