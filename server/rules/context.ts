import type { Mailer } from '../mail/mailer';
import type { AppSettings } from '../settings';
import type { Store } from '../store/store';

/** What an entry point hands to the rules. */
export interface Context {
    store: Store;
    mailer: Mailer;
    settings: AppSettings;
    /** Milliseconds since the Unix epoch. */
    getTime(): number;
}

/** Returns the ISO 8601 instant that is `offsetMinutes` from now. */
export function getTimestamp(context: Context, offsetMinutes = 0): string {
    return new Date(context.getTime() + offsetMinutes * 60_000).toISOString();
}
