import type { ChartSnapshot } from '@contract/chartSnapshot';
import type { Pillar } from '@/engine';

function copyPillar({ stem, branch }: Pillar): Pillar {
    return { stem, branch };
}

/** Copies field by field and never spreads, so that nothing else in `chart` can leave the device. */
export function buildChartSnapshot(chart: ChartSnapshot, { includesName }: { includesName: boolean }): ChartSnapshot {
    const { year, month, day, hour } = chart.pillars;
    return {
        pillars: {
            year: copyPillar(year),
            month: copyPillar(month),
            day: copyPillar(day),
            hour: hour && copyPillar(hour),
        },
        gender: chart.gender,
        name: includesName ? chart.name : undefined,
    };
}
