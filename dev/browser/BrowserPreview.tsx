import type { ReactElement } from 'react';

import { Stack } from '@/components';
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
import { FakeStatusBar } from './FakeStatusBar';
import { FakeSystemSettings } from './FakeSystemSettings';

/** False simulates an Android build without a maps key. */
const hasMap = createStoredCell(localStorage, 'hasMap', true);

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
      <FakeStatusBar />
      <Stack flex gap="none">
        <AppNavigator />
        <FakeNotificationBanner />
      </Stack>
      <FakePermissionDialog />
      <FakeSystemSettings />
      <FakeShareSheet />
      <FakeSubscriptionPage billing={device.billing} />
    </AppShell>
  );
}
