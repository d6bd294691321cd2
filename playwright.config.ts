import { defineConfig } from '@playwright/test';
import { CONTROL_PORT, PREVIEW_PORT } from './test/e2e/support/ports';
import { findChromium } from './tools/findChromium';

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,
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
        {
            command: 'node --import tsx test/e2e/support/runCommunityServer.ts',
            port: CONTROL_PORT,
            // The script drops its database on this signal.
            gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
        },
    ],
});
