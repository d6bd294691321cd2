import { expect, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { expectNoSeriousViolations } from './support/accessibility';
import { chooseFromChartMenu, expectChartNames } from './support/chartList';
import { seedCharts } from './support/seedCharts';

const PROFILE = createProfile();

test('an unknown link leads home', async ({ page }) => {
    await page.goto('/no/such/page');
    await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
    await expectNoSeriousViolations(page);

    await page.getByRole('button', { name: 'Go to Charts' }).click();

    await expect(page.getByText('No charts yet')).toBeVisible();
});

test("a deleted chart's link leads home", async ({ page }) => {
    await seedCharts(page, [PROFILE]);
    await page.goto('/');
    await chooseFromChartMenu(page, PROFILE.name, 'Delete');
    await page.getByRole('dialog').filter({ hasText: 'Cancel' }).getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No charts yet')).toBeVisible();

    await page.goto(`/chart/${PROFILE.id}`);
    await expect(page.getByRole('heading', { name: 'Chart not found' })).toBeVisible();
    await page.getByRole('button', { name: 'Go to Charts' }).click();

    await expect(page.getByText('No charts yet')).toBeVisible();
});

test('a screen that keeps failing leads home, where the charts are intact', async ({ page }) => {
    await seedCharts(page, [PROFILE]);
    // Every screen with a drawing then throws while it renders.
    await page.addInitScript(() => {
        document.createElementNS = () => {
            throw new Error('Simulated render error');
        };
    });
    await page.goto(`/chart/${PROFILE.id}/compass`);
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    await expectNoSeriousViolations(page);

    await page.getByRole('button', { name: 'Go to Charts' }).click();

    await expectChartNames(page, [PROFILE.name]);
});
