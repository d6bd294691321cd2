import { expect, type Locator, type Page } from '@playwright/test';
import { createMember, createPost, getLatestCode } from './communityApi';

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
    return scope.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, name: string): Locator {
    return page.getByRole('textbox', { name });
}

export function expectStatus(page: Page, text: string): Promise<void> {
    return expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();
}

/** Completes the e-mail and code steps of an open Sign In screen. */
export async function enterEmailCode(page: Page, email: string): Promise<void> {
    await getField(page, 'E-mail address').fill(email);
    await clickButton(page, 'Send code');
    const codeField = getField(page, 'Sign-in code');
    await expect(codeField).toBeVisible();
    await codeField.fill(await getLatestCode(email));
    await expect(codeField).toBeHidden();
}

/** Signs in as an existing member, and ends on the feed. */
export async function signIn(page: Page, member: { email: string }): Promise<void> {
    await page.goto('/community');
    await clickButton(page, 'Sign in');
    await enterEmailCode(page, member.email);
    await expect(page.getByRole('button', { name: 'Account' })).toBeVisible();
}

export async function openOwnPost(page: Page) {
    const member = await createMember();
    const post = await createPost(member);
    await signIn(page, member);
    await page.goto(`/community/post/${post.id}`);
    return { member, post };
}

export async function fillPost(page: Page, title: string, body: string): Promise<void> {
    await getField(page, 'Title').fill(title);
    await getField(page, 'Body').fill(body);
}

export async function chooseMenuItem(page: Page, menuName: string, itemName: string): Promise<void> {
    await clickButton(page, menuName);
    await clickButton(page, itemName);
}

export function confirmDialog(page: Page, title: string, buttonName: string): Promise<void> {
    return clickButton(page.getByRole('dialog').filter({ hasText: title }), buttonName);
}

/** The next POST to `url` reaches the server, but its response does not reach the app. */
export async function dropNextResponse(page: Page, url: string): Promise<void> {
    await page.route(
        url,
        async (route) => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 },
    );
}

/** Delays the next request to `url` until the returned function is called. */
export async function pauseNextRequest(page: Page, url: string): Promise<() => void> {
    let resumeRequest;
    const resumed = new Promise((resolve) => (resumeRequest = resolve));
    await page.route(url, (route) => resumed.then(() => route.continue()), { times: 1 });
    return resumeRequest;
}
