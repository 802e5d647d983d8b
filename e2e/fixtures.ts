import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './previewApp';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs each HTTP error status and each dropped connection.
  'Failed to load resource',
  'WebSocket connection',
  // Caused by what a test simulates.
  'disk is full',
  'Reduced motion setting is enabled',
];

/** Provides `app`, and fails any test during which the page logs an error or a warning. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, locale }, provide) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(String(error)));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_CONSOLE_MESSAGES.some((text) => message.text().includes(text))) {
        consoleProblems.push(message.text());
      }
    });
    await provide(new PreviewApp(page, locale?.startsWith('es') ? 'es' : 'en'));
    expect(consoleProblems).toEqual([]);
    // i18n-js renders this marker for a placeholder that was given no value.
    await expect(page.getByText('[missing')).toHaveCount(0);
  },
});

export { expect };
