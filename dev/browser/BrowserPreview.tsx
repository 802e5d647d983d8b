import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppNavigator } from '@/navigation/AppNavigator';
import type { NativeViews } from '@/ports/nativeViews';
import { AppShell } from '@/shell/AppShell';
import { createStoredCell } from '@dev/fakes/stateCell';
import { FakeSubscriptionPage } from '@dev/panel/FakeSubscriptionPage';

import { device, loadContext } from './browserApp';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDocumentPreview } from './FakeDocumentPreview';
import { FakeNotificationBanner } from './FakeNotificationBanner';
import { FakePermissionDialog } from './FakePermissionDialog';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSiteMap } from './FakeSiteMap';
import { FakeStatusBar, STATUS_BAR_HEIGHT } from './FakeStatusBar';
import { FakeSystemSettings } from './FakeSystemSettings';

/** False simulates an Android build without a maps key. */
const hasMap = createStoredCell(localStorage, 'hasMap', true);

const SAFE_AREA_INSETS = { top: STATUS_BAR_HEIGHT, right: 0, bottom: 0, left: 0 };

const BROWSER_VIEWS: NativeViews = {
  SiteMap: hasMap.get() ? FakeSiteMap : null,
  DateTimePicker: FakeDateTimePicker,
  DocumentPreview: FakeDocumentPreview,
  setAppearance(appearance) {
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};

/** The app inside a simulated phone, which draws what the operating system would. */
export default function BrowserPreview(): ReactElement {
  return (
    <AppShell loadContext={loadContext} views={BROWSER_VIEWS}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <FakeStatusBar />
        <AppNavigator />
        <FakeNotificationBanner />
        <FakePermissionDialog />
        <FakeSystemSettings />
        <FakeShareSheet />
        <FakeSubscriptionPage billing={device.billing} />
      </SafeAreaInsetsContext>
    </AppShell>
  );
}
