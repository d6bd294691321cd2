import { randomBytes } from 'node:crypto';
import type { Session } from '@contract/auth';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import type { Transaction } from '../store/store';
import { getTimestamp, type Context } from './context';
import { computeSha256 } from './hashing';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MINUTES = 90 * 24 * 60;

export async function createSession(context: Context, transaction: Transaction, member: Account): Promise<Session> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction.sessions.insert({
        tokenHash: computeSha256(token),
        memberId: member.id,
        expiresAt: getTimestamp(context, SESSION_LIFETIME_MINUTES),
    });
    return { token, member };
}

export async function authenticateToken(context: Context, token: string): Promise<Account> {
    const member = await context.store.members.findBySession(computeSha256(token), getTimestamp(context));
    if (!member) {
        throw new ApiError('signInRequired');
    }
    return member;
}

export function revokeSession(context: Context, token: string): Promise<void> {
    return context.store.runTransaction((transaction) => transaction.sessions.delete(computeSha256(token)));
}
