import { expect, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';
import { selectTab } from './support/selectTab';

test.describe('the Day Pillar tab of 庚午 辛巳 庚辰 癸未', () => {
    test.beforeEach(async ({ page }) => {
        const profile = createProfile();
        await seedCharts(page, [profile]);
        await page.goto(`/chart/${profile.id}`);
        await selectTab(page, 'Day Pillar');
    });

    test('names the pillar that holds the Heavenly Noble and opens its working', async ({ page }) => {
        const noble = page.getByRole('group', { name: 'Heavenly Noble' });
        await expect(noble).toContainText('In the hour pillar');

        await noble.getByRole('button', { name: 'Heavenly Noble' }).click();

        await expect(page.getByRole('dialog').getByText('In this chart')).toBeVisible();
    });

    test('states the limits of the animals, occupations and health notes', async ({ page }) => {
        await expect(page.getByText('folk list; no classical source was found')).toBeVisible();
        await expect(page.getByText('Traditional associations')).toBeVisible();
        await expect(page.getByText('not medical advice')).toBeVisible();
    });
});

test('a day pillar without a chart steps to the next pillar', async ({ page }) => {
    await page.goto('/day-pillar/59');

    await page.getByRole('button', { name: 'Next pillar' }).click();

    await expect(page.getByRole('heading', { name: '甲子 day' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Residual qi' })).toContainText('壬Indirect SealPeak');
    await expect(page.getByRole('group', { name: 'Main qi' })).toContainText('癸Direct SealOffice');
});
