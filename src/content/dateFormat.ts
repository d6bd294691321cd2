import type { CivilDate, CivilDateTime } from '@/engine';

function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** `YYYY-MM-DD`, used in both languages. */
export function formatDate({ year, month, day }: CivilDate): string {
    return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** `HH:mm` on a 24-hour clock. */
export function formatTime({ hour, minute }: Pick<CivilDateTime, 'hour' | 'minute'>): string {
    return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function formatTimeWithSeconds(dateTime: CivilDateTime): string {
    return `${formatTime(dateTime)}:${padTwoDigits(dateTime.second)}`;
}

export function formatDateTime(dateTime: CivilDateTime): string {
    return `${formatDate(dateTime)} ${formatTime(dateTime)}`;
}
