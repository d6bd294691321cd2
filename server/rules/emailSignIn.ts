import { randomInt, timingSafeEqual } from 'node:crypto';
import type { EmailCodeRequest, EmailVerifyRequest, Session } from '@contract/auth';
import { SIGN_IN_CODE } from '@contract/limits';
import { ApiError } from '../ApiError';
import { findOrCreateAccount } from './accounts';
import { getTimestamp, type Context } from './context';
import { computeHmac } from './hashing';
import { checkRateLimit, consumeRateLimit, recordRateEvent } from './rateLimits';
import { createSession } from './sessions';

function generateCode(): string {
    return String(randomInt(10 ** SIGN_IN_CODE.digitCount)).padStart(SIGN_IN_CODE.digitCount, '0');
}

function hashCode(context: Context, email: string, code: string): string {
    return computeHmac(context, 'code', `${email}:${code}`);
}

/** Never reads the member table, so neither the reply nor its timing reveals whether an account exists. */
export async function requestEmailCode(context: Context, request: EmailCodeRequest, network: string): Promise<void> {
    const { store, mailer } = context;
    const { email, language } = request;
    const mailEventId = await store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('network', [network]);
        await transaction.acquireLocks('account', [email]);
        await consumeRateLimit(context, transaction, { eventType: 'networkMails', subject: network });
        return consumeRateLimit(context, transaction, { eventType: 'signInMails', subject: email });
    });

    const code = generateCode();
    try {
        await mailer.sendSignInCode({ email, code, language });
    } catch (cause) {
        // An SMTP outage must not use up the address's limit.
        await store.runTransaction((transaction) => transaction.rateEvents.delete(mailEventId));
        throw new ApiError('mailFailed', { cause });
    }

    // Stored after the send, so that a failed resend leaves the previous code valid.
    await store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('account', [email]);
        await transaction.signInCodes.upsert({
            emailHash: computeHmac(context, 'email', email),
            codeHash: hashCode(context, email, code),
            attemptCount: 0,
            expiresAt: getTimestamp(context, SIGN_IN_CODE.lifetimeMinutes),
        });
    });
}

export async function verifyEmailCode(context: Context, { email, code }: EmailVerifyRequest): Promise<Session> {
    const session = await context.store.runTransaction(async (transaction) => {
        await transaction.acquireLocks('account', [email]);
        await checkRateLimit(context, transaction, { eventType: 'wrongCodes', subject: email });

        const storedCode = await transaction.signInCodes.find(computeHmac(context, 'email', email));
        if (!storedCode || storedCode.expiresAt <= getTimestamp(context)) {
            throw new ApiError('codeExpired');
        }
        if (storedCode.attemptCount >= SIGN_IN_CODE.maxAttemptCount) {
            throw new ApiError('codeExhausted');
        }
        if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(hashCode(context, email, code)))) {
            await transaction.signInCodes.upsert({ ...storedCode, attemptCount: storedCode.attemptCount + 1 });
            await recordRateEvent(context, transaction, { eventType: 'wrongCodes', subject: email });
            // Throwing here would roll back the counted attempt.
            return undefined;
        }

        await transaction.signInCodes.delete(storedCode.emailHash);
        return createSession(context, transaction, await findOrCreateAccount(context, transaction, email));
    });
    if (!session) {
        throw new ApiError('codeWrong');
    }
    return session;
}
