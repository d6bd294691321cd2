import { expect, test } from '@playwright/test';

test('changing the year to 辛 makes its 午 month 甲午 and opens the rule', async ({ page }) => {
    await page.goto('/eight-characters?pillars=庚午壬午庚辰&gender=male');

    await page.getByRole('radio', { name: 'Sin, Yin Metal' }).click();

    await expect(page.getByRole('radio', { name: 'Month pillar, Gap-O' })).toBeVisible();
    await page.getByRole('button', { name: /in every 辛 year, the 午 month is 甲午/ }).click();
    await expect(page.getByRole('heading', { name: 'Month stem rule' })).toBeVisible();
});

test("a 辛酉 day offers the 庚子 hour, as one school's", async ({ page }) => {
    await page.goto('/eight-characters');
    await page.getByRole('radio', { name: /^Day pillar/ }).click();
    await page.getByRole('radio', { name: 'Sin, Yin Metal' }).click();
    await page.getByRole('radio', { name: 'Sin-Yu', exact: true }).click();

    await page.getByRole('radio', { name: 'Hour pillar, Mu-Ja' }).click();
    await page.getByRole('radio', { name: 'Gyeong-Ja', exact: true }).click();

    await expect(page.getByRole('radio', { name: 'Hour pillar, Gyeong-Ja' })).toBeVisible();
    await expect(page.getByText('The 辛酉 day has the 庚子 hour only in the school where')).toBeVisible();
});

test('the gender reverses the order of the major luck pillars', async ({ page }) => {
    await page.goto('/eight-characters?pillars=庚午辛巳庚辰癸未&gender=male');
    const firstPeriod = page
        .getByRole('list', { name: 'Order of the major luck pillars' })
        .getByRole('listitem')
        .first();
    await expect(firstPeriod).toContainText('壬午');

    await page.getByRole('radio', { name: 'Female' }).click();

    await expect(firstPeriod).toContainText('庚辰');
});

test('the imagery needs no saved chart', async ({ page }) => {
    await page.goto('/eight-characters?pillars=庚午辛巳庚辰癸未&gender=male');

    await page.getByRole('radio', { name: 'Imagery' }).click();

    await expect(page.getByText('Jewel · Post station')).toBeVisible();
});

test("the chart links to its day pillar's page", async ({ page }) => {
    await page.goto('/eight-characters?pillars=庚午辛巳庚辰癸未&gender=male');

    await page.getByRole('link', { name: /About the 庚辰 day/ }).click();

    await expect(page.getByText('Pillar 17 of 60')).toBeVisible();
});

test('a link with an impossible month names the right one and leads to the picker', async ({ page }) => {
    await page.goto('/eight-characters?pillars=辛未丙午庚辰&gender=male');
    await expect(page.getByText('The 辛未 year has no 丙午 month. Its month with that branch is 甲午.')).toBeVisible();

    await page.getByRole('button', { name: 'Pick the pillars' }).click();

    await expect(page.getByRole('radiogroup', { name: 'Pillar to change' })).toBeVisible();
});
