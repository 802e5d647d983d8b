import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import englishTexts from '@/locales/system/en.json';
import spanishTexts from '@/locales/system/es.json';

import { runAutolinking } from './expoCli';
import { BUILD_SETTINGS } from './prebuild';

const APP_TARGET = 'JobsiteTimesheet';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_GROUP = `group.${BUILD_SETTINGS.BUNDLE_IDENTIFIER}`;
/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';

type ReadFile = (relativePath: string) => string;

function parsePlist(text: string): Record<string, unknown> {
  return { ...plist.parse(text) };
}

function checkCapabilities(readFile: ReadFile): void {
  const info = parsePlist(readFile(`${APP_TARGET}/Info.plist`));
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.equal(info.ExpoWidgetsAppGroupIdentifier, APP_GROUP);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
  // With scenes, JavaScript starts only when a scene connects, which a region event does not cause.
  assert.equal(info.UIApplicationSceneManifest, undefined);
  assert.deepEqual(parsePlist(readFile(`${APP_TARGET}/${APP_TARGET}.entitlements`)), {
    'com.apple.developer.networking.wifi-info': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': [APP_GROUP],
  });
}

function checkPermissionTexts(readFile: ReadFile): void {
  const usageEntries = Object.entries(parsePlist(readFile(`${APP_TARGET}/Info.plist`))).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_USAGE_KEY,
  );
  assert.deepEqual(Object.fromEntries(usageEntries), { ...englishTexts });
  for (const [language, texts] of Object.entries({ en: englishTexts, es: spanishTexts })) {
    const stringsPath = `${APP_TARGET}/Supporting/${language}.lproj/InfoPlist.strings`;
    const strings = readFile(stringsPath);
    for (const [key, text] of Object.entries(texts)) {
      assert.ok(strings.includes(text), `${stringsPath} lacks the text of ${key}`);
    }
  }
}

function checkWidgetExtension(readFile: ReadFile): void {
  const project = readFile(`${APP_TARGET}.xcodeproj/project.pbxproj`);
  for (const text of [`${WIDGET_TARGET}.appex`, `${BUILD_SETTINGS.BUNDLE_IDENTIFIER}.widgets`]) {
    assert.ok(project.includes(text), `project.pbxproj lacks ${text}`);
  }
  assert.deepEqual(parsePlist(readFile(`${WIDGET_TARGET}/${WIDGET_TARGET}.entitlements`)), {
    'com.apple.security.application-groups': [APP_GROUP],
  });
  const widgetBundle = readFile(`${WIDGET_TARGET}/index.swift`);
  assert.match(widgetBundle, /TodayWidget\(\)/);
  assert.match(widgetBundle, /WidgetLiveActivity\(\)/);
}

function checkBillingModule(): void {
  const { modules } = runAutolinking<{ modules: { modules: { class: string }[] }[] }>(
    'resolve',
    'apple',
  );
  const classNames = modules.flatMap((item) => item.modules).map((item) => item.class);
  assert.ok(classNames.includes('StoreKitBillingModule'), 'StoreKitBillingModule is not linked');
}

export function checkIosProject(projectDirectory: string): void {
  const readFile: ReadFile = (relativePath) =>
    readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8');
  checkCapabilities(readFile);
  checkPermissionTexts(readFile);
  checkWidgetExtension(readFile);
  checkBillingModule();
}
