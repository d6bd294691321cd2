import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { defineStoredDraft } from '@/services/community/storedDrafts';
import { useServices } from '../useServices';

export interface DraftStore<Draft> {
    /** What was stored when the screen opened. */
    restoredDraft: Draft | null;
    /** `null` removes the draft. */
    saveDraft: (draft: Draft | null) => void;
}

/** Returns `null` until the draft is read. The caller is remounted when `memberId` or `draftKey` changes. */
export function useStoredDraft<Draft>(
    memberId: string,
    draftKey: string,
    schema: z.ZodType<Draft>,
): DraftStore<Draft> | null {
    const { t } = useTranslation('community');
    const { storage, showToast } = useServices();
    const [draftStore, setDraftStore] = useState<DraftStore<Draft> | null>(null);
    const failureMessage = t('draft.saveFailed');

    useEffect(() => {
        const storedDraft = defineStoredDraft(memberId, draftKey, schema);
        let hasReportedFailure = false;

        function saveDraft(draft: Draft | null) {
            const operation = draft === null ? storedDraft.remove(storage) : storedDraft.write(storage, draft);
            operation.catch(() => {
                // Every keystroke saves, so only the first failure is shown.
                if (!hasReportedFailure) {
                    hasReportedFailure = true;
                    showToast(failureMessage);
                }
            });
        }

        void storedDraft
            .read(storage)
            .catch(() => null)
            .then((restoredDraft) => setDraftStore({ restoredDraft, saveDraft }));
    }, [draftKey, failureMessage, memberId, schema, showToast, storage]);

    return draftStore;
}
