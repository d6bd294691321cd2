import { expect, type Page, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { clickButton, getField } from './support/communityPage';
import { seedCharts } from './support/seedCharts';

/** A `null` time turns on "Hour unknown". */
async function fillNewChart(page: Page, date: string, time: string | null) {
    await page.goto('/');
    await clickButton(page, 'New Chart');
    await getField(page, 'Name').fill('Example A');
    await page.getByRole('radio', { name: 'Male', exact: true }).click();
    await getField(page, 'Birth date').pressSequentially(date);
    if (time === null) {
        await page.getByRole('switch', { name: 'Hour unknown' }).click();
    } else {
        await getField(page, 'Birth time').pressSequentially(time);
    }
}

async function selectOption(page: Page, fieldLabel: string, query: string, optionName: string) {
    await page.getByRole('button', { name: `${fieldLabel}:` }).click();
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('dialog').getByRole('button', { name: optionName }).first().click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectPillars(page: Page, expectedPillars: Record<string, string>) {
    for (const [position, [stem, branch]] of Object.entries(expectedPillars)) {
        const column = page.getByTestId(`pillar:${position}`);
        await expect(column.getByTestId(`term:stem.${stem}`)).toBeVisible();
        await expect(column.getByTestId(`term:branch.${branch}`)).toBeVisible();
    }
}

async function openEditForm(page: Page) {
    await seedCharts(page, [createProfile()]);
    await page.goto('/');
    await page.getByText('Example A').click();
    await clickButton(page, 'Edit');
    // The chart, which has its own Back button, stays visible until the form has rendered.
    await expect(page.getByRole('heading', { name: 'Edit Chart' })).toBeVisible();
}

test('acceptance 2: a birth before the Start of Spring takes the previous year', async ({ page }) => {
    await fillNewChart(page, '20000101', '1200');

    await clickButton(page, 'Save');

    await expectPillars(page, { day: '戊午', year: '己卯' });
});

test('acceptance 3: daylight saving is subtracted', async ({ page }) => {
    await fillNewChart(page, '1988-07-01', '10:30');

    await clickButton(page, 'Save');

    await expect(page.getByTestId('corrected-time')).toHaveText('1988-07-01 09:30');
    await expectPillars(page, { hour: '乙巳' });
});

test('acceptance 5: a leap month that does not exist is a field error, and nothing is saved', async ({ page }) => {
    await fillNewChart(page, '20230110', null);
    await page.getByRole('radio', { name: 'Lunar leap' }).click();

    await clickButton(page, 'Save');

    await expect(getField(page, 'Birth date')).toBeFocused();
    await expect(page.getByRole('alert')).toHaveText('2023 has a leap 2nd month, not a leap 1st.');
    await page.goto('/');
    await expect(page.getByText('No charts yet')).toBeVisible();
});

test('acceptance 6: editing the gender reverses major luck and recomputes its start', async ({ page }) => {
    await openEditForm(page);
    await clickButton(page, 'Back');
    await expect(page.getByRole('button', { name: /^(Forward|Start age 7)$/ })).toHaveCount(2);

    await clickButton(page, 'Edit');
    await page.getByRole('radio', { name: 'Female' }).click();
    await clickButton(page, 'Save');

    await expect(page.getByRole('button', { name: /^(Backward|Start age 3)$/ })).toHaveCount(2);
});

test('typed formats become the standard form', async ({ page }) => {
    await page.goto('/new');

    for (const [date, time] of [
        ['19900515', '2320'],
        ['1990-5-15', '23:20'],
        ['1990.05.15', '11:20 pm'],
        ['1990. 5. 15.', '오후 11:20'],
        ['1990년 5월 15일', '23시 20분'],
    ]) {
        await getField(page, 'Birth date').fill(date);
        await getField(page, 'Birth time').fill(time);
        await getField(page, 'Birth time').blur();

        await expect(getField(page, 'Birth date')).toHaveValue('1990-05-15');
        await expect(getField(page, 'Birth time')).toHaveValue('23:20');
    }
});

test('the picker sheet opens on the typed date and sets a new one', async ({ page }) => {
    await fillNewChart(page, '19900515', '1430');
    await clickButton(page, 'Pick a date');
    const picker = page.getByLabel('date', { exact: true });
    await expect(picker).toHaveValue('1990-05-15');

    await picker.fill('1954-03-21');
    await clickButton(page, 'Done');

    await expect(getField(page, 'Birth date')).toHaveValue('1954-03-21');
});

test('a repeated clock time can be read as the second one', async ({ page }) => {
    await fillNewChart(page, '19881009', '0230');
    await expect(page.getByText('corrected time 01:30')).toBeVisible();

    await page.getByRole('radio', { name: 'The second 02:30' }).click();
    await clickButton(page, 'Save');

    await expect(page.getByTestId('corrected-time')).toHaveText('1988-10-09 02:30');
});

test('a birth in Los Angeles is read on its own clock', async ({ page }) => {
    await fillNewChart(page, '19950715', '1330');
    await selectOption(page, 'Birthplace', 'ㄹㅅㅇㅈ', 'Los Angeles');
    await expect(page.getByText('not reversed for the southern hemisphere')).toBeVisible();

    await clickButton(page, 'Save');

    await expectPillars(page, { day: '丁未', hour: '丙午' });
});

test('a birth in New York is compared with the instant of the Start of Spring', async ({ page }) => {
    await fillNewChart(page, '20240204', '0500');
    await selectOption(page, 'Birthplace', 'new york', 'New York');

    await clickButton(page, 'Save');

    await expectPillars(page, { year: '甲辰', month: '丙寅', day: '戊戌', hour: '乙卯' });
});

test('a custom longitude needs a time zone', async ({ page }) => {
    await fillNewChart(page, '19950115', '1200');
    await selectOption(page, 'Birthplace', 'boise', 'Custom longitude');
    await getField(page, 'Longitude').fill('116.25 W');
    await page.getByRole('switch', { name: 'True solar time' }).click();
    await clickButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Choose the time zone of the birthplace.');

    await selectOption(page, 'Time zone', 'boise', 'America/Boise');
    await clickButton(page, 'Save');

    await expect(page.getByTestId('corrected-time')).toHaveText('1995-01-15 11:15');
});

test('saving the same name and birth twice asks first', async ({ page }) => {
    await seedCharts(page, [createProfile()]);
    await fillNewChart(page, '19900515', '1430');

    await clickButton(page, 'Save');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'Save');
    await clickButton(page, 'Save anyway');

    await expect(page).toHaveURL(/\/chart\//);
    await clickButton(page, 'Back');
    await expect(page.getByText('Example A', { exact: true })).toHaveCount(2);
});

test('deleting from the form returns to the list, even with unsaved changes', async ({ page }) => {
    await openEditForm(page);
    await getField(page, 'Name').fill('Example B');

    await clickButton(page, 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('No charts yet')).toBeVisible();
});
