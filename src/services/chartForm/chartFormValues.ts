import { findPlace } from '@/content/places';
import { type CalendarType, DEFAULT_LONGITUDE, DEFAULT_TIME_ZONE, type Gender, type RatHourRule } from '@/engine';
import type { ChartProfile } from '@/types/chartProfile';
import type { Settings } from '@/types/settings';

/** The state of the chart form. `birthDate`, `birthTime` and `longitude` are the text as typed. */
export interface ChartFormValues {
    name: string;
    gender: Gender | null;
    calendarType: CalendarType;
    birthDate: string;
    birthTime: string;
    isHourUnknown: boolean;
    secondOccurrence: boolean;
    /** `null` for a custom longitude. */
    placeId: string | null;
    longitude: string;
    timeZone: string | null;
    trueSolar: boolean;
    ratHourRule: RatHourRule;
}

function createPlaceValues(location: Pick<ChartProfile, 'placeId' | 'longitude' | 'timeZone'>) {
    return {
        placeId: findPlace(location)?.id ?? null,
        longitude: String(location.longitude),
        timeZone: location.timeZone ?? DEFAULT_TIME_ZONE,
    };
}

export function createEmptyFormValues(defaults: Pick<Settings, 'trueSolar' | 'ratHourRule'>): ChartFormValues {
    return {
        name: '',
        // A preselected gender that goes unnoticed would reverse the major luck.
        gender: null,
        calendarType: 'solar',
        birthDate: '',
        birthTime: '',
        isHourUnknown: false,
        secondOccurrence: false,
        ...createPlaceValues({ longitude: DEFAULT_LONGITUDE }),
        ...defaults,
    };
}

export function toFormValues(profile: ChartProfile): ChartFormValues {
    return {
        name: profile.name,
        gender: profile.gender,
        calendarType: profile.calendarType,
        birthDate: profile.birthDate,
        birthTime: profile.birthTime ?? '',
        isHourUnknown: profile.birthTime === null,
        secondOccurrence: profile.secondOccurrence ?? false,
        ...createPlaceValues(profile),
        trueSolar: profile.trueSolar,
        ratHourRule: profile.ratHourRule,
    };
}
