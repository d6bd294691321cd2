import { layOutLines } from '@/components/graphs/graphLayout';
import { LINE_STYLES } from '@/components/graphs/lineStyles';
import { computeStrengthSeries, parsePillarHanja } from '@/engine';

test('the equal scores of 丙 and 戊 sit side by side within their column', () => {
    const [year, month, day, hour] = ['丙寅', '戊戌', '丙子', '戊子'].map(parsePillarHanja);
    // Both stems are at their Peak, which scores 10, on 午.
    const seriesList = computeStrengthSeries({ year, month, day, hour }, [parsePillarHanja('甲午')]);

    expect(layOutLines(seriesList, 30).flat()).toEqual([6, 12, 18, 24].map((x) => ({ x, y: 11 })));
});

test('each position has its own marker shape', () => {
    const markers = Object.values(LINE_STYLES).map(({ traceMarker }) => traceMarker({ x: 0, y: 0 }));

    expect(new Set(markers).size).toBe(4);
});
