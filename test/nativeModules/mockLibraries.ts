// Replaces the native libraries with stand-ins that follow their Swift and Kotlin source. They show
// that the adapters handle that behavior, not that a phone behaves so.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  ...jest.requireActual('./notifications').notificationFunctions,
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...jest.requireActual('./location').locationFunctions,
}));
jest.mock('expo-task-manager', () => jest.requireActual('./location').taskManagerFunctions);
jest.mock('expo-quick-actions', () => jest.requireActual('./surfaces').quickActionsModule);
jest.mock('expo-widgets', () => jest.requireActual('./surfaces').widgetsModule);
jest.mock('react-native-android-widget', () =>
  jest.requireActual('./surfaces').loadAndroidWidgetLibrary(),
);
jest.mock('expo-localization', () => {
  const { system } = jest.requireActual('./system');
  return {
    ...jest.requireActual('expo-localization'),
    getCalendars: () => [{ timeZone: system.timeZone, uses24hourClock: false, firstWeekday: 1 }],
    getLocales: () => [
      {
        languageCode: 'en',
        regionCode: system.regionCode,
        currencyCode: 'USD',
        measurementSystem: 'us',
      },
    ],
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/adapters/database', () => ({ openDatabase: jest.fn() }));
jest.mock('@/adapters/billing/storeBilling', () => ({ createStoreBilling: jest.fn() }));
