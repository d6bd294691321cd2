import { holidayCountrySchema } from '@contract/holidays';
import { z } from 'zod';
import { LANGUAGES, SCRIPTS } from '@/Constants';
import { AGE_COUNTINGS, DEFAULT_CONVENTIONS, RAT_HOUR_RULES, TWELVE_STAR_BASES } from '@/engine';

export type Language = (typeof LANGUAGES)[number];
export type Script = (typeof SCRIPTS)[number];

export const CHART_SORTS = ['recent', 'name', 'birth'] as const;
export type ChartSort = (typeof CHART_SORTS)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

/** Each field has its own default, so one missing or invalid value does not reset the others. */
export const settingsSchema = z.object({
    language: z.enum(LANGUAGE_SETTINGS).catch('system'),
    script: z.enum(SCRIPTS).catch('hanja'),
    ratHourRule: z.enum(RAT_HOUR_RULES).catch('late'),
    trueSolar: z.boolean().catch(false),
    twelveStarBasis: z.enum(TWELVE_STAR_BASES).catch(DEFAULT_CONVENTIONS.twelveStarBasis),
    ageCounting: z.enum(AGE_COUNTINGS).catch(DEFAULT_CONVENTIONS.ageCounting),
    isLuckBesideChart: z.boolean().catch(false),
    chartSort: z.enum(CHART_SORTS).catch('recent'),
    holidayCountry: holidayCountrySchema.catch('KR'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
