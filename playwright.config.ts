import { defineConfig } from '@playwright/test';
import { PREVIEW_PORT } from './test/e2e/support/ports';
import { findChromium } from './tools/findChromium';

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${PREVIEW_PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'Asia/Seoul',
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: [
        {
            command: `npx expo export dev/browser --platform web && npx sirv dev/browser/dist --single --quiet --port ${PREVIEW_PORT}`,
            env: { EXPO_OFFLINE: '1' },
            port: PREVIEW_PORT,
            timeout: 600_000,
            reuseExistingServer: !process.env.CI,
        },
    ],
});
