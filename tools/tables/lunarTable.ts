import { MAX_YEAR, MIN_YEAR } from '../../src/engine/calendar/gregorian';
import { MS_PER_DAY } from '../../src/engine/time/units';
import { computeSolarTermInstant, listNewMoonInstants } from './ephemeris';
import type { ZoneEra } from './zoneSource';

const FIRST_YEAR = MIN_YEAR - 1;
const WINTER_SOLSTICE_INDEX = 23;
/** KASI reckons the calendar at UTC+8 before this instant. */
const KOREAN_RECKONING_START = Date.UTC(1912, 0, 1);

interface LunarMonth {
    startDay: number;
    month: number;
    leap: boolean;
}

function toCalendarDay(instant: number, seoulEras: ZoneEra[]): number {
    const [era] = seoulEras.filter(({ until, standardOffset }) => instant < (until - standardOffset) * 1000);
    const offsetSeconds = instant < KOREAN_RECKONING_START ? 8 * 3600 : era.standardOffset;
    return Math.floor((instant + offsetSeconds * 1000) / MS_PER_DAY);
}

/** The thirteen principal terms from the winter solstice of `year − 1` to that of `year`. */
function listPrincipalTermInstants(year: number): number[] {
    return [
        computeSolarTermInstant(year - 1, WINTER_SOLSTICE_INDEX),
        ...Array.from({ length: 12 }, (_, index) => computeSolarTermInstant(year, 2 * index + 1)),
    ];
}

/** Numbers the months from one month 11 up to, and excluding, the next. */
function numberMonths(newMoonDays: number[], principalTermDays: number[]): LunarMonth[] {
    const termMonthIndexes = principalTermDays.map((termDay) => newMoonDays.findLastIndex((day) => day <= termDay));
    const startIndex = termMonthIndexes[0];
    const endIndex = termMonthIndexes[12];
    const months = [];
    let needsLeapMonth = endIndex - startIndex === 13;
    let month = 10;
    for (let index = startIndex; index < endIndex; index++) {
        const leap: boolean = needsLeapMonth && !termMonthIndexes.includes(index);
        if (leap) {
            needsLeapMonth = false;
        } else {
            month = (month % 12) + 1;
        }
        months.push({ startDay: newMoonDays[index], month, leap });
    }
    return months;
}

function isNewYear({ month, leap }: LunarMonth): boolean {
    return month === 1 && !leap;
}

/** Ends with the first month after `MAX_YEAR`, whose start gives the last month its length. */
export function buildLunarTable(seoulEras: ZoneEra[]) {
    const toDay = (instant: number) => toCalendarDay(instant, seoulEras);
    const newMoonDays = listNewMoonInstants(FIRST_YEAR - 1, MAX_YEAR + 1).map(toDay);
    const allMonths: LunarMonth[] = [];
    for (let year = FIRST_YEAR; year <= MAX_YEAR + 1; year++) {
        allMonths.push(...numberMonths(newMoonDays, listPrincipalTermInstants(year).map(toDay)));
    }
    const months = allMonths.slice(allMonths.findIndex(isNewYear), allMonths.findLastIndex(isNewYear) + 1);
    const newYearIndexes = months.flatMap((month, index) => (isNewYear(month) ? [index] : []));
    const leapMonths = newYearIndexes.slice(0, -1).map((startIndex, yearIndex) => {
        const yearMonths = months.slice(startIndex, newYearIndexes[yearIndex + 1]);
        return yearMonths.find(({ leap }) => leap)?.month ?? 0;
    });
    return { firstYear: FIRST_YEAR, newYearIndexes, leapMonths, startDays: months.map(({ startDay }) => startDay) };
}
