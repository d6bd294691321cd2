import { parsePillarHanja, getSexagenaryIndex, type Pillar, type Stem } from '../sexagenary';
import type { Pillars } from '../types';
import { listHourPillarOptions, listMonthPillarOptions } from './pillarOptions';

const FIRST_MONTH_BRANCH = 2;
const SPLIT_HOUR_INDEX = 12;

/** Why a text does not name a possible chart. */
export type PillarsError =
    | { code: 'invalidLength' }
    | { code: 'unknownPillar'; text: string }
    | { code: 'impossibleMonth' | 'impossibleHour'; basis: Pillar; actual: Pillar; expected: Pillar };

function isSamePillar(first: Pillar, second: Pillar): boolean {
    return getSexagenaryIndex(first) === getSexagenaryIndex(second);
}

/** The late-night 子 hour that goes with `day` only under the `split` rule. */
export function getSplitOnlyHour(day: Pillar): Pillar {
    return listHourPillarOptions(day)[SPLIT_HOUR_INDEX].pillar;
}

export function hasSplitOnlyHour({ day, hour }: Pillars): boolean {
    return hour !== null && isSamePillar(hour, getSplitOnlyHour(day));
}

/** Replaces the year. The month keeps its branch and takes the stem that the new year gives it. */
export function replaceYearPillar(pillars: Pillars, year: Pillar): Pillars {
    const monthIndex = (pillars.month.branch - FIRST_MONTH_BRANCH + 12) % 12;
    return { ...pillars, year, month: listMonthPillarOptions(year)[monthIndex] };
}

/** Replaces the day. The hour keeps its time of day and takes the stem that the new day gives it. */
export function replaceDayPillar(pillars: Pillars, day: Pillar): Pillars {
    if (pillars.hour === null) {
        return { ...pillars, day };
    }
    const hourIndex = hasSplitOnlyHour(pillars) ? SPLIT_HOUR_INDEX : pillars.hour.branch;
    return { ...pillars, day, hour: listHourPillarOptions(day)[hourIndex].pillar };
}

/** The six pillars that start with `stem`, in branch order. */
export function listPillarsOfStem(stem: Stem): Pillar[] {
    return Array.from({ length: 6 }, (_, pairIndex) => ({ stem, branch: 2 * pairIndex + (stem % 2) }));
}

/** Replaces the stem. A branch of the other polarity becomes its neighbour: 子 and 丑, 寅 and 卯, and so on. */
export function repositionStem(pillar: Pillar, stem: Stem): Pillar {
    return listPillarsOfStem(stem)[Math.floor(pillar.branch / 2)];
}

/** Reads six or eight hanja, year first, and checks the month against the year and the hour against the day. */
export function parsePillars(text: string): { pillars: Pillars } | { error: PillarsError } {
    // Korean keyboards type 辰 as a compatibility ideograph, which normalisation maps to the usual one.
    const characters = text.normalize('NFC').replace(/\s/g, '');
    if (characters.length !== 6 && characters.length !== 8) {
        return { error: { code: 'invalidLength' } };
    }
    const parsedPillars: Pillar[] = [];
    for (let offset = 0; offset < characters.length; offset += 2) {
        const hanja = characters.slice(offset, offset + 2);
        const pillar = parsePillarHanja(hanja);
        if (!pillar) {
            return { error: { code: 'unknownPillar', text: hanja } };
        }
        parsedPillars.push(pillar);
    }

    const [year, month, day, hour = null] = parsedPillars;
    const pillars = { year, month, day, hour };
    const expectedMonth = replaceYearPillar(pillars, year).month;
    if (!isSamePillar(month, expectedMonth)) {
        return { error: { code: 'impossibleMonth', basis: year, actual: month, expected: expectedMonth } };
    }
    const hourOptions = listHourPillarOptions(day).map((option) => option.pillar);
    if (hour && !hourOptions.some((option) => isSamePillar(option, hour))) {
        return { error: { code: 'impossibleHour', basis: day, actual: hour, expected: hourOptions[hour.branch] } };
    }
    return { pillars };
}
