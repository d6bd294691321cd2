import type { Pillar } from './sexagenary';

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const CALENDAR_TYPES = ['solar', 'lunar', 'lunarLeap'] as const;
export type CalendarType = (typeof CALENDAR_TYPES)[number];

export const RAT_HOUR_RULES = ['late', 'early', 'split'] as const;
export type RatHourRule = (typeof RAT_HOUR_RULES)[number];

export const TWELVE_STAR_BASES = ['year', 'day'] as const;
export type TwelveStarBasis = (typeof TWELVE_STAR_BASES)[number];

export const AGE_COUNTINGS = ['full', 'korean'] as const;
export type AgeCounting = (typeof AGE_COUNTINGS)[number];

export const PILLAR_POSITIONS = ['year', 'month', 'day', 'hour'] as const;
export type PillarPosition = (typeof PILLAR_POSITIONS)[number];

export interface Pillars {
    year: Pillar;
    month: Pillar;
    day: Pillar;
    /** `null` when the birth hour is unknown. */
    hour: Pillar | null;
}

export interface Birth {
    gender: Gender;
    calendarType: CalendarType;
    /** `YYYY-MM-DD` in `calendarType`. A string because lunar 2023-02-30 is not a valid `Date`. */
    birthDate: string;
    /** `HH:mm` on the local wall clock, or `null` when unknown. */
    birthTime: string | null;
    /** Degrees east, −180 to 180. */
    longitude: number;
    trueSolar: boolean;
    ratHourRule: RatHourRule;
    /** IANA zone name; defaults to Asia/Seoul. */
    timeZone?: string;
    /** Selects the later instant when a clock change repeated `birthTime`. */
    secondOccurrence?: boolean;
}

/** Choices on which schools differ and which never change the four pillars. */
export interface Conventions {
    twelveStarBasis: TwelveStarBasis;
    ageCounting: AgeCounting;
}

export const DEFAULT_CONVENTIONS: Conventions = { twelveStarBasis: 'year', ageCounting: 'full' };
