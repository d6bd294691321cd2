import { findRelations, getRelationTable, listPillars } from '@/engine/analysis';
import { formatPillarHanja, SEXAGENARY_CYCLE } from '@/engine/sexagenary';

import { assertForRandomCharts, formatCharacters, formatRelation, parseChart } from './support';

function listRelations(chart, kind) {
    return findRelations(listPillars(parseChart(chart)))
        .filter((relation) => relation.kind === kind)
        .map(formatRelation);
}

/** One pillar for each character, labelled by its index. */
function createPillars(characters) {
    return [...characters].map((character, label) => ({
        label,
        pillar: SEXAGENARY_CYCLE.find((pillar) => formatPillarHanja(pillar).includes(character)),
    }));
}

describe.each([
    ['stemCombine', 'stemCombine', '甲己:earth 乙庚:metal 丙辛:water 丁壬:wood 戊癸:fire'],
    ['stemClash', 'stemControl', '甲庚 乙辛 丙壬 丁癸'],
    ['stemControl', 'stemControl', '甲戊 乙己 丙庚 丁辛 戊壬 己癸'],
    ['threeWonders', 'threeWonders', '甲戊庚 乙丙丁 辛壬癸'],
    ['threeHarmony', 'threeHarmony', '申子辰:water 亥卯未:wood 寅午戌:fire 巳酉丑:metal'],
    [
        'halfHarmony',
        'threeHarmony',
        '申子:water 子辰:water 亥卯:wood 卯未:wood 寅午:fire 午戌:fire 巳酉:metal 酉丑:metal',
    ],
    ['directional', 'directional', '寅卯辰:wood 巳午未:fire 申酉戌:metal 亥子丑:water'],
    ['sixHarmony', 'sixHarmony', '子丑:earth 寅亥:wood 卯戌:fire 辰酉:metal 巳申:water 午未:fire'],
    ['clash', 'clash', '子午 丑未 寅申 卯酉 辰戌 巳亥'],
    ['triplePunishment', 'punishment', '寅巳申 丑戌未'],
    ['punishment', 'punishment', '寅巳 巳申 申寅 丑戌 戌未 未丑'],
    ['mutualPunishment', 'punishment', '子卯'],
    ['selfPunishment', 'punishment', '辰辰 午午 酉酉 亥亥'],
    ['break', 'break', '子酉 丑辰 寅亥 卯午 巳申 未戌'],
    ['harm', 'harm', '子未 丑午 寅巳 卯辰 申亥 酉戌'],
    ['hiddenCombine', 'hiddenCombine', '丑寅 卯申 午亥 子戌 寅未'],
    ['nobleThreeHarmony', 'nobleThreeHarmony', '丑寅卯:wood 辰巳午:fire 未申酉:metal 戌亥子:water'],
])('%s', (term, kind, rows) => {
    test.each(rows.split(' '))('finds %s', (row) => {
        const [characters, resultElement = null] = row.split(':');
        const pillars = createPillars(characters);
        const members = pillars.map(({ label }) => label);
        expect(findRelations(pillars)).toContainEqual(expect.objectContaining({ kind, term, resultElement, members }));
    });
});

test('a chart lists exactly its relations', () => {
    expect(findRelations(listPillars(parseChart('庚午 辛巳 庚辰 癸未'))).map(formatRelation)).toEqual([
        'directional 巳午未 month-year-hour',
        'sixHarmony 午未 year-hour',
        'nobleThreeHarmony 辰巳午 day-month-year',
    ]);
});

test('巳申 is a harmony, a punishment and a break at once', () => {
    expect(findRelations(createPillars('巳申')).map(({ kind }) => kind)).toEqual(['sixHarmony', 'punishment', 'break']);
});

test('the controlling stem is the first member', () => {
    expect(listRelations('戊子 甲寅 乙卯', 'stemControl')).toEqual(['stemControl 甲戊 month-year']);
});

test('a full three harmony hides its half harmonies', () => {
    expect(listRelations('甲辰 丙子 庚申', 'threeHarmony')).toEqual(['threeHarmony 申子辰 day-month-year']);
});

test('a triple punishment hides its pairs', () => {
    expect(listRelations('甲寅 己巳 庚申', 'punishment')).toEqual(['triplePunishment 寅巳申 year-month-day']);
});

test('a repeated branch forms a second triple', () => {
    expect(listRelations('甲申 丙子 庚辰 丙子', 'threeHarmony')).toEqual([
        'threeHarmony 申子辰 year-month-day',
        'threeHarmony 申子辰 year-hour-day',
    ]);
});

test('a half harmony needs the cardinal branch', () => {
    expect(listRelations('甲申 戊辰 庚辰', 'threeHarmony')).toEqual([]);
});

test('a repeated branch other than 辰, 午, 酉 or 亥 is no punishment', () => {
    expect(listRelations('甲子 丙子 丙寅 庚寅', 'punishment')).toEqual([]);
});

test('the three wonders may start at the month', () => {
    expect(listRelations('丙子 甲午 戊辰 庚申', 'threeWonders')).toEqual(['threeWonders 甲戊庚 month-day-hour']);
});

test.each([
    ['reversed', '庚子 戊寅 甲辰'],
    ['separated', '甲子 戊辰 丙午 庚寅'],
])('%s stems are not the three wonders', (_, chart) => {
    expect(listRelations(chart, 'threeWonders')).toEqual([]);
});

test("a kind's table includes its variants", () => {
    expect(getRelationTable('stemControl').map(formatCharacters).join(' ')).toBe(
        '甲庚 乙辛 丙壬 丁癸 甲戊 乙己 丙庚 丁辛 戊壬 己癸',
    );
});

test("a variant's table has only its own rows", () => {
    expect(getRelationTable('triplePunishment').map(formatCharacters)).toEqual(['寅巳申', '丑戌未']);
});

test('each member holds the character at the same index', () => {
    assertForRandomCharts((pillars) => {
        const relations = findRelations(listPillars(pillars));
        const heldCharacters = relations.map(({ members, part }) => members.map((member) => pillars[member][part]));
        expect(heldCharacters).toEqual(relations.map(({ characters }) => characters));
    });
});

test('the order of the pillars affects only the three wonders', () => {
    const normaliseRelations = (labelledPillars) =>
        findRelations(labelledPillars)
            .filter(({ kind }) => kind !== 'threeWonders')
            .map((relation) => formatRelation({ ...relation, members: [...relation.members].sort() }))
            .sort();
    assertForRandomCharts((pillars) => {
        expect(normaliseRelations(listPillars(pillars).reverse())).toEqual(normaliseRelations(listPillars(pillars)));
    });
});
