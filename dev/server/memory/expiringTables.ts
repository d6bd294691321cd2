import type { ExpiringTables } from '../../../server/store/expiringTables';
import type { State } from './state';

export function createExpiringTables(state: State): ExpiringTables {
    return {
        signInCodes: {
            find: async (emailHash) => state.signInCodes.find((code) => code.emailHash === emailHash),
            async upsert(code) {
                state.signInCodes = [...state.signInCodes.filter((row) => row.emailHash !== code.emailHash), code];
            },
            async delete(emailHash) {
                state.signInCodes = state.signInCodes.filter((code) => code.emailHash !== emailHash);
            },
        },
        challenges: {
            async insert(challenge) {
                state.challenges = [...state.challenges, challenge];
            },
            async delete(challengeHash) {
                const challenge = state.challenges.find((row) => row.challengeHash === challengeHash);
                state.challenges = state.challenges.filter((row) => row !== challenge);
                return challenge;
            },
        },
        rateEvents: {
            listUnexpired: async (key, now) => state.rateEvents.filter((row) => row.key === key && row.expiresAt > now),
            async insert(event) {
                state.rateEvents = [...state.rateEvents, event];
            },
            async delete(id) {
                state.rateEvents = state.rateEvents.filter((event) => event.id !== id);
            },
        },
    };
}
