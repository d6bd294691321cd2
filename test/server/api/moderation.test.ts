import type { MemberClient } from '../../support/apiClient';
import { setUpApiServer, STORE_TYPES } from '../support/apiServer';
import {
    createComment,
    createPost,
    getOutcome,
    listAllItems,
    listComments,
    readPost,
    reportAsNewMembers,
    runSequentially,
    sendReport,
} from '../support/requests';

describe.each(STORE_TYPES)('moderation on the %s store', (storeType) => {
    const server = setUpApiServer(storeType);
    let author: MemberClient;
    let moderator: MemberClient;
    let post;
    const listQueue = (state = 'open') => listAllItems(moderator, `/moderation/reports?state=${state}`);
    const reviewPost = (action: string) => moderator.post(`/moderation/post/${post.id}/${action}`);
    const getPostStatus = async () => (await readPost(moderator, post)).status;

    beforeEach(async () => {
        [author, moderator] = await Promise.all([server.signIn(), server.signInModerator()]);
        post = await createPost(author, { tags: ['조후'] });
    });

    describe('reports', () => {
        test('two reports queue a post and leave it in the feed', async () => {
            await reportAsNewMembers(server, post, 2);
            expect(await listAllItems(server.guest, '/posts')).toEqual([post]);
            expect(await listQueue()).toMatchObject([{ reportCount: 2, hiddenAutomatically: false }]);
        });

        test('the third report moves a post from the feed to the queue', async () => {
            await reportAsNewMembers(server, post, 2);
            await sendReport(await server.signIn(), post, 'abuse');
            expect(await listAllItems(server.guest, '/posts')).toEqual([]);
            expect(await listQueue()).toEqual([
                {
                    targetType: 'post',
                    targetId: post.id,
                    postId: post.id,
                    title: post.title,
                    body: post.body,
                    status: 'hidden',
                    authorId: author.id,
                    authorNickname: author.nickname,
                    authorBanned: false,
                    reportCount: 3,
                    reasonCounts: { spam: 2, abuse: 1, other: 0 },
                    hiddenAutomatically: true,
                    queuedAt: '2027-01-01T00:00:00.000Z',
                },
            ]);
        });

        test("one member's repeats count once", async () => {
            await runSequentially(3, () => sendReport(moderator, post));
            expect(await listQueue()).toMatchObject([{ reportCount: 1, status: 'visible' }]);
        });

        test('one address cannot hide a post by deleting its account between reports', async () => {
            await runSequentially(3, async () => {
                const reporter = await server.signIn({ email: 'reporter@example.com' });
                await sendReport(reporter, post);
                await reporter.delete('/me');
            });
            expect(await getPostStatus()).toBe('visible');
        });

        test('nobody reports their own post', async () => {
            expect(await getOutcome(sendReport(author, post))).toBe('403 cannotReportOwn');
        });

        test('a deleted post cannot be reported', async () => {
            await author.delete(`/posts/${post.id}`);
            expect(await getOutcome(sendReport(moderator, post))).toBe('410 contentDeleted');
        });

        test('an edit does not clear open reports', async () => {
            await reportAsNewMembers(server, post, 2);
            await author.patch(`/posts/${post.id}`, { body: 'Edited' });
            await sendReport(moderator, post);
            expect(await getPostStatus()).toBe('hidden');
        });

        test('the 61st report in an hour is refused', async () => {
            for (const commenter of [author, await server.signIn()]) {
                await runSequentially(30, async () => sendReport(moderator, await createComment(commenter, post)));
            }
            expect(await getOutcome(sendReport(moderator, post))).toBe('429 reportRateLimited');
        });

        test('the queue pages newest first, with no repeat or gap', async () => {
            const comments = await runSequentially(22, () => createComment(author, post));
            await runSequentially(22, (index) => sendReport(moderator, comments[index]));
            const expectedItems = comments.reverse().map(({ id }) => ({ targetId: id, postId: post.id, title: null }));
            expect(await listQueue()).toMatchObject(expectedItems);
        });
    });

    describe('an automatically hidden post', () => {
        let reporters: MemberClient[];
        const repeatReports = () => Promise.all(reporters.map((reporter) => sendReport(reporter, post)));

        beforeEach(async () => {
            reporters = await reportAsNewMembers(server, post, 3);
        });

        test.each(['', '/comments'])('GET /posts/:id%s is for moderators only', async (suffix) => {
            const requests = [server.guest, author, moderator].map((reader) =>
                reader.get(`/posts/${post.id}${suffix}`),
            );
            expect(await Promise.all(requests.map(getOutcome))).toEqual([
                '403 contentHidden',
                '403 contentHidden',
                '200',
            ]);
        });

        test('it is not listed under its tag', async () => {
            expect(await listAllItems(server.guest, '/posts?tag=조후')).toEqual([]);
        });

        test('it cannot be edited', async () => {
            expect(await getOutcome(author.patch(`/posts/${post.id}`, { body: 'Edited' }))).toBe('403 contentHidden');
        });

        test('it takes no comments', async () => {
            expect(await getOutcome(author.post(`/posts/${post.id}/comments`, { body: 'Text' }))).toBe(
                '403 contentHidden',
            );
        });

        test('it leaves the queue when its author deletes it', async () => {
            await author.delete(`/posts/${post.id}`);
            expect(await listQueue()).toEqual([]);
        });

        test('it stays in the queue when its reporters delete their accounts', async () => {
            await Promise.all(reporters.map((reporter) => reporter.delete('/me')));
            expect(await listQueue()).toMatchObject([{ targetId: post.id, reportCount: 3 }]);
        });

        test("hiding moves it to the queue's hidden list", async () => {
            await reviewPost('hide');
            expect(await listQueue('open')).toEqual([]);
            expect(await listQueue('hidden')).toMatchObject([{ targetId: post.id, hiddenAutomatically: false }]);
        });

        test('restoring moves it from the queue to the feed', async () => {
            await reviewPost('restore');
            expect(await listQueue()).toEqual([]);
            expect(await listAllItems(server.guest, '/posts')).toEqual([post]);
        });

        test('restoring resolves its reports, so that one more does not hide it', async () => {
            await reviewPost('restore');
            await sendReport(moderator, post);
            expect(await listQueue()).toMatchObject([{ reportCount: 1, status: 'visible' }]);
        });

        test('after a restore the same reporters cannot hide it again', async () => {
            await reviewPost('restore');
            await repeatReports();
            expect(await getPostStatus()).toBe('visible');
        });

        test('after a restore and an edit the same reporters can hide it again', async () => {
            await reviewPost('restore');
            await author.patch(`/posts/${post.id}`, { body: 'Edited' });
            await repeatReports();
            expect(await getPostStatus()).toBe('hidden');
        });

        test('restoring never revives it once deleted', async () => {
            await author.delete(`/posts/${post.id}`);
            expect(await getOutcome(reviewPost('restore'))).toBe('410 contentDeleted');
            expect(await getPostStatus()).toBe('deleted');
        });
    });

    describe('an automatically hidden comment', () => {
        let comment;

        beforeEach(async () => {
            comment = await createComment(author, post);
            await reportAsNewMembers(server, comment, 3);
        });

        test('it is listed for moderators only', async () => {
            expect(await listComments(author, post)).toEqual([]);
            expect(await listComments(moderator, post)).toEqual([{ ...comment, status: 'hidden' }]);
        });

        test('it cannot be edited', async () => {
            expect(await getOutcome(author.patch(`/comments/${comment.id}`, { body: 'Edited' }))).toBe(
                '403 contentHidden',
            );
        });

        test('it is counted only once restored', async () => {
            expect(await readPost(author, post)).toMatchObject({ commentCount: 0 });
            await moderator.post(`/moderation/comment/${comment.id}/restore`);
            expect(await readPost(author, post)).toMatchObject({ commentCount: 1 });
        });
    });
});
