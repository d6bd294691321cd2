import type { SerializedError } from '@reduxjs/toolkit';
import { useServices } from '../useServices';
import { useErrorMessages } from './useErrorMessages';

/** Returns a function that shows the outcome of `request` in a toast, and resolves to whether it succeeded. */
export function useRequestToast(): (request: Promise<unknown>, successMessage: string) => Promise<boolean> {
    const { showToast } = useServices();
    const { formatError } = useErrorMessages();

    return async (request, successMessage) => {
        try {
            await request;
            showToast(successMessage);
            return true;
        } catch (error) {
            // RTK Query aborts requests when the session expires, which Sign In explains.
            if ((error as SerializedError).name !== 'AbortError') {
                showToast(formatError(error));
            }
            return false;
        }
    };
}
