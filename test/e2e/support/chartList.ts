import { expect, type Page } from '@playwright/test';

export async function expectChartNames(page: Page, expectedNames: string[]): Promise<void> {
    const rows = page.getByRole('button', { name: /\d{4}-\d\d-\d\d.*(Male|Female)/ });
    await expect(rows).toHaveText(expectedNames.map((name) => new RegExp(`^${name}`)));
}

export async function chooseFromChartMenu(page: Page, chartName: string, itemName: string): Promise<void> {
    await page.getByRole('button', { name: `Options for ${chartName}` }).click();
    await page.getByRole('dialog').getByRole('button', { name: itemName }).click();
}

export async function searchCharts(page: Page, query: string): Promise<void> {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill(query);
}
