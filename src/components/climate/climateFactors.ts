import type { CharacterKind } from '@/content/characters';
import type { Climate, Pillars } from '@/engine';
import type { GlossaryKey } from '@/types/glossary';

export const CLIMATE_AXES = ['warmth', 'wetness'] as const;

export type ClimateAxisName = (typeof CLIMATE_AXES)[number];

/** One of the three characters that are scored. */
export interface ClimateFactor {
    name: 'month' | 'mainQi' | 'hour';
    termKey: GlossaryKey;
    /** `null` for an unknown hour. */
    character: { kind: CharacterKind; index: number } | null;
}

export function listClimateFactors({ month, hour }: Pillars, climate: Climate): ClimateFactor[] {
    return [
        { name: 'month', termKey: 'pillar.month', character: { kind: 'branch', index: month.branch } },
        { name: 'mainQi', termKey: 'basics.mainQi', character: { kind: 'stem', index: climate.monthMainQi } },
        hour
            ? { name: 'hour', termKey: 'pillar.hour', character: { kind: 'branch', index: hour.branch } }
            : { name: 'hour', termKey: 'time.hourUnknown', character: null },
    ];
}

/** With its sign and at most two decimals: "+2", "−0.33", "0". */
export function formatClimateValue(value: number): string {
    const magnitude = Number(Math.abs(value).toFixed(2));
    return magnitude === 0 ? '0' : `${value > 0 ? '+' : '−'}${magnitude}`;
}
