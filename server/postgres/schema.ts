import type { Generated, Kysely } from 'kysely';
import type { BlockRow, MemberRow, PasskeyRow, SessionRow } from '../store/accountTables';
import type { CommentRow, PostRow } from '../store/contentTables';
import type { ChallengeRow, RateEventRow, SignInCodeRow } from '../store/expiringTables';
import type { BanRow, QueueEntryRow, ReportRow } from '../store/moderationTables';

type WithSequence<Row> = Row & { sequence: Generated<number> };

/** In SQL the same names are snake_case. */
export interface Schema {
    members: MemberRow;
    sessions: SessionRow;
    passkeys: PasskeyRow;
    blocks: BlockRow;
    signInCodes: SignInCodeRow;
    challenges: ChallengeRow;
    rateEvents: RateEventRow;
    posts: WithSequence<PostRow>;
    postTags: { tag: string; postSequence: number };
    comments: WithSequence<CommentRow>;
    reports: ReportRow;
    queueEntries: WithSequence<QueueEntryRow>;
    bans: WithSequence<BanRow>;
}

export type Database = Kysely<Schema>;
