import { randomUUID } from 'node:crypto';
import type { Member } from '@contract/members';
import { ApiError } from '../ApiError';
import type { Account, MemberRow } from '../store/accountTables';
import type { Store, Transaction } from '../store/store';
import { runAsMember } from './access';
import { getTimestamp, type Context } from './context';
import { eraseComments, erasePosts } from './erasure';
import { computeHmac } from './hashing';

/** The caller holds the account's lock. */
export async function findOrCreateAccount(context: Context, transaction: Transaction, email: string): Promise<Account> {
    const existingMember = await transaction.members.findByEmail(email);
    if (existingMember) {
        return existingMember;
    }
    const member: MemberRow = {
        id: randomUUID(),
        email,
        nickname: null,
        nicknameKey: null,
        role: 'member',
        createdAt: getTimestamp(context),
    };
    await transaction.members.insert(member);

    const ban = await transaction.bans.findByEmailHash(computeHmac(context, 'email', email));
    if (ban) {
        await transaction.bans.updateMemberId(ban.emailHash, member.id);
    }
    return { ...member, banned: ban !== undefined };
}

// JavaScript has no case folding. The round trip through upper case also equates ẞ, ß and ss, and σ and ς.
function foldNickname(nickname: string): string {
    return nickname.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFKC');
}

export function setNickname(context: Context, actor: Account, nickname: string): Promise<Account> {
    return runAsMember(context, actor, async (transaction, member) => {
        // A banned address that signs up again may finish sign-in by choosing a first nickname.
        if (member.banned && member.nickname !== null) {
            throw new ApiError('banned');
        }
        const nicknameKey = foldNickname(nickname);
        await transaction.acquireLocks('nickname', [nicknameKey]);
        const owner = await transaction.members.findByNicknameKey(nicknameKey);
        if (owner && owner.id !== member.id) {
            throw new ApiError('nicknameTaken');
        }
        await transaction.members.update(member.id, { nickname, nicknameKey });
        return { ...member, nickname };
    });
}

/** For the operator; no route calls it. Returns whether an account has `email`. */
export function setRole(store: Store, email: string, role: Member['role']): Promise<boolean> {
    return store.runTransaction(async (transaction) => {
        const member = await transaction.members.findByEmail(email);
        if (member) {
            await transaction.members.update(member.id, { role });
        }
        return member !== undefined;
    });
}

export function deleteAccount(context: Context, actor: Account): Promise<void> {
    return runAsMember(context, actor, async (transaction, member) => {
        // One deletion at a time: two would deadlock on the report and block rows that their members share.
        await transaction.acquireLocks('accountDeletion', ['global']);
        const postIds = (await transaction.posts.listByAuthor(member.id)).map((post) => post.id);
        const comments = await transaction.comments.listByAuthor(member.id);
        await transaction.acquireLocks('post', [...postIds, ...comments.map((comment) => comment.postId)]);
        await erasePosts(transaction, postIds);
        await eraseComments(transaction, comments);
        await transaction.members.delete(member.id);
    });
}
