import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const LIBRARY_PROVIDER_CLASS = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const PROVIDER_CLASS = 'com.jobsitetimesheet.widget.WidgetImageProvider';
const PROVIDER_SOURCE_PATH = 'plugins/android/WidgetImageProvider.java';
/** The library builds its image URIs with this authority. */
const PROVIDER_AUTHORITY = '${applicationId}.rnwidget.imageprovider';

/** Expo's manifest type omits `<provider>`. */
export interface ApplicationWithProviders extends AndroidConfig.Manifest.ManifestApplication {
  provider?: { $: Record<string, string> }[];
}

const withProviderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const classPath = `${PROVIDER_CLASS.replaceAll('.', '/')}.java`;
      await cp(
        path.join(projectRoot, PROVIDER_SOURCE_PATH),
        path.join(platformProjectRoot, 'app/src/main/java', classPath),
      );
      return mod;
    },
  ]);

const withProviderDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application: ApplicationWithProviders = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    const providers = application.provider ?? [];
    // A prebuild without `--clean` starts from the previous manifest.
    if (providers.some(({ $ }) => $['android:name'] === PROVIDER_CLASS)) return mod;

    application.provider = [
      ...providers,
      {
        $: {
          'android:name': LIBRARY_PROVIDER_CLASS,
          'android:authorities': PROVIDER_AUTHORITY,
          'tools:node': 'remove',
        },
      },
      {
        $: {
          'android:name': PROVIDER_CLASS,
          'android:authorities': PROVIDER_AUTHORITY,
          'android:exported': 'true',
        },
      },
    ];
    // Since Android 11, the provider can resolve the default launcher only with this query.
    mod.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
          category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
        },
      ],
    });
    return mod;
  });

/**
 * react-native-android-widget serves the widget's images to every installed app. This replaces its
 * content provider with a subclass that refuses callers other than widget hosts.
 */
const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withProviderDeclaration(withProviderSource(config));

export default withPrivateWidgetImages;
