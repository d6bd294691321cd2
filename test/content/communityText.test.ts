import { ERROR_CODES } from '@contract/errors';
import { formatRequestError } from '@/content/errorMessages';
import { formatTimestampAge } from '@/content/timestampFormat';
import { errors } from '@/content/translations/en';
import { createTranslator } from '@/content/translator';
import { BackendError } from '@/services/backend/BackendError';

test('every error code of the contract has a message', () => {
    expect(Object.keys(errors.request)).toEqual(expect.arrayContaining(ERROR_CODES));
});

test.each([
    ['en', 5, 'You have reached the hourly limit of posts. Try again in 1 minute.'],
    ['en', 61, 'You have reached the hourly limit of posts. Try again in 2 minutes.'],
    ['ko', 61, '한 시간에 쓸 수 있는 글을 모두 썼습니다. 2분 후에 다시 시도해 주세요.'],
])('in %s, a 429 with Retry-After %i says when to try again', (language, retryAfterSeconds, expected) => {
    const t = createTranslator(language).getFixedT(null, 'errors');

    expect(formatRequestError(new BackendError('postRateLimited', retryAfterSeconds), t)).toBe(expected);
});

test.each([
    ['en', -5, 'Just now'],
    ['en', 119, '1 hour ago'],
    ['ko', 119, '1시간 전'],
    ['en', 7 * 24 * 60, '1 Jan 2027'],
    ['ko', 7 * 24 * 60, '2027.01.01'],
])('in %s, an age of %i minutes reads "%s"', (language, ageMinutes, expected) => {
    const t = createTranslator(language).getFixedT(null, 'community');
    const now = new Date(2027, 0, 8, 12).getTime();

    expect(formatTimestampAge(new Date(now - ageMinutes * 60_000).toISOString(), now, language, t)).toBe(expected);
});
