import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './expoCli';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.tsx?$|\/node_modules\/(sql\.js|react-native-web)\//;
/** Its presence shows that the source map's paths have the form that the pattern expects. */
const REQUIRED_SOURCE = '/src/adapters/backgroundTasks.ts';

/** Exports the release bundles and returns their paths. */
export function exportBundles(temporaryDirectory: string): Record<'ios' | 'android', string> {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  runExpo([
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    // The Hermes compiler has no build for Linux on Arm.
    '--no-bytecode',
    `--output-dir=${outputDirectory}`,
  ]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return {
    ios: path.join(outputDirectory, fileMetadata.ios.bundle),
    android: path.join(outputDirectory, fileMetadata.android.bundle),
  };
}

export function checkBundleSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sources.map((source) => source.replace(ROOT_DIRECTORY, ''));
  assert.ok(sources.includes(REQUIRED_SOURCE), `${bundlePath} lacks ${REQUIRED_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}
