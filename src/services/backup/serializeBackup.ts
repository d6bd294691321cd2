import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { groupByChart } from '../library/noteIndex';

export const BACKUP_FORMAT = 'gidung-charts';
export const BACKUP_VERSION = 1;

const CHARTS_PER_CHUNK = 100;

/** Yields the file in chunks, so that it is never in memory whole. It has one chart a line, with its notes inside. */
export function* serializeBackup(profiles: ChartProfile[], notes: ChartNote[], exportedAt: Date): Generator<string> {
    const notesByChartId = groupByChart(notes);

    function serializeChart(profile: ChartProfile): string {
        const chartNotes = notesByChartId.get(profile.id) ?? [];
        return JSON.stringify({ ...profile, notes: chartNotes.map((note) => ({ ...note, chartId: undefined })) });
    }

    const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt.toISOString()}"`;
    yield `{${header},"charts":[\n`;
    for (let offset = 0; offset < profiles.length; offset += CHARTS_PER_CHUNK) {
        const rows = profiles.slice(offset, offset + CHARTS_PER_CHUNK).map(serializeChart);
        yield (offset === 0 ? '' : ',\n') + rows.join(',\n');
    }
    yield '\n]}\n';
}
