export interface LengthRange {
    readonly min: number;
    readonly max: number;
}

/** Inclusive text lengths, as measured by `countCharacters`. */
export const TEXT_LENGTHS = {
    nickname: { min: 2, max: 16 },
    postTitle: { min: 2, max: 80 },
    postBody: { min: 1, max: 5000 },
    commentBody: { min: 1, max: 1000 },
    tag: { min: 1, max: 20 },
    chartName: { min: 1, max: 30 },
} as const satisfies Record<string, LengthRange>;

export const MAX_TAG_COUNT = 5;
export const MAX_PASSKEY_COUNT = 20;
export const MAX_BLOCK_COUNT = 500;

/** Items in one page of any paged list. */
export const PAGE_SIZE = 20;

export const SIGN_IN_CODE = { digitCount: 8, lifetimeMinutes: 10, maxAttemptCount: 5 } as const;

/** Events allowed in any 60 minutes: per member for content, per e-mail address for sign-in. */
export const HOURLY_LIMITS = { posts: 5, comments: 30, reports: 60, signInMails: 8, wrongCodes: 10 } as const;
