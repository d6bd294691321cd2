import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import type { TFunction } from 'i18next';
import type { Language } from '@/types/settings';

const LOCALES = { en: enGB, ko };

/** The date of a server timestamp in the device's time zone. */
export function formatTimestampDate(timestamp: string, language: Language): string {
    return format(timestamp, 'PP', { locale: LOCALES[language] });
}

/** The time since `timestamp`, or its date after a week. A `timestamp` ahead of the device's clock is "just now". */
export function formatTimestampAge(
    timestamp: string,
    now: number,
    language: Language,
    t: TFunction<'community'>,
): string {
    const ageMs = now - Date.parse(timestamp);
    if (ageMs < millisecondsInMinute) {
        return t('justNow');
    }
    return ageMs < millisecondsInWeek
        ? formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor', locale: LOCALES[language] })
        : formatTimestampDate(timestamp, language);
}
