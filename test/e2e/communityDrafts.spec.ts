import { expect, type Page, test } from '@playwright/test';
import { requireSuccess } from '../support/apiClient';
import { createMember, expireSessions, listBodies, SERVER_URL } from './support/communityApi';
import {
    chooseMenuItem,
    clickButton,
    confirmDialog,
    dropNextResponse,
    enterEmailCode,
    expectStatus,
    fillPost,
    getField,
    openOwnPost,
    pauseNextRequest,
    signIn,
} from './support/communityPage';

async function startDraft(page: Page) {
    const member = await createMember();
    await signIn(page, member);
    await clickButton(page, 'Compose');
    await fillPost(page, 'Draft title', 'Draft text');
    return member;
}

async function publishWithExpiredSession(page: Page) {
    const member = await startDraft(page);
    await expireSessions(member);
    await clickButton(page, 'Publish');
    await expectStatus(page, 'Your session has ended');
    return member;
}

async function publishWithLostResponse(page: Page) {
    const member = await startDraft(page);
    await dropNextResponse(page, `${SERVER_URL}/posts`);
    await clickButton(page, 'Publish');
    await expectStatus(page, 'This draft was published');
    return member;
}

async function publishPost(page: Page) {
    await clickButton(page, 'Publish');
    await expectStatus(page, 'Post published');
}

test('a post written offline is kept through a restart', async ({ page, context }) => {
    const member = await startDraft(page);
    await context.setOffline(true);

    await clickButton(page, 'Publish');
    await expect(page.getByRole('alert')).toHaveText('You are offline; draft kept');
    await context.setOffline(false);
    await page.reload();
    await publishPost(page);

    expect(await listBodies('posts', member)).toEqual(['Draft text']);
});

test('a comment written offline is kept through a restart', async ({ page, context }) => {
    await openOwnPost(page);
    await getField(page, 'Write a comment').fill('Draft comment');
    await context.setOffline(true);

    await clickButton(page, 'Send comment');
    await expect(page.getByRole('alert')).toHaveText('You are offline; draft kept');
    await context.setOffline(false);
    await page.reload();

    await expect(getField(page, 'Write a comment')).toHaveValue('Draft comment');
});

test('an unsaved edit of a post survives leaving the screen', async ({ page }) => {
    await openOwnPost(page);
    await chooseMenuItem(page, 'Post options', 'Edit');
    await getField(page, 'Body').fill('Unsaved edit');

    await clickButton(page, 'Back');
    await chooseMenuItem(page, 'Post options', 'Edit');

    await expect(getField(page, 'Body')).toHaveValue('Unsaved edit');
});

test('publishing removes the draft', async ({ page }) => {
    await startDraft(page);

    await publishPost(page);
    await clickButton(page, 'Compose');

    await expect(getField(page, 'Body')).toHaveValue('');
});

test('an expired session leads to Sign In and back to the draft', async ({ page }) => {
    const member = await publishWithExpiredSession(page);

    await enterEmailCode(page, member.email);
    await publishPost(page);

    expect(await listBodies('posts', member)).toEqual(['Draft text']);
});

test('an expired session leads back to an unsaved edit', async ({ page }) => {
    const { member } = await openOwnPost(page);
    await chooseMenuItem(page, 'Post options', 'Edit');
    await getField(page, 'Body').fill('Corrected text');
    await expireSessions(member);
    await clickButton(page, 'Save');

    await enterEmailCode(page, member.email);
    await clickButton(page, 'Save');

    await expect(page.getByRole('article')).toContainText('Corrected text');
});

test('an expired session leads back to an unsent comment', async ({ page }) => {
    const { member } = await openOwnPost(page);
    await expect(page.getByText('No comments yet.')).toBeVisible();
    await getField(page, 'Write a comment').fill('Draft comment');
    await expireSessions(member);
    await clickButton(page, 'Send comment');

    await enterEmailCode(page, member.email);

    await expect(getField(page, 'Write a comment')).toHaveValue('Draft comment');
});

test('another member who signs in after an expired session does not see its draft', async ({ page }) => {
    await publishWithExpiredSession(page);

    await enterEmailCode(page, (await createMember()).email);

    await expect(getField(page, 'Body')).toHaveValue('');
});

test('a retry after a lost response publishes once', async ({ page }) => {
    const member = await publishWithLostResponse(page);

    await page.reload();
    await publishPost(page);

    expect(await listBodies('posts', member)).toEqual(['Draft text']);
});

test('an edit after a lost response updates the published post', async ({ page }) => {
    const member = await publishWithLostResponse(page);

    await getField(page, 'Body').fill('Corrected text');
    await publishPost(page);

    expect(await listBodies('posts', member)).toEqual(['Corrected text']);
});

test('a new post after a lost response leaves the published post unchanged', async ({ page }) => {
    const member = await publishWithLostResponse(page);

    await clickButton(page, 'Start a new post');
    await confirmDialog(page, 'Discard this draft?', 'Discard');
    await expect(page.getByRole('dialog')).toBeHidden();
    await fillPost(page, 'Second title', 'Second text');
    await publishPost(page);

    expect(await listBodies('posts', member)).toEqual(['Draft text', 'Second text']);
});

test('an edit after a lost response updates the published comment', async ({ page }) => {
    const { member, post } = await openOwnPost(page);
    const commentField = getField(page, 'Write a comment');
    await commentField.fill('Draft comment');
    await dropNextResponse(page, `${SERVER_URL}/posts/${post.id}/comments`);
    await clickButton(page, 'Send comment');
    await expectStatus(page, 'This comment was posted');

    await commentField.fill('Corrected comment');
    await clickButton(page, 'Send comment');

    await expect(commentField).toHaveValue('');
    expect(await listBodies('comments', member)).toEqual(['Corrected comment']);
});

test('a request without a response times out and leaves the form filled', async ({ page }) => {
    await startDraft(page);
    await page.route(`${SERVER_URL}/posts`, () => {});

    await clickButton(page, 'Publish');

    await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
    await expect(getField(page, 'Body')).toHaveValue('Draft text');
});

test('emptying the form after a lost response starts a separate post', async ({ page }) => {
    const member = await publishWithLostResponse(page);

    await fillPost(page, '', '');
    await fillPost(page, 'Second title', 'Second text');
    await publishPost(page);

    expect(await listBodies('posts', member)).toEqual(['Draft text', 'Second text']);
});

test('a late response keeps the text typed after the form was reopened', async ({ page }) => {
    await startDraft(page);
    const resumeRequest = await pauseNextRequest(page, `${SERVER_URL}/posts`);
    await clickButton(page, 'Publish');
    await clickButton(page, 'Back');
    await clickButton(page, 'Compose');
    await getField(page, 'Body').fill('Later text');

    resumeRequest();
    await expectStatus(page, 'This draft was published');
    await page.reload();

    await expect(getField(page, 'Body')).toHaveValue('Later text');
});

test('a comment on a post that was deleted meanwhile stays in the box', async ({ page }) => {
    const { member, post } = await openOwnPost(page);
    await getField(page, 'Write a comment').fill('Draft comment');
    await requireSuccess(member.delete(`/posts/${post.id}`));

    await clickButton(page, 'Send comment');

    await expectStatus(page, 'This post takes no new comments.');
    await expect(getField(page, 'Write a comment')).toHaveValue('Draft comment');
});
