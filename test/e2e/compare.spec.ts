import { expect, type Page, test } from '@playwright/test';
import { createId, createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';

test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: '2030-06-01T00:00Z' });
    await seedCharts(page, [
        createProfile(),
        createProfile({ id: createId(2), name: 'Example B', birthDate: '2000-01-01', birthTime: null }),
        createProfile({ id: createId(3), name: 'Example C' }),
    ]);
    await page.goto(`/chart/${createId(1)}`);
    await page.getByRole('link', { name: 'Compare' }).click();
});

async function chooseSecondChart(page: Page) {
    await page.getByRole('button', { name: 'Choose a chart' }).click();
    await page.getByRole('searchbox').fill('Example B');
    await page.getByRole('button', { name: 'Example B' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

test('a relation between two charts opens its explanation', async ({ page }) => {
    await chooseSecondChart(page);

    await page.getByRole('button', { name: 'Branch clash: Example A Year pillar; Example B Month pillar' }).click();

    await expect(page.getByRole('dialog').getByRole('heading', { name: 'Branch clash' })).toBeVisible();
});

test("two charts' current periods overlap in the years that they share", async ({ page }) => {
    await chooseSecondChart(page);

    const sharedYears = await page.getByText('2028–2036', { exact: true }).boundingBox();

    for (const name of ['2027–2036, From age 37, Now', '2028–2037, From age 28, Now']) {
        const period = await page.getByRole('button', { name }).boundingBox();
        expect(sharedYears.y).toBeGreaterThan(period.y);
        expect(sharedYears.y).toBeLessThan(period.y + period.height);
    }
});

test('two luck periods of one chart are read side by side', async ({ page }) => {
    await page.getByRole('radio', { name: 'Two luck periods' }).click();

    await page.getByRole('button', { name: 'Second period: 2037–2046' }).click();
    await page.getByRole('radio', { name: '2047–2056' }).click();

    // 乙酉 and 丁亥, against 庚午 辛巳 庚辰 癸未.
    const getGroup = (name: string) => page.getByRole('group', { name });
    await expect(getGroup("Stem's ten god")).toHaveText(/^Direct Wealth.*Direct Officer$/);
    await expect(getGroup('Life stage')).toHaveText(/^Peak.*Sickness$/);
    await expect(getGroup('Twelve spirit stars')).toHaveText(/^Six Harms.*Robbery$/);
    await expect(getGroup('natal chart: 2027–2036').getByRole('button', { name: 'Six harmony: Day' })).toBeVisible();
    await expect(getGroup('natal chart: 2047–2056').getByRole('button', { name: 'Branch clash: Month' })).toBeVisible();
    await expect(getGroup('Spirit stars: 2027–2036')).toContainText('Yang Blade');
});
