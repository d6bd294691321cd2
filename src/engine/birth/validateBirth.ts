import { InputError } from '../inputError';
import { assertLongitude } from '../time/correction';
import { getZoneHistory } from '../time/zoneHistory';
import type { Birth } from '../types';
import { parseBirthDate, parseBirthTime } from './parseBirth';

/** The errors of `birth`, at most one a field; when it is empty, no engine function throws for `birth`. */
export function validateBirth(birth: Birth): InputError[] {
    const validators = [
        () => parseBirthDate(birth.birthDate, birth.calendarType),
        () => birth.birthTime === null || parseBirthTime(birth.birthTime),
        () => assertLongitude(birth.longitude),
        () => getZoneHistory(birth.timeZone),
    ];
    const errors: InputError[] = [];
    for (const validateField of validators) {
        try {
            validateField();
        } catch (error) {
            if (!(error instanceof InputError)) {
                throw error;
            }
            errors.push(error);
        }
    }
    return errors;
}
