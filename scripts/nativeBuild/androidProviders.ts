import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

import type { ApplicationWithProviders } from '../../plugins/withPrivateWidgetImages';

const WIDGET_PROVIDER_CLASS = 'com.jobsitetimesheet.widget.WidgetImageProvider';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Attributes = Record<string, string>;

/** Lists the attributes of each `<provider>`, with its class name fully qualified. */
function listProviders({ manifest }: Manifest): Attributes[] {
  const applications: ApplicationWithProviders[] = manifest.application ?? [];
  return applications
    .flatMap((application) => application.provider ?? [])
    .map(({ $ }) => ({
      ...$,
      'android:name': String($['android:name']).replace(/^\./, `${manifest.$.package}.`),
    }));
}

function hasLauncherQuery({ manifest }: Manifest): boolean {
  return (manifest.queries ?? [])
    .flatMap((query) => query.intent ?? [])
    .flatMap((intent) => intent.category ?? [])
    .some(({ $ }) => $['android:name'] === 'android.intent.category.HOME');
}

/** Asserts that the merged manifest exports only the widget provider that checks its caller. */
export function checkExportedProviders(manifests: Manifest[], projectDirectory: string): void {
  const providers = manifests.flatMap(listProviders);
  const removedNames = providers
    .filter((provider) => provider['tools:node'] === 'remove')
    .map((provider) => provider['android:name']);
  const exportedProviders = providers.filter((provider) => provider['android:exported'] === 'true');
  assert.deepEqual(
    exportedProviders
      .map((provider) => provider['android:name'])
      .filter((name) => !removedNames.includes(name)),
    [WIDGET_PROVIDER_CLASS],
  );

  const authorities = new Set(exportedProviders.map((provider) => provider['android:authorities']));
  assert.equal(authorities.size, 1, `${WIDGET_PROVIDER_CLASS} lacks the library's authority`);
  assert.ok(manifests.some(hasLauncherQuery), 'The manifest has no query for the HOME category');
  const sourcePath = `android/app/src/main/java/${WIDGET_PROVIDER_CLASS.replaceAll('.', '/')}.java`;
  assert.ok(existsSync(path.join(projectDirectory, sourcePath)), `${sourcePath} is missing`);
}
