import { getCategoryEntries, getGlossaryEntry, listDisplayedAliases } from '@/content/glossary';
import { listTopicEntries, STUDY_TOPICS } from '@/content/studyTopics';
import {
    analyseDayPillar,
    BRANCHES,
    ELEMENTS,
    GENDERS,
    getFamilyMembers,
    getNapeum,
    getNatalMarkers,
    getPeriodMarkers,
    LIFE_STAGES,
    PILLAR_POSITIONS,
    SEXAGENARY_CYCLE,
    SOLAR_TERMS,
    STAR_KEYS,
    STEMS,
    TEN_GODS,
    TRIGRAMS,
    TWELVE_STARS,
} from '@/engine';
import { RELATION_RULES } from '@/engine/analysis/relations/relationRules';
import { readdirSync, readFileSync } from 'node:fs';
import { GLOSSARY_ENTRIES } from './studyText';

const GLOSSARY_KEYS = GLOSSARY_ENTRIES.map(({ key }) => key);

const ENGINE_IDS_BY_CATEGORY = {
    pillar: PILLAR_POSITIONS,
    element: ELEMENTS,
    stem: STEMS,
    branch: BRANCHES,
    tenGod: TEN_GODS,
    kinship: GENDERS.flatMap((gender) => TEN_GODS.flatMap((tenGod) => getFamilyMembers(tenGod, gender).sixRelations)),
    lifeStage: LIFE_STAGES,
    twelveStar: TWELVE_STARS,
    star: STAR_KEYS,
    napeum: SEXAGENARY_CYCLE.map(getNapeum),
    relation: RELATION_RULES.flatMap(({ kind, term }) => [kind, term]),
    solarTerm: SOLAR_TERMS,
    monthClimate: BRANCHES,
    hourClimate: BRANCHES,
    tangStar: BRANCHES,
    shape: SEXAGENARY_CYCLE.flatMap((pillar) => Object.values(analyseDayPillar(pillar).shapes).flat()),
    trigram: TRIGRAMS,
};

function listUnknownKeys(keys) {
    return [...new Set(keys)].filter((key) => !GLOSSARY_KEYS.includes(key));
}

test.each(Object.entries(ENGINE_IDS_BY_CATEGORY))(
    'the %s entries are exactly the ids of the engine',
    (category, ids) => {
        const expectedKeys = [...new Set(ids)].map((id) => `${category}.${id}`);

        expect(
            getCategoryEntries(category)
                .map(({ key }) => key)
                .sort(),
        ).toEqual(expectedKeys.sort());
    },
);

test('every compass marker has an entry', () => {
    const markers = SEXAGENARY_CYCLE.flatMap((pillar) => [
        ...PILLAR_POSITIONS.flatMap((period) => getPeriodMarkers(period, pillar)),
        ...getNatalMarkers({
            pillars: { year: pillar, month: pillar, day: pillar, hour: pillar },
            twelveStarBasis: 'year',
        }),
    ]);

    expect(listUnknownKeys(markers.map(({ key }) => key))).toEqual([]);
});

test('every literal concept key in the source has an entry', () => {
    const keys = readdirSync('src', { recursive: true })
        .filter((name) => /\.tsx?$/.test(name))
        .flatMap(
            (name) =>
                readFileSync(`src/${name}`, 'utf8').match(/(?<=['"])basics\.\w+|(?<=key: ')(luck|time)\.\w+/g) ?? [],
        );

    expect(keys).toEqual(expect.arrayContaining(['basics.void', 'luck.major', 'time.correctedTime']));
    expect(listUnknownKeys(keys)).toEqual([]);
});

test('every key is unique and starts with its category', () => {
    const invalidEntries = GLOSSARY_ENTRIES.filter(
        ({ key, category }, index) => !key.startsWith(`${category}.`) || GLOSSARY_KEYS.indexOf(key) !== index,
    );

    expect(invalidEntries).toEqual([]);
});

test('every entry has a hanja, a hangul and an English name', () => {
    const invalidEntries = GLOSSARY_ENTRIES.filter(
        ({ hanja, title }) =>
            !(/^\p{Script=Han}+$/u.test(hanja) && /[가-힣]/.test(title.ko) && /^[A-Z]/.test(title.en)),
    );

    expect(invalidEntries).toEqual([]);
});

test('every related key resolves', () => {
    expect(listUnknownKeys(GLOSSARY_ENTRIES.flatMap(({ related }) => related))).toEqual([]);
});

test('every entry lists related terms, each once and never itself', () => {
    const invalidEntries = GLOSSARY_ENTRIES.filter(
        ({ key, related }) => related.length === 0 || new Set([key, ...related]).size !== related.length + 1,
    );

    expect(invalidEntries).toEqual([]);
});

test('every entry is in exactly one study topic', () => {
    const topicKeys = STUDY_TOPICS.flatMap(listTopicEntries).map(({ key }) => key);

    expect(topicKeys.sort()).toEqual([...GLOSSARY_KEYS].sort());
});

test('displayed aliases leave out romanizations and fragments of the name', () => {
    expect(listDisplayedAliases(getGlossaryEntry('twelveStar.canopy'), 'en')).toEqual(['Flowery Canopy', 'Hua Gai']);
});

test('the name of a group is not displayed as another name of one member', () => {
    expect(listDisplayedAliases(getGlossaryEntry('tenGod.indirectOfficer'), 'ko')).toEqual(['칠살', '七殺']);
});
