import type { ChartNote } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { groupByChart } from '../library/noteIndex';

export const BACKUP_FORMAT = 'gidung-charts';
export const BACKUP_VERSION = 1;

/** Writes one chart a line, with its notes inside it. */
export function serializeBackup(profiles: ChartProfile[], notes: ChartNote[], exportedAt: Date): string {
    const notesByChartId = groupByChart(notes);
    const rows = profiles.map((profile) => {
        const chartNotes = notesByChartId.get(profile.id) ?? [];
        return JSON.stringify({ ...profile, notes: chartNotes.map((note) => ({ ...note, chartId: undefined })) });
    });
    const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt.toISOString()}"`;
    return `{${header},"charts":[\n${rows.join(',\n')}\n]}\n`;
}
