import type { Pillar } from '../sexagenary';
import type { PillarPosition, Pillars } from '../types';

/** One value for each natal pillar; `hour` is `null` when the birth hour is unknown. */
export interface ByPosition<Value> {
    year: Value;
    month: Value;
    day: Value;
    hour: Value | null;
}

/** A pillar with a caller-chosen label, unique within its list, by which results refer to it. */
export interface LabelledPillar<Label = PillarPosition> {
    label: Label;
    pillar: Pillar;
}

/** The known natal pillars, labelled by position, from year to hour. */
export function listPillars(pillars: Pillars): LabelledPillar[] {
    const labelledPillars: LabelledPillar[] = [
        { label: 'year', pillar: pillars.year },
        { label: 'month', pillar: pillars.month },
        { label: 'day', pillar: pillars.day },
    ];
    if (pillars.hour) {
        labelledPillars.push({ label: 'hour', pillar: pillars.hour });
    }
    return labelledPillars;
}

export function mapPillars<Value>(
    pillars: Pillars,
    getValue: (pillar: Pillar, position: PillarPosition) => Value,
): ByPosition<Value> {
    return {
        year: getValue(pillars.year, 'year'),
        month: getValue(pillars.month, 'month'),
        day: getValue(pillars.day, 'day'),
        hour: pillars.hour ? getValue(pillars.hour, 'hour') : null,
    };
}
