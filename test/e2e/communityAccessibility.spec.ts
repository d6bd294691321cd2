import { expect, type Page, test } from '@playwright/test';
import { generateEmail } from '../support/apiClient';
import { createProfile } from '../support/sampleCharts';
import { expectNoSeriousViolations } from './support/accessibility';
import {
    createComment,
    createMember,
    createModerator,
    createPost,
    generateName,
    reportPost,
} from './support/communityApi';
import { clickButton, enterEmailCode, getField, signIn } from './support/communityPage';
import { seedCharts } from './support/seedCharts';

async function expectAccessibleScreen(page: Page, loadedText: string) {
    await expect(page.getByText(loadedText).last()).toBeVisible();
    await expectNoSeriousViolations(page);
}

test('the rules and privacy pages are accessible', async ({ page }) => {
    await page.goto('/community-rules');
    await expectAccessibleScreen(page, '5 posts and 30 comments an hour');

    await page.goto('/privacy');
    await expectAccessibleScreen(page, 'operator@example.com');
});

test('each step of Sign In is accessible', async ({ page }) => {
    await page.goto('/sign-in');
    await expectAccessibleScreen(page, 'Send code');

    await getField(page, 'E-mail address').fill(generateEmail());
    await clickButton(page, 'Send code');
    await expectAccessibleScreen(page, 'Check your inbox');

    await clickButton(page, 'Change address');
    await enterEmailCode(page, generateEmail());
    await expectAccessibleScreen(page, 'Choose a nickname');

    await getField(page, 'Nickname').fill(generateName('Example '));
    await clickButton(page, 'Save nickname');
    await expectAccessibleScreen(page, 'Skip the code next time');
});

test('the feed, a post and its sheets are accessible', async ({ page }) => {
    const author = await createMember();
    const post = await createPost(author);
    await createComment(author, post.id, 'First comment');
    await signIn(page, await createMember());

    await page.goto(`/community?tag=${post.tags[0]}`);
    await expectAccessibleScreen(page, post.title);

    await page.getByRole('link', { name: post.title }).click();
    await expectAccessibleScreen(page, 'First comment');

    await clickButton(page, 'Post options');
    await expectAccessibleScreen(page, `Block ${author.nickname}`);

    await clickButton(page, 'Report');
    await expectAccessibleScreen(page, 'Send report');
});

test('Compose and its chart picker are accessible', async ({ page }) => {
    const profile = createProfile();
    await seedCharts(page, [profile]);
    await signIn(page, await createMember());
    await clickButton(page, 'Compose');

    await page.getByRole('button', { name: 'Attach a chart' }).click();
    await expectAccessibleScreen(page, profile.name);

    await page.getByRole('button', { name: profile.name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectAccessibleScreen(page, 'What will be sent');
});

test('the Moderation Queue is accessible', async ({ page }) => {
    const moderator = await createModerator();
    await reportPost(moderator, (await createPost(await createMember())).id);
    await signIn(page, moderator);

    await clickButton(page, 'Moderation Queue');

    await expectAccessibleScreen(page, 'Open post');
});

test('Account and its dialog are accessible', async ({ page }) => {
    await signIn(page, await createMember());

    await clickButton(page, 'Account');
    await expectAccessibleScreen(page, "You haven't blocked anyone.");

    await clickButton(page, 'Delete account');
    await expectAccessibleScreen(page, 'Delete your account?');
});
