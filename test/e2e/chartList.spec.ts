import { expect, test } from '@playwright/test';
import { createId, createNote, createProfile, generateProfiles } from '../support/sampleCharts';
import { chooseFromChartMenu, expectChartNames, searchCharts } from './support/chartList';
import { seedCharts } from './support/seedCharts';

async function swipeRow(page, chartName) {
    const { y } = await page.getByText(chartName).boundingBox();
    await page.mouse.move(300, y);
    await page.mouse.down();
    await page.mouse.move(80, y, { steps: 10 });
    await page.mouse.up();
}

test('acceptance 1: a fresh install shows "No charts yet" and New Chart', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('No charts yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'New Chart' })).toBeVisible();
});

test('scrolling reaches the oldest chart', async ({ page }) => {
    await seedCharts(page, [createProfile(), ...generateProfiles(90)]);
    await page.goto('/');
    await page.mouse.move(200, 400);

    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(page.getByText('Example A')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
});

test.describe('with saved charts', () => {
    test.beforeEach(async ({ page }) => {
        const profiles = [
            createProfile({ id: createId(1), name: 'Example B', birthDate: '1988-07-01', group: 'Class' }),
            createProfile({ id: createId(2), name: 'Example A' }),
            createProfile({ id: createId(3), name: '예시 C', birthDate: '2000-01-01' }),
        ];
        await seedCharts(page, profiles, [createNote({ chartId: createId(1), text: 'First visit' })]);
        await page.goto('/');
    });

    test('acceptance 7: a chart deleted by a swipe is gone after a restart', async ({ page }) => {
        await swipeRow(page, 'Example A');
        await page.getByRole('button', { name: 'Delete' }).click();
        await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
        await expectChartNames(page, ['예시 C', 'Example B']);

        await page.reload();

        await expectChartNames(page, ['예시 C', 'Example B']);
    });

    test('cancelling a delete from the menu keeps the chart', async ({ page }) => {
        await chooseFromChartMenu(page, 'Example A', 'Delete');
        await page.getByRole('button', { name: 'Cancel' }).click();
        await expect(page.getByRole('dialog')).toBeHidden();

        await page.reload();

        await expectChartNames(page, ['예시 C', 'Example A', 'Example B']);
    });

    test('a tap opens the chart', async ({ page }) => {
        await page.getByText('Example A').click();

        await expect(page.getByRole('heading', { name: 'Example A' })).toBeVisible();
    });

    test('a swipe leads to the edit form', async ({ page }) => {
        await swipeRow(page, 'Example A');
        await page.getByRole('button', { name: 'Edit' }).click();

        await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Example A');
    });

    test('a swiped row closes when a search puts another chart in its position', async ({ page }) => {
        await swipeRow(page, '예시 C');
        await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();

        await searchCharts(page, 'Example');

        await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
    });

    test('opening the search focuses its field', async ({ page }) => {
        await page.getByRole('button', { name: 'Search' }).click();

        await expect(page.getByRole('searchbox')).toBeFocused();
    });

    for (const [query, expectedName] of [
        ['ㅇㅅ', '예시 C'],
        ['1990.5.15', 'Example A'],
        ['丁巳', 'Example B'],
        ['visit', 'Example B'],
        ['example 1988', 'Example B'],
    ]) {
        test(`searching for ${query} finds ${expectedName}`, async ({ page }) => {
            await searchCharts(page, query);

            await expectChartNames(page, [expectedName]);
        });
    }

    for (const [sort, expectedNames] of [
        ['Name', ['Example A', 'Example B', '예시 C']],
        ['Birth', ['Example B', 'Example A', '예시 C']],
    ]) {
        test(`the list sorts by ${sort}`, async ({ page }) => {
            await page.getByRole('button', { name: 'Sort' }).click();
            await page.getByRole('radio', { name: sort }).click();

            await expectChartNames(page, expectedNames);
        });
    }

    test('a new group becomes a pill that filters the list', async ({ page }) => {
        await chooseFromChartMenu(page, 'Example A', 'Group');
        await page.getByRole('textbox', { name: 'New group' }).fill('Family');
        await page.getByRole('button', { name: 'Create group' }).click();

        await page.getByRole('radiogroup', { name: 'Show' }).getByRole('radio', { name: 'Family' }).click();

        await expectChartNames(page, ['Example A']);
    });

    test('the list returns to All when the selected group loses its last chart', async ({ page }) => {
        await page.getByRole('radio', { name: 'Class' }).click();
        await expectChartNames(page, ['Example B']);

        await chooseFromChartMenu(page, 'Example B', 'Group');
        await page.getByRole('radio', { name: 'No group' }).click();

        await expect(page.getByRole('radio', { name: 'All 3' })).toBeChecked();
    });

    test('a favourite is listed under Favourites', async ({ page }) => {
        await chooseFromChartMenu(page, 'Example A', 'Add to favourites');

        await page.getByRole('radio', { name: 'Favourites' }).click();

        await expectChartNames(page, ['Example A']);
    });
});
