import type { Comment } from '@contract/comments';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { publishDraft } from '@/services/community/publishDraft';
import { useCreateCommentMutation, useUpdateCommentMutation } from '@/store/community/commentsApi';
import type { CommentDraft, CommentDrafts } from '@/types/drafts';
import type { DraftStore } from './useStoredDraft';

const NO_DRAFTS: CommentDrafts = { newComment: null, editedComment: null };

/** The text in a post's comment box: the comment being edited if there is one, otherwise a new comment. */
export function useCommentDraft({ restoredDraft, saveDraft }: DraftStore<CommentDrafts>, postId: string) {
    const [createComment] = useCreateCommentMutation();
    const [updateComment] = useUpdateCommentMutation();
    const [drafts, setDrafts] = useState(restoredDraft ?? NO_DRAFTS);
    // A response can arrive after later changes, or after the screen has closed.
    const latestDrafts = useRef(drafts);
    const isEditing = drafts.editedComment !== null;
    const activeKey = isEditing ? 'editedComment' : 'newComment';
    const draft = drafts[activeKey];

    function setDraft(key: keyof CommentDrafts, value: CommentDraft | null): void {
        const nextDrafts = { ...latestDrafts.current, [key]: value };
        latestDrafts.current = nextDrafts;
        setDrafts(nextDrafts);
        saveDraft(nextDrafts.newComment || nextDrafts.editedComment ? nextDrafts : null);
    }

    function changeBody(body: string): void {
        // Emptying a new comment drops its id, so the next text cannot overwrite a comment whose response was lost.
        setDraft(activeKey, body === '' && !isEditing ? null : { id: draft?.id ?? randomUUID(), body });
    }

    function publishComment(comment: CommentDraft): Promise<Comment> {
        return publishDraft(comment.id, {
            create: (id) => createComment({ ...comment, id, postId }).unwrap(),
            update: (id) => updateComment({ ...comment, id }).unwrap(),
            renewId() {
                const id = randomUUID();
                setDraft('newComment', { ...comment, id });
                return id;
            },
        });
    }

    async function sendComment(comment: CommentDraft): Promise<Comment> {
        const sentComment = await (isEditing ? updateComment(comment).unwrap() : publishComment(comment));
        setDraft(activeKey, null);
        return sentComment;
    }

    return {
        draft,
        isEditing,
        changeBody,
        sendComment,
        startEditing: ({ id, body }: CommentDraft) => setDraft('editedComment', { id, body }),
        discardDraft: () => setDraft(activeKey, null),
    };
}
