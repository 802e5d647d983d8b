import type { ReactElement } from 'react';

import { phoneViews } from '@/adapters/phoneViews';
import { AppNavigator } from '@/navigation/AppNavigator';
import { AppShell } from '@/shell/AppShell';
import { FakeSubscriptionPage } from '@dev/panel/FakeSubscriptionPage';

import { billing, loadContext } from './phoneApp';
import { PhonePanel } from './PhonePanel';

export default function PhoneDevApp(): ReactElement {
  return (
    <AppShell loadContext={loadContext} views={phoneViews}>
      <AppNavigator />
      <PhonePanel />
      <FakeSubscriptionPage billing={billing} />
    </AppShell>
  );
}
