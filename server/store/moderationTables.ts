import type { ContentType } from '@contract/content';
import type { Ban, QueueState } from '@contract/moderation';
import type { Report } from '@contract/reports';
import type { PageRange, Sequenced } from './paging';

/** Identifies a post or a comment. */
export interface Target {
    targetType: ContentType;
    targetId: string;
}

export interface ReportRow extends Omit<Report, 'reporterId'> {
    /** `null` once the reporter has deleted the account. */
    reporterId: string | null;
}

export interface QueueEntryRow extends Target {
    state: QueueState;
    queuedAt: string;
}

export interface BanRow {
    /** Outlives the member row, so that the ban can still be lifted. */
    memberId: string;
    emailHash: string;
    createdAt: string;
}

export interface ModerationTables {
    reports: {
        listByTarget(target: Target): Promise<ReportRow[]>;
        insert(report: ReportRow): Promise<void>;
        updateState(targetType: ContentType, targetIds: string[], state: Report['state']): Promise<void>;
        deleteByState(target: Target, state: Report['state']): Promise<void>;
    };
    queueEntries: {
        find(target: Target): Promise<QueueEntryRow | undefined>;
        /** Newest first. */
        listPage(state: QueueState, range: PageRange): Promise<Sequenced<QueueEntryRow>[]>;
        insert(entry: QueueEntryRow): Promise<void>;
        delete(targetType: ContentType, targetIds: string[]): Promise<void>;
    };
    bans: {
        findByEmailHash(emailHash: string): Promise<BanRow | undefined>;
        /** Newest first. */
        listPage(range: PageRange): Promise<Sequenced<Ban>[]>;
        insert(ban: BanRow): Promise<void>;
        updateMemberId(emailHash: string, memberId: string): Promise<void>;
        delete(memberId: string): Promise<void>;
    };
}
