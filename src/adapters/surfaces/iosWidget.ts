import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';

import { DAY_MS } from '@/domain/dates';
import type { AppState } from '@/ports/appState';
import type { ShiftSurface } from '@/ports/shiftSurfaces';

import { type IosWidgetProps, toWidgetProps } from './iosLayoutProps';
import { IosWidgetLayout } from './IosWidgetLayout';

/** Matches the widget's `name` in the app config. */
const WIDGET_NAME = 'TodayWidget';
const STORAGE_KEY = 'widgetTimeline.v1';
/** iOS keeps reloading a timeline that has ended, which would exhaust the reload budget. */
const TIMELINE_LENGTH_MS = 30 * DAY_MS;

export function createIosWidget(appState: AppState): ShiftSurface {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidgetLayout);
  return {
    name: 'iosWidget',
    async update({ current, afterMidnight }) {
      const currentProps = toWidgetProps(current);
      const midnightProps = toWidgetProps(afterMidnight);
      const json = JSON.stringify([currentProps, afterMidnight.validFrom, midnightProps]);
      // iOS rate-limits reloads from the background, and most region events change nothing here.
      if (!appState.isForeground() && json === (await AsyncStorage.getItem(STORAGE_KEY))) return;
      widget.updateTimeline([
        { date: new Date(current.validFrom), props: currentProps },
        { date: new Date(afterMidnight.validFrom), props: midnightProps },
        { date: new Date(afterMidnight.validFrom + TIMELINE_LENGTH_MS), props: midnightProps },
      ]);
      await AsyncStorage.setItem(STORAGE_KEY, json);
    },
  };
}
