import { expect, type Page, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';
import { selectTab } from './support/selectTab';

const HOLIDAYS_URL = '**/holidays?*';
const START_TIME = Date.parse('2024-05-10T12:00+09:00');
const HOUR_MS = 3_600_000;
const CACHE_KEY = 'holidays:KR:2024:en';
const FAILURE_KEY = 'holidays:failedAt';

function getChildrensDay(page: Page) {
    return page.getByRole('radio', { name: /^Sunday 5 May/ });
}

async function waitUntilStored(page: Page, key: string) {
    async function readStorage() {
        return JSON.stringify(await page.context().storageState({ indexedDB: true }));
    }
    await expect.poll(readStorage).toContain(key);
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

    await selectTab(page, 'Calendar');
    await waitUntilStored(page, FAILURE_KEY);

    await expect(page.getByRole('radiogroup', { name: 'Days of the month' }).getByRole('radio')).toHaveCount(31);
    await expect(getChildrensDay(page)).toHaveText('5己巳3.27Start of Summer');
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('holidays are marked, and stay marked when the server is unreachable', async ({ page }) => {
    await page.goto('/calendar');
    await waitUntilStored(page, CACHE_KEY);
    await page.route(HOLIDAYS_URL, (route) => route.abort());

    await page.reload();

    await expect(getChildrensDay(page)).toContainText('Holiday');
    await expect(page.getByRole('group', { name: 'Solar terms and holidays' })).toContainText(/Children.s Day/);
});

test('a failed request is retried a day later', async ({ page }) => {
    await page.route(HOLIDAYS_URL, (route) => route.abort(), { times: 1 });
    await page.goto('/calendar');
    await waitUntilStored(page, FAILURE_KEY);

    await page.clock.setSystemTime(START_TIME + 25 * HOUR_MS);
    await page.goto('/calendar');
    await expect(getChildrensDay(page)).toContainText('Holiday');
});

test("a year opened during another year's request gets its holidays afterwards", async ({ page }) => {
    const pendingRoutes = [];
    await page.route(HOLIDAYS_URL, (route) =>
        pendingRoutes.length === 0 ? pendingRoutes.push(route) : route.continue(),
    );
    await page.goto('/calendar?year=2024&month=12');
    await expect.poll(() => pendingRoutes.length).toBe(1);
    await page.getByRole('button', { name: 'Next month' }).click();

    await pendingRoutes[0].continue();

    await expect(page.getByRole('radio', { name: /^Wednesday 1 January/ })).toContainText('Holiday');
});

test('the holiday country in Settings decides which days are marked', async ({ page }) => {
    await page.goto('/settings');
    await page.getByRole('button', { name: /Holiday country/ }).click();
    await page.getByRole('radio', { name: 'United States' }).click();

    await selectTab(page, 'Calendar');

    await expect(page.getByRole('radio', { name: /^Monday 27 May.*Memorial Day$/ })).toBeVisible();
    await expect(getChildrensDay(page)).not.toContainText('Holiday');
});
