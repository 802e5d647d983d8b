import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { DeviceEventHandlers } from '@/ports/deviceEvents';
import type { ShiftSnapshot, ShiftSurface } from '@/ports/shiftSurfaces';
import { darkTheme, lightTheme } from '@/theme';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';

/** Matches the widget's `name` in the app config. */
const WIDGET_NAME = 'TodayWidget';

function renderThemes({ current }: ShiftSnapshot, size: WidgetInfo): WidgetRepresentation {
  return {
    light: <AndroidWidgetLayout content={current} size={size} theme={lightTheme} />,
    dark: <AndroidWidgetLayout content={current} size={size} theme={darkTheme} />,
  };
}

export const androidWidget: ShiftSurface = {
  name: 'androidWidget',
  update: (snapshot) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderThemes(snapshot, widgetInfo),
    }),
};

/** Redraws a widget when it is added or resized, and on the system's half-hourly update. */
export function defineAndroidWidgetTask(handlers: DeviceEventHandlers): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderThemes(await handlers.loadShiftSnapshot(), widgetInfo));
  });
}
