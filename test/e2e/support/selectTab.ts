import type { Page } from '@playwright/test';

/** Waits for the switch, because the previous tab's controls stay on screen until the new tab has rendered. */
export async function selectTab(page: Page, name: string) {
    await page.getByRole('tab', { name, exact: true }).click();
    await page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
}
