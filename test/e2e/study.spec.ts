import { expect, test } from '@playwright/test';
import { version } from '../../package.json';
import { expectNoSeriousViolations } from './support/accessibility';

async function searchFor(page, query) {
    await page.goto('/study');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill(query);
}

test('initial consonants find a term and open its explanation', async ({ page }) => {
    await searchFor(page, 'ㅊㅇㄱㅇ');

    await page.getByRole('button', { name: 'Heavenly Noble, Spirit star' }).click();

    await expect(page.getByRole('dialog')).toContainText('天乙貴人 · 천을귀인 · Spirit star');
});

test('a day pillar found by its hanja opens its page', async ({ page }) => {
    await searchFor(page, '庚辰');

    await page.getByRole('button', { name: 'Gyeong-Jin, Day pillar' }).click();

    await expect(page).toHaveURL('/day-pillar/16');
});

test('closing the search brings back the topics', async ({ page }) => {
    await searchFor(page, 'zzzz');
    await expect(page.getByText('No term found')).toBeVisible();

    await page.getByRole('button', { name: 'Close search' }).click();

    await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
});

test('Study leads to the chart from eight characters', async ({ page }) => {
    await page.goto('/study');

    await page.getByRole('button', { name: /Chart from eight characters/ }).click();

    await expect(page).toHaveURL(/\/eight-characters/);
});

test('About shows the version of the app', async ({ page }) => {
    await page.goto('/about');

    await expect(page.getByText(`Version ${version}`)).toBeVisible();
});

test('a font licence unfolds and folds away again', async ({ page }) => {
    await page.goto('/about');
    const trigger = page.getByRole('button', { name: 'Pretendard licence' });
    await trigger.click();
    await expect(page.getByText(/Reserved Font Name Pretendard/)).toBeVisible();

    await trigger.click();

    await expect(page.getByText(/Reserved Font Name Pretendard/)).toHaveCount(0);
});

for (const url of ['/study', '/topic/tenGods', '/topic/dayPillars', '/about']) {
    test(`axe finds nothing serious on ${url}`, async ({ page }) => {
        await page.goto(url);
        await page.getByRole('heading').first().waitFor();

        await expectNoSeriousViolations(page);
    });
}

test('axe finds nothing serious in search results', async ({ page }) => {
    await searchFor(page, 'gap');
    await page.getByRole('button', { name: 'Gap-Ja, Day pillar' }).waitFor();

    await expectNoSeriousViolations(page);
});
