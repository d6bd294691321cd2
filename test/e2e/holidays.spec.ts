import { expect, type Page, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';

const HOLIDAYS_URL = '**/holidays?*';
const START_TIME = Date.parse('2024-05-10T12:00+09:00');
const HOUR_MS = 3_600_000;

function getChildrensDay(page: Page) {
    return page.getByRole('radio', { name: /^Sunday 5 May/ });
}

async function waitUntilCacheIsStored(page: Page) {
    async function readStorage() {
        return JSON.stringify(await page.context().storageState({ indexedDB: true }));
    }
    await expect.poll(readStorage).toContain('holidays:KR:2024:en');
}

test.beforeEach(({ page }) => page.clock.install({ time: START_TIME }));

test('acceptance 8: offline and with nothing cached, the grid has day pillars and no holiday marks', async ({
    page,
    context,
}) => {
    const profile = createProfile();
    await seedCharts(page, [profile]);
    await page.goto(`/chart/${profile.id}`);
    await page.getByRole('tab', { name: 'Calendar' }).waitFor();
    await context.setOffline(true);

    await page.getByRole('tab', { name: 'Calendar' }).click();
    await waitUntilCacheIsStored(page);

    await expect(page.getByRole('radiogroup', { name: 'Days of the month' }).getByRole('radio')).toHaveCount(31);
    await expect(getChildrensDay(page)).toHaveText('5己巳3.27立夏');
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('holidays are marked, and stay marked when the server is unreachable', async ({ page }) => {
    await page.goto('/calendar');
    await waitUntilCacheIsStored(page);
    await page.route(HOLIDAYS_URL, (route) => route.abort());

    await page.reload();

    await expect(getChildrensDay(page)).toContainText('Holiday');
    await expect(page.getByRole('group', { name: 'Solar terms and holidays' })).toContainText(/Children.s Day/);
});

test('a failed request is retried after 24 hours and not before, across reloads', async ({ page }) => {
    await page.route(HOLIDAYS_URL, (route) => route.abort(), { times: 1 });
    await page.goto('/calendar');
    await waitUntilCacheIsStored(page);

    await page.clock.setSystemTime(START_TIME + 23 * HOUR_MS);
    const firstRequest = page.waitForRequest(HOLIDAYS_URL);
    await page.goto('/calendar?year=2024&month=12');
    await page.getByRole('button', { name: 'Next month' }).click();
    // A request for 2024 would have been sent before this one.
    expect((await firstRequest).url()).toContain('year=2025');

    await page.clock.setSystemTime(START_TIME + 25 * HOUR_MS);
    await page.goto('/calendar');
    await expect(getChildrensDay(page)).toContainText('Holiday');
});

test('the holiday country in Settings decides which days are marked', async ({ page }) => {
    await page.goto('/settings');
    await page.getByRole('button', { name: /Holiday country/ }).click();
    await page.getByRole('radio', { name: 'United States' }).click();

    await page.getByRole('tab', { name: 'Calendar' }).click();

    await expect(page.getByRole('radio', { name: /^Monday 27 May.*Memorial Day$/ })).toBeVisible();
    await expect(getChildrensDay(page)).not.toContainText('Holiday');
});
