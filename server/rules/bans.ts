import type { Ban } from '@contract/moderation';
import type { Page } from '@contract/paging';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import { assertModerator, requireFound } from './access';
import { getTimestamp, type Context } from './context';
import { computeHmac } from './hashing';
import { readPage } from './paging';

export async function listBans(context: Context, actor: Account, cursor: string | undefined): Promise<Page<Ban>> {
    assertModerator(actor);
    return readPage(cursor, (range) => context.store.bans.listPage(range));
}

export async function banMember(context: Context, actor: Account, memberId: string): Promise<void> {
    assertModerator(actor);
    const { email } = requireFound(await context.store.members.findById(memberId));
    await context.store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('account', [email]);
        const member = requireFound(await transaction.members.findById(memberId));
        if (member.role === 'moderator') {
            throw new ApiError('cannotBanModerator');
        }
        if (!member.banned) {
            const emailHash = computeHmac(context, 'email', email);
            await transaction.bans.insert({ memberId, emailHash, createdAt: getTimestamp(context) });
        }
    });
}

export async function liftBan(context: Context, actor: Account, memberId: string): Promise<void> {
    assertModerator(actor);
    await context.store.runTransaction((transaction) => transaction.bans.delete(memberId));
}
