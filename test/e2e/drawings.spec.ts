import { expect, type Page, test } from '@playwright/test';
import { getPolarPoint } from '@/components/drawing/geometry';
import { createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';
import { selectTab } from './support/selectTab';

async function openTab(page: Page, tabName: string, overrides = {}) {
    const profile = createProfile(overrides);
    await page.clock.setSystemTime('2026-06-15T12:00:00+09:00');
    await seedCharts(page, [profile]);
    await page.goto(`/chart/${profile.id}`);
    await selectTab(page, tabName);
}

test.describe('Analysis', () => {
    test('acceptance 4: with the hour unknown, the totals use three pillars', async ({ page }) => {
        await openTab(page, 'Analysis', { birthDate: '2000-01-01', birthTime: null });
        await expect(page.getByText('the analysis uses three pillars')).toBeVisible();
        await expect(page.getByRole('img', { name: 'Hour branch, warmth' })).toHaveText('—');

        await page.getByRole('radio', { name: 'Five elements' }).click();

        // 己卯 丙子 戊午: six characters at 1.0 and four lesser hidden stems at 0.3.
        await expect(page.getByTestId('element-total')).toHaveText('Total 6 7.2 100%', { useInnerText: true });
    });

    test('a character of the scene opens its Concept Sheet', async ({ page }) => {
        await openTab(page, 'Analysis');
        await page.getByRole('radio', { name: 'Imagery' }).click();
        await expect(page.getByRole('img', { name: /landscape\. Summer day/ })).toBeVisible();

        await page.getByRole('button', { name: 'Sa, the Snake' }).click();

        await expect(page.getByRole('heading', { name: 'Sa, the Snake' })).toBeVisible();
    });
});

test.describe('Graphs', () => {
    test.beforeEach(({ page }) => openTab(page, 'Graphs'));

    test('a tapped point names its stage and score', async ({ page }) => {
        const graph = page.getByTestId('major-graph');

        await graph.getByRole('radio', { name: 'From age 67' }).click();

        await expect(graph.getByRole('button', { name: 'Day stem: Death, score 2' })).toBeVisible();
    });

    test("a tapped year's stages scroll into view", async ({ page }) => {
        const graph = page.getByTestId('yearly-graph');

        await graph.getByRole('radio', { name: /^2020/ }).click();

        await expect(graph.getByRole('button', { name: 'Day stem: Death, score 2' })).toBeInViewport({ ratio: 1 });
    });

    test('a line that is switched off leaves both graphs', async ({ page }) => {
        const plotsWithLine = page.getByRole('img', { name: 'Month stem:' });
        await expect(plotsWithLine).toHaveCount(2);

        await page.getByRole('checkbox', { name: 'Month stem' }).click();

        await expect(plotsWithLine).toHaveCount(0);
    });

    test('a period selected in Graphs is selected in Chart', async ({ page }) => {
        await page.getByRole('radio', { name: 'From age 47' }).click();

        await selectTab(page, 'Chart');

        await expect(page.getByRole('radio', { name: 'From age 47, 2037' })).toBeChecked();
    });

    test('an edit made from another tab redraws the graphs', async ({ page }) => {
        await page.getByTestId('yearly-graph').waitFor();
        await selectTab(page, 'Analysis');
        await page.getByRole('button', { name: 'Edit' }).click();
        await page.getByRole('radio', { name: 'Female' }).click();
        await page.getByRole('button', { name: 'Save', exact: true }).click();

        await selectTab(page, 'Graphs');

        // Backward from 입하 on 6 May: 9.5 days give a start age of 3.
        await expect(page.getByTestId('yearly-graph')).toContainText('2023–2032');
    });

    test('a period selected in Chart sets the years of the yearly graph', async ({ page }) => {
        await selectTab(page, 'Chart');
        await page.getByRole('radio', { name: 'From age 17, 2007' }).click();

        await selectTab(page, 'Graphs');

        await expect(page.getByTestId('yearly-graph')).toContainText('2007–2016');
    });
});

test.describe('Compass', () => {
    test.beforeEach(({ page }) => openTab(page, 'Compass'));

    async function dragQuarterTurn(page: Page) {
        const { x, y, width } = await page.getByTestId('compass-rose').boundingBox();
        const moveToBearing = (degrees: number) => {
            const point = getPolarPoint({ x: x + width / 2, y: y + width / 2 }, width / 3, degrees);
            return page.mouse.move(point.x, point.y);
        };
        await moveToBearing(0);
        await page.mouse.down();
        for (let degrees = 2; degrees <= 90; degrees += 2) {
            await moveToBearing(degrees);
        }
    }

    /** `radiusRatio` is the distance from the centre as a fraction of the rose's width. */
    async function tapRose(page: Page, bearing: number, radiusRatio: number) {
        const rose = page.getByTestId('compass-rose');
        const { width } = await rose.boundingBox();
        await rose.click({ position: getPolarPoint({ x: width / 2, y: width / 2 }, width * radiusRatio, bearing) });
    }

    test('the legend names every natal marker without scrolling', async ({ page }) => {
        const legend = page.getByRole('group', { name: 'Markers on the rose' });

        await expect(legend).toHaveText(/^1Heavenly Noble.*9Void$/);
        await expect(legend).toBeInViewport({ ratio: 1 });
    });

    test('a marker on the rose opens its star, with the working', async ({ page }) => {
        await tapRose(page, 210, 0.26);

        await expect(page.getByRole('dialog')).toContainText(/Heavenly Noble.*In this chart/);
    });

    test('the list gives the mountain and bearing of a natal star', async ({ page }) => {
        const row = page.getByTestId('natal-directions').getByRole('listitem').filter({ hasText: 'Stipend' });

        await expect(row).toContainText('申SW 240°');
    });

    test('the overlay starts at the current year and steps to the next', async ({ page }) => {
        const row = page.getByTestId('period-directions').getByRole('listitem').filter({ hasText: 'Year Lord' });
        await page.getByRole('radio', { name: 'Year', exact: true }).click();
        await expect(row).toContainText('午S 180°');

        await page.getByRole('button', { name: 'Next year' }).click();

        await expect(row).toContainText('未SW 210°');
    });

    test('any date can be chosen for the overlay', async ({ page }) => {
        await page.getByRole('radio', { name: 'Day', exact: true }).click();

        await page.getByRole('button', { name: 'Pick a date' }).click();
        await page.getByLabel('date', { exact: true }).fill('2000-01-01');
        await page.getByRole('button', { name: 'Done' }).click();

        await expect(page.getByTestId('period-stepper')).toContainText(/戊午.*1999-12-31 23:00 – 2000-01-01 23:00/);
    });

    test('a drag turns the rose and North up turns it back', async ({ page }) => {
        await dragQuarterTurn(page);
        await expect(page.getByText('Facing 酉')).toBeVisible();
        await page.mouse.up();

        await page.getByRole('button', { name: 'North up' }).click();

        await expect(page.getByText('Facing 子 0°')).toBeVisible();
    });

    test('a drag that starts on a mountain does not open its Concept Sheet', async ({ page }) => {
        await dragQuarterTurn(page);

        await page.mouse.up();

        await page.getByRole('radio', { name: 'Year', exact: true }).click();
        await expect(page.getByRole('heading', { name: 'Ja, the Rat' })).toBeHidden();
    });

    test('a mountain on the rose opens its Concept Sheet', async ({ page }) => {
        await tapRose(page, 135, 0.33);

        await expect(page.getByRole('heading', { name: 'Wind Trigram' })).toBeVisible();
    });
});
