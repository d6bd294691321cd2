import { sql } from 'kysely';
import type { AccountTables } from '../store/accountTables';
import type { Database } from './schema';

export function createAccountTables(database: Database): AccountTables {
    const selectAccounts = () =>
        database
            .selectFrom('members')
            .select(['id', 'email', 'nickname', 'role', 'createdAt'])
            .select(sql<boolean>`exists (select from bans where bans.member_id = members.id)`.as('banned'));

    return {
        members: {
            findById: (id) => selectAccounts().where('id', '=', id).executeTakeFirst(),
            findByEmail: (email) => selectAccounts().where('email', '=', email).executeTakeFirst(),
            findByNicknameKey: (key) => selectAccounts().where('nicknameKey', '=', key).executeTakeFirst(),
            findBySession: (tokenHash, now) =>
                selectAccounts()
                    .innerJoin('sessions', 'sessions.memberId', 'members.id')
                    .where('tokenHash', '=', tokenHash)
                    .where('expiresAt', '>', now)
                    .executeTakeFirst(),
            async insert(member) {
                await database.insertInto('members').values(member).execute();
            },
            async update(id, changes) {
                await database.updateTable('members').set(changes).where('id', '=', id).execute();
            },
            async delete(id) {
                await database.deleteFrom('members').where('id', '=', id).execute();
            },
        },
        sessions: {
            async insert(session) {
                await database.insertInto('sessions').values(session).execute();
            },
            async delete(tokenHash) {
                await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
            },
        },
        passkeys: {
            findByCredentialId: (credentialId) =>
                database.selectFrom('passkeys').selectAll().where('credentialId', '=', credentialId).executeTakeFirst(),
            listByMember: (memberId) =>
                database
                    .selectFrom('passkeys')
                    .selectAll()
                    .where('memberId', '=', memberId)
                    .orderBy('createdAt')
                    .execute(),
            async insert(passkey) {
                await database.insertInto('passkeys').values(passkey).execute();
            },
            async update(id, changes) {
                await database.updateTable('passkeys').set(changes).where('id', '=', id).execute();
            },
            async delete(id) {
                await database.deleteFrom('passkeys').where('id', '=', id).execute();
            },
        },
        blocks: {
            listByBlocker: (blockerId) =>
                database
                    .selectFrom('blocks')
                    .innerJoin('members', 'members.id', 'blocks.blockedId')
                    .select(['members.id as memberId', 'nickname'])
                    .where('blockerId', '=', blockerId)
                    .execute(),
            async insert(block) {
                await database.insertInto('blocks').values(block).execute();
            },
            async delete({ blockerId, blockedId }) {
                await database
                    .deleteFrom('blocks')
                    .where('blockerId', '=', blockerId)
                    .where('blockedId', '=', blockedId)
                    .execute();
            },
        },
    };
}
