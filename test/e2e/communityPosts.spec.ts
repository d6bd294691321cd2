import { expect, type Page, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { createComment, createMember, createPost, listBodies, runSql, SERVER_URL } from './support/communityApi';
import {
    chooseMenuItem,
    clickButton,
    confirmDialog,
    enterEmailCode,
    expectStatus,
    fillPost,
    getField,
    signIn,
} from './support/communityPage';
import { seedCharts } from './support/seedCharts';

// 庚午 辛巳 庚辰 癸未, the pillars of the default profile.
const PILLARS = {
    year: { stem: 6, branch: 6 },
    month: { stem: 7, branch: 5 },
    day: { stem: 6, branch: 4 },
    hour: { stem: 9, branch: 7 },
};

async function openOwnThread(page: Page) {
    const author = await createMember();
    const post = await createPost(author);
    await createComment(author, post.id, 'Original comment');
    await signIn(page, author);
    await page.goto(`/community/post/${post.id}`);
    return post;
}

async function openPostWithChart(page: Page) {
    const post = await createPost(await createMember(), { chartSnapshot: { pillars: PILLARS, gender: 'male' } });
    await page.goto(`/community/post/${post.id}`);
}

test('acceptance 10: another member sees neither edit nor delete, and the database refuses their update', async ({
    page,
}) => {
    const [author, reader] = await Promise.all([createMember(), createMember()]);
    const post = await createPost(author);
    await signIn(page, reader);
    await page.goto(`/community/post/${post.id}`);

    await clickButton(page, 'Post options');

    await expect(page.getByRole('button', { name: 'Report' })).toBeVisible();
    await expect(page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
    const update = `set gidung.acting_member_id = '${reader.id}'; update posts set body = 'Changed' where id = '${post.id}'`;
    await expect(runSql(update)).rejects.toThrow('is not the author of this row');
    expect(await listBodies('posts', author)).toEqual(['Original text']);
});

test('an edited post shows its new text and is marked', async ({ page }) => {
    await openOwnThread(page);

    await chooseMenuItem(page, 'Post options', 'Edit');
    await getField(page, 'Body').fill('Corrected text');
    await clickButton(page, 'Save');

    await expect(page.getByRole('article').first()).toHaveText(/Edited.*Corrected text/);
});

test('a deleted post reads "Deleted"', async ({ page }) => {
    const post = await openOwnThread(page);

    await chooseMenuItem(page, 'Post options', 'Delete');
    await confirmDialog(page, 'Delete this post?', 'Delete');

    await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
    await page.goto(`/community/post/${post.id}`);
    await expect(page.getByRole('article').first()).toHaveText('Deleted');
});

test('editing a comment keeps the unsent comment in the box', async ({ page }) => {
    await openOwnThread(page);
    const commentField = getField(page, 'Write a comment');
    await commentField.fill('Unsent comment');

    await chooseMenuItem(page, 'Comment options', 'Edit');
    await expect(commentField).toHaveValue('Original comment');
    await commentField.fill('Corrected comment');
    await clickButton(page, 'Send comment');

    await expect(page.getByRole('article').last()).toHaveText(/Edited.*Corrected comment/);
    await expect(commentField).toHaveValue('Unsent comment');
});

test('a deleted comment reads "Deleted"', async ({ page }) => {
    await openOwnThread(page);

    await chooseMenuItem(page, 'Comment options', 'Delete');
    await confirmDialog(page, 'Delete this comment?', 'Delete');

    await expect(page.getByRole('article').last()).toHaveText('Deleted');
});

test('a guest who wants to comment returns to the post after signing in', async ({ page }) => {
    const member = await createMember();
    await page.goto(`/community/post/${(await createPost(member)).id}`);

    await clickButton(page, 'Sign in to comment');
    await enterEmailCode(page, member.email);
    await getField(page, 'Write a comment').fill('<b>갑목</b> & 甲木');
    await clickButton(page, 'Send comment');

    await expect(page.getByRole('article').last()).toContainText('<b>갑목</b> & 甲木');
    await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
});

test('a new comment at the end of a long thread is scrolled into view', async ({ page }) => {
    const member = await createMember();
    const post = await createPost(member);
    for (let index = 0; index < 25; index += 1) {
        await createComment(member, post.id, `Comment ${index}`);
    }
    await signIn(page, member);
    await page.goto(`/community/post/${post.id}`);
    await expect(page.getByText('Comment 19')).toBeAttached();

    await getField(page, 'Write a comment').fill('Latest comment');
    await clickButton(page, 'Send comment');

    await expect(page.getByRole('article').filter({ hasText: 'Latest comment' })).toBeInViewport();
});

test('the sixth post in an hour says when to try again', async ({ page }) => {
    const member = await createMember();
    await Promise.all(Array.from({ length: 5 }, () => createPost(member)));
    await signIn(page, member);
    await clickButton(page, 'Compose');
    await fillPost(page, 'Sixth post', 'Text');

    await clickButton(page, 'Publish');

    await expect(page.getByRole('alert')).toHaveText(/hourly limit of posts\. Try again in (59|60) minutes\./);
});

test('an attached chart leaves the device as pillars and gender only', async ({ page }) => {
    const profile = createProfile();
    await seedCharts(page, [profile]);
    await signIn(page, await createMember());
    await clickButton(page, 'Compose');
    await fillPost(page, 'With a chart', 'Text');
    await page.getByRole('button', { name: 'Attach a chart' }).click();
    await page.getByRole('button', { name: profile.name }).click();

    const [request] = await Promise.all([page.waitForRequest(`${SERVER_URL}/posts`), clickButton(page, 'Publish')]);

    expect(request.postDataJSON()).toStrictEqual({
        id: expect.not.stringContaining(profile.id),
        title: 'With a chart',
        body: 'Text',
        tags: [],
        chartSnapshot: { pillars: PILLARS, gender: 'male' },
    });
    await expectStatus(page, 'Post published');
});

test('a term of an attached chart opens its Concept Sheet', async ({ page }) => {
    await openPostWithChart(page);

    await page
        .getByRole('button', { name: /^Heavenly Noble/ })
        .first()
        .click();

    await expect(page.getByRole('dialog').getByRole('heading', { name: 'Heavenly Noble' })).toBeVisible();
});

test('an attached chart opens as eight characters', async ({ page }) => {
    await openPostWithChart(page);

    await page.getByRole('link', { name: 'Attached chart' }).click();

    await expect(page).toHaveURL(`/eight-characters?pillars=${encodeURIComponent('庚午辛巳庚辰癸未')}&gender=male`);
});
