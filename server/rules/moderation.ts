import type { ContentType } from '@contract/content';
import type { Account } from '../store/accountTables';
import type { Target } from '../store/moderationTables';
import type { Transaction } from '../store/store';
import { assertModerator } from './access';
import { assertNotDeleted, lockTarget, setVisibility } from './content';
import { getTimestamp, type Context } from './context';

/** Resolves the targets' reports and removes them from the queue. */
export async function closeReview(transaction: Transaction, targetType: ContentType, targetIds: string[]) {
    await transaction.reports.updateState(targetType, targetIds, 'resolved');
    await transaction.queueEntries.delete(targetType, targetIds);
}

/** Hides or restores `target`. A hidden item moves to the queue's `hidden` list, from which it can be restored. */
export async function reviewContent(context: Context, actor: Account, target: Target, status: 'visible' | 'hidden') {
    assertModerator(actor);
    await context.store.runTransaction(async (transaction) => {
        const content = await lockTarget(transaction, target);
        assertNotDeleted(content);
        await setVisibility(transaction, content, status);
        await closeReview(transaction, target.targetType, [target.targetId]);
        if (status === 'hidden') {
            await transaction.queueEntries.insert({ ...target, state: 'hidden', queuedAt: getTimestamp(context) });
        }
    });
}
