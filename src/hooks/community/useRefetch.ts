import { setupListeners } from '@reduxjs/toolkit/query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { isTransientError } from '@/services/backend/BackendError';
import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';

const RETRY_INTERVAL_MS = 10_000;

/** The options of every query whose data other members can change. */
export const REFETCH_OPTIONS = { refetchOnMountOrArgChange: true, refetchOnFocus: true, refetchOnReconnect: true };

/** Tells RTK Query when the connection changes and when the app returns to the foreground. */
export function useRefetchTriggers(): void {
    const dispatch = useAppDispatch();
    const { network } = useServices();

    useEffect(
        () =>
            setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
                const unsubscribe = network.subscribe((isConnected) =>
                    dispatch(isConnected ? onOnline() : onOffline()),
                );
                const subscription = AppState.addEventListener('change', (status) =>
                    dispatch(status === 'active' ? onFocus() : onFocusLost()),
                );
                return () => {
                    unsubscribe();
                    subscription.remove();
                };
            }),
        [dispatch, network],
    );
}

/** Calls `refetch` at intervals while `error` is transient and the screen is focused. */
export function useAutomaticRetry(error: unknown, refetch: () => unknown): void {
    const shouldRetry = isTransientError(error);

    useFocusEffect(
        useCallback(() => {
            if (shouldRetry) {
                const interval = setInterval(() => refetch(), RETRY_INTERVAL_MS);
                return () => clearInterval(interval);
            }
        }, [refetch, shouldRetry]),
    );
}
