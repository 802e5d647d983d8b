import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './expoCli';

/** Differ from the defaults, to show that each setting reaches the native projects. */
export const BUILD_SETTINGS = {
  EAS_BUILD_PROFILE: 'production',
  BUNDLE_IDENTIFIER: 'com.example.timesheet',
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
  MONTHLY_PRODUCT_ID: 'example_monthly',
  ANNUAL_PRODUCT_ID: 'example_annual',
};

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'plugins',
  'src/locales/system',
];

/** Prebuild rewrites package.json and replaces ios/ and android/, so it runs on a copy. */
export function prebuildProjectCopy(temporaryDirectory: string): string {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env: BUILD_SETTINGS });
  return projectDirectory;
}

export function checkProductionProfile(projectDirectory: string): void {
  function readExtra(overrides: Partial<typeof BUILD_SETTINGS>): Record<string, unknown> {
    const options = { cwd: projectDirectory, env: { ...BUILD_SETTINGS, ...overrides } };
    return JSON.parse(runExpo(['config', '--type', 'public', '--json'], options)).extra;
  }

  const { apiBaseUrl, productIds } = readExtra({});
  assert.equal(apiBaseUrl, BUILD_SETTINGS.API_URL);
  assert.deepEqual(productIds, {
    monthly: BUILD_SETTINGS.MONTHLY_PRODUCT_ID,
    annual: BUILD_SETTINGS.ANNUAL_PRODUCT_ID,
  });
  assert.equal(readExtra({ EAS_BUILD_PROFILE: 'preview', API_URL: '' }).apiBaseUrl, undefined);
  for (const apiUrl of ['', 'http://api.example.com']) {
    const message = `The production profile accepted API_URL "${apiUrl}"`;
    assert.throws(() => readExtra({ API_URL: apiUrl }), Error, message);
  }
}
