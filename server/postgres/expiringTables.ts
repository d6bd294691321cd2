import type { ExpiringTables } from '../store/expiringTables';
import type { Database } from './schema';

export function createExpiringTables(database: Database): ExpiringTables {
    return {
        signInCodes: {
            find: (emailHash) =>
                database.selectFrom('signInCodes').selectAll().where('emailHash', '=', emailHash).executeTakeFirst(),
            async upsert(code) {
                await database
                    .insertInto('signInCodes')
                    .values(code)
                    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
                    .execute();
            },
            async delete(emailHash) {
                await database.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
            },
        },
        challenges: {
            async insert(challenge) {
                await database.insertInto('challenges').values(challenge).execute();
            },
            delete: (challengeHash) =>
                database
                    .deleteFrom('challenges')
                    .where('challengeHash', '=', challengeHash)
                    .returningAll()
                    .executeTakeFirst(),
        },
        rateEvents: {
            listUnexpired: (key, now) =>
                database
                    .selectFrom('rateEvents')
                    .selectAll()
                    .where('key', '=', key)
                    .where('expiresAt', '>', now)
                    .orderBy('expiresAt')
                    .execute(),
            async insert(event) {
                await database.insertInto('rateEvents').values(event).execute();
            },
            async delete(id) {
                await database.deleteFrom('rateEvents').where('id', '=', id).execute();
            },
        },
    };
}
