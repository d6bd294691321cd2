import { buildZoneHistory, HISTORY_START, type ZonePeriod } from './zoneHistory';
import type { ZoneSource } from './zoneSource';

/** Returns the index of `values` in `dictionary`, appending them on first use. */
function internTuple(dictionary: string[], values: number[]): number {
    const entry = values.map((value) => value.toString(36)).join(',');
    if (!dictionary.includes(entry)) {
        dictionary.push(entry);
    }
    return dictionary.indexOf(entry);
}

/** The format is documented beside its decoder, in src/engine/time/zoneHistory.ts. */
function encodeHistory(periods: ZonePeriod[]): string {
    const offsets: string[] = [];
    const spans: string[] = [];
    const sequence = periods.map(({ start, end, utcOffset, saving }) => {
        const offsetIndex = internTuple(offsets, [utcOffset - saving, saving]);
        return internTuple(spans, [end - start, offsetIndex]).toString(36);
    });
    return [offsets, spans, sequence].map((section) => section.join(' ')).join('|');
}

export function buildZoneTable({ version, zones, links }: ZoneSource) {
    const histories = Object.entries(zones).map(([name, eras]) => encodeHistory(buildZoneHistory(name, eras)));
    const historyIndexes = Object.fromEntries(Object.keys(zones).map((name, index) => [name, index]));
    for (const [alias, name] of Object.entries(links)) {
        historyIndexes[alias] = historyIndexes[name];
    }
    return { version, startEpochSeconds: HISTORY_START, historyIndexes, histories };
}
