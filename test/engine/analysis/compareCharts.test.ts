import { compareCharts } from '@/engine/analysis';

import { assertForRandomCharts, formatRelation, parseChart } from './support';

test('relations within one chart are left out', () => {
    // The first chart has 甲庚 and 午午 of its own, and the second has 丁癸.
    const relations = compareCharts(parseChart('甲午 庚午 甲寅'), parseChart('癸巳 丁巳 己丑'));
    const formatted = relations.map((relation) =>
        formatRelation({ ...relation, members: relation.members.map(({ chart, position }) => `${chart}.${position}`) }),
    );
    expect(formatted).toEqual([
        'stemCombine 甲己 first.year-second.day',
        'stemCombine 甲己 first.day-second.day',
        'punishment 寅巳 first.day-second.year',
        'punishment 寅巳 first.day-second.month',
        'harm 丑午 second.day-first.year',
        'harm 丑午 second.day-first.month',
        'harm 寅巳 first.day-second.year',
        'harm 寅巳 first.day-second.month',
        'hiddenCombine 丑寅 second.day-first.day',
    ]);
});

test('swapping the charts gives the same kinds of relation', () => {
    const listTerms = (first, second) => compareCharts(first, second).map(({ term }) => term);
    assertForRandomCharts((pillars, otherPillars) => {
        expect(listTerms(otherPillars, pillars)).toEqual(listTerms(pillars, otherPillars));
    });
});
