import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { HeadingSubscription } from '@/services/HeadingSensor';
import { useServices } from './useServices';

/** Android reports no error on a device without a magnetometer; it only sends no reading. */
const FIRST_READING_TIMEOUT_MS = 5_000;

export type HeadingStatus = 'off' | 'following' | 'denied' | 'unavailable';

export interface DeviceHeading {
    status: HeadingStatus;
    startFollowing: () => void;
    stopFollowing: () => void;
}

/** Calls `onHeading`, which must keep its identity, while following is on and the screen is focused. */
export function useDeviceHeading(onHeading: (degrees: number) => void): DeviceHeading {
    const { headingSensor } = useServices();
    const [status, setStatus] = useState<HeadingStatus>('off');

    useFocusEffect(
        useCallback(() => {
            if (status !== 'following') {
                return;
            }
            let isActive = true;
            let subscription: HeadingSubscription | undefined;
            const handleError = () => {
                if (isActive) {
                    setStatus('unavailable');
                }
            };
            const timeout = setTimeout(handleError, FIRST_READING_TIMEOUT_MS);
            const handleHeading = (degrees: number) => {
                clearTimeout(timeout);
                onHeading(degrees);
            };
            headingSensor.watchHeading(handleHeading, handleError).then((startedSubscription) => {
                subscription = startedSubscription;
                if (!isActive) {
                    subscription.remove();
                }
            }, handleError);
            return () => {
                isActive = false;
                clearTimeout(timeout);
                subscription?.remove();
            };
        }, [status, headingSensor, onHeading]),
    );

    const startFollowing = () => {
        headingSensor.requestPermission().then(
            (isGranted) => setStatus(isGranted ? 'following' : 'denied'),
            () => setStatus('unavailable'),
        );
    };
    const stopFollowing = useCallback(() => setStatus('off'), []);

    return { status, startFollowing, stopFollowing };
}
