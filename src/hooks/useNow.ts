import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5_000;

function getCurrentMinute(): number {
    return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current minute in epoch milliseconds, kept up to date while the screen is focused. */
export function useNow(): number {
    const [now, setNow] = useState(getCurrentMinute);

    useFocusEffect(
        useCallback(() => {
            const updateNow = () => setNow(getCurrentMinute());
            updateNow();
            const interval = setInterval(updateNow, POLL_INTERVAL_MS);
            // Timers are suspended in the background.
            const subscription = AppState.addEventListener('change', updateNow);
            return () => {
                clearInterval(interval);
                subscription.remove();
            };
        }, []),
    );

    return now;
}
