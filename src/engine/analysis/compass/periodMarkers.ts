import { BRANCHES, floorMod, type Branch, type Pillar, type Stem } from '../../sexagenary';
import type { PillarPosition } from '../../types';
import { createMarker, createSectorMarker, createStarMarkers, createTwelveStarMarkers } from './markers';
import type { CompassMarker } from './markers';
import { SECTOR_DEGREES } from './mountains';

// Offsets in branches from the period's own branch.
const BRANCH_OFFSETS: Record<PillarPosition, Record<string, number>> = {
    year: {
        yearLord: 0, // 太歲
        yearBreaker: 6, // 歲破
        mourningGate: 2, // 喪門
        condolenceGuest: -2, // 弔客
        officialTally: 4, // 官符
        endingTally: 5, // 死符
        sicknessTally: -1, // 病符
        whiteTiger: -4, // 白虎
    },
    month: { monthLord: 0, monthBreaker: 6 }, // 月建 月破
    day: { dayBreaker: 6 }, // 日破
    hour: { hourBreaker: 6 }, // 時破
};

// Indexed by the period's branch, 子 to 亥.
const GREAT_GENERAL = '酉酉子子子卯卯卯午午午酉'; // 大將軍

// Indexed by the period's branch modulo 4: 申子辰, 巳酉丑, 寅午戌, 亥卯未.
const THREE_KILLINGS = ['巳午未', '寅卯辰', '亥子丑', '申酉戌']; // 三煞
const THREE_KILLINGS_DEGREES = 75;

// Indexed by the period's stem, 甲 to 癸.
const YEAR_VIRTUE = '甲庚丙壬戊甲庚丙壬戊'; // 歲德
const JOY = '艮乾坤離巽艮乾坤離巽'; // 喜神
const WEALTH = '艮艮坤坤坎坎震震離離'; // 財神
const YANG_NOBLE = '未申酉亥丑子丑寅卯巳'; // 陽貴人
const YIN_NOBLE = '丑子亥酉未申未午巳卯'; // 陰貴人

function createThreeKillingsMarker(branch: Branch): CompassMarker {
    const hanja = THREE_KILLINGS[branch % 4];
    return { ...createMarker('direction.threeKillings', hanja[1], THREE_KILLINGS_DEGREES), hanja };
}

function createDayOrHourMarkers(stem: Stem): CompassMarker[] {
    return [
        createSectorMarker('direction.joy', JOY[stem]),
        createSectorMarker('direction.wealth', WEALTH[stem]),
        createMarker('direction.yangNoble', YANG_NOBLE[stem]),
        createMarker('direction.yinNoble', YIN_NOBLE[stem]),
    ];
}

function createTableMarkers(period: PillarPosition, pillar: Pillar): CompassMarker[] {
    switch (period) {
        case 'year':
            return [
                createMarker('direction.greatGeneral', GREAT_GENERAL[pillar.branch], SECTOR_DEGREES),
                createThreeKillingsMarker(pillar.branch),
                createMarker('direction.yearVirtue', YEAR_VIRTUE[pillar.stem]),
            ];
        case 'month':
            return [
                createThreeKillingsMarker(pillar.branch),
                ...createStarMarkers(['cheondeok', 'woldeok', 'wolgong', 'woryeom'], pillar),
            ];
        case 'day':
        case 'hour':
            return createDayOrHourMarkers(pillar.stem);
    }
}

/** The directions of the year, month, day or hour whose pillar is `pillar`, with its twelve stars last. */
export function getPeriodMarkers(period: PillarPosition, pillar: Pillar): CompassMarker[] {
    const offsetMarkers = Object.entries(BRANCH_OFFSETS[period]).map(([id, offset]) =>
        createMarker(`direction.${id}`, BRANCHES[floorMod(pillar.branch + offset, BRANCHES.length)]),
    );
    return [...offsetMarkers, ...createTableMarkers(period, pillar), ...createTwelveStarMarkers(pillar.branch)];
}
