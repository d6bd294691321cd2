import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down from mount. It reads the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restartCountdown: () => void } {
    const [startTime, setStartTime] = useState(Date.now);
    const [elapsedSeconds, setElapsedSeconds] = useState(0);
    const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
    const isRunning = remainingSeconds > 0;

    useEffect(() => {
        if (isRunning) {
            const interval = setInterval(
                () => setElapsedSeconds(Math.round((Date.now() - startTime) / SECOND_MS)),
                SECOND_MS,
            );
            return () => clearInterval(interval);
        }
    }, [isRunning, startTime]);

    function restartCountdown() {
        setStartTime(Date.now());
        setElapsedSeconds(0);
    }

    return { remainingSeconds, restartCountdown };
}
