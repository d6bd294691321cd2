import { type CivilDate, fromEpochDay, toCheckedEpochDay } from '../calendar/gregorian';
import { convertLunarToEpochDay } from '../calendar/lunar';
import { InputError } from '../inputError';
import { MS_PER_MINUTE } from '../time/units';
import type { CalendarType } from '../types';

const ZERO_CHAR_CODE = 48;

/** Returns NaN unless both characters are ASCII digits. */
function parseTwoDigits(text: string, index: number): number {
    const tens = text.charCodeAt(index) - ZERO_CHAR_CODE;
    const ones = text.charCodeAt(index + 1) - ZERO_CHAR_CODE;
    return tens >= 0 && tens <= 9 && ones >= 0 && ones <= 9 ? 10 * tens + ones : NaN;
}

/** Returns the epoch day of a `YYYY-MM-DD` date in `calendarType`. */
export function parseBirthDate(birthDate: string, calendarType: CalendarType): number {
    const year = 100 * parseTwoDigits(birthDate, 0) + parseTwoDigits(birthDate, 2);
    const month = parseTwoDigits(birthDate, 5);
    const day = parseTwoDigits(birthDate, 8);
    if (birthDate.length !== 10 || birthDate[4] !== '-' || birthDate[7] !== '-' || Number.isNaN(year + month + day)) {
        throw new InputError('malformedDate', { value: birthDate });
    }
    return calendarType === 'solar'
        ? toCheckedEpochDay(year, month, day)
        : convertLunarToEpochDay(year, month, day, calendarType === 'lunarLeap');
}

/** Returns the milliseconds since midnight of an `HH:mm` time. */
export function parseBirthTime(birthTime: string): number {
    const hour = parseTwoDigits(birthTime, 0);
    const minute = parseTwoDigits(birthTime, 3);
    const isValid = birthTime.length === 5 && birthTime[2] === ':' && hour < 24 && minute < 60;
    if (!isValid) {
        throw new InputError('invalidTime', { value: birthTime });
    }
    return (60 * hour + minute) * MS_PER_MINUTE;
}

/** The solar date of a `YYYY-MM-DD` date in `calendarType`; throws an `InputError` if it is invalid or out of range. */
export function toSolarDate(birthDate: string, calendarType: CalendarType): CivilDate {
    return fromEpochDay(parseBirthDate(birthDate, calendarType));
}
