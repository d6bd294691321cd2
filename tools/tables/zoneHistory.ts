import { execFileSync } from 'node:child_process';

import { MAX_YEAR, MIN_YEAR } from '../../src/engine/calendar/gregorian';
import { parseDuration } from './tzdata';
import type { ZoneEra } from './zoneSource';

// All times are epoch seconds and all offsets are seconds.
export const HISTORY_START = Date.UTC(MIN_YEAR - 1, 0, 1) / 1000;
const HISTORY_END = Date.UTC(MAX_YEAR + 2, 0, 1) / 1000;
const MAX_SUMMER_SECONDS = 366 * 86_400;

interface OffsetInterval {
    start: number;
    end: number;
    utcOffset: number;
}

export interface ZonePeriod extends OffsetInterval {
    saving: number;
}

function readOffsetIntervals(zoneName: string): OffsetInterval[] {
    const output = execFileSync('zdump', ['-i', '-t', `${HISTORY_START},${HISTORY_END}`, zoneName], {
        encoding: 'utf8',
    });
    const [, ...rows] = output.trim().split('\n');
    const transitions = rows.map((row) => {
        const [date, time, offset] = row.split('\t');
        const utcOffset = parseDuration(offset.replace(/(\d\d)(?=\d)/g, '$1:'));
        const start = date === '-' ? HISTORY_START : Date.parse(date) / 1000 + parseDuration(time) - utcOffset;
        return { start, utcOffset };
    });
    return transitions.map((transition, index) => ({
        ...transition,
        end: transitions[index + 1]?.start ?? HISTORY_END,
    }));
}

function getEraEnd({ until, untilClock, standardOffset }: ZoneEra, intervals: OffsetInterval[]): number {
    if (untilClock === 'wall') {
        const [interval] = intervals.filter(({ end, utcOffset }) => until - utcOffset <= end);
        return until - interval.utcOffset;
    }
    return untilClock === 'standard' ? until - standardOffset : until;
}

/**
 * tzdata gives Ireland, Morocco and Namibia a standard summer and a negative saving in winter. This makes winter the
 * standard, and each summer next to it a positive saving. A one-off winter time (Prague, 1946) has its own era and
 * keeps its negative saving.
 */
function normaliseNegativeSaving(eraPeriods: ZonePeriod[]): ZonePeriod[] {
    if (eraPeriods.length === 1) {
        return eraPeriods;
    }
    return eraPeriods.map((period, index) => {
        if (period.saving < 0) {
            return { ...period, saving: 0 };
        }
        const winter = [eraPeriods[index - 1], eraPeriods[index + 1]].find((neighbour) => neighbour?.saving < 0);
        const isSeasonal = period.end - period.start <= MAX_SUMMER_SECONDS;
        return winter && isSeasonal ? { ...period, saving: -winter.saving } : period;
    });
}

function mergeEqualPeriods(periods: ZonePeriod[]): ZonePeriod[] {
    const merged: ZonePeriod[] = [];
    for (const period of periods) {
        const previous = merged.at(-1);
        if (previous?.utcOffset === period.utcOffset && previous.saving === period.saving) {
            previous.end = period.end;
        } else {
            merged.push({ ...period });
        }
    }
    return merged;
}

/** Splits zdump's total offsets into standard time and saving, using the standard offset of each era. */
export function buildZoneHistory(zoneName: string, eras: ZoneEra[]): ZonePeriod[] {
    const intervals = readOffsetIntervals(zoneName);
    const eraEnds = eras.map((era) => getEraEnd(era, intervals));
    const periods = eras.flatMap((era, index) => {
        const clipped = intervals.map(({ start, end, utcOffset }) => ({
            start: Math.max(start, eraEnds[index - 1] ?? HISTORY_START),
            end: Math.min(end, eraEnds[index]),
            utcOffset,
            saving: utcOffset - era.standardOffset,
        }));
        return normaliseNegativeSaving(clipped.filter(({ start, end }) => start < end));
    });
    return mergeEqualPeriods(periods);
}
