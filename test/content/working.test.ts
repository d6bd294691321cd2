import { formatGroups } from '@/content/characterGroups';
import * as concepts from '@/content/concepts';
import { buildWorking } from '@/content/working/buildWorking';
import {
    BRANCHES,
    computeChart,
    findLuckInteractions,
    listPillars,
    parsePillarHanja,
    PILLAR_POSITIONS,
    STEMS,
} from '@/engine';
import { createProfile, generateProfiles } from '../support/sampleCharts';
import { createWording } from './studyText';

const ENGLISH = createWording();
// 庚午 辛巳 庚辰 癸未
const EXAMPLE_CHART = computeChart(createProfile());

function formatValue(value) {
    return typeof value === 'string' ? value : formatGroups(value, 'hanja');
}

/** The working as text: one line for each flow, step, sequence and paragraph. */
function listLines(subject, wording = ENGLISH) {
    return buildWorking(subject, wording).flatMap((block) => {
        switch (block.type) {
            case 'flow':
                return block.nodes
                    .map(({ value, caption, connectorLabel }) =>
                        [connectorLabel, formatValue(value), `(${caption.replaceAll('\n', ', ')})`]
                            .filter(Boolean)
                            .join(' '),
                    )
                    .join(' | ');
            case 'steps':
                return block.steps.flatMap(({ label, value, detail }) => [
                    `${label}: ${value}`,
                    ...(detail ? [detail] : []),
                ]);
            case 'sequence':
                return block.cells
                    .map(({ characters, isCurrent }) => formatValue([characters]) + (isCurrent ? '*' : ''))
                    .join(' ');
            case 'text':
                return block.text;
        }
    });
}

function listPillarLines(position, overrides) {
    return listLines({ type: 'pillar', position, birth: createProfile(overrides) });
}

function findStarSubject(key) {
    return { type: 'star', match: EXAMPLE_CHART.starMatches.find((match) => match.key === key) };
}

function listSubjects(birth) {
    const chart = computeChart(birth);
    const dayStem = chart.pillars.day.stem;
    const luck = findLuckInteractions(chart.pillars, [{ label: 'major', pillar: chart.daewoon[0] }]);
    const chartConcepts = [
        ...listPillars(chart.pillars).flatMap(({ pillar }) => [
            concepts.createTenGodConcept(dayStem, 'stem', pillar.stem),
            concepts.createTenGodConcept(dayStem, 'branch', pillar.branch),
            concepts.createHiddenStemsConcept(dayStem, pillar.branch),
            concepts.createLifeStageConcept(dayStem, pillar.branch),
            concepts.createTwelveStarConcept(chart, pillar.branch),
            concepts.createNapeumConcept(pillar),
        ]),
        ...PILLAR_POSITIONS.map((position) => concepts.createPillarConcept(position, birth)),
        ...[...chart.relations, ...luck.relations].map(concepts.createRelationConcept),
        ...[...chart.starMatches, ...luck.starMatches].map(concepts.createStarConcept),
        concepts.createVoidConcept(chart.pillars.day, chart.voidPositions),
    ];
    return [
        ...chartConcepts.map(({ subject }) => subject),
        { type: 'correctedTime', birth },
        { type: 'majorLuck', birth },
    ];
}

describe('a star', () => {
    test('runs from its basis through its targets to where it was found', () => {
        expect(listLines(findStarSubject('cheoneul'))).toContain(
            '庚 (Day stem) | 丑·未 (Looks for) | 未 (Hour branch)',
        );
    });

    test('marks the targets that the chart lacks', () => {
        const [flow] = buildWorking(findStarSubject('cheoneul'), ENGLISH);

        expect(flow.nodes[1].absentIndexes).toEqual([0]);
    });

    test('without a basis starts at its fixed list', () => {
        expect(listLines(findStarSubject('goegang'))).toContain('庚辰·庚戌·壬辰·戊戌 (Looks for) | 庚辰 (Day pillar)');
    });

    test('pairs hangul with hanja in running text', () => {
        expect(listLines(findStarSubject('cheoneul'), createWording('ko', 'hangul'))).toContainEqual(
            expect.stringContaining('축·미(丑·未)'),
        );
    });
});

test('the ten god of a branch compares its main qi with the day stem', () => {
    const lines = listLines({
        type: 'tenGod',
        dayStem: STEMS.indexOf('庚'),
        part: 'branch',
        index: BRANCHES.indexOf('午'),
    });

    expect(lines).toEqual(
        expect.arrayContaining([
            'Main qi: 午 → 丁',
            'Elements: Fire controls Metal',
            'The two differ, which makes it Direct Officer.',
        ]),
    );
});

test('the life stages of a yin stem run backward', () => {
    const lines = listLines({ type: 'lifeStage', stem: STEMS.indexOf('乙'), branch: BRANCHES.indexOf('卯') });

    expect(lines).toContain('午 巳 辰 卯* 寅 丑 子 亥 戌 酉 申 未');
});

test('a twelve spirit star is counted from the group of its basis', () => {
    const { subject } = concepts.createTwelveStarConcept(EXAMPLE_CHART, BRANCHES.indexOf('未'));

    expect(listLines(subject)).toContain('午 (Year branch) | 寅午戌 (Three harmony) | 未 (Saddle)');
});

test('a sound element shows the pair that shares it', () => {
    expect(listLines({ type: 'napeum', pillar: parsePillarHanja('癸未') })).toContain(
        '癸未 (No. 20 of 60) | 壬午·癸未 (Its pair) | 楊柳木 (Willow)',
    );
});

test('void shows the two branches that its ten pillars leave over', () => {
    expect(listLines({ type: 'void', dayPillar: parsePillarHanja('庚辰') })).toContain(
        '甲戌 乙亥 丙子 丁丑 戊寅 己卯 庚辰* 辛巳 壬午 癸未 申 酉',
    );
});

test('a relation shows its members and its result', () => {
    const relation = EXAMPLE_CHART.relations.find(({ kind }) => kind === 'sixHarmony');

    expect(listLines({ type: 'relation', relation })).toContain('午 (Year branch) | 未 (Hour branch) | Fire (Result)');
});

describe('a pillar', () => {
    test('of a January birth takes the previous year', () => {
        expect(listPillarLines('year', { birthDate: '2000-01-01' })).toEqual(
            expect.arrayContaining([
                'Year of the chart: 1999',
                expect.stringContaining('2000 had not yet come'),
                '甲子 (1984) | +15 years 己卯 (1999)',
            ]),
        );
    });

    test('of a birth seconds before 입춘 shows that 입춘', () => {
        expect(listPillarLines('year', { birthDate: '2024-02-04', birthTime: '17:27' })).toContainEqual(
            expect.stringContaining('Start of Spring: 2024-02-04 17:27:0'),
        );
    });

    test('east of the 180th meridian shows a subtraction that gives its correction', () => {
        expect(listPillarLines('hour', { timeZone: 'Pacific/Fiji', longitude: -179, trueSolar: true })).toEqual(
            expect.arrayContaining([
                'Longitude: +4 min',
                expect.stringContaining('(−179°) − clock’s meridian (−180°)'),
            ]),
        );
    });

    test('takes its month stem from the year stem', () => {
        expect(listPillarLines('month')).toContain('庚 (Year stem) | 戊寅 (First month) | 辛巳 (Month pillar)');
    });

    test('runs from the clock through daylight saving and longitude to the hour branch', () => {
        expect(listPillarLines('hour', { birthDate: '1988-07-01', birthTime: '10:30', trueSolar: true })).toEqual(
            expect.arrayContaining([
                'Birth, by the clock: 1988-07-01 10:30',
                'Daylight saving: −1 h',
                'Longitude: −32 min 5 s',
                '08:57 (Corrected time) | 辰 (07:00–08:59)',
            ]),
        );
    });

    test.each([
        ['late', '癸 (Day stem) | 壬子 (First hour) | 壬子 (Hour pillar)'],
        ['early', '壬 (Day stem) | 庚子 (First hour) | 庚子 (Hour pillar)'],
        ['split', '癸 (Next day’s stem) | 壬子 (First hour) | 壬子 (Hour pillar)'],
    ])('at 23:40 under the %s rule names the day that gave the hour stem', (ratHourRule, expectedLine) => {
        expect(listPillarLines('hour', { birthDate: '2025-01-13', birthTime: '23:40', ratHourRule })).toContain(
            expectedLine,
        );
    });

    test('shows the late rule moving the day on', () => {
        expect(listPillarLines('day', { birthDate: '2025-01-13', birthTime: '23:40' })).toContainEqual(
            expect.stringContaining('壬午 (2025-01-13) | Rat-hour rule 癸未 (Day pillar)'),
        );
    });

    test('says which occurrence of a repeated time was used', () => {
        expect(
            listPillarLines('hour', { birthDate: '1988-10-09', birthTime: '02:30', secondOccurrence: true }),
        ).toContainEqual(expect.stringContaining('the second one (UTC+9:00)'));
    });
});

test('the start age is the time to the jeol divided by three', () => {
    expect(listLines({ type: 'majorLuck', birth: createProfile() })).toEqual(
        expect.arrayContaining([
            '庚 (Year stem, Yang) | Male (Gender) | Forward (Direction)',
            'Days ÷ 3: 21.71 ÷ 3 ≈ 7.23',
            'Start age: 7',
        ]),
    );
});

test('the start age converts a jeol from before a clock change to the clock of the birth', () => {
    // 입하 fell at 16:01 on 1988-05-05, and daylight saving began on 05-08.
    const birth = createProfile({ birthDate: '1988-05-15', gender: 'female' });

    expect(listLines({ type: 'majorLuck', birth })).toContainEqual(
        expect.stringContaining('in force at the birth, this is 1988-05-05 17:01'),
    );
});

test.each(['en', 'ko'])('no working of 30 varied charts has a missing value or translation in %s', (language) => {
    const wording = createWording(language);

    const lines = generateProfiles(30)
        .flatMap(listSubjects)
        .flatMap((subject) => listLines(subject, wording));

    expect(lines.filter((line) => /undefined|NaN|null|{{|[a-z]\.[a-z]/.test(line))).toEqual([]);
});
