import { sql } from 'kysely';
import type { ContentType } from '@contract/content';
import type { ModerationTables } from '../store/moderationTables';
import { matchAnyId } from './expressions';
import type { Database } from './schema';

function matchTargets(targetType: ContentType, targetIds: string[]) {
    return sql<boolean>`target_type = ${targetType} and target_id = ${matchAnyId(targetIds)}`;
}

export function createModerationTables(database: Database): ModerationTables {
    return {
        reports: {
            listByTarget: ({ targetType, targetId }) =>
                database
                    .selectFrom('reports')
                    .selectAll()
                    .where(matchTargets(targetType, [targetId]))
                    .execute(),
            async insert(report) {
                await database.insertInto('reports').values(report).execute();
            },
            async updateState(targetType, targetIds, state) {
                await database
                    .updateTable('reports')
                    .set({ state })
                    .where(matchTargets(targetType, targetIds))
                    .execute();
            },
            async deleteByState({ targetType, targetId }, state) {
                await database
                    .deleteFrom('reports')
                    .where(matchTargets(targetType, [targetId]))
                    .where('state', '=', state)
                    .execute();
            },
        },
        queueEntries: {
            find: ({ targetType, targetId }) =>
                database
                    .selectFrom('queueEntries')
                    .selectAll()
                    .where(matchTargets(targetType, [targetId]))
                    .executeTakeFirst(),
            listPage: (state, { lastSequence, limit }) =>
                database
                    .selectFrom('queueEntries')
                    .selectAll()
                    .where('state', '=', state)
                    .where('sequence', '<', lastSequence ?? Number.MAX_SAFE_INTEGER)
                    .orderBy('sequence', 'desc')
                    .limit(limit)
                    .execute(),
            async insert(entry) {
                await database.insertInto('queueEntries').values(entry).execute();
            },
            async delete(targetType, targetIds) {
                await database.deleteFrom('queueEntries').where(matchTargets(targetType, targetIds)).execute();
            },
        },
        bans: {
            findByEmailHash: (emailHash) =>
                database.selectFrom('bans').selectAll().where('emailHash', '=', emailHash).executeTakeFirst(),
            listPage: ({ lastSequence, limit }) =>
                database
                    .selectFrom('bans')
                    .leftJoin('members', 'members.id', 'bans.memberId')
                    .select(['memberId', 'nickname', 'bans.createdAt', 'sequence'])
                    .where('sequence', '<', lastSequence ?? Number.MAX_SAFE_INTEGER)
                    .orderBy('sequence', 'desc')
                    .limit(limit)
                    .execute(),
            async insert(ban) {
                await database.insertInto('bans').values(ban).execute();
            },
            async updateMemberId(emailHash, memberId) {
                await database.updateTable('bans').set({ memberId }).where('emailHash', '=', emailHash).execute();
            },
            async delete(memberId) {
                await database.deleteFrom('bans').where('memberId', '=', memberId).execute();
            },
        },
    };
}
