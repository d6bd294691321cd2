import { analysePillars, computeStrengthSeries, findLuckInteractions, readPillar } from '@/engine/analysis';
import { parsePillarHanja } from '@/engine/sexagenary';

import { formatRelation, parseChart } from './support';

const CHART = '庚午 辛巳 庚辰 癸未';

function findInteractions(chart, luck) {
    const luckPillars = Object.keys(luck).map((label) => ({ label, pillar: parsePillarHanja(luck[label]) }));
    return findLuckInteractions(parseChart(chart), luckPillars);
}

function findStarLabels(key, luck) {
    const match = findInteractions(CHART, luck).starMatches.find((candidate) => candidate.key === key);
    return match?.hits.map(({ label }) => label) ?? [];
}

describe('readPillar', () => {
    const analysis = analysePillars(parseChart(CHART), 'male');

    test('reads a pillar from the natal day pillar and year branch', () => {
        expect(readPillar(analysis, parsePillarHanja('乙酉'))).toMatchObject({
            tenGods: { stem: 'directWealth', branch: 'robWealth' },
            lifeStage: 'peak',
            twelveStar: 'sixHarms',
            napeum: '泉中水',
            isVoid: true,
        });
    });

    test("follows the chart's twelve star basis", () => {
        expect(readPillar({ ...analysis, twelveStarBasis: 'day' }, parsePillarHanja('乙酉')).twelveStar).toBe('year');
    });
});

describe('relations with luck pillars', () => {
    test('are those with both a natal and a luck member', () => {
        expect(findInteractions(CHART, { major: '乙酉' }).relations.map(formatRelation)).toEqual([
            'stemCombine 乙庚 major-year',
            'stemCombine 乙庚 major-day',
            'stemClash 乙辛 major-month',
            'halfHarmony 巳酉 month-major',
            'sixHarmony 辰酉 day-major',
        ]);
    });

    test('include a triple that two luck pillars complete', () => {
        const { relations } = findInteractions(CHART, { major: '乙酉', yearly: '辛丑' });
        expect(relations.filter(({ kind }) => kind === 'threeHarmony').map(formatRelation)).toEqual([
            'threeHarmony 巳酉丑 month-major-yearly',
        ]);
    });

    test('exclude a pair of two luck pillars', () => {
        const { relations } = findInteractions(CHART, { major: '乙酉', yearly: '癸卯' });
        expect(relations.map(({ kind }) => kind)).not.toContain('clash');
    });

    test('exclude the three wonders', () => {
        const { relations } = findInteractions('丙子 甲午 戊辰', { major: '庚子' });
        expect(relations.map(({ kind }) => kind)).not.toContain('threeWonders');
    });
});

describe('stars on luck pillars', () => {
    test('a lookup counts from the natal basis and marks only luck pillars', () => {
        expect(findStarLabels('cheoneul', { major: '乙酉', yearly: '丁未' })).toEqual(['yearly']);
    });

    test('a whole-pillar star marks a luck pillar', () => {
        expect(findStarLabels('baekho', { major: '丙戌' })).toEqual(['major']);
    });

    test('a combo marks its natal and luck members', () => {
        expect(findStarLabels('wonjin', { major: '丙戌' })).toEqual(['month', 'major']);
    });

    test('a combo within the natal chart is not repeated', () => {
        expect(findStarLabels('jimang', { major: '丙戌' })).toEqual([]);
    });

    test('a combo needs a natal member', () => {
        expect(findStarLabels('cheolla', { major: '丙戌', yearly: '辛亥' })).toEqual([]);
    });

    test('a star of the day pillar does not apply', () => {
        expect(findStarLabels('goran', { yearly: '甲寅' })).toEqual([]);
    });

    test('a count of character shapes does not apply', () => {
        expect(findStarLabels('hyeonchim', { major: '甲申', yearly: '辛卯' })).toEqual([]);
    });
});

describe('strength series', () => {
    const luckPillars = ['壬午', '癸未', '甲申', '乙酉'].map(parsePillarHanja);

    test('score each natal stem on each luck branch', () => {
        const series = computeStrengthSeries(parseChart(CHART), luckPillars);
        expect(series.map(({ position, points }) => [position, points.map(({ score }) => score)])).toEqual([
            ['year', [6, 9, 10, 10]],
            ['month', [4, 5, 10, 10]],
            ['day', [6, 9, 10, 10]],
            ['hour', [1, 3, 2, 4]],
        ]);
    });

    test('leave out an unknown hour', () => {
        const series = computeStrengthSeries(parseChart('己卯 丙子 戊午'), luckPillars);
        expect(series.map(({ position }) => position)).toEqual(['year', 'month', 'day']);
    });
});
