import type { Page } from '@playwright/test';

export async function importCharts(page: Page, content: string | Buffer): Promise<void> {
    await page.goto('/settings');
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: 'Import charts' }).click(),
    ]);
    await fileChooser.setFiles({ name: 'charts.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}
