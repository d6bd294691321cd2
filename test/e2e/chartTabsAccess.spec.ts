import { test } from '@playwright/test';
import { createProfile } from '../support/sampleCharts';
import { expectNoSeriousViolations } from './support/accessibility';
import { seedCharts } from './support/seedCharts';

const PROFILE = createProfile();
const CHART_URL = `/chart/${PROFILE.id}`;

// `readyText` is in the part of the screen that renders last.
const SCREENS = [
    { name: 'Calendar', url: '/calendar', readyText: 'Solar terms and holidays' },
    { name: 'the month picker', url: '/calendar', control: ['button', /choose a month$/], readyText: 'Decade' },
    { name: 'Luck Calendar', url: `${CHART_URL}/calendar`, readyText: 'Solar terms and holidays' },
    { name: 'Climate', url: `${CHART_URL}/analysis`, readyText: 'Named for reference' },
    {
        name: 'Five elements',
        url: `${CHART_URL}/analysis`,
        control: ['radio', /^Five elements$/],
        readyText: 'Each ring',
    },
    { name: 'Imagery', url: `${CHART_URL}/analysis`, control: ['radio', /^Imagery$/], readyText: 'sets the season' },
    { name: 'Day Pillar', url: `${CHART_URL}/day-pillar`, readyText: 'not medical advice' },
    { name: 'Compass', url: `${CHART_URL}/compass`, control: ['radio', /^Year$/], readyText: 'Stars of the year' },
    { name: 'Graphs', url: `${CHART_URL}/graphs`, readyText: 'Tap a point' },
    { name: 'Eight characters', url: '/eight-characters', readyText: 'Named for reference' },
];

for (const { name, url, control, readyText } of SCREENS) {
    test(`axe finds nothing serious on ${name}`, async ({ page }) => {
        await page.clock.setSystemTime('2027-02-10T14:30+09:00');
        await seedCharts(page, [PROFILE]);
        await page.goto(url);
        if (control) {
            const [role, controlName] = control;
            await page.getByRole(role, { name: controlName }).click();
        }
        await page.getByText(readyText).waitFor();

        await expectNoSeriousViolations(page);
    });
}
