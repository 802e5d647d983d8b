import type { ExpoConfig } from 'expo/config';

import englishPermissionTexts from './src/locales/system/en.json';
import spanishPermissionTexts from './src/locales/system/es.json';

// The settings are described in docs/building.md. An empty variable counts as unset.
const bundleIdentifier = process.env.BUNDLE_IDENTIFIER || 'com.jobsitetimesheet.app';
const apiBaseUrl = process.env.API_URL?.trim().replace(/\/+$/, '') || undefined;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

function isHttpsUrl(url: string | undefined): boolean {
  return url !== undefined && URL.canParse(url) && new URL(url).protocol === 'https:';
}

if (process.env.EAS_BUILD_PROFILE === 'production' && !isHttpsUrl(apiBaseUrl)) {
  throw new Error(`The production profile requires an HTTPS API_URL, got ${apiBaseUrl ?? 'none'}`);
}

const permissionTexts: Record<'en' | 'es', typeof englishPermissionTexts> = {
  en: englishPermissionTexts,
  es: spanishPermissionTexts,
};

const PRIMARY_COLOR = '#4F46E5';
const WIDGET = { name: 'TodayWidget', description: "Today's hours and the jobsite you're on." };
const WIDGET_FONTS = ['400Regular', '600SemiBold', '700Bold'].map((weight) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

const config: ExpoConfig = {
  name: 'Jobsite Timesheet',
  slug: 'jobsite-timesheet',
  scheme: 'jobsitetimesheet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.networking.wifi-info': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    // iCloud backs up the database. Without the settings, a restored phone would total differently.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: bundleIdentifier,
    // Android's backup would hold the monitored coordinates but not the database.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Expo's template, the libraries or their Gradle dependencies request these.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Listed first because plugins edit the native files in reverse order.
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withQuickActionDelivery.ts',
    './plugins/withPrivateWidgetImages.ts',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F5FA',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B0C10' },
      },
    ],
    ['expo-localization', { supportedLocales: { ios: Object.keys(permissionTexts) } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // Never requested or shown. expo-location links Core Motion, so App Store Connect rejects
        // an upload without this text (ITMS-90683).
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_clock_in: {
            foregroundImage: './assets/shortcut-clock-in.png',
            backgroundColor: '#137638',
          },
          shortcut_clock_out: {
            foregroundImage: './assets/shortcut-clock-out.png',
            backgroundColor: '#C81E1E',
          },
        },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [
          {
            ...WIDGET,
            displayName: "Today's hours",
            ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: WIDGET_FONTS,
        widgets: [
          {
            ...WIDGET,
            label: 'Jobsite Timesheet',
            previewImage: './assets/widget-preview.png',
            minWidth: '130dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
  extra: {
    apiBaseUrl,
    productIds: {
      monthly: process.env.MONTHLY_PRODUCT_ID || 'pro_monthly',
      annual: process.env.ANNUAL_PRODUCT_ID || 'pro_annual',
    },
    hasGoogleMapsKey: googleMapsApiKey !== undefined,
    eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
  },
};

export default config;
