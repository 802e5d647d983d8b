import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { checkExportedProviders } from './androidProviders';
import { runAutolinking } from './expoCli';
import { BUILD_SETTINGS } from './prebuild';

/** Without those of Maven dependencies, whose manifests exist only during a Gradle build. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface GradleProject {
  sourceDir: string;
}

/** Lists the directory of each Expo module and React Native library that Gradle will link. */
function listLibraryDirectories(): string[] {
  const { modules } = runAutolinking<{ modules: { projects?: GradleProject[] }[] }>(
    'resolve',
    'android',
  );
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: GradleProject | null } }>;
  }>('react-native-config', 'android');
  return [
    ...modules.flatMap((item) => item.projects ?? []),
    ...Object.values(dependencies).flatMap((item) => item.platforms.android ?? []),
  ].map((project) => project.sourceDir);
}

async function readManifest(directory: string): Promise<Manifest> {
  return (await XML.readXMLAsync({ path: path.join(directory, MANIFEST_PATH) })) as Manifest;
}

/** Applies the manifest merger's rule: the union of all requests, minus explicit removals. */
function mergePermissions(manifests: Manifest[]): string[] {
  const requests = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(requests.map(({ $ }) => $['android:name']));
  for (const { $ } of requests) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function checkApplication(manifest: Manifest): void {
  const { Manifest } = AndroidConfig;
  const application = Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.deepEqual(
    application.receiver?.map(({ $ }) => $['android:name']),
    ['.widget.TodayWidget'],
  );
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
    BUILD_SETTINGS.GOOGLE_MAPS_API_KEY,
  );
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readManifest(path.join(projectDirectory, 'android/app'));
  checkApplication(appManifest);

  const activityPath = AndroidConfig.Paths.getProjectFilePath(projectDirectory, 'MainActivity');
  assert.match(readFileSync(activityPath, 'utf8'), /SHORTCUT"\) onNewIntent\(intent\)/);

  const libraryDirectories = listLibraryDirectories();
  assert.ok(
    libraryDirectories.some((directory) => directory.includes('store-billing')),
    'modules/store-billing is not linked on Android',
  );
  assert.ok(
    !libraryDirectories.some((directory) => directory.includes('expo-widgets')),
    'expo-widgets is linked on Android, where it duplicates the WorkManager classes',
  );
  const libraryManifests = await Promise.all(
    libraryDirectories
      .filter((directory) => existsSync(path.join(directory, MANIFEST_PATH)))
      .map(readManifest),
  );
  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
  checkExportedProviders([appManifest, ...libraryManifests], projectDirectory);
}
