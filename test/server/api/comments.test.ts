import { randomUUID } from 'node:crypto';
import type { MemberClient } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import { createComment, createPost, getOutcome, listComments, readPost, runSequentially } from '../support/requests';

describe.each(STORE_TYPES)('comments on the %s store', (storeType) => {
    const server = setUpApiServer(storeType);
    const draft = { id: randomUUID(), body: 'A draft' };
    let postAuthor: MemberClient;
    let commenter: MemberClient;
    let post;
    const sendComment = (fields: object, postId = post.id) => commenter.post(`/posts/${postId}/comments`, fields);

    beforeEach(async () => {
        [postAuthor, commenter] = await Promise.all([server.signIn(), server.signIn()]);
        post = await createPost(postAuthor);
    });

    test('the reply is the comment with its author', async () => {
        expect((await sendComment(draft)).body).toEqual({
            ...draft,
            postId: post.id,
            authorId: commenter.id,
            authorNickname: commenter.nickname,
            status: 'visible',
            createdAt: '2027-01-01T00:00:00.000Z',
            editedAt: null,
        });
    });

    test("a post's comments page oldest first, with no repeat or gap", async () => {
        await createComment(postAuthor, await createPost(postAuthor));
        const comments = await runSequentially(25, () => createComment(commenter, post));
        expect(await listComments(server.guest, post)).toEqual(comments);
    });

    test('an edit changes the body and sets editedAt', async () => {
        const comment = await createComment(commenter, post);
        server.advanceMinutes(5);
        await commenter.patch(`/comments/${comment.id}`, { body: 'Edited' });
        expect(await listComments(commenter, post)).toEqual([
            { ...comment, body: 'Edited', editedAt: '2027-01-01T00:05:00.000Z' },
        ]);
    });

    test("the post's author can neither edit nor delete another member's comment", async () => {
        const path = `/comments/${(await createComment(commenter, post)).id}`;
        expect(await getOutcome(postAuthor.patch(path, { body: 'Edited' }))).toBe('403 notAuthor');
        expect(await getOutcome(postAuthor.delete(path))).toBe('403 notAuthor');
    });

    test('a deleted comment stays in the list as "Deleted", with no author', async () => {
        const comment = await createComment(commenter, post);
        await commenter.delete(`/comments/${comment.id}`);
        expect(await listComments(commenter, post)).toEqual([
            { ...comment, status: 'deleted', body: 'Deleted', authorId: null, authorNickname: null },
        ]);
    });

    test('a comment deleted twice leaves the count once', async () => {
        const [comment] = await runSequentially(3, () => createComment(commenter, post));
        await runSequentially(2, () => commenter.delete(`/comments/${comment.id}`));
        expect(await readPost(commenter, post)).toMatchObject({ commentCount: 2 });
    });

    test('a deleted post takes no comments', async () => {
        await postAuthor.delete(`/posts/${post.id}`);
        expect(await getOutcome(sendComment(draft))).toBe('410 contentDeleted');
    });

    test('an unknown post takes no comments', async () => {
        expect(await getOutcome(sendComment(draft, randomUUID()))).toBe('404 notFound');
    });

    test('at 30 comments an hour a new one is refused, but a resend is not', async () => {
        await sendComment(draft);
        await runSequentially(29, () => createComment(commenter, post));
        expect(await getOutcome(sendComment({ body: 'New' }))).toBe('429 commentRateLimited');
        expect(await getOutcome(sendComment(draft))).toBe('201');
    });

    test('a resend returns the first comment and makes no second', async () => {
        const comment = await createComment(commenter, post, draft);
        server.advanceMinutes(1);
        expect(await createComment(commenter, post, draft)).toEqual(comment);
        expect(await listComments(commenter, post)).toEqual([comment]);
    });

    test('a resend with edited text is a conflict, and can follow as an edit', async () => {
        await sendComment(draft);
        expect(await getOutcome(sendComment({ ...draft, body: 'Edited' }))).toBe('409 idConflict');
        expect((await commenter.patch(`/comments/${draft.id}`, { body: 'Edited' })).body.body).toBe('Edited');
    });

    test("another member's id is a conflict", async () => {
        await createComment(postAuthor, post, draft);
        expect(await getOutcome(sendComment(draft))).toBe('409 idConflict');
    });

    test('the same id on another post is a conflict', async () => {
        await sendComment(draft);
        expect(await getOutcome(sendComment(draft, (await createPost(postAuthor)).id))).toBe('409 idConflict');
    });
});
