import { expect, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';

test('a double tap on a row opens its chart once', async ({ page }) => {
    await seedCharts(page, [createProfile()]);
    await page.goto('/');

    await page.getByRole('button', { name: /1990-05-15/ }).dblclick();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page).toHaveURL('/');
    await expect(page.getByTestId('pillar-board')).toHaveCount(0);
});
