import type { Session } from '@contract/auth';
import type { Middleware } from '@reduxjs/toolkit';
import { storedFeed, storedMember } from '@/services/community/storedCommunity';
import type { Services } from '@/services/Services';
import { backendApi } from '../backendApi';
import type { SessionState } from './sessionSlice';

function saveSession({ storage, tokenStorage }: Services, session: Session | null): void {
    // A session is restored only from both values, so one failed operation costs a sign-in at most.
    void Promise.allSettled(
        session
            ? [tokenStorage.write(session.token), storedMember.write(storage, session.member)]
            : [tokenStorage.remove(), storedMember.remove(storage)],
    );
}

/** Saves each change of the session, and drops the responses that were cached under the previous token. */
export function createSessionMiddleware(services: Services): Middleware<object, { session: SessionState }> {
    return (store) => (next) => (action) => {
        const { isLoaded, current: previousSession } = store.getState().session;
        const result = next(action);
        const session = store.getState().session.current;
        if (!isLoaded || session === previousSession) {
            return result;
        }
        saveSession(services, session);
        if (session?.token !== previousSession?.token) {
            // If the removal fails, the next fetch overwrites the page.
            storedFeed.remove(services.storage).catch(() => {});
            store.dispatch(backendApi.util.resetApiState());
        }
        return result;
    };
}
