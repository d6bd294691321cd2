import { expect, type Page, test } from '@playwright/test';
import { createMemberClient, generateEmail } from '../support/apiClient';
import { createProfile } from '../support/sampleCharts';
import { createMember, createPost, generateName, runSql, SERVER_URL } from './support/communityApi';
import { clickButton, confirmDialog, enterEmailCode, getField, signIn } from './support/communityPage';
import { seedCharts } from './support/seedCharts';
import { selectTab } from './support/selectTab';

/** Signs up, accepts the offer of a passkey and ends on the Account screen. Returns the nickname. */
async function signUpWithPasskey(page: Page): Promise<string> {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
    const nickname = generateName('Example ');
    await page.goto('/sign-in');
    await enterEmailCode(page, generateEmail());
    await getField(page, 'Nickname').fill(nickname);
    await clickButton(page, 'Save nickname');
    await clickButton(page, 'Add a passkey');
    await clickButton(page, 'Account');
    return nickname;
}

async function signOut(page: Page) {
    await clickButton(page, 'Sign out');
    await confirmDialog(page, 'Sign out?', 'Sign out');
    await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
}

async function signInWithPasskey(page: Page) {
    await clickButton(page, 'Sign in');
    await clickButton(page, 'Sign in with a passkey');
}

test('a passkey added at sign-up signs the member in', async ({ page }) => {
    const nickname = await signUpWithPasskey(page);
    await signOut(page);

    await signInWithPasskey(page);

    await clickButton(page, 'Account');
    await expect(getField(page, 'Nickname')).toHaveValue(nickname);
});

test('a removed passkey is refused', async ({ page }) => {
    await signUpWithPasskey(page);
    await page.getByRole('button', { name: /^Remove: Added/ }).click();
    await confirmDialog(page, 'Remove this passkey?', 'Remove');
    await signOut(page);

    await signInWithPasskey(page);

    await expect(page.getByRole('alert')).toContainText('no longer belongs to an account');
});

test('a nickname in use is reported as taken', async ({ page }) => {
    const otherMember = await createMember();
    await page.goto('/sign-in');
    await enterEmailCode(page, generateEmail());

    await getField(page, 'Nickname').fill(otherMember.nickname.toUpperCase());
    await clickButton(page, 'Save nickname');

    await expect(page.getByRole('alert')).toHaveText('That nickname is taken.');
});

test('a sign-up abandoned at the nickname resumes there, and still offers a passkey', async ({ page }) => {
    await page.goto('/sign-in');
    await enterEmailCode(page, generateEmail());
    await clickButton(page, 'Back');

    await clickButton(page, 'Compose');
    await getField(page, 'Nickname').fill(generateName('Example '));
    await clickButton(page, 'Save nickname');
    await clickButton(page, 'Not now');

    await expect(page.getByRole('heading', { name: 'New Post' })).toBeVisible();
});

test('signing out revokes the token', async ({ page }) => {
    const verification = page.waitForResponse(`${SERVER_URL}/auth/email/verify`);
    await signIn(page, await createMember());
    const client = createMemberClient(SERVER_URL, (await (await verification).json()).token);
    await clickButton(page, 'Account');

    await signOut(page);

    await expect.poll(async () => (await client.get('/me')).status).toBe(401);
});

test('deleting the account erases the member and their posts, and keeps the charts', async ({ page }) => {
    const member = await createMember();
    const post = await createPost(member);
    await seedCharts(page, [createProfile({ name: '예시 A' })]);
    await signIn(page, member);
    await selectTab(page, 'Settings');
    await page.getByRole('link', { name: 'Account' }).click();

    await clickButton(page, 'Delete account');
    await confirmDialog(page, 'Your charts stay on this device.', 'Delete account');

    await expect(page.getByRole('link', { name: 'Account Sign in' })).toBeVisible();
    expect((await runSql('select from members where id = $1', [member.id])).rowCount).toBe(0);
    expect((await runSql('select body from posts where id = $1', [post.id])).rows).toEqual([{ body: 'Deleted' }]);
    await page.goto('/');
    await expect(page.getByText('예시 A')).toBeVisible();
});

test('a signed-in member reads a chart while the server is unreachable', async ({ page }) => {
    const profile = createProfile();
    await seedCharts(page, [profile]);
    await signIn(page, await createMember());
    await page.route(`${SERVER_URL}/**`, (route) => route.abort());

    await page.goto(`/chart/${profile.id}`);

    await expect(page.getByText('Study reference only; no fortune readings')).toBeVisible();
});
