import type { QueueItem, QueueQuery } from '@contract/moderation';
import type { Page } from '@contract/paging';
import type { Account } from '../store/accountTables';
import type { QueueEntryRow, ReportRow } from '../store/moderationTables';
import type { ReadonlyTables } from '../store/store';
import { assertModerator } from './access';
import { isComment } from './content';
import type { Context } from './context';
import { readPage } from './paging';

function countReasons(reports: ReportRow[]): QueueItem['reasonCounts'] {
    const reasonCounts = { spam: 0, abuse: 0, other: 0 };
    for (const { reason } of reports) {
        reasonCounts[reason] += 1;
    }
    return reasonCounts;
}

/** Returns `undefined` if the content was deleted after `entry` was read. */
async function readQueueItem(tables: ReadonlyTables, entry: QueueEntryRow): Promise<QueueItem | undefined> {
    const { targetType, targetId, state, queuedAt } = entry;
    const content = await (targetType === 'post' ? tables.posts : tables.comments).findById(targetId);
    if (!content?.authorId) {
        return undefined;
    }
    const author = await tables.members.findById(content.authorId);
    const allReports = await tables.reports.listByTarget({ targetType, targetId });
    const reports = state === 'open' ? allReports.filter((report) => report.state === 'open') : allReports;
    return {
        targetType,
        targetId,
        postId: isComment(content) ? content.postId : content.id,
        title: isComment(content) ? null : content.title,
        body: content.body,
        status: content.status,
        authorId: content.authorId,
        authorNickname: content.authorNickname,
        authorBanned: author?.banned ?? false,
        reportCount: reports.length,
        reasonCounts: countReasons(reports),
        hiddenAutomatically: state === 'open' && content.status === 'hidden',
        queuedAt,
    };
}

export async function listQueue({ store }: Context, actor: Account, query: QueueQuery): Promise<Page<QueueItem>> {
    assertModerator(actor);
    const page = await readPage(query.cursor, (range) => store.queueEntries.listPage(query.state ?? 'open', range));
    const items = await Promise.all(page.items.map((entry) => readQueueItem(store, entry)));
    return { items: items.filter((item) => item !== undefined), nextCursor: page.nextCursor };
}
