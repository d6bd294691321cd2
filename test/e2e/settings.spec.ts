import { expect, test } from '@playwright/test';

test('the language setting survives a reload', async ({ page }) => {
    await page.goto('/settings');
    await page.getByRole('radio', { name: '한국어' }).click();
    await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
});

test.describe('on a Korean device', () => {
    test.use({ locale: 'ko-KR' });

    test('the app starts in Korean', async ({ page }) => {
        await page.goto('/settings');

        await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
    });
});
