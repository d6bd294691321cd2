import { BRANCHES, compareCharts, groupComparedRelations } from '@/engine';
import { parseChart } from './support';

function formatBranchGroups(firstChart: string, secondChart: string, term: string): string[] {
    const relations = compareCharts(parseChart(firstChart), parseChart(secondChart));
    const formatSources = (sources) =>
        sources.map(({ character, positions }) => `${BRANCHES[character]}:${positions.join('+')}`).join(' ');
    return groupComparedRelations(relations)
        .filter((group) => group.relations[0].term === term)
        .map(({ first, second }) => `${formatSources(first)} | ${formatSources(second)}`);
}

test('every way of forming one triple is in one group', () => {
    expect(formatBranchGroups('庚午 辛巳 庚辰 癸未', '戊辰 戊午 丁巳 乙巳', 'directional')).toEqual([
        '巳:month 午:year 未:hour | 巳:day+hour 午:month',
    ]);
});

test('a pair has one group for each direction', () => {
    expect(formatBranchGroups('甲子 庚午 甲子', '甲午 丙子 甲寅', 'clash')).toEqual([
        '子:year+day | 午:year',
        '午:month | 子:month',
    ]);
});
