import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import type { Transaction } from '../store/store';
import type { Context } from './context';

type MemberCallback<Result> = (transaction: Transaction, member: Account) => Promise<Result>;

/** Runs `callback` under the account's lock, with the member read again, since a ban or deletion may have come first. */
export function runAsMember<Result>(
    context: Context,
    actor: Account,
    callback: MemberCallback<Result>,
): Promise<Result> {
    return context.store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('account', [actor.email]);
        const member = await transaction.members.findById(actor.id);
        if (!member) {
            throw new ApiError('signInRequired');
        }
        await transaction.setActingMember(member.id);
        return callback(transaction, member);
    });
}

/** Like `runAsMember`, for writes to the community, which need a nickname and no ban. */
export function runAsWriter<Result>(
    context: Context,
    actor: Account,
    callback: MemberCallback<Result>,
): Promise<Result> {
    return runAsMember(context, actor, (transaction, member) => {
        if (member.banned) {
            throw new ApiError('banned');
        }
        if (member.nickname === null) {
            throw new ApiError('nicknameRequired');
        }
        return callback(transaction, member);
    });
}

export function isModerator(member: Account | undefined): boolean {
    return member?.role === 'moderator' && !member.banned;
}

export function assertModerator(member: Account): void {
    if (!isModerator(member)) {
        throw new ApiError('notModerator');
    }
}

export function requireFound<Row>(row: Row | undefined): Row {
    if (row === undefined) {
        throw new ApiError('notFound');
    }
    return row;
}
