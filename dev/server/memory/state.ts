import type { BlockRow, MemberRow, PasskeyRow, SessionRow } from '../../../server/store/accountTables';
import type { CommentRow, PostRow } from '../../../server/store/contentTables';
import type { ChallengeRow, RateEventRow, SignInCodeRow } from '../../../server/store/expiringTables';
import type { BanRow, QueueEntryRow, ReportRow } from '../../../server/store/moderationTables';
import type { PageRange, Sequenced } from '../../../server/store/paging';

/** Arrays and rows are replaced, never mutated, so a shallow copy of the state is a snapshot. */
export interface State {
    lastSequence: number;
    members: readonly MemberRow[];
    sessions: readonly SessionRow[];
    passkeys: readonly PasskeyRow[];
    blocks: readonly BlockRow[];
    signInCodes: readonly SignInCodeRow[];
    challenges: readonly ChallengeRow[];
    rateEvents: readonly RateEventRow[];
    posts: readonly Sequenced<PostRow>[];
    comments: readonly Sequenced<CommentRow>[];
    reports: readonly ReportRow[];
    queueEntries: readonly Sequenced<QueueEntryRow>[];
    bans: readonly Sequenced<BanRow>[];
}

export function createEmptyState(): State {
    return {
        lastSequence: 0,
        members: [],
        sessions: [],
        passkeys: [],
        blocks: [],
        signInCodes: [],
        challenges: [],
        rateEvents: [],
        posts: [],
        comments: [],
        reports: [],
        queueEntries: [],
        bans: [],
    };
}

export function assignSequence<Row>(state: State, row: Row): Sequenced<Row> {
    state.lastSequence += 1;
    return { ...row, sequence: state.lastSequence };
}

export function updateRows<Row>(
    rows: readonly Row[],
    matches: (row: Row) => boolean,
    changes: NoInfer<Partial<Row>>,
): Row[] {
    return rows.map((row) => (matches(row) ? { ...row, ...changes } : row));
}

export function sliceNewestFirst<Row extends { sequence: number }>(rows: readonly Row[], range: PageRange): Row[] {
    return rows
        .filter((row) => row.sequence < (range.lastSequence ?? Infinity))
        .reverse()
        .slice(0, range.limit);
}

export function findNickname(state: State, memberId: string | null): string | null {
    return state.members.find((member) => member.id === memberId)?.nickname ?? null;
}
