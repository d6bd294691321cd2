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
export function publishDraft<Content>(
    draftId: string,
    { create, update, renewId }: DraftRequests<Content>,
): Promise<Content> {
    const updateExisting = () =>
        update(draftId).catch((error) =>
            hasErrorCode(error, 'contentDeleted') ? create(renewId()) : Promise.reject(error),
        );

    return create(draftId).catch((error) =>
        hasErrorCode(error, 'idConflict') ? updateExisting() : Promise.reject(error),
    );
}
