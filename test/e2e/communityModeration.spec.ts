import { expect, type Page, test } from '@playwright/test';
import { createMember, createModerator, createPost, reportPost } from './support/communityApi';
import {
    chooseMenuItem,
    clickButton,
    confirmDialog,
    enterEmailCode,
    expectStatus,
    signIn,
} from './support/communityPage';

async function createReportedPost(reportCount: number) {
    const author = await createMember();
    const post = await createPost(author);
    await Promise.all(Array.from({ length: reportCount }, async () => reportPost(await createMember(), post.id)));
    return { author, post };
}

async function openQueueCard(page: Page, postTitle: string) {
    await signIn(page, await createModerator());
    await clickButton(page, 'Moderation Queue');
    return page.getByRole('article').filter({ hasText: postTitle });
}

test('acceptance 11: a third report removes a post from the feed and lists it in the Moderation Queue', async ({
    page,
    browser,
}) => {
    const { post } = await createReportedPost(2);
    await signIn(page, await createMember());
    await page.goto(`/community?tag=${post.tags[0]}`);
    await page.getByRole('link', { name: post.title }).click();

    await chooseMenuItem(page, 'Post options', 'Report');
    await page.getByRole('radio', { name: 'Abuse' }).click();
    await clickButton(page, 'Send report');

    await expect(page.getByText('This was hidden after being reported.')).toBeVisible();
    await clickButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Be the first to post' })).toBeVisible();
    const moderatorPage = await browser.newPage();
    const card = await openQueueCard(moderatorPage, post.title);
    await expect(card).toHaveText(
        new RegExp(`3 reports.*Hidden automatically.*Spam 2.*Abuse 1.*${post.authorNickname}.*${post.body}`),
    );
    await moderatorPage.close();
});

test('a guest who reports continues after signing in', async ({ page }) => {
    const post = await createPost(await createMember());
    await page.goto(`/community/post/${post.id}`);

    await chooseMenuItem(page, 'Post options', 'Report');
    await enterEmailCode(page, (await createMember()).email);
    await clickButton(page, 'Send report');

    await expectStatus(page, 'Report sent');
});

test('a moderator hides a post and then restores it', async ({ page }) => {
    const { author, post } = await createReportedPost(1);
    const card = await openQueueCard(page, post.title);

    await clickButton(card, 'Hide');
    await expect(card).toBeHidden();
    expect((await author.get(`/posts/${post.id}`)).body.code).toBe('contentHidden');

    await page.getByRole('radio', { name: 'Hidden' }).click();
    await clickButton(card, 'Restore');
    await expect(card).toBeHidden();
    expect((await author.get(`/posts/${post.id}`)).body.status).toBe('visible');
});

test('a moderator bans an author and then lifts the ban', async ({ page }) => {
    const { author, post } = await createReportedPost(1);
    const card = await openQueueCard(page, post.title);

    await clickButton(card, 'Ban');
    await confirmDialog(page, `Ban ${author.nickname}?`, 'Ban');
    await expect(card).toContainText('Author banned');

    await page.getByRole('radio', { name: 'Bans' }).click();
    await clickButton(page, `Lift ban: ${author.nickname}`);
    await expectStatus(page, 'Ban lifted');
    expect((await author.get('/me')).body.banned).toBe(false);
});

test("a blocked member's post leaves the feed until they are unblocked", async ({ page }) => {
    const author = await createMember();
    const post = await createPost(author);
    await signIn(page, await createMember());
    await page.goto(`/community?tag=${post.tags[0]}`);
    const card = page.getByRole('link', { name: post.title });
    await card.click();

    await chooseMenuItem(page, 'Post options', `Block ${author.nickname}`);
    await confirmDialog(page, `Block ${author.nickname}?`, 'Block');
    await expect(page.getByRole('heading', { name: 'Be the first to post' })).toBeVisible();

    await clickButton(page, 'Account');
    await clickButton(page, `Unblock: ${author.nickname}`);
    await clickButton(page, 'Back');
    await expect(card).toBeVisible();
});
