import { hasErrorCode } from '../backend/BackendError';

interface DraftRequests<Content> {
    create: (id: string) => Promise<Content>;
    update: (id: string) => Promise<Content>;
    /** Gives the draft a new id, saves it and returns it. */
    renewId: () => string;
}

/**
 * Publishes a post or comment exactly once, however many earlier responses were lost.
 * `idConflict` means that an earlier attempt succeeded and the text has changed since, so the change is sent as an
 * edit. If the author has deleted that earlier copy, the draft is published under a new id.
 */
export async function publishDraft<Content>(
    draftId: string,
    { create, update, renewId }: DraftRequests<Content>,
): Promise<Content> {
    try {
        return await create(draftId);
    } catch (error) {
        if (!hasErrorCode(error, 'idConflict')) {
            throw error;
        }
    }
    try {
        return await update(draftId);
    } catch (error) {
        if (!hasErrorCode(error, 'contentDeleted')) {
            throw error;
        }
    }
    return create(renewId());
}
