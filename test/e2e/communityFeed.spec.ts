import { expect, test } from '@playwright/test';
import { generateEmail } from '../support/apiClient';
import { createMember, createPost, generateName, SERVER_URL } from './support/communityApi';
import { clickButton, enterEmailCode, expectStatus, fillPost, getField } from './support/communityPage';

// In order, because the paging test would push the other tests' posts off the feed's first page.
test.describe.configure({ mode: 'default' });

test('acceptance 9: a guest who taps Compose signs in, chooses a nickname and publishes to the top of the feed', async ({
    page,
}) => {
    const title = generateName('Question ');
    await page.goto('/community');

    await clickButton(page, 'Compose');
    await expect(page.getByRole('heading', { name: 'Sign In' })).toBeVisible();
    await enterEmailCode(page, generateEmail());
    await getField(page, 'Nickname').fill(generateName('Example '));
    await clickButton(page, 'Save nickname');
    await clickButton(page, 'Not now');
    await fillPost(page, title, 'How is the month stem found?');
    const previousPost = await createPost(await createMember());
    await clickButton(page, 'Publish');

    // Other tests publish meanwhile, so "the top" is above the post that was newest a moment before.
    const cards = page.getByRole('link', { name: new RegExp(`${title}|${previousPost.title}`) });
    await expect(cards).toContainText([title, previousPost.title]);
});

test("a post's tag filters the feed", async ({ page }) => {
    const author = await createMember();
    const post = await createPost(author);
    await createPost(author);
    await page.goto(`/community/post/${post.id}`);

    await clickButton(page, `#${post.tags[0]}`);

    await expect(page.getByRole('link')).toHaveText([new RegExp(post.title)]);
});

test('an unreachable server leaves the stored page readable after a restart', async ({ page }) => {
    const post = await createPost(await createMember());
    await page.goto('/community');
    await expect(page.getByRole('link', { name: post.title })).toBeVisible();
    await page.route(`${SERVER_URL}/**`, (route) => route.abort());

    await page.reload();

    await expectStatus(page, "The community can't be reached");
    await page.getByRole('link', { name: post.title }).click();
    await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
});

test('the feed recovers by itself when the device reconnects', async ({ page, context }) => {
    const author = await createMember();
    const firstPost = await createPost(author);
    await page.goto('/community');
    await expect(page.getByRole('link', { name: firstPost.title })).toBeVisible();
    await context.setOffline(true);
    await expectStatus(page, 'You are offline');
    const secondPost = await createPost(author);

    await context.setOffline(false);

    await expect(page.getByRole('link', { name: secondPost.title })).toBeVisible();
    await expect(page.getByText('You are offline')).toBeHidden();
});

test('scrolling pages through the feed without repeats or gaps while a new post arrives', async ({ page }) => {
    const tags = [generateName('tag')];
    const authors = await Promise.all(Array.from({ length: 5 }, createMember));
    const expectedTitles = [];
    for (let index = 0; index < 24; index += 1) {
        expectedTitles.unshift(new RegExp((await createPost(authors[index % 5], { tags })).title));
    }
    await Promise.all([page.waitForResponse(/\/posts\?tag=/), page.goto(`/community?tag=${tags[0]}`)]);
    const cards = page.getByRole('link');

    await createPost(authors[4], { tags });

    await expect(async () => {
        await cards.last().scrollIntoViewIfNeeded();
        await expect(cards).toHaveText(expectedTitles, { timeout: 1000 });
    }).toPass();
});
