import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';

import { DAY_MS } from '@/domain/dates';
import type { AppState } from '@/ports/appState';
import { type ShiftSurface, type SurfaceContent, TODAY_URL } from '@/ports/shiftSurfaces';
import { darkTheme, lightTheme } from '@/theme';

import { getStatusSymbol, toDurationProps } from './iosLayoutProps';
import { IosWidgetLayout, type IosWidgetProps } from './IosWidgetLayout';
import { getSurfacePalette } from './surfacePalette';

/** Matches the widget's `name` in the app config. */
const WIDGET_NAME = 'TodayWidget';
const STORAGE_KEY = 'widgetTimeline.v1';
/** iOS keeps reloading a timeline that has ended, which would use up the reload budget. */
const TIMELINE_LENGTH_MS = 30 * DAY_MS;

function toWidgetProps(content: SurfaceContent): IosWidgetProps {
  const { shift, statusText, detailText } = content;
  return {
    url: TODAY_URL,
    palettes: {
      light: getSurfacePalette(shift, lightTheme),
      dark: getSurfacePalette(shift, darkTheme),
    },
    duration: toDurationProps(content.primaryDuration),
    statusSymbol: getStatusSymbol(content),
    statusText,
    detailText,
    ...(shift && { siteName: shift.siteName }),
  };
}

export function createIosWidget(appState: AppState): ShiftSurface {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidgetLayout);
  return {
    name: 'iosWidget',
    async update({ current, afterMidnight }) {
      const currentProps = toWidgetProps(current);
      const midnightProps = toWidgetProps(afterMidnight);
      const json = JSON.stringify([currentProps, afterMidnight.validFrom, midnightProps]);
      // iOS rations reloads from the background, and most region events change nothing here.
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
