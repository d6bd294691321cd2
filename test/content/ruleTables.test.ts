import { formatGroups } from '@/content/characterGroups';
import { createLifeStageConcept, createRelationConcept, createStarConcept } from '@/content/concepts';
import { getCategoryEntries } from '@/content/glossary';
import { buildRuleTable } from '@/content/ruleTables/buildRuleTable';
import { BRANCHES, computeChart, STEMS } from '@/engine';
import { createProfile } from '../support/sampleCharts';
import { createWording } from './studyText';

const ENGLISH = createWording();
// 庚午 辛巳 庚辰 癸未
const EXAMPLE_CHART = computeChart(createProfile());

function formatRow({ cells }) {
    return cells.map((cell) => (typeof cell === 'string' ? cell : formatGroups(cell, 'hanja'))).join(' ');
}

function listCurrentRows(concept) {
    return buildRuleTable(concept, ENGLISH)
        .rows.filter(({ isCurrent }) => isCurrent)
        .map(formatRow);
}

test.each(['star', 'lifeStage', 'twelveStar', 'relation', 'tenGod', 'napeum', 'kinship'])(
    'every %s entry has a complete table without a subject',
    (category) => {
        const incompleteEntries = getCategoryEntries(category).filter(({ key }) => {
            const { header, rows } = buildRuleTable({ key }, ENGLISH);
            return rows.length === 0 || rows.some(({ cells }) => cells.length !== header.length);
        });

        expect(incompleteEntries).toEqual([]);
    },
);

test.each([
    ['lifeStage.birth', 'Birth 亥 午 寅 酉 寅 酉 巳 子 申 卯'],
    ['twelveStar.postHorse', 'Post Horse 寅 巳 申 亥'],
    ['tenGod.directOfficer', 'Direct Officer 辛 庚 癸 壬 乙 甲 丁 丙 己 戊'],
    ['napeum.海中金', '甲子·乙丑 海中金 Metal in the Sea'],
    ['kinship.wife', 'Direct Wealth Wife Mother-in-law'],
])('the table of %s marks its own row', (key, expectedRow) => {
    expect(listCurrentRows({ key })).toEqual([expectedRow]);
});

test.each([
    ['basics.void', 6, '甲子·乙丑·丙寅·丁卯·戊辰·己巳·庚午·辛未·壬申·癸酉 戌·亥'],
    ['basics.hiddenStems', 12, '子 壬 — 癸 10·20'],
    ['basics.napeum', 30, '甲子·乙丑 海中金 Metal in the Sea'],
])('the table of %s has %i rows', (key, expectedRowCount, expectedFirstRow) => {
    const { rows } = buildRuleTable({ key }, ENGLISH);

    expect(rows).toHaveLength(expectedRowCount);
    expect(formatRow(rows[0])).toBe(expectedFirstRow);
});

test.each([
    ['cheoneul', '庚 丑·未'],
    ['jimang', '辰·巳'],
])('the table of the star %s marks the row that the chart matched', (key, expectedRow) => {
    const match = EXAMPLE_CHART.starMatches.find((candidate) => candidate.key === key);

    expect(listCurrentRows(createStarConcept(match))).toEqual([expectedRow]);
});

test('the table of a star marks no row without a chart', () => {
    expect(listCurrentRows({ key: 'star.cheoneul' })).toEqual([]);
});

test('the table of a relation marks the row that the chart matched', () => {
    const relation = EXAMPLE_CHART.relations.find(({ kind }) => kind === 'sixHarmony');

    expect(listCurrentRows(createRelationConcept(relation))).toEqual(['午未 Fire']);
});

test('a matrix marks the column of its subject', () => {
    const { header, currentColumnIndex } = buildRuleTable(
        createLifeStageConcept(STEMS.indexOf('庚'), BRANCHES.indexOf('未')),
        ENGLISH,
    );

    expect(formatGroups(header[currentColumnIndex], 'hanja')).toBe('庚');
});
