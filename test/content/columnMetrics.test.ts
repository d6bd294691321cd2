import { getColumnMetrics } from '@/components/chart/PillarBoard/columnMetrics';

/** The board on a phone 320 points wide. */
const BOARD_WIDTH = 294;

test.each([1, 1.2])('four columns have row labels at font scale %d', (fontScale) => {
    expect(getColumnMetrics(BOARD_WIDTH, 4, 'en', fontScale).rowLabelWidth).toBeGreaterThan(0);
});

test('seven columns take the space of the row labels', () => {
    expect(getColumnMetrics(BOARD_WIDTH, 7, 'en', 1)).toMatchObject({ rowLabelWidth: 0, columnWidth: 42 });
});

test('a narrow board drops the row labels before the sound element', () => {
    expect(getColumnMetrics(260, 4, 'en', 1)).toMatchObject({
        rowLabelWidth: 0,
        rows: expect.arrayContaining(['napeum']),
    });
});
