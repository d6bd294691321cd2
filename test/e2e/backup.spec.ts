import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createId, createNote, createProfile, generateNotes, generateProfiles } from '../support/sampleCharts';
import { expectChartNames, searchCharts } from './support/chartList';
import { importCharts } from './support/importCharts';
import { seedCharts } from './support/seedCharts';

async function exportCharts(page): Promise<string> {
    await page.goto('/settings');
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export charts' }).click();
    return readFile(await (await download).path(), 'utf8');
}

test('an import reports added, skipped and invalid charts, with the reason', async ({ page }) => {
    await seedCharts(page, [createProfile()]);
    const rows = [
        createProfile(),
        createProfile({ id: createId(2) }),
        createProfile({ id: createId(3), birthDate: '1990-02-30' }),
    ];

    await importCharts(page, JSON.stringify(rows));

    await expect(page.getByRole('group')).toHaveText(['1Added', '1Skipped', '1Invalid']);
    await expect(page.getByText('birthDate: month 2 of 1990 has only 28 days')).toBeVisible();
});

test('a UTF-16 file is refused with its cause', async ({ page }) => {
    await importCharts(page, Buffer.from('\uFEFF[]', 'utf16le'));

    await expect(page.getByText('This file is saved as UTF-16')).toBeVisible();
});

test.describe('5,000 charts with notes', () => {
    test.beforeEach(async ({ page }) => {
        const newerProfiles = generateProfiles(4999);
        const oldestProfile = createProfile({ group: 'Archive', favourite: true });
        await seedCharts(page, [oldestProfile, ...newerProfiles], [createNote(), ...generateNotes(newerProfiles)]);
    });

    test('a search finds the note of the oldest chart', async ({ page }) => {
        await page.goto('/');

        await searchCharts(page, 'first visit');

        await expectChartNames(page, ['Example A']);
    });

    test('export, wipe and import give back the same charts', async ({ page }) => {
        const exportText = await exportCharts(page);
        await seedCharts(page, []);

        await importCharts(page, exportText);

        await expect(page.getByRole('group', { name: 'Added: 5000' })).toBeVisible();
        await expect(page.getByText('5,000 notes were added.')).toBeVisible();
        expect(JSON.parse(await exportCharts(page)).charts).toEqual(JSON.parse(exportText).charts);
    });
});
