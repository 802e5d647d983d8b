import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_PORT, SERVER_PORT, SERVER_URL } from './e2e/environment';
import { TEST_TIME_ZONE } from './test/builders';

// With PREVIEW_URL the tests use a preview and a server that are already running.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: 'accessibility.spec.ts' },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: previewUrl
    ? []
    : [
        {
          command: `npx expo export --platform web --no-minify && npx expo serve --port ${PREVIEW_PORT}`,
          cwd: 'dev',
          port: PREVIEW_PORT,
          timeout: 600_000,
          env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        },
        {
          command: 'npm run python -- -m dev --reset',
          url: `${SERVER_URL}/health`,
          env: { SERVER_PORT: String(SERVER_PORT), DATABASE_NAME: 'jobsite_e2e' },
        },
      ],
});
