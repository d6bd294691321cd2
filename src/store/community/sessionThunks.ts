import { emptyResponseSchema } from '@contract/common';
import { requestBackend } from '@/services/backend/requestBackend';
import { storedMember } from '@/services/community/storedCommunity';
import { removeDrafts } from '@/services/community/storedDrafts';
import type { AppThunk } from '../appStore';
import { endSession, restoreSession } from './sessionSlice';

/** Reads the session from the device, without a request. */
export function loadSession(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { storage, tokenStorage }) => {
        const [token, member] = await Promise.all([
            tokenStorage.read().catch(() => null),
            storedMember.read(storage).catch(() => null),
        ]);
        // The iOS keychain outlives an uninstall, so a token without its member is not a session.
        dispatch(restoreSession(token && member ? { token, member } : null));
    };
}

/** Ends the session on this device and removes its member's drafts. */
export function clearMemberData(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { storage }) => {
        const session = getState().session.current;
        if (session) {
            dispatch(endSession());
            await removeDrafts(storage, session.member.id);
        }
    };
}

export function signOut(): AppThunk<Promise<void>> {
    return (dispatch, getState, { backendUrl }) => {
        const token = getState().session.current?.token ?? null;
        // Not awaited, so that signing out works offline. A token that is not revoked expires on the server.
        requestBackend(
            { baseUrl: backendUrl, token },
            { method: 'POST', path: '/auth/sign-out', responseSchema: emptyResponseSchema },
        ).catch(() => {});
        return dispatch(clearMemberData());
    };
}
