import { formatClimateValue, listClimateFactors } from '@/components/climate/climateFactors';
import { layOutPlane, MARKER_SIZE, PLANE_HEIGHT } from '@/components/climate/planeLayout';
import { computeClimate, parsePillarHanja, SEXAGENARY_CYCLE } from '@/engine';

const PILLARS = SEXAGENARY_CYCLE.slice(0, 12);

function listCentres(pillars, width: number) {
    const climate = computeClimate(pillars);
    return layOutPlane(climate, listClimateFactors(pillars, climate), width).map(({ centre }) => centre);
}

function areOverlapping(first, second) {
    return Math.round(Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y))) < MARKER_SIZE;
}

// The plot's width in windows 320 and 390 points wide, and on a tablet.
describe.each([272, 342, 592])('for every month and hour in a plot %i wide', (width) => {
    const layouts = PILLARS.flatMap((month) => [...PILLARS, null].map((hour) => listCentres({ month, hour }, width)));

    test('no marker overlaps another', () => {
        const hasOverlap = (centres) =>
            centres.some((centre, index) => centres.slice(index + 1).some((other) => areOverlapping(centre, other)));

        expect(layouts.filter(hasOverlap)).toEqual([]);
    });

    test('no marker leaves the plot', () => {
        const margins = layouts.flat().map(({ x, y }) => Math.min(x, y, width - x, PLANE_HEIGHT - y));

        expect(Math.min(...margins)).toBeGreaterThan(MARKER_SIZE / 2);
    });
});

test('a 子 month is in the cold, wet corner and a 午 hour in the warm, dry one', () => {
    const [month, , hour] = listCentres({ month: parsePillarHanja('丙子'), hour: parsePillarHanja('戊午') }, 300);

    expect([month, hour]).toEqual([
        { x: 278, y: 250 },
        { x: 22, y: 22 },
    ]);
});

test.each([
    [2.75, '+2.75'],
    [-1 / 3, '−0.33'],
    [-2, '−2'],
    [0, '0'],
])('%d is shown as %s', (value, expected) => {
    expect(formatClimateValue(value)).toBe(expected);
});
