import { Platform } from 'react-native';

import type { AppState } from '@/ports/appState';
import type { ShiftSurface } from '@/ports/shiftSurfaces';

import { androidWidget } from './androidWidget';
import { createIosWidget } from './iosWidget';
import { createShiftActivity } from './liveActivity';
import { createOngoingNotification } from './ongoingNotification';
import { createQuickActions } from './quickActions';

export function createShiftSurfaces(appState: AppState): ShiftSurface[] {
  const platformSurfaces =
    Platform.OS === 'ios'
      ? [createShiftActivity(appState), createIosWidget(appState)]
      : [createOngoingNotification(appState), androidWidget];
  return [...platformSurfaces, createQuickActions(appState)];
}
