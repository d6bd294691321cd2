import { formatClimateValue } from '@/components/climate/climateFactors';
import { LABEL_SIZE, layOutPlane, PLANE_HEIGHT } from '@/components/climate/planeLayout';
import { computeClimate, parsePillarHanja, SEXAGENARY_CYCLE } from '@/engine';

const PLOT_WIDTH = 300;
const PILLARS = SEXAGENARY_CYCLE.slice(0, 12);
const CLIMATES = PILLARS.flatMap((month) => [...PILLARS, null].map((hour) => computeClimate({ month, hour })));

describe('for every month and hour', () => {
    const layouts = CLIMATES.map((climate) => layOutPlane(climate, PLOT_WIDTH));

    test('no label covers another', () => {
        const hasOverlap = (markers) =>
            markers.some(({ labelAnchor }, index) =>
                markers
                    .slice(index + 1)
                    .some((other) => Math.abs(labelAnchor.y - other.labelAnchor.y) < LABEL_SIZE.height),
            );

        expect(layouts.filter(hasOverlap)).toEqual([]);
    });

    test('every label is beside the plot and within its height', () => {
        const isBesidePlot = ({ x, y }) => x > PLOT_WIDTH && Math.min(y, PLANE_HEIGHT - y) >= LABEL_SIZE.height / 2;

        expect(layouts.flat().filter(({ labelAnchor }) => !isBesidePlot(labelAnchor))).toEqual([]);
    });
});

test('a 子 month is in the cold, wet corner and a 午 hour in the warm, dry one', () => {
    const climate = computeClimate({ month: parsePillarHanja('丙子'), hour: parsePillarHanja('戊午') });

    const [month, , hour] = layOutPlane(climate, PLOT_WIDTH);

    expect([month.dot, hour.dot]).toEqual([
        { x: 284, y: 194 },
        { x: 16, y: 16 },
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
