import type { Store, Tables } from '../../../server/store/store';
import { createAccountTables } from './accountTables';
import { createContentTables } from './contentTables';
import { createExpiringTables } from './expiringTables';
import { createModerationTables } from './moderationTables';
import { createEmptyState, type State } from './state';

function createTables(state: State): Tables {
    return {
        ...createAccountTables(state),
        ...createContentTables(state),
        ...createExpiringTables(state),
        ...createModerationTables(state),
    };
}

async function doNothing(): Promise<void> {}

/** Runs one transaction at a time, so its locks have nothing left to exclude. */
export function createMemoryStore(): Store {
    const committedState = createEmptyState();
    let previousTransaction: Promise<unknown> = Promise.resolve();

    function updateState<Result>(callback: (draftState: State) => Promise<Result>): Promise<Result> {
        const transaction = previousTransaction.then(async () => {
            const draftState = { ...committedState };
            const result = await callback(draftState);
            Object.assign(committedState, draftState);
            return result;
        });
        previousTransaction = transaction.catch(doNothing);
        return transaction;
    }

    return {
        ...createTables(committedState),
        runTransaction: (callback) =>
            updateState((state) =>
                callback({ ...createTables(state), acquireLocks: doNothing, setActingMember: doNothing }),
            ),
        deleteExpired: (now) =>
            updateState(async (state) => {
                const isUnexpired = (row: { expiresAt: string }) => row.expiresAt > now;
                state.sessions = state.sessions.filter(isUnexpired);
                state.signInCodes = state.signInCodes.filter(isUnexpired);
                state.challenges = state.challenges.filter(isUnexpired);
                state.rateEvents = state.rateEvents.filter(isUnexpired);
            }),
        checkConnection: doNothing,
        close: doNothing,
    };
}
