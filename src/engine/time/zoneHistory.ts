import table from '../../../assets/data/generated/time-zones.json';
import { InputError } from '../inputError';
import { MS_PER_SECOND } from './units';

/** The zone of a birth that names none. */
export const DEFAULT_TIME_ZONE = 'Asia/Seoul';

/** The IANA tzdata release that the clock histories were generated from. */
export const TZDATA_VERSION: string = table.version;

/** A clock's offset from UTC: `utcOffsetMs` = `standardOffsetMs` + `daylightSavingMs`. */
export interface ClockOffset {
    utcOffsetMs: number;
    standardOffsetMs: number;
    daylightSavingMs: number;
}

/** An interval of constant offset; `endInstant` is exclusive. */
export interface ClockPeriod extends ClockOffset {
    startInstant: number;
    endInstant: number;
}

/** Contiguous periods in order, from −∞ to +∞. */
export type ZoneHistory = readonly ClockPeriod[];

const historyIndexes: Record<string, number> = table.historyIndexes;
const decodedHistories = new Map<string, ZoneHistory>();

function parseTuples(section: string): number[][] {
    return section.split(' ').map((tuple) => tuple.split(',').map((value) => parseInt(value, 36)));
}

/**
 * A history is `offsets|spans|sequence`, in base 36 and seconds. An offset is `standard,saving`; a span is
 * `duration,offsetIndex`; the sequence holds one span index a period. Recurring daylight saving reuses a few spans.
 */
function decodeHistory(encoded: string): ZoneHistory {
    const [offsets, spans, sequence] = encoded.split('|').map(parseTuples);
    const periods: ClockPeriod[] = [];
    let startInstant = table.startEpochSeconds * MS_PER_SECOND;
    for (const [spanIndex] of sequence) {
        const [duration, offsetIndex] = spans[spanIndex];
        const [standardOffset, saving] = offsets[offsetIndex];
        const endInstant = startInstant + duration * MS_PER_SECOND;
        periods.push({
            startInstant,
            endInstant,
            utcOffsetMs: (standardOffset + saving) * MS_PER_SECOND,
            standardOffsetMs: standardOffset * MS_PER_SECOND,
            daylightSavingMs: saving * MS_PER_SECOND,
        });
        startInstant = endInstant;
    }
    periods[0].startInstant = -Infinity;
    periods[periods.length - 1].endInstant = Infinity;
    return periods;
}

/** Whether `timeZone` is an IANA zone name or alias that the engine has a history for. */
export function isKnownTimeZone(timeZone: string): boolean {
    return typeof historyIndexes[timeZone] === 'number';
}

export function getZoneHistory(timeZone: string = DEFAULT_TIME_ZONE): ZoneHistory {
    let history = decodedHistories.get(timeZone);
    if (history === undefined) {
        if (!isKnownTimeZone(timeZone)) {
            throw new InputError('unknownTimeZone', { value: timeZone });
        }
        history = decodeHistory(table.histories[historyIndexes[timeZone]]);
        decodedHistories.set(timeZone, history);
    }
    return history;
}
