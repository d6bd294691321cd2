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

export function formatDateTime(dateTime: CivilDateTime): string {
    return `${formatDate(dateTime)} ${formatTime(dateTime)}`;
}

/** `UTC+9`, `UTC−3:30`, or with seconds for a local mean time: `UTC+8:27:52`. */
export function formatUtcOffset(offsetMs: number): string {
    const totalSeconds = Math.abs(offsetMs) / 1000;
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const clock = `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
    return `UTC${offsetMs < 0 ? '−' : '+'}${clock.replace(/(:00)+$/, '')}`;
}
