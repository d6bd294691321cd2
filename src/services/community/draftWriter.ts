import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { StoredValue } from '../storage/storedValue';

/**
 * Saves the draft of one form. A request can finish after its form has closed, when the member may have reopened the
 * draft and typed more. After `close`, `save` therefore does nothing if the stored draft has changed.
 */
export function createDraftWriter<Draft>(storage: KeyValueStorage, storedDraft: StoredValue<Draft>) {
    let jsonAtClose: Promise<string> | null = null;

    async function readJson(): Promise<string> {
        return JSON.stringify(await storedDraft.read(storage).catch(() => null));
    }

    return {
        async save(draft: Draft | null): Promise<void> {
            if (jsonAtClose !== null && (await jsonAtClose) !== (await readJson())) {
                return;
            }
            await (draft === null ? storedDraft.remove(storage) : storedDraft.write(storage, draft));
        },
        close(): void {
            jsonAtClose = readJson();
        },
    };
}
