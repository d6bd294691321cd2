import type { TFunction } from 'i18next';

function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

function formatSign(value: number): string {
    return value < 0 ? '−' : '+';
}

/** The absolute value of `durationMs` in minutes and seconds. */
export function formatDuration(durationMs: number, t: TFunction<'chart'>): string {
    const totalSeconds = Math.round(Math.abs(durationMs) / 1000);
    const minutes = Math.floor(totalSeconds / 60);
    const seconds = totalSeconds % 60;
    if (seconds === 0) {
        return t('time.minutes', { minutes });
    }
    return minutes === 0 ? t('time.seconds', { seconds }) : t('time.minutesAndSeconds', { minutes, seconds });
}

export function formatShift(shiftMs: number, t: TFunction<'chart'>): string {
    return formatSign(shiftMs) + formatDuration(shiftMs, t);
}

/** "UTC+9", "UTC+8:30" or "UTC+8:27:52". */
export function formatUtcOffset(offsetMs: number): string {
    const totalSeconds = Math.round(Math.abs(offsetMs) / 1000);
    const clock = `${Math.floor(totalSeconds / 3600)}:${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
    return `UTC${formatSign(offsetMs)}${clock.replace(/(:00)+$/, '')}`;
}
