import type { Account, AccountTables, MemberRow } from '../../../server/store/accountTables';
import { findNickname, updateRows, type State } from './state';

export function createAccountTables(state: State): AccountTables {
    async function findAccount(matches: (member: MemberRow) => boolean): Promise<Account | undefined> {
        const member = state.members.find(matches);
        return member && { ...member, banned: state.bans.some((ban) => ban.memberId === member.id) };
    }

    return {
        members: {
            findById: (id) => findAccount((member) => member.id === id),
            findByEmail: (email) => findAccount((member) => member.email === email),
            findByNicknameKey: (key) => findAccount((member) => member.nicknameKey === key),
            findBySession(tokenHash, now) {
                const session = state.sessions.find((row) => row.tokenHash === tokenHash && row.expiresAt > now);
                return findAccount((member) => member.id === session?.memberId);
            },
            async insert(member) {
                state.members = [...state.members, member];
            },
            async update(id, changes) {
                state.members = updateRows(state.members, (member) => member.id === id, changes);
            },
            async delete(id) {
                state.members = state.members.filter((member) => member.id !== id);
                state.sessions = state.sessions.filter((session) => session.memberId !== id);
                state.passkeys = state.passkeys.filter((passkey) => passkey.memberId !== id);
                state.blocks = state.blocks.filter((block) => block.blockerId !== id && block.blockedId !== id);
                state.reports = updateRows(state.reports, (report) => report.reporterId === id, { reporterId: null });
            },
        },
        sessions: {
            async insert(session) {
                state.sessions = [...state.sessions, session];
            },
            async delete(tokenHash) {
                state.sessions = state.sessions.filter((session) => session.tokenHash !== tokenHash);
            },
        },
        passkeys: {
            findByCredentialId: async (id) => state.passkeys.find((passkey) => passkey.credentialId === id),
            listByMember: async (memberId) => state.passkeys.filter((passkey) => passkey.memberId === memberId),
            async insert(passkey) {
                state.passkeys = [...state.passkeys, passkey];
            },
            async update(id, changes) {
                state.passkeys = updateRows(state.passkeys, (passkey) => passkey.id === id, changes);
            },
            async delete(id) {
                state.passkeys = state.passkeys.filter((passkey) => passkey.id !== id);
            },
        },
        blocks: {
            listByBlocker: async (blockerId) =>
                state.blocks
                    .filter((block) => block.blockerId === blockerId)
                    .map(({ blockedId }) => ({ memberId: blockedId, nickname: findNickname(state, blockedId) })),
            async insert(block) {
                state.blocks = [...state.blocks, block];
            },
            async delete({ blockerId, blockedId }) {
                state.blocks = state.blocks.filter((row) => row.blockerId !== blockerId || row.blockedId !== blockedId);
            },
        },
    };
}
