import { expect, test } from '@playwright/test';
import { createNote, createProfile } from '../support/sampleCharts';
import { chooseFromChartMenu } from './support/chartList';
import { seedCharts } from './support/seedCharts';

test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime('2027-03-02T07:00:00+09:00');
    await seedCharts(page, [createProfile()], [createNote({ date: '2026-01-01', text: 'First visit' })]);
    await page.goto('/');
    await chooseFromChartMenu(page, 'Example A', 'Notes');
});

test("a new note is listed first, once, under today's local date", async ({ page }) => {
    await page.getByRole('button', { name: 'New note' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Second visit');

    await page.getByRole('button', { name: 'Save' }).dblclick();

    await expect(page.getByRole('button', { name: 'visit' })).toHaveText([/2027-03-02.*Second/, /2026-01-01.*First/]);
});

test('an edited note survives a restart', async ({ page }) => {
    await page.getByText('First visit').click();
    await page.getByRole('textbox', { name: 'Date' }).fill('2025.12.24');
    await page.getByRole('textbox', { name: 'Note' }).fill('Corrected');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();

    await page.goto(`/notes/${createProfile().id}`);

    await expect(page.getByRole('button', { name: '2025-12-24 Corrected' })).toBeVisible();
});

test('a note is deleted after a confirmation', async ({ page }) => {
    await page.getByText('First visit').click();

    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('No notes yet')).toBeVisible();
});

test('leaving an unsaved note asks first', async ({ page }) => {
    await page.getByRole('button', { name: 'New note' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Unsaved');

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Discard changes?' })).toBeVisible();
});
