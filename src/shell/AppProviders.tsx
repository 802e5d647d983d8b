import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { ConfirmProvider, ToastProvider } from '@/components';
import { QueryProvider } from '@/contexts/QueryProvider';
import { type AppServices, ServicesContext } from '@/contexts/ServicesContext';
import { useNativeViews } from '@/hooks/appContext';
import { useCurrentLocalization } from '@/hooks/localization';
import { useSettings } from '@/hooks/settings';
import { LocalizationContext } from '@/locales/LocalizationContext';
import { ThemeProvider } from '@/theme';

const STATUS_BAR_STYLES = { system: 'auto', light: 'dark', dark: 'light' } as const;

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const localization = useCurrentLocalization();
  const { appearance } = useSettings();
  const { setAppearance } = useNativeViews();
  useEffect(() => setAppearance(appearance), [setAppearance, appearance]);
  return (
    <LocalizationContext value={localization}>
      <ThemeProvider appearance={appearance}>
        <StatusBar style={STATUS_BAR_STYLES[appearance]} />
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </ThemeProvider>
    </LocalizationContext>
  );
}

interface AppProvidersProps extends AppServices {
  children: ReactNode;
}

export function AppProviders({ context, views, children }: AppProvidersProps): ReactElement {
  const services = useMemo(() => ({ context, views }), [context, views]);
  return (
    <ServicesContext value={services}>
      <QueryProvider context={context}>
        <InterfaceProviders>{children}</InterfaceProviders>
      </QueryProvider>
    </ServicesContext>
  );
}
