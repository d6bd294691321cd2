import type { ContentType } from '@contract/content';
import type { ModerationTables, Target } from '../../../server/store/moderationTables';
import { assignSequence, findNickname, sliceNewestFirst, updateRows, type State } from './state';

function matchTargets(targetType: ContentType, targetIds: string[]) {
    return (row: Target) => row.targetType === targetType && targetIds.includes(row.targetId);
}

export function createModerationTables(state: State): ModerationTables {
    return {
        reports: {
            listByTarget: async ({ targetType, targetId }) =>
                state.reports.filter(matchTargets(targetType, [targetId])),
            async insert(report) {
                state.reports = [...state.reports, report];
            },
            async updateState(targetType, targetIds, reportState) {
                state.reports = updateRows(state.reports, matchTargets(targetType, targetIds), { state: reportState });
            },
            async deleteByState({ targetType, targetId }, reportState) {
                const isTarget = matchTargets(targetType, [targetId]);
                state.reports = state.reports.filter((report) => !isTarget(report) || report.state !== reportState);
            },
        },
        queueEntries: {
            find: async ({ targetType, targetId }) => state.queueEntries.find(matchTargets(targetType, [targetId])),
            async listPage(queueState, range) {
                const entries = state.queueEntries.filter((entry) => entry.state === queueState);
                return sliceNewestFirst(entries, range);
            },
            async insert(entry) {
                state.queueEntries = [...state.queueEntries, assignSequence(state, entry)];
            },
            async delete(targetType, targetIds) {
                const isTarget = matchTargets(targetType, targetIds);
                state.queueEntries = state.queueEntries.filter((entry) => !isTarget(entry));
            },
        },
        bans: {
            findByEmailHash: async (emailHash) => state.bans.find((ban) => ban.emailHash === emailHash),
            listPage: async (range) =>
                sliceNewestFirst(state.bans, range).map((ban) => ({
                    ...ban,
                    nickname: findNickname(state, ban.memberId),
                })),
            async insert(ban) {
                state.bans = [...state.bans, assignSequence(state, ban)];
            },
            async updateMemberId(emailHash, memberId) {
                state.bans = updateRows(state.bans, (ban) => ban.emailHash === emailHash, { memberId });
            },
            async delete(memberId) {
                state.bans = state.bans.filter((ban) => ban.memberId !== memberId);
            },
        },
    };
}
