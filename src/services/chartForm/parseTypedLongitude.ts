import { normalizeTypedText } from './normalizeTypedText';
import type { ParseResult } from './ParseResult';

export type LongitudeErrorCode = 'malformedLongitude';

// The exponent is how `String` prints a stored longitude very close to 0.
const LONGITUDE_PATTERN = /^([-+ew]|동경|서경)? ?(\d+(?:[.,]\d*)?(?:e-\d+)?) ?[°도]? ?(e|w|east|west)?$/;
const WEST_MARKERS = ['-', 'w', 'west', '서경'];

/** Parses decimal degrees to degrees east. A sign together with a letter ("-118 W") is ambiguous and rejected. */
export function parseTypedLongitude(text: string): ParseResult<number, LongitudeErrorCode> {
    const [, prefix, digits, suffix] = LONGITUDE_PATTERN.exec(normalizeTypedText(text)) ?? [];
    if (digits === undefined || (prefix && suffix)) {
        return { error: 'malformedLongitude' };
    }
    const degrees = Number(digits.replace(',', '.'));
    return { value: WEST_MARKERS.includes(prefix ?? suffix) ? -degrees : degrees };
}
