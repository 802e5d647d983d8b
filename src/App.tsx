import type { ReactElement } from 'react';

import { AppNavigator } from './navigation/AppNavigator';
import { AppShell, type AppShellProps } from './shell/AppShell';

export function App(props: Omit<AppShellProps, 'children'>): ReactElement {
  return (
    <AppShell {...props}>
      <AppNavigator />
    </AppShell>
  );
}
