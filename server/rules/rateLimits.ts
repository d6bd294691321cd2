import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@contract/errors';
import { HOURLY_LIMITS } from '@contract/limits';
import { ApiError } from '../ApiError';
import type { Transaction } from '../store/store';
import { getTimestamp, type Context } from './context';
import { computeHmac } from './hashing';

const WINDOW_MINUTES = 60;

type NetworkEventType = 'networkMails' | 'networkChallenges';
type EventType = keyof typeof HOURLY_LIMITS | NetworkEventType;

/**
 * `subject` is an e-mail address or a network, and the caller holds its lock. Members are counted by address, so that
 * neither deleting a post nor deleting the account resets a limit.
 */
interface RateCounter {
    eventType: EventType;
    subject: string;
}

const ERROR_CODES_BY_EVENT_TYPE: Record<EventType, ErrorCode> = {
    posts: 'postRateLimited',
    comments: 'commentRateLimited',
    reports: 'reportRateLimited',
    signInMails: 'mailRateLimited',
    wrongCodes: 'codeRateLimited',
    networkMails: 'networkRateLimited',
    networkChallenges: 'networkRateLimited',
};

function getHourlyLimit(context: Context, eventType: EventType): number {
    const isNetworkEvent = eventType === 'networkMails' || eventType === 'networkChallenges';
    return isNetworkEvent ? context.settings.signInLimitPerIp : HOURLY_LIMITS[eventType];
}

export async function checkRateLimit(context: Context, transaction: Transaction, counter: RateCounter): Promise<void> {
    const key = computeHmac(context, counter.eventType, counter.subject);
    const now = getTimestamp(context);
    const events = await transaction.rateEvents.listUnexpired(key, now);
    const limit = getHourlyLimit(context, counter.eventType);
    if (events.length >= limit) {
        const retryAt = events[events.length - limit].expiresAt;
        const retryAfterSeconds = Math.ceil((Date.parse(retryAt) - Date.parse(now)) / 1000);
        throw new ApiError(ERROR_CODES_BY_EVENT_TYPE[counter.eventType], { retryAfterSeconds });
    }
}

/** Returns the event's id. */
export async function recordRateEvent(context: Context, transaction: Transaction, counter: RateCounter) {
    const id = randomUUID();
    const key = computeHmac(context, counter.eventType, counter.subject);
    await transaction.rateEvents.insert({ id, key, expiresAt: getTimestamp(context, WINDOW_MINUTES) });
    return id;
}

/** Records an event unless the limit is reached, and returns the event's id. */
export async function consumeRateLimit(context: Context, transaction: Transaction, counter: RateCounter) {
    await checkRateLimit(context, transaction, counter);
    return recordRateEvent(context, transaction, counter);
}
