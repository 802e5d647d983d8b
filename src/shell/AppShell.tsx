import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { NativeViews } from '@/ports/nativeViews';
import type { LoadAppContext } from '@/services/context';
import { useAppFonts } from '@/theme/fonts';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';
import { useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();

export interface AppShellProps {
  loadContext: LoadAppContext;
  views: NativeViews;
  children: ReactNode;
}

/** Shows the splash screen during startup, and RecoveryScreen after a startup or render error. */
export function AppShell({ loadContext, views, children }: AppShellProps): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const { result, retryStartup } = useStartup(loadContext);
  const isReady = areFontsLoaded && result !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {'error' in result ? (
          <RecoveryScreen failure="startup" error={result.error} onRetry={retryStartup} />
        ) : (
          <ErrorBoundary>
            <AppProviders context={result.context} views={views}>
              {children}
            </AppProviders>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
