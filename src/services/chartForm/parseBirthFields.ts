import { type Birth, explainBirth, type InputErrorCode, validateBirth } from '@/engine';
import type { ChartFormValues } from './chartFormValues';
import { type DateErrorCode, parseTypedDate } from './parseTypedDate';
import { type LongitudeErrorCode, parseTypedLongitude } from './parseTypedLongitude';
import { parseTypedTime, type TimeErrorCode } from './parseTypedTime';

export interface BirthFieldError {
    field: 'birthDate' | 'birthTime' | 'longitude' | 'timeZone';
    code: InputErrorCode | DateErrorCode | TimeErrorCode | LongitudeErrorCode;
    params: Record<string, string | number>;
}

/** Returns the birth that the form describes, or `null` with one error for each invalid field. */
export function parseBirthFields(values: ChartFormValues): { birth: Birth | null; errors: BirthFieldError[] } {
    const date = parseTypedDate(values.birthDate);
    const time = parseTypedTime(values.birthTime);
    const longitude = parseTypedLongitude(values.longitude);
    const birth: Birth = {
        // The pillars don't depend on gender, so they can be previewed before it is chosen.
        gender: values.gender ?? 'male',
        calendarType: values.calendarType,
        birthDate: date.value ?? '',
        birthTime: values.isHourUnknown ? null : (time.value ?? ''),
        longitude: longitude.value ?? NaN,
        timeZone: values.timeZone ?? '',
        trueSolar: values.trueSolar,
        ratHourRule: values.ratHourRule,
    };

    // The engine rejects every field that failed to parse, but the parser's code names the cause.
    const parseErrors = {
        birthDate: date.error,
        birthTime: time.error,
        longitude: longitude.error,
        timeZone: undefined,
    };
    const errors = validateBirth(birth).map(({ field, code, params }) => ({
        field,
        code: parseErrors[field] ?? code,
        params,
    }));
    if (errors.length > 0) {
        return { birth: null, errors };
    }

    const isSecondOccurrence = values.secondOccurrence && explainBirth(birth).clock?.clockChange?.kind === 'repeated';
    return { birth: { ...birth, secondOccurrence: isSecondOccurrence || undefined }, errors };
}
