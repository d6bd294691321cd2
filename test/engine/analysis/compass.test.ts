import { getMountainAt, getNatalMarkers, getPeriodMarkers, MOUNTAINS } from '@/engine/analysis';
import { parsePillarHanja } from '@/engine/sexagenary';

import { parseChart } from './support';

const findMarker = (markers, key) => markers.find((marker) => marker.key === key);
const formatMountains = (mountains) => mountains.map(({ hanja }) => hanja).join('');
const getChartMarkers = (chart, twelveStarBasis: 'year' | 'day' = 'year') =>
    getNatalMarkers({ pillars: parseChart(chart), twelveStarBasis });

/** `key bearing/arcDegrees` for every marker but the twelve stars. */
function formatMarkers(markers) {
    return markers
        .filter(({ key }) => !key.startsWith('twelveStar.'))
        .map(({ key, bearing, arcDegrees }) => `${key} ${bearing}/${arcDegrees}`);
}

describe('mountains', () => {
    test.each([
        ['坎', { 壬: 345, 子: 0, 癸: 15 }],
        ['艮', { 丑: 30, 艮: 45, 寅: 60 }],
        ['震', { 甲: 75, 卯: 90, 乙: 105 }],
        ['巽', { 辰: 120, 巽: 135, 巳: 150 }],
        ['離', { 丙: 165, 午: 180, 丁: 195 }],
        ['坤', { 未: 210, 坤: 225, 申: 240 }],
        ['兌', { 庚: 255, 酉: 270, 辛: 285 }],
        ['乾', { 戌: 300, 乾: 315, 亥: 330 }],
    ])('of the %s sector are %j', (sector, expected) => {
        const mountains = MOUNTAINS.filter((mountain) => mountain.sector === sector);
        expect(Object.fromEntries(mountains.map(({ hanja, bearing }) => [hanja, bearing]))).toEqual(expected);
    });

    test.each([
        ['stem', '癸甲乙丙丁庚辛壬'],
        ['branch', '子丑寅卯辰巳午未申酉戌亥'],
        ['trigram', '艮巽坤乾'],
    ])('in the %s category are %s', (category, expected) => {
        expect(formatMountains(MOUNTAINS.filter((mountain) => mountain.category === category))).toBe(expected);
    });
});

describe('natal markers', () => {
    test('include characters that the chart does not hold', () => {
        expect(formatMarkers(getChartMarkers('庚午 辛巳 庚辰 癸未'))).toEqual([
            'star.cheoneul 30/15',
            'star.cheoneul 210/15',
            'star.taegeuk 60/15',
            'star.taegeuk 330/15',
            'star.munchang 330/15',
            'star.geollok 240/15',
            'star.geumyeo 300/15',
            'star.yangin 270/15',
            'star.cheondeok 285/15',
            'star.woldeok 255/15',
            'basics.void 240/15',
            'basics.void 270/15',
        ]);
    });

    test('have no Yang Blade for a yin day stem', () => {
        expect(findMarker(getChartMarkers('庚午 辛巳 辛巳'), 'star.yangin')).toBeUndefined();
    });

    test.each([
        ['丙子', '巽', 135],
        ['丁卯', '坤', 225],
        ['庚午', '乾', 315],
        ['癸酉', '艮', 45],
    ])('put the Heavenly Virtue of a %s month on the corner mountain %s', (month, hanja, bearing) => {
        expect(findMarker(getChartMarkers(`甲子 ${month} 甲子`), 'star.cheondeok')).toMatchObject({
            hanja,
            bearing,
            arcDegrees: 15,
        });
    });

    test.each([
        ['year', '申'],
        ['day', '寅'],
    ] as const)('count the twelve stars from the %s branch', (basis, expected) => {
        expect(findMarker(getChartMarkers('庚午 辛巳 庚辰', basis), 'twelveStar.postHorse').hanja).toBe(expected);
    });
});

describe('period markers', () => {
    test('of a 丙午 year', () => {
        expect(formatMarkers(getPeriodMarkers('year', parsePillarHanja('丙午')))).toEqual([
            'direction.yearLord 180/15',
            'direction.yearBreaker 0/15',
            'direction.mourningGate 240/15',
            'direction.condolenceGuest 120/15',
            'direction.officialTally 300/15',
            'direction.endingTally 330/15',
            'direction.sicknessTally 150/15',
            'direction.whiteTiger 60/15',
            'direction.greatGeneral 90/45',
            'direction.threeKillings 0/75',
            'direction.yearVirtue 165/15',
        ]);
    });

    test('of a 壬寅 month', () => {
        expect(formatMarkers(getPeriodMarkers('month', parsePillarHanja('壬寅')))).toEqual([
            'direction.monthLord 60/15',
            'direction.monthBreaker 240/15',
            'direction.threeKillings 0/75',
            'star.cheondeok 195/15',
            'star.woldeok 165/15',
            'star.wolgong 345/15',
            'star.woryeom 300/15',
        ]);
    });

    test('of a 丁卯 day', () => {
        expect(formatMarkers(getPeriodMarkers('day', parsePillarHanja('丁卯')))).toEqual([
            'direction.dayBreaker 270/15',
            'direction.joy 180/45',
            'direction.wealth 225/45',
            'direction.yangNoble 330/15',
            'direction.yinNoble 270/15',
        ]);
    });

    test('of a 庚辰 hour', () => {
        expect(formatMarkers(getPeriodMarkers('hour', parsePillarHanja('庚辰')))).toEqual([
            'direction.hourBreaker 300/15',
            'direction.joy 315/45',
            'direction.wealth 90/45',
            'direction.yangNoble 30/15',
            'direction.yinNoble 210/15',
        ]);
    });

    test('list the mountains of an arc that crosses north', () => {
        const marker = findMarker(getPeriodMarkers('year', parsePillarHanja('丙午')), 'direction.threeKillings');
        expect(formatMountains(marker.mountains)).toBe('亥壬子癸丑');
    });

    test('put 戊 in the hub', () => {
        const marker = findMarker(getPeriodMarkers('year', parsePillarHanja('癸卯')), 'direction.yearVirtue');
        expect(marker).toMatchObject({ hanja: '戊', bearing: null, arcDegrees: 0, mountains: [] });
    });

    test("count the twelve stars from the period's branch", () => {
        expect(findMarker(getPeriodMarkers('day', parsePillarHanja('丁卯')), 'twelveStar.postHorse').hanja).toBe('巳');
    });
});

test.each([
    [7, '子'],
    [8, '癸'],
    [353, '子'],
    [-90, '酉'],
])('bearing %i is on the mountain %s', (bearing, expected) => {
    expect(getMountainAt(bearing).hanja).toBe(expected);
});
