import type { Post } from '@contract/posts';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import {
    createEditDraft,
    createEmptyDraft,
    isDraftEmpty,
    postFormSchema,
    type PostRequest,
} from '@/services/community/postDraft';
import { publishDraft } from '@/services/community/publishDraft';
import { useCreatePostMutation, useGetPostQuery, useUpdatePostMutation } from '@/store/community/postsApi';
import type { PostDraft } from '@/types/drafts';
import { REFETCH_OPTIONS } from './useRefetch';
import type { DraftStore } from './useStoredDraft';

export type PostFormControl = Control<PostDraft, unknown, PostRequest>;

/** The form of a new post, or of `editedPost`. Every change is saved to the draft. */
export function usePostForm({ restoredDraft, saveDraft }: DraftStore<PostDraft>, editedPost: Post | undefined) {
    const [createPost] = useCreatePostMutation();
    const [updatePost] = useUpdatePostMutation();
    const createInitialDraft = () => (editedPost ? createEditDraft(editedPost) : createEmptyDraft(randomUUID()));
    const { control, formState, handleSubmit, reset, setValue, subscribe } = useForm<PostDraft, unknown, PostRequest>({
        resolver: zodResolver(postFormSchema),
        defaultValues: restoredDraft ?? createInitialDraft(),
    });
    const [draftId, wasSent] = useWatch({ control, name: ['id', 'wasSent'] });
    const mayBePublished = wasSent && !formState.isSubmitting;
    const { currentData: publishedPost } = useGetPostQuery(mayBePublished ? draftId : skipToken, REFETCH_OPTIONS);

    useEffect(() => {
        function handleChange({ values }: { values: PostDraft }) {
            if (values.wasSent && values.title === '' && values.body === '') {
                // The member is starting over. Under the sent id, the next text would overwrite a published post.
                setValue('wasSent', false);
                setValue('id', randomUUID());
            } else {
                saveDraft(isDraftEmpty(values) ? null : values);
            }
        }
        return subscribe({ formState: { values: true }, callback: handleChange });
    }, [saveDraft, setValue, subscribe]);

    function renewId(): string {
        const id = randomUUID();
        setValue('id', id);
        return id;
    }

    async function sendPost(request: PostRequest): Promise<void> {
        if (editedPost) {
            await updatePost(request).unwrap();
        } else {
            setValue('wasSent', true);
            await publishDraft(request.id, {
                create: (id) => createPost({ ...request, id }).unwrap(),
                update: (id) => updatePost({ ...request, id }).unwrap(),
                renewId,
            });
            setValue('wasSent', false);
        }
        saveDraft(null);
    }

    function discardDraft(): void {
        reset(createInitialDraft());
        saveDraft(null);
    }

    return {
        control,
        handleSubmit,
        isSubmitting: formState.isSubmitting,
        /** An earlier attempt succeeded although its response was lost. */
        isAlreadyPublished: publishedPost?.status === 'visible',
        sendPost,
        discardDraft,
    };
}
