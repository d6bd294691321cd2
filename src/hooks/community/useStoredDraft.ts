import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createDraftWriter } from '@/services/community/draftWriter';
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
    const [hasSaveFailed, setHasSaveFailed] = useState(false);

    useEffect(() => {
        const storedDraft = defineStoredDraft(memberId, draftKey, schema);
        const writer = createDraftWriter(storage, storedDraft);
        const saveDraft = (draft: Draft | null) => writer.save(draft).catch(() => setHasSaveFailed(true));

        void storedDraft
            .read(storage)
            .catch(() => null)
            .then((restoredDraft) => setDraftStore({ restoredDraft, saveDraft }));
        return writer.close;
    }, [draftKey, memberId, schema, storage]);

    // Every keystroke saves, so only the first failure is shown.
    useEffect(() => {
        if (hasSaveFailed) {
            showToast(t('draft.saveFailed'));
        }
    }, [hasSaveFailed, showToast, t]);

    return draftStore;
}
