import fc from 'fast-check';
import { layOutLines } from '@/components/chart/RelationLines/relationLayout';

const COLUMN_COUNT = 7;
const COLUMN_WIDTH = 42;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const crowdedLayouts = fc
    .array(
        fc.record({
            part: fc.constantFrom('stem', 'branch'),
            columnIndexes: fc.uniqueArray(fc.nat(COLUMN_COUNT - 1), { minLength: 2, maxLength: 3 }),
            labelWidth: fc.integer({ min: 26, max: 100 }),
        }),
        { minLength: 10, maxLength: 30 },
    )
    .map((requests) => layOutLines(requests, COLUMN_COUNT, COLUMN_WIDTH));

test('a label that fits is centred between its nodes', () => {
    const [{ label }] = layOutLines([{ columnIndexes: [0, 1], labelWidth: 40 }], 4, 100);

    expect(label).toEqual({ left: 80, right: 120 });
});

test('a label that is wider than its line moves beside it', () => {
    const [{ label }] = layOutLines([{ columnIndexes: [3, 2], labelWidth: 90 }], 4, 100);

    expect(label).toEqual({ left: 150, right: 240 });
});

test.each([
    ['over separate columns share a row', { part: 'stem', columnIndexes: [2, 3] }, 0],
    ['that meet at one character share a row', { part: 'branch', columnIndexes: [1, 2] }, 0],
    ['that meet at the stem and branch of one column do not', { part: 'stem', columnIndexes: [1, 2] }, 1],
    ['of a pair and a triple never meet', { part: 'branch', columnIndexes: [1, 2, 3] }, 1],
])('lines %s', (_name, secondLine, expectedRowIndex) => {
    const requests = [{ part: 'branch', columnIndexes: [0, 1] }, secondLine].map((line) => ({
        ...line,
        labelWidth: 40,
    }));

    expect(layOutLines(requests, 4, 100)[1].rowIndex).toBe(expectedRowIndex);
});

test('no label overlaps another line of its row', () => {
    const property = fc.property(crowdedLayouts, (layouts) =>
        layouts.every((line) =>
            layouts
                .filter((other) => other !== line && other.rowIndex === line.rowIndex)
                .every(({ bounds }) => bounds.right <= line.label.left || bounds.left >= line.label.right),
        ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
});

test('every line stays inside the board', () => {
    const property = fc.property(crowdedLayouts, (layouts) =>
        layouts.every(({ bounds }) => bounds.left >= 0 && bounds.right <= COLUMN_COUNT * COLUMN_WIDTH),
    );

    fc.assert(property, PROPERTY_OPTIONS);
});
