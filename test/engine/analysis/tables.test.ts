import {
    getBranchElement,
    getHiddenStems,
    getLifeStageRow,
    getMainQi,
    getNapeumRow,
    getStemElement,
    getStrengthScore,
    getTwelveStarRow,
    getVoidBranches,
    getVoidRow,
    LIFE_STAGES,
} from '@/engine/analysis';
import { formatPillarHanja, parsePillarHanja, SEXAGENARY_CYCLE, STEMS } from '@/engine/sexagenary';

import { formatBranches, parseBranch, parseStem } from './support';

const ALL_BRANCHES = [...Array(12).keys()];

describe('hidden stems', () => {
    test('follow the 月律分野 table', () => {
        const rows = ALL_BRANCHES.map((branch) =>
            getHiddenStems(branch)
                .map(({ stem }) => STEMS[stem])
                .join(''),
        );
        expect(rows.join(' ')).toBe('壬癸 癸辛己 戊丙甲 甲乙 乙癸戊 戊庚丙 丙己丁 丁乙己 戊壬庚 庚辛 辛丁戊 戊甲壬');
    });

    test('govern 30 days in every branch', () => {
        const totals = ALL_BRANCHES.map((branch) => getHiddenStems(branch).reduce((sum, { days }) => sum + days, 0));
        expect(totals).toEqual(Array(12).fill(30));
    });

    test("have a main qi of the branch's own element", () => {
        expect(ALL_BRANCHES.map(getMainQi).map(getStemElement)).toEqual(ALL_BRANCHES.map(getBranchElement));
    });
});

describe('life stages', () => {
    test.each([
        ['甲', '亥子丑寅卯辰巳午未申酉戌'],
        ['乙', '午巳辰卯寅丑子亥戌酉申未'],
        ['丙', '寅卯辰巳午未申酉戌亥子丑'],
        ['丁', '酉申未午巳辰卯寅丑子亥戌'],
        ['戊', '寅卯辰巳午未申酉戌亥子丑'],
        ['己', '酉申未午巳辰卯寅丑子亥戌'],
        ['庚', '巳午未申酉戌亥子丑寅卯辰'],
        ['辛', '子亥戌酉申未午巳辰卯寅丑'],
        ['壬', '申酉戌亥子丑寅卯辰巳午未'],
        ['癸', '卯寅丑子亥戌酉申未午巳辰'],
    ])('of %s run through %s', (stem, expected) => {
        const row = getLifeStageRow(parseStem(stem));
        expect(formatBranches(LIFE_STAGES.map((lifeStage) => row.indexOf(lifeStage)))).toBe(expected);
    });

    test('have strength scores from 長生 to 養', () => {
        expect(LIFE_STAGES.map(getStrengthScore)).toEqual([8, 6, 9, 10, 10, 5, 4, 2, 3, 1, 3, 5]);
    });
});

describe.each([
    ['申子辰', '巳午未申酉戌亥子丑寅卯辰'],
    ['亥卯未', '申酉戌亥子丑寅卯辰巳午未'],
    ['寅午戌', '亥子丑寅卯辰巳午未申酉戌'],
    ['巳酉丑', '寅卯辰巳午未申酉戌亥子丑'],
])('twelve stars of the %s group', (group, expected) => {
    const stars = 'robbery calamity heaven earth year month exposure general saddle postHorse sixHarms canopy';

    test.each([...group])(`run through ${expected} from the basis %s`, (basis) => {
        const row: string[] = getTwelveStarRow(parseBranch(basis));
        expect(formatBranches(stars.split(' ').map((star) => row.indexOf(star)))).toBe(expected);
    });
});

describe('sound elements', () => {
    test.each([
        ['甲子', '海中金', 'metal', '甲子 乙丑'],
        ['乙未', '砂中金', 'metal', '甲午 乙未'],
        ['癸亥', '大海水', 'water', '壬戌 癸亥'],
    ])('%s is in the row %s', (pillar, napeum, element, pillars) => {
        expect(getNapeumRow(parsePillarHanja(pillar))).toEqual({
            napeum,
            element,
            pillars: pillars.split(' ').map(parsePillarHanja),
        });
    });

    test('agree with the traditional sum of stem and branch numbers', () => {
        // 甲乙 = 1 … 壬癸 = 5; 子丑午未 = 1, 寅卯申酉 = 2, 辰巳戌亥 = 3.
        const elementsBySum = ['earth', 'wood', 'metal', 'water', 'fire'];
        const expected = SEXAGENARY_CYCLE.map(
            ({ stem, branch }) => elementsBySum[(Math.floor(stem / 2) + 1 + (Math.floor(branch / 2) % 3) + 1) % 5],
        );
        expect(SEXAGENARY_CYCLE.map((pillar) => getNapeumRow(pillar).element)).toEqual(expected);
    });
});

describe('void', () => {
    test('is the same for the ten pillars of each decade', () => {
        const expected = ['戌亥', '申酉', '午未', '辰巳', '寅卯', '子丑'].flatMap((pair) => Array(10).fill(pair));
        expect(SEXAGENARY_CYCLE.map(getVoidBranches).map(formatBranches)).toEqual(expected);
    });

    test("has a row that lists the pillar's decade", () => {
        const { pillars } = getVoidRow(parsePillarHanja('庚辰'));
        expect(pillars.map(formatPillarHanja).join(' ')).toBe('甲戌 乙亥 丙子 丁丑 戊寅 己卯 庚辰 辛巳 壬午 癸未');
    });
});
