import { expect, type Page, test } from '@playwright/test';
import stars from '@assets/data/glossary/star.json';
import { createProfile } from '../support/sampleCharts';
import { expectNoSeriousViolations } from './support/accessibility';
import { seedCharts } from './support/seedCharts';
import { selectTab } from './support/selectTab';

const CHART_URL = `/chart/${createProfile().id}`;
/** 丙寅 丙申 癸巳 癸亥: every pair of branches is in a relation. */
const CROWDED_BIRTH = { birthDate: '1986-08-17', birthTime: '21:30' };

async function openChart(page: Page, overrides = {}) {
    await page.clock.setSystemTime('2027-03-10T12:00:00+09:00');
    await seedCharts(page, [createProfile(overrides)]);
    await page.goto(CHART_URL);
    await expect(page.getByTestId('pillar-board')).toBeVisible();
}

async function chooseSetting(page: Page, name: string) {
    await page.goto('/settings');
    await page.getByRole('radio', { name }).click();
    await selectTab(page, 'Charts');
    await page.getByText('Example A').click();
}

function getGroup(page: Page, name: string | RegExp) {
    return page.getByRole('group', { name, exact: true });
}

function getSelectedCell(page: Page, stripName: string) {
    return page.getByRole('radiogroup', { name: stripName }).getByRole('radio', { checked: true });
}

async function showLuckBesideChart(page: Page) {
    await page.getByRole('switch', { name: 'Luck beside the chart' }).click();
    await expect(page.getByTestId('pillar:major')).toBeVisible();
}

test('acceptance 4: the hour column and hour relations show dashes when the hour is unknown', async ({ page }) => {
    await openChart(page, { birthTime: null });

    await expect(getGroup(page, 'Hour pillar')).toHaveText(/^Hour—+$/);
    await expect(page.getByText('Hour relations —')).toBeVisible();
});

test('acceptance 12: a spirit star opens its explanation', async ({ page }) => {
    await openChart(page);

    await getGroup(page, 'Hour pillar: spirit stars').getByRole('button', { name: 'Heavenly Noble' }).click();

    const sheet = page.getByRole('dialog');
    await expect(sheet.getByRole('heading', { name: 'Heavenly Noble' })).toBeVisible();
    await expect(sheet).toContainText(stars.find(({ key }) => key === 'star.cheoneul').body.en);
});

test('less common stars are folded away until asked for', async ({ page }) => {
    await openChart(page);
    const star = page.getByRole('button', { name: 'State Seal Noble' });
    await expect(star).toBeHidden();

    await page.getByRole('button', { name: 'less common stars' }).click();

    await expect(star).toBeVisible();
});

test('the pillars and both luck strips fit one 390×844 screen', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await openChart(page);

    await expect(getSelectedCell(page, 'Yearly luck')).toBeInViewport({ ratio: 1 });
});

test.describe('luck strips', () => {
    test("open scrolled to today's periods", async ({ page }) => {
        await openChart(page, { birthDate: '1935-05-15' });

        await expect(getSelectedCell(page, 'Major luck')).toHaveAccessibleName(/now$/);
        await expect(getSelectedCell(page, 'Major luck')).toBeInViewport({ ratio: 1 });
        await expect(getSelectedCell(page, 'Yearly luck')).toHaveAccessibleName(/^2027, age 92: Jeong-Mi.*now$/);
        await expect(getSelectedCell(page, 'Monthly luck')).toHaveAccessibleName(/^From 2027-03-06: Gye-Myo.*now$/);
    });

    test('run right to left', async ({ page }) => {
        await openChart(page);

        const earlierBox = await page.getByRole('radio', { name: 'From age 27' }).boundingBox();
        const laterBox = await page.getByRole('radio', { name: 'From age 37' }).boundingBox();

        expect(laterBox.x).toBeLessThan(earlierBox.x);
    });

    test('selecting a period shows its years and months', async ({ page }) => {
        await openChart(page);

        await page.getByRole('radio', { name: 'From age 17, 2007' }).click();

        await expect(getSelectedCell(page, 'Yearly luck')).toHaveAccessibleName(
            '2007, age 17: Jeong-Hae, Direct Officer, Sickness',
        );
        await expect(getSelectedCell(page, 'Monthly luck')).toHaveAccessibleName(/^From 2007-03-06/);
    });

    test("the button that appears with another period returns to today's periods", async ({ page }) => {
        await openChart(page);
        await page.getByRole('radio', { name: 'From age 17, 2007' }).click();

        await page.getByRole('button', { name: 'Back to now' }).click();

        await expect(page.getByRole('radio', { name: /now$/, checked: true })).toHaveCount(3);
    });

    test("the selected period's terms open their explanations", async ({ page }) => {
        await openChart(page);

        await getGroup(page, 'Selected: Major luck').getByRole('button', { name: 'Direct Wealth' }).click();

        await expect(page.getByRole('dialog').getByRole('heading', { name: 'Direct Wealth' })).toBeVisible();
    });

    test('the last month of a year opens Luck Calendar in the next January', async ({ page }) => {
        await openChart(page);

        await page.getByRole('radio', { name: 'From 2028-01-06' }).click();

        await expect(page.getByText('January 2028', { exact: true })).toBeVisible();
    });
});

test.describe('luck beside the chart', () => {
    test('draws the relations that the selected year forms', async ({ page }) => {
        await openChart(page);
        await showLuckBesideChart(page);

        await page.getByRole('radio', { name: '2030, age 40' }).click();

        // 2030 is 庚戌, and the day branch is 辰.
        await expect(getGroup(page, 'Yearly luck')).toContainText('戌');
        await expect(page.getByRole('button', { name: 'Branch clash: Day pillar, Yearly luck' })).toBeVisible();
    });

    test('lists the stars that the luck pillars bring', async ({ page }) => {
        await openChart(page);

        await showLuckBesideChart(page);

        // The 未 of 2027 is a noble branch of the day stem 庚.
        await expect(getGroup(page, 'Yearly luck: spirit stars')).toContainText('Heavenly Noble');
    });

    test('a tap on a month only selects it, and a link opens the calendar', async ({ page }) => {
        await openChart(page);
        await showLuckBesideChart(page);

        await page.getByRole('radio', { name: 'From 2027-04-05' }).click();
        await expect(page).toHaveURL(CHART_URL);
        await page.getByRole('link', { name: 'Apr 2027 calendar' }).click();

        await expect(page.getByText('April 2027', { exact: true })).toBeVisible();
    });

    test('seven columns and three strips fit a small phone', async ({ page }) => {
        await page.setViewportSize({ width: 320, height: 700 });
        await openChart(page, CROWDED_BIRTH);

        await showLuckBesideChart(page);

        const parts = page.getByTestId(/^pillar:/).or(page.getByRole('radio', { checked: true }));
        await expect(parts).toHaveCount(10);
        for (const part of await parts.all()) {
            await expect(part).toBeInViewport({ ratio: 0.99 });
        }
    });
});

test.describe('close calls', () => {
    test('a birth far from every boundary has none', async ({ page }) => {
        await openChart(page);

        await expect(page.getByRole('button', { name: 'Close call' })).toBeHidden();
    });

    test('the line opens both results with the cause', async ({ page }) => {
        await openChart(page, { birthTime: '15:20' });

        await page.getByRole('button', { name: 'Close call: true solar time' }).click();

        await expect(page.getByText('True solar time moves the corrected time by −32 min 5 s.')).toBeVisible();
        await expect(getGroup(page, 'This chart: True solar time off')).toContainText('Hour甲申');
        await expect(getGroup(page, 'Otherwise: True solar time on')).toContainText('Hour癸未');
    });

    test('a jeol on the date of an unknown hour shows its time and both candidates', async ({ page }) => {
        await openChart(page, { birthDate: '2024-02-04', birthTime: null });

        await expect(getGroup(page, /^This chart: Before 17:27/)).toContainText('Month乙丑Year癸卯');
        await expect(getGroup(page, /^Otherwise: From 17:27/)).toContainText('Month丙寅Year甲辰');
    });
});

test.describe('schools', () => {
    test('the day branch basis changes the twelve spirit stars, and the chart names it', async ({ page }) => {
        await openChart(page);
        await expect(getGroup(page, 'Hour pillar')).toContainText('Saddle');

        await chooseSetting(page, 'Day branch');

        await expect(getGroup(page, 'Hour pillar')).toContainText('Heaven Star');
        await expect(page.getByRole('button', { name: 'Twelve spirit stars: From the day branch' })).toBeVisible();
    });

    test('Korean age starts each period a year earlier, and the chart names it', async ({ page }) => {
        await openChart(page);
        await expect(getSelectedCell(page, 'Major luck')).toHaveAccessibleName(/^From age 37, 2027/);

        await chooseSetting(page, 'Korean age');

        await expect(getSelectedCell(page, 'Major luck')).toHaveAccessibleName(/^From age 37, 2026/);
        await expect(page.getByRole('button', { name: 'Age counting: Korean age' })).toBeVisible();
    });
});

for (const isLuckBesideChart of [false, true]) {
    test(`axe finds nothing serious with luck beside the chart ${isLuckBesideChart ? 'on' : 'off'}`, async ({
        page,
    }) => {
        await openChart(page, { birthDate: '2024-02-04', birthTime: null });
        await page.getByRole('switch').setChecked(isLuckBesideChart);
        await expect(page.getByText('Study reference only; no fortune readings')).toBeVisible();

        await expectNoSeriousViolations(page);
    });
}
