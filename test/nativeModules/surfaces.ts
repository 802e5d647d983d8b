import type { Action } from 'expo-quick-actions';
import { NativeModules, Platform } from 'react-native';

import { addListener, type NativeActivity, system } from './system';

export const quickActionsModule = {
  __esModule: true,
  get initial() {
    return system.process.initialQuickAction;
  },
  addListener: (listener: () => void) => addListener('onQuickAction', listener),
  async setItems(actions: Action[]) {
    if (Platform.OS === 'android' && system.appState !== 'active') {
      throw new Error('currentActivity is null');
    }
    system.quickActions = actions;
  },
};

function assertPropertyList(value: unknown) {
  if (value === null || value === undefined) throw new Error(`UserDefaults cannot store ${value}`);
  if (typeof value === 'object') Object.values(value).forEach(assertPropertyList);
}

function createActivityHandle(activity: NativeActivity) {
  return {
    update: async (props: object, staleDate: Date) => Object.assign(activity, { props, staleDate }),
    async end() {
      system.activities = system.activities.filter((item) => item !== activity);
    },
  };
}

export const widgetsModule = {
  createWidget: () => ({
    updateTimeline(entries: (typeof system.widgetTimelines)[number]) {
      assertPropertyList(entries);
      system.widgetTimelines.push(entries);
    },
  }),
  createLiveActivity: () => ({
    getInstances: () => system.activities.map(createActivityHandle),
    start(props: NativeActivity['props'], url: string, staleDate: Date) {
      if (!system.areActivitiesEnabled) {
        const code = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
        throw Object.assign(new Error('areActivitiesEnabled is false'), { code });
      }
      if (system.appState === 'background') throw new Error('The app is not in the foreground');
      system.activities.push({ props, url, staleDate });
    },
  }),
};

export const ANDROID_WIDGET_INFO = {
  widgetName: 'TodayWidget',
  widgetId: 7,
  width: 170,
  height: 190,
};

/** Loads the library's own JavaScript, so that it converts the layout, over a fake native module. */
export function loadAndroidWidgetLibrary() {
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [ANDROID_WIDGET_INFO],
    drawWidgetById(trees: typeof system.androidWidgetTrees) {
      system.androidWidgetTrees = trees;
    },
  };
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platform.restore();
  return library;
}
