import { computeStrengthSeries, type Pillar, type PillarPosition, type Pillars, type StrengthSeries } from '@/engine';

/** The lines that are switched on, in the chart's column order: hour first. */
export function selectSeries(
    pillars: Pillars,
    luckPillars: readonly Pillar[],
    hiddenPositions: readonly PillarPosition[],
): StrengthSeries[] {
    return computeStrengthSeries(pillars, luckPillars)
        .filter(({ position }) => !hiddenPositions.includes(position))
        .reverse();
}
