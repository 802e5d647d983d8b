// Checks what goes into an iOS or Android build, without Xcode or the Android SDK.
// Usage: tsx scripts/checkNativeBuild.ts [projects] [bundles]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './nativeBuild/androidProject';
import { checkBundleSources, exportBundles } from './nativeBuild/bundles';
import { checkIosProject } from './nativeBuild/iosProject';
import { checkProductionProfile, prebuildProjectCopy } from './nativeBuild/prebuild';
import { checkWidgetLayouts } from './nativeBuild/widgetLayouts';

async function checkProjects(temporaryDirectory: string): Promise<void> {
  const projectDirectory = prebuildProjectCopy(temporaryDirectory);
  checkProductionProfile(projectDirectory);
  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
}

async function checkBundles(temporaryDirectory: string): Promise<void> {
  const bundlePaths = exportBundles(temporaryDirectory);
  Object.values(bundlePaths).forEach(checkBundleSources);
  checkWidgetLayouts(bundlePaths.ios, temporaryDirectory);
}

const CHECKS = new Map([
  ['projects', checkProjects],
  ['bundles', checkBundles],
]);

async function runChecks(names: string[]): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'native-build-'));
  try {
    for (const name of names) {
      const runCheck = CHECKS.get(name);
      if (!runCheck) {
        throw new Error(`Unknown check ${name}, expected one of ${[...CHECKS.keys()]}`);
      }
      await runCheck(temporaryDirectory);
      console.log(`Native ${name}: passed`);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

const requestedNames = process.argv.slice(2);
runChecks(requestedNames.length > 0 ? requestedNames : [...CHECKS.keys()]).catch(
  (error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  },
);
