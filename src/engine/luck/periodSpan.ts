import { type CivilDate, fromEpochDay, MAX_YEAR, MIN_YEAR, toEpochDay } from '../calendar/gregorian';
import { getMonthPillar, getYearPillar } from '../calendar/pillarCycles';
import { findMonthOrdinal, getJeolOrdinal, getSajuYear, getTermInstant } from '../calendar/solarTerms';
import type { Pillar } from '../sexagenary';
import { type ClockSettings, getCorrectedOffset } from '../time/correction';
import { MS_PER_DAY } from '../time/units';
import { findPeriodIndex, toLocalDateTime } from '../time/wallClock';
import { getZoneHistory } from '../time/zoneHistory';
import type { PillarPosition } from '../types';
import { getDayPillar } from './calendarMonth';
import { listHourlyLuck } from './hourlyLuck';

/** One year, month, day or hour: its pillar and the instants that it covers. */
export interface PeriodSpan {
    unit: PillarPosition;
    pillar: Pillar;
    startInstant: number;
    /** Exclusive: the `startInstant` of the next span. */
    endInstant: number;
}

function getMonthStart(monthOrdinal: number): number {
    return getTermInstant(getJeolOrdinal(monthOrdinal));
}

function getYearSpan(instant: number): PeriodSpan {
    const year = getSajuYear(findMonthOrdinal(instant));
    return {
        unit: 'year',
        pillar: getYearPillar(year),
        startInstant: getMonthStart(12 * year),
        endInstant: getMonthStart(12 * (year + 1)),
    };
}

function getMonthSpan(instant: number): PeriodSpan {
    const ordinal = findMonthOrdinal(instant);
    return {
        unit: 'month',
        pillar: getMonthPillar(ordinal),
        startInstant: getMonthStart(ordinal),
        endInstant: getMonthStart(ordinal + 1),
    };
}

/** The span of the day of `date`, then those of its hours. */
function listDateSpans(date: CivilDate, settings: ClockSettings): PeriodSpan[] {
    const hours = listHourlyLuck(date, settings).map(({ stem, branch, startInstant, endInstant }): PeriodSpan => ({
        unit: 'hour',
        pillar: { stem, branch },
        startInstant,
        endInstant,
    }));
    // A zone that crossed the date line skipped a whole date.
    if (hours.length === 0) {
        return [];
    }
    const { startInstant } = hours[0];
    const { endInstant } = hours[hours.length - 1];
    return [{ unit: 'day', pillar: getDayPillar(date), startInstant, endInstant }, ...hours];
}

/** The `unit` that holds `instant`, or `null` when the instant's day pillar is that of a date outside 1900–2100. */
export function findPeriodSpan(unit: PillarPosition, instant: number, settings: ClockSettings): PeriodSpan | null {
    const { year, month, day } = toLocalDateTime(instant, settings.timeZone);
    // The rat hour and the time corrections can put an instant in the day of a neighbouring date.
    const clockSpans = [-1, 0, 1]
        .map((offset) => fromEpochDay(toEpochDay(year, month, day) + offset))
        .filter((date) => date.year >= MIN_YEAR && date.year <= MAX_YEAR)
        .flatMap((date) => listDateSpans(date, settings))
        .filter(({ startInstant, endInstant }) => instant >= startInstant && instant < endInstant);
    if (clockSpans.length === 0) {
        return null;
    }
    return [getYearSpan(instant), getMonthSpan(instant), ...clockSpans].filter((span) => span.unit === unit)[0];
}

/** An instant in the span before or after `span`, its start if that is supported; `null` at the ends of the range. */
export function findAdjacentInstant(span: PeriodSpan, step: -1 | 1, settings: ClockSettings): number | null {
    const instant = step === 1 ? span.endInstant : span.startInstant - 1;
    const adjacentSpan = findPeriodSpan(span.unit, instant, settings);
    if (adjacentSpan === null) {
        return null;
    }
    return findPeriodSpan(span.unit, adjacentSpan.startInstant, settings) ? adjacentSpan.startInstant : instant;
}

/** The instant of 12:00 corrected time on `date`. */
export function getMiddayInstant({ year, month, day }: CivilDate, settings: ClockSettings): number {
    const noon = (toEpochDay(year, month, day) + 0.5) * MS_PER_DAY;
    const history = getZoneHistory(settings.timeZone);
    return noon - getCorrectedOffset(history[findPeriodIndex(history, noon)], settings);
}

/** The local date at the midpoint of `span`, clamped to 1900–2100. */
export function getMiddleDate({ startInstant, endInstant }: PeriodSpan, settings: ClockSettings): CivilDate {
    const { year, month, day } = toLocalDateTime((startInstant + endInstant) / 2, settings.timeZone);
    const epochDay = Math.max(toEpochDay(year, month, day), toEpochDay(MIN_YEAR, 1, 1));
    return fromEpochDay(Math.min(epochDay, toEpochDay(MAX_YEAR, 12, 31)));
}
