import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import englishText from '@assets/data/translations/en/common.json';
import koreanText from '@assets/data/translations/ko/common.json';
import { createProfile } from '../support/sampleCharts';
import { expectNoSeriousViolations } from './support/accessibility';
import { seedCharts } from './support/seedCharts';

const PROFILE = createProfile();
const CHART_URL = `/chart/${PROFILE.id}`;
const SWIPE_STEP_COUNT = 10;

test.use({ hasTouch: true });

test.beforeEach(({ page }) => seedCharts(page, [PROFILE]));

function readGlossaryEntry(key) {
    const entries = JSON.parse(readFileSync(`assets/data/glossary/${key.split('.')[0]}.json`, 'utf8'));
    return entries.find((entry) => entry.key === key);
}

async function openTerm(page, key) {
    await page.goto(CHART_URL);
    await page.getByTestId(`term:${key}`).first().click();
    const sheet = page.getByRole('dialog');
    // A trial click waits until the sheet has stopped moving.
    await sheet.getByRole('button', { name: 'Close', exact: true }).click({ trial: true });
    return sheet;
}

/** Drags a finger from the centre of `locator`; a positive `distance` is downward. */
async function swipeVertically(page, locator, distance) {
    const box = await locator.boundingBox();
    const getTouchPoints = (offset) => [{ x: box.x + box.width / 2, y: box.y + box.height / 2 + offset }];
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: getTouchPoints((distance * step) / SWIPE_STEP_COUNT),
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('swiping the header down closes the sheet', async ({ page }) => {
    const sheet = await openTerm(page, 'luck.major');

    await swipeVertically(page, sheet.getByRole('heading', { name: 'Major luck' }), 200);

    await expect(sheet).toBeHidden();
});

test('swiping down on a body that fits closes the sheet', async ({ page }) => {
    const sheet = await openTerm(page, 'star.cheoneul');

    await swipeVertically(page, sheet.getByRole('heading', { name: 'In this chart' }), 200);

    await expect(sheet).toBeHidden();
});

test('swiping up on a body that overflows scrolls it', async ({ page }) => {
    const sheet = await openTerm(page, 'luck.major');
    await expect(sheet.getByText('See also')).not.toBeInViewport();

    await swipeVertically(page, sheet.getByText('Time between'), -400);

    await expect(sheet.getByText('See also')).toBeInViewport();
});

test('tapping the backdrop closes the sheet', async ({ page }) => {
    const sheet = await openTerm(page, 'star.cheoneul');

    // The backdrop ignores taps until the opening animation has ended.
    await expect(async () => {
        await page.touchscreen.tap(195, 20);
        await expect(sheet).toBeHidden({ timeout: 2000 });
    }).toPass();
});

test('going back from a related term restores the working', async ({ page }) => {
    const sheet = await openTerm(page, 'star.cheoneul');
    await sheet.getByRole('button', { name: 'Taegeuk Noble' }).click();
    await expect(sheet.getByRole('heading')).toHaveText(['Taegeuk Noble']);

    await sheet.getByRole('button', { name: 'Back' }).click();

    await expect(sheet.getByRole('heading')).toHaveText(['Heavenly Noble', 'In this chart']);
});

test('axe finds nothing serious in a working with its table', async ({ page }) => {
    const sheet = await openTerm(page, 'tenGod.directSeal');

    await sheet.getByRole('button', { name: 'The whole table' }).click();

    await expectNoSeriousViolations(page);
});

for (const [language, locale, studyNotice] of [
    ['en', 'en-US', englishText.studyNotice],
    ['ko', 'ko-KR', koreanText.studyNotice],
]) {
    test.describe(`in ${locale}`, () => {
        test.use({ locale });

        for (const [screenName, url, expectedKey] of [
            ['Chart', CHART_URL, 'star.ildeok'],
            ['Day Pillar', `${CHART_URL}/day-pillar`, 'basics.tangChart'],
        ]) {
            test(`every term on ${screenName} opens its own explanation`, async ({ page }) => {
                test.slow();
                await page.goto(url);
                const terms = page.getByTestId(/^term:/).filter({ visible: true });
                // The notice is the last thing on the screen to be rendered.
                await page.getByText(studyNotice).waitFor();
                const collapsedSections = page.locator('[aria-expanded="false"]').filter({ visible: true });
                while ((await collapsedSections.count()) > 0) {
                    await collapsedSections.first().click();
                }
                const testIds = new Set(
                    await terms.evaluateAll((elements) => elements.map((element) => element.dataset.testid)),
                );
                expect([...testIds]).toContain(`term:${expectedKey}`);
                const sheet = page.getByRole('dialog');

                for (const testId of testIds) {
                    const { body } = readGlossaryEntry(testId.replace('term:', ''));
                    await terms.and(page.getByTestId(testId)).first().click();
                    await expect(sheet).toContainText(body[language]);
                    await page.keyboard.press('Escape');
                    await expect(sheet).toBeHidden();
                }
            });
        }
    });
}
