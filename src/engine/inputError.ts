/** The parameters that each error code carries for its message. */
interface InputErrorParams {
    /** `value` is not `YYYY-MM-DD`. */
    malformedDate: { value: string };
    /** `month` is not 1–12. */
    invalidMonth: { month: number };
    /** That solar month has only `dayCount` days. */
    invalidSolarDay: { year: number; month: number; day: number; dayCount: number };
    /** That lunar month has only `dayCount` days. */
    invalidLunarDay: { year: number; month: number; day: number; dayCount: number };
    /** `year` has no leap month at all. */
    noLeapMonth: { year: number; month: number };
    /** `year` has a leap `leapMonth`, not a leap `month`. */
    wrongLeapMonth: { year: number; month: number; leapMonth: number };
    /** `min` and `max` are the inclusive limits, as `YYYY-MM-DD` in the calendar of the input. */
    outOfRange: { min: string; max: string };
    /** `value` is not `HH:mm` from 00:00 to 23:59. */
    invalidTime: { value: string };
    /** `value` is not a number from −180 to 180. */
    invalidLongitude: { value: number };
    /** `value` is not an IANA zone name. */
    unknownTimeZone: { value: string };
}

/** The cause of an `InputError`; usable as a translation key. */
export type InputErrorCode = keyof InputErrorParams;

const FIELD_BY_CODE = {
    malformedDate: 'birthDate',
    invalidMonth: 'birthDate',
    invalidSolarDay: 'birthDate',
    invalidLunarDay: 'birthDate',
    noLeapMonth: 'birthDate',
    wrongLeapMonth: 'birthDate',
    outOfRange: 'birthDate',
    invalidTime: 'birthTime',
    invalidLongitude: 'longitude',
    unknownTimeZone: 'timeZone',
} as const;

/** An invalid date, time or place: `code` and `params` give the message, `field` the property of `Birth` at fault. */
export class InputError<Code extends InputErrorCode = InputErrorCode> extends RangeError {
    readonly code: Code;
    readonly params: InputErrorParams[Code];
    readonly field: (typeof FIELD_BY_CODE)[InputErrorCode];

    constructor(code: Code, params: InputErrorParams[Code]) {
        super(`${code}: ${JSON.stringify(params)}`);
        this.name = 'InputError';
        this.code = code;
        this.params = params;
        this.field = FIELD_BY_CODE[code];
    }
}
