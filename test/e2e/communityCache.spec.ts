import { expect, type Page, test } from '@playwright/test';
import { requireSuccess } from '../support/apiClient';
import {
    createComment,
    createMember,
    createModerator,
    createPost,
    generateName,
    SERVER_URL,
} from './support/communityApi';
import { chooseMenuItem, clickButton, fillPost, getField, openOwnPost, signIn } from './support/communityPage';

async function abortGetRequests(page: Page) {
    await page.route(`${SERVER_URL}/**`, (route) =>
        route.request().method() === 'GET' ? route.abort() : route.continue(),
    );
}

async function openFeedWithOnePost(page: Page) {
    const author = await createMember();
    const post = await createPost(author);
    await Promise.all([page.waitForResponse(/\/posts\?tag=/), page.goto(`/community?tag=${post.tags[0]}`)]);
    const card = page.getByRole('link', { name: post.title });
    await expect(card).toBeVisible();
    return { author, post, card };
}

test.describe('when the refetch after a write fails', () => {
    test('a new post is in the feed', async ({ page }) => {
        const title = generateName('Question ');
        const member = await createMember();
        await createPost(member);
        await signIn(page, member);
        await expect(page.getByRole('link').first()).toBeVisible();
        await clickButton(page, 'Compose');
        await fillPost(page, title, 'Text');
        await abortGetRequests(page);

        await clickButton(page, 'Publish');

        await expect(page.getByRole('link').first()).toContainText(title);
    });

    test('the next edit of a post starts from the saved text', async ({ page }) => {
        await openOwnPost(page);
        await chooseMenuItem(page, 'Post options', 'Edit');
        await getField(page, 'Body').fill('Corrected text');
        await abortGetRequests(page);

        await clickButton(page, 'Save');
        await chooseMenuItem(page, 'Post options', 'Edit');

        await expect(getField(page, 'Body')).toHaveValue('Corrected text');
    });

    test('a new comment is in the thread', async ({ page }) => {
        await openOwnPost(page);
        await expect(page.getByText('No comments yet.')).toBeVisible();
        await getField(page, 'Write a comment').fill('First comment');
        await abortGetRequests(page);

        await clickButton(page, 'Send comment');

        await expect(page.getByRole('article').last()).toContainText('First comment');
    });
});

test.describe('opening a post that has changed since the feed was fetched', () => {
    test('updates its comment count in the feed', async ({ page }) => {
        const { author, post, card } = await openFeedWithOnePost(page);
        await createComment(author, post.id, 'First comment');

        await card.click();
        await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
        await clickButton(page, 'Back');

        await expect(card.getByRole('img', { name: '1 comment' })).toBeVisible();
    });

    test('removes it from the feed if it was deleted', async ({ page }) => {
        const { author, post, card } = await openFeedWithOnePost(page);
        await requireSuccess(author.delete(`/posts/${post.id}`));

        await card.click();
        await expect(page.getByRole('article')).toHaveText('Deleted');
        await clickButton(page, 'Back');

        await expect(page.getByRole('heading', { name: 'Be the first to post' })).toBeVisible();
    });

    test('removes it from the feed if it was hidden', async ({ page }) => {
        const { post, card } = await openFeedWithOnePost(page);
        await requireSuccess((await createModerator()).post(`/moderation/post/${post.id}/hide`));

        await card.click();
        await expect(page.getByText('This was hidden after being reported.')).toBeVisible();
        await clickButton(page, 'Back');

        await expect(page.getByRole('heading', { name: 'Be the first to post' })).toBeVisible();
    });
});
