import { getDayPillarContent } from '@/content/dayPillars';
import { getGlossaryEntry, getTermTitle } from '@/content/glossary';
import { LANGUAGES } from '@/Constants';
import {
    analyseDayPillar,
    BRANCHES,
    formatPillarHanja,
    getStarRule,
    SEXAGENARY_CYCLE,
    STAR_KEYS,
    STEMS,
} from '@/engine';
import { DAY_PILLAR_ROWS } from './studyText';

const CASES = SEXAGENARY_CYCLE.map((pillar, index) => ({
    pillar,
    row: DAY_PILLAR_ROWS[index],
    analysis: analyseDayPillar(pillar),
}));

/** Lists "pillar name" for each expected name that the row's `field` does not mention. */
function listMissingNames(field, language, getExpectedNames) {
    return CASES.flatMap((testCase) =>
        getExpectedNames(testCase)
            .filter((name) => !testCase.row[field][language].includes(name))
            .map((name) => `${testCase.row.hanja} ${name}`),
    );
}

/** Whether the pillar, as a day pillar, holds a target of the star's table. */
function holdsStar(pillar, key) {
    const symbols = [STEMS[pillar.stem], BRANCHES[pillar.branch], formatPillarHanja(pillar)];
    return getStarRule(key)
        .rows.filter(({ basisValue }) => basisValue === null || symbols.includes(basisValue.hanja))
        .some(({ targets }) => targets.some(({ hanja }) => symbols.includes(hanja)));
}

test('each row has the index, pillar and sound element that the engine gives', () => {
    const expectedRows = CASES.map(({ pillar, analysis }, sexagenaryIndex) => ({
        sexagenaryIndex,
        hanja: formatPillarHanja(pillar),
        napeumName: analysis.napeum,
    }));

    expect(DAY_PILLAR_ROWS).toMatchObject(expectedRows);
});

test.each([-1, 60, 1.5, NaN])('index %s is rejected', (sexagenaryIndex) => {
    expect(() => getDayPillarContent(sexagenaryIndex)).toThrow(RangeError);
});

test('an interpretation names only stars that its pillar holds', () => {
    const starKeysByTitle = new Map(STAR_KEYS.map((key) => [getTermTitle(`star.${key}`, 'en'), key]));
    // Longest first, so that "Hidden Stipend" is not also read as "Stipend".
    const titlePattern = new RegExp(
        [...starKeysByTitle.keys()].sort((first, second) => second.length - first.length).join('|'),
        'g',
    );

    const unheldStars = CASES.flatMap(({ pillar, row }) =>
        (row.interpretation.en.match(titlePattern) ?? [])
            .filter((title) => !holdsStar(pillar, starKeysByTitle.get(title)))
            .map((title) => `${row.hanja} ${title}`),
    );

    // Neither is a claim: 己丑 says that its Stipend branch is void, and 壬戌 cites another school's list.
    expect(unheldStars).toEqual(['己丑 Stipend', '壬戌 Dipper Chief']);
});

describe.each(LANGUAGES)('in %s', (language) => {
    test('each interpretation names the ten god and life stage of its branch', () => {
        const getNames = ({ analysis }) => [
            getTermTitle(`tenGod.${analysis.branchTenGod}`, language),
            getTermTitle(`lifeStage.${analysis.lifeStage}`, language),
        ];

        expect(listMissingNames('interpretation', language, getNames)).toEqual([]);
    });

    test('each shape text names every shape of its stem and branch', () => {
        const getNames = ({ analysis }) =>
            Object.values(analysis.shapes)
                .flat()
                .map((shape) => getTermTitle(`shape.${shape}`, language));

        expect(listMissingNames('shapeText', language, getNames)).toEqual([]);
    });

    test('each Tang text names the star of its branch', () => {
        const getNames = ({ pillar }) => [getGlossaryEntry(`tangStar.${BRANCHES[pillar.branch]}`).hanja];

        expect(listMissingNames('tangChart', language, getNames)).toEqual([]);
    });
});

test('each row lists as many occupations in Korean as in English', () => {
    expect(DAY_PILLAR_ROWS.filter(({ occupations: { en, ko } }) => en.length === 0 || en.length !== ko.length)).toEqual(
        [],
    );
});
