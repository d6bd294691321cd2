import { expect, type Page, test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { seedCharts } from './support/seedCharts';
import { selectTab } from './support/selectTab';

const PROFILE = createProfile();

function getMonthTitle(page: Page) {
    return page.getByRole('button', { name: /choose a month$/ });
}

test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: new Date('2027-02-10T14:30+09:00') });
    await seedCharts(page, [PROFILE]);
});

test('the root tab shows the four pillars of this moment and names its clock', async ({ page }) => {
    await page.goto('/calendar');

    await expect(page.getByRole('group', { name: 'The four pillars of this moment' })).toHaveText(
        /Seoul time.*Hour癸未Day庚申Month壬寅Year丁未/,
    );
});

test('the header shows the luck on both sides of the jeol', async ({ page }) => {
    await page.goto(`/chart/${PROFILE.id}/calendar`);

    await expect(page.getByRole('group', { name: 'Yearly luck' })).toHaveText(
        /丙午Indirect Officer.*丁未Direct Officer/,
    );
    await expect(page.getByRole('group', { name: 'Monthly luck' })).toHaveText(/辛丑Rob Wealth.*壬寅Eating God/);
    await expect(page.getByText('Changes at Start of Spring, 4 February 10:46')).toBeVisible();
});

for (const [role, name, character] of [
    ['group', 'Monthly luck', 'Sin, Yin Metal'],
    ['list', 'Hours of the day', 'Sa, the Snake'],
]) {
    test(`a character under "${name}" opens its Concept Sheet`, async ({ page }) => {
        await page.goto(`/chart/${PROFILE.id}/calendar`);

        await page.getByRole(role, { name }).getByRole('button', { name: character }).click();

        await expect(page.getByRole('heading', { name: character })).toBeVisible();
    });
}

test('stepping away and pressing Today comes back to today', async ({ page }) => {
    await page.goto('/calendar');
    await page.getByRole('button', { name: 'Previous month' }).click();
    await page.getByRole('button', { name: 'Previous month' }).click();
    await expect(getMonthTitle(page)).toContainText('December 2026');

    await page.getByRole('button', { name: 'Today' }).click();

    await expect(page.getByRole('radio', { name: /^Wednesday 10 February, Today/ })).toBeChecked();
});

test('jumping to the last month says that the calendar ends there', async ({ page }) => {
    await page.goto('/calendar');

    await getMonthTitle(page).click();
    await page.getByRole('radiogroup', { name: 'Decade' }).getByRole('radio', { name: '2100' }).click();
    await page.getByRole('radio', { name: 'Dec', exact: true }).click();

    await expect(page.getByText('The calendar ends with December 2100.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test("Chart's monthly row opens its month each time it is tapped", async ({ page }) => {
    await page.goto(`/chart/${PROFILE.id}`);
    const monthlyLuck = page.getByRole('radio', { name: /From 2027-05-06/ });
    await monthlyLuck.click();
    await page.getByRole('button', { name: 'Next month' }).click();
    await expect(getMonthTitle(page)).toContainText('June 2027');

    await selectTab(page, 'Chart');
    await monthlyLuck.click();

    await expect(getMonthTitle(page)).toContainText('May 2027');
});

test('a tapped day shows its luck and its twelve hours', async ({ page }) => {
    await page.goto(`/chart/${PROFILE.id}/calendar`);

    await page.getByRole('radio', { name: /^Sunday 14 February/ }).click();

    const hours = page.getByRole('list', { name: 'Hours of the day' }).getByRole('listitem');
    await expect(page.getByRole('group', { name: 'Daily luck' })).toContainText(
        'StemIndirect WealthBranchHurting OfficerLife stageDeath',
    );
    await expect(hours).toHaveCount(12);
    await expect(hours.nth(6)).toHaveText('11:00–13:00庚午PeerBath');
});

test.describe('on a small touch screen', () => {
    test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

    async function dragOnGrid(page: Page, deltaX: number, deltaY: number) {
        const { x, y } = await page.getByRole('radio', { name: /^Friday 12 February/ }).boundingBox();
        const session = await page.context().newCDPSession(page);
        await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
        for (let step = 1; step <= 10; step++) {
            const touchPoints = [{ x: x + (deltaX * step) / 10, y: y + (deltaY * step) / 10 }];
            await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
        }
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    test.beforeEach(async ({ page }) => {
        await page.goto('/calendar');
        // The page scrolls only once the cards below the grid have rendered.
        await page.getByRole('group', { name: 'Selected day' }).waitFor();
    });

    test('a horizontal swipe changes the month', async ({ page }) => {
        await dragOnGrid(page, -180, -20);

        await expect(page.getByRole('radio', { name: /^Monday 1 March/ })).toBeChecked();
    });

    test('a mostly vertical drag scrolls and keeps the month', async ({ page }) => {
        await dragOnGrid(page, -80, -300);

        await expect(getMonthTitle(page)).not.toBeInViewport();
        await expect(getMonthTitle(page)).toContainText('February 2027');
    });

    test("a tapped day's card scrolls into view", async ({ page }) => {
        await page.getByRole('radio', { name: /^Tuesday 2 February/ }).tap();

        await expect(page.getByRole('heading', { name: 'Tuesday 2 February' })).toBeInViewport();
    });
});

test('a double tap on Next month steps two months', async ({ page }) => {
    await page.goto('/calendar');

    await page.getByRole('button', { name: 'Next month' }).dblclick();

    await expect(getMonthTitle(page)).toContainText('April 2027');
});
