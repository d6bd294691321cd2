import type { z } from 'zod';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { defineStoredValue, type StoredValue } from '../storage/storedValue';

function getKeyPrefix(memberId: string): string {
    return `community/drafts/${memberId}/`;
}

/** The key holds `memberId`, so a draft outlives its author's session and is never read for another member. */
export function defineStoredDraft<Draft>(
    memberId: string,
    draftKey: string,
    schema: z.ZodType<Draft>,
): StoredValue<Draft> {
    return defineStoredValue(getKeyPrefix(memberId) + draftKey, schema);
}

export async function removeDrafts(storage: KeyValueStorage, memberId: string): Promise<void> {
    const draftKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(memberId)));
    await Promise.all(draftKeys.map((key) => storage.removeItem(key)));
}
