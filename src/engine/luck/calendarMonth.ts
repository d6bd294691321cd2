import {
    type CivilDate,
    fromEpochDay,
    getDaysInMonth,
    getWeekday,
    MAX_YEAR,
    MIN_YEAR,
    toCheckedEpochDay,
} from '../calendar/gregorian';
import { type LunarDate, toLunar } from '../calendar/lunar';
import { getDayIndex, getMonthPillar, getYearPillar } from '../calendar/pillarCycles';
import { getJeolOrdinal, getMonthOrdinalStartingIn, getSajuYear } from '../calendar/solarTerms';
import { getPillarByIndex, type Pillar } from '../sexagenary';
import { getTermEvent, type SolarTermEvent } from '../time/termEvent';

/** One cell of the month grid. */
export interface CalendarDay {
    date: CivilDate;
    /** 0 is Sunday. */
    weekday: number;
    /** `false` for the days of the neighbouring months that fill the first and last week. */
    inMonth: boolean;
    pillar: Pillar;
    /** The Korean lunar date; `null` only for a neighbouring day outside 1900–2100. */
    lunarDate: LunarDate | null;
    solarTerm: SolarTermEvent | null;
}

/** The year and month pillars on one side of a jeol. */
export interface YearAndMonthPillars {
    sajuYear: number;
    year: Pillar;
    month: Pillar;
}

/** A civil month: its grid, and the pillars before and after its one jeol. The year differs only in February. */
export interface CalendarMonth {
    /** Four to six rows of seven days, Sunday first. */
    weeks: CalendarDay[][];
    jeol: SolarTermEvent;
    beforeJeol: YearAndMonthPillars;
    afterJeol: YearAndMonthPillars;
}

/** The pillar of a solar date (its daily luck); throws an `InputError` if the date is invalid or out of range. */
export function getDayPillar({ year, month, day }: CivilDate): Pillar {
    return getPillarByIndex(getDayIndex(toCheckedEpochDay(year, month, day)));
}

function getYearAndMonthPillars(monthOrdinal: number): YearAndMonthPillars {
    const sajuYear = getSajuYear(monthOrdinal);
    return { sajuYear, year: getYearPillar(sajuYear), month: getMonthPillar(monthOrdinal) };
}

function getCalendarDay(epochDay: number, gridMonth: number, terms: SolarTermEvent[]): CalendarDay {
    const date = fromEpochDay(epochDay);
    const { year, month, day } = date;
    return {
        date,
        weekday: getWeekday(epochDay),
        inMonth: month === gridMonth,
        pillar: getPillarByIndex(getDayIndex(epochDay)),
        lunarDate: year >= MIN_YEAR && year <= MAX_YEAR ? toLunar(year, month, day) : null,
        solarTerm:
            terms.find(({ localDateTime }) => localDateTime.month === month && localDateTime.day === day) ?? null,
    };
}

/** A month (1–12) of 1900–2100, with its terms on the wall clock of `timeZone`; throws an `InputError` otherwise. */
export function getCalendarMonth(year: number, month: number, timeZone?: string): CalendarMonth {
    const firstDay = toCheckedEpochDay(year, month, 1);
    const endDay = firstDay + getDaysInMonth(year, month);
    const monthOrdinal = getMonthOrdinalStartingIn(year, month);
    // The month's two terms, and the next month's jeol, which can fall in the last week.
    const terms = [0, 1, 2].map((offset) => getTermEvent(getJeolOrdinal(monthOrdinal) + offset, timeZone));
    const weeks = [];
    for (let sunday = firstDay - getWeekday(firstDay); sunday < endDay; sunday += 7) {
        weeks.push(Array.from({ length: 7 }, (_, weekday) => getCalendarDay(sunday + weekday, month, terms)));
    }
    return {
        weeks,
        jeol: terms[0],
        beforeJeol: getYearAndMonthPillars(monthOrdinal - 1),
        afterJeol: getYearAndMonthPillars(monthOrdinal),
    };
}
