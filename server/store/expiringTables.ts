export interface SignInCodeRow {
    emailHash: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: string;
}

export interface ChallengeRow {
    challengeHash: string;
    /** The member who is adding a passkey, or `null` for a sign-in. */
    memberId: string | null;
    expiresAt: string;
}

export interface RateEventRow {
    id: string;
    key: string;
    expiresAt: string;
}

export interface ExpiringTables {
    signInCodes: {
        find(emailHash: string): Promise<SignInCodeRow | undefined>;
        upsert(code: SignInCodeRow): Promise<void>;
        delete(emailHash: string): Promise<void>;
    };
    challenges: {
        insert(challenge: ChallengeRow): Promise<void>;
        /** Returns the deleted row to exactly one of any concurrent callers. */
        delete(challengeHash: string): Promise<ChallengeRow | undefined>;
    };
    rateEvents: {
        /** The events that expire after `now`, soonest first. */
        listUnexpired(key: string, now: string): Promise<RateEventRow[]>;
        insert(event: RateEventRow): Promise<void>;
        delete(id: string): Promise<void>;
    };
}
