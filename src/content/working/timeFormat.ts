import { millisecondsInSecond, secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { CivilDateTime } from '@/engine';
import { formatDate, formatTimeWithSeconds } from '../dateFormat';
import type { Wording } from './wording';

function splitDuration(durationMs: number) {
    const totalSeconds = Math.round(Math.abs(durationMs) / millisecondsInSecond);
    return {
        days: Math.floor(totalSeconds / secondsInDay),
        hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
        minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
        seconds: totalSeconds % secondsInMinute,
    };
}

function formatSign(value: number): string {
    return value < 0 ? '−' : '+';
}

/** "21 days 17 h 16 min 18 s", without the units that are zero. */
export function formatDuration(durationMs: number, { t }: Wording): string {
    const counts = splitDuration(durationMs);
    const parts = (['days', 'hours', 'minutes', 'seconds'] as const)
        .filter((unit) => counts[unit] > 0)
        .map((unit) => t(`units.${unit}`, { count: counts[unit] }));
    return parts.join(' ') || t('units.minutes', { count: 0 });
}

export function formatSignedDuration(durationMs: number, wording: Wording): string {
    return formatSign(durationMs) + formatDuration(durationMs, wording);
}

/** "UTC+9:00", with seconds only for a local mean time such as "UTC+8:27:52". */
export function formatUtcOffset(offsetMs: number): string {
    const { hours, minutes, seconds } = splitDuration(offsetMs);
    const fields = seconds > 0 ? [minutes, seconds] : [minutes];
    return [`UTC${formatSign(offsetMs)}${hours}`, ...fields.map((field) => String(field).padStart(2, '0'))].join(':');
}

/** With seconds, because a birth can fall in the same minute as a term. */
export function formatTermTime(dateTime: CivilDateTime): string {
    return `${formatDate(dateTime)} ${formatTimeWithSeconds(dateTime)}`;
}
