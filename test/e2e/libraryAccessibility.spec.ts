import { expect, type Page, test } from '@playwright/test';
import { createId, createNote, createProfile } from '../support/sampleCharts';
import { expectNoSeriousViolations } from './support/accessibility';
import { importCharts } from './support/importCharts';
import { seedCharts } from './support/seedCharts';

const profile = createProfile({ group: 'Class', favourite: true });
const repeatedTimeAbroad = createProfile({
    id: createId(2),
    name: 'Example B',
    birthDate: '2023-11-05',
    birthTime: '01:30',
    longitude: -116.2,
    timeZone: 'America/Boise',
});
const unreadableRecord = createProfile({ id: createId(3), birthDate: '1990-02-30' });

function getHeading(page: Page, name: string) {
    return page.getByRole('heading', { name, exact: true });
}

/** Each view is reached from `url` by pressing `buttons`, and is ready once `text` is visible. */
const VIEWS = [
    { name: 'Chart List', url: '/', buttons: [], text: 'Example A' },
    { name: 'the sort sheet', url: '/', buttons: ['Sort'], text: 'Order charts by' },
    { name: 'the chart menu', url: '/', buttons: ['Options for Example A'], text: 'Remove from favourites' },
    { name: 'the group editor', url: '/', buttons: ['Options for Example A', 'Group'], text: 'Your groups' },
    { name: 'the unreadable data sheet', url: '/', buttons: ['Details'], text: 'Export recovery file' },
    { name: 'the chart form with errors', url: '/new', buttons: ['Save'], text: 'Enter a name.' },
    { name: 'the birthplace sheet', url: '/new', buttons: ['Birthplace:'], text: 'Busan' },
    { name: 'the form of a birth abroad', url: `/edit/${createId(2)}`, buttons: [], text: 'Which one was it?' },
    { name: 'Notes', url: `/notes/${profile.id}`, buttons: [], text: 'First visit' },
    { name: 'the note form', url: `/notes/${profile.id}/edit`, buttons: ['Save'], text: 'Write the note first.' },
    { name: 'the chart picker', url: `/compare/${profile.id}`, buttons: ['Choose a chart'], text: 'Example B' },
    {
        name: 'the comparison of two charts',
        url: `/compare/${profile.id}`,
        buttons: ['Choose a chart', 'Example B'],
        text: 'Seen from Example B',
    },
    { name: 'Settings', url: '/settings', buttons: [], text: 'Defaults for new charts' },
];

test.beforeEach(async ({ page }) => {
    await seedCharts(page, [profile, repeatedTimeAbroad, unreadableRecord], [createNote()]);
});

for (const { name, url, buttons, text } of VIEWS) {
    test(`${name} has no serious accessibility violations`, async ({ page }) => {
        await page.goto(url);
        for (const buttonName of buttons) {
            await page.getByRole('button', { name: buttonName }).click();
        }
        await expect(page.getByText(text)).toBeVisible();

        await expectNoSeriousViolations(page);
    });
}

test('the comparison of two luck periods has no serious accessibility violations', async ({ page }) => {
    await page.goto(`/compare/${profile.id}`);
    await page.getByRole('radio', { name: 'Two luck periods' }).click();
    await expect(getHeading(page, 'Natal chart')).toBeVisible();

    await expectNoSeriousViolations(page);
});

test('the import result has no serious accessibility violations', async ({ page }) => {
    await importCharts(page, JSON.stringify([profile, unreadableRecord]));
    await expect(page.getByText('Import result')).toBeVisible();

    await expectNoSeriousViolations(page);
});
