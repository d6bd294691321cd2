import type { BlockList } from '@contract/blocks';
import { MAX_BLOCK_COUNT } from '@contract/limits';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import { requireFound } from './access';
import type { Context } from './context';

export async function listBlocks(context: Context, actor: Account): Promise<BlockList> {
    const items = await context.store.blocks.listByBlocker(actor.id);
    return { items: items.sort((first, second) => (first.nickname ?? '').localeCompare(second.nickname ?? '', 'ko')) };
}

export async function blockMember(context: Context, actor: Account, blockedId: string): Promise<void> {
    if (blockedId === actor.id) {
        throw new ApiError('cannotBlockSelf');
    }
    const blockedMember = requireFound(await context.store.members.findById(blockedId));
    await context.store.runTransaction(async (transaction) => {
        // The row references both members, so neither account may be deleted meanwhile.
        await transaction.acquireLocks('account', [actor.email, blockedMember.email]);
        requireFound(await transaction.members.findById(actor.id));
        requireFound(await transaction.members.findById(blockedId));

        const blocks = await transaction.blocks.listByBlocker(actor.id);
        if (blocks.some(({ memberId }) => memberId === blockedId)) {
            return;
        }
        if (blocks.length >= MAX_BLOCK_COUNT) {
            throw new ApiError('blockListFull');
        }
        await transaction.blocks.insert({ blockerId: actor.id, blockedId });
    });
}

export function unblockMember(context: Context, actor: Account, blockedId: string): Promise<void> {
    return context.store.runTransaction((transaction) => transaction.blocks.delete({ blockerId: actor.id, blockedId }));
}
