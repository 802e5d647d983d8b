import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { useContext } from 'react';

import type { StackParamList } from '@/navigation/routes';
import { isPro } from '@/services/billing/entitlement';

import { useAppContext } from './appContext';
import { useLocalQuery } from './localData';

export interface ProGate {
  isPro: boolean;
  /** Runs `action` now, or opens the paywall and runs it if that closes with Pro. */
  runWithPro(action: () => void): void;
  navigateWithPro<Name extends keyof StackParamList>(
    name: Name,
    params?: StackParamList[Name],
  ): void;
}

export function useIsPro(): boolean {
  return useLocalQuery(['isPro'], isPro);
}

/** The gate of every Pro control. */
export function useProGate(): ProGate {
  const context = useAppContext();
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);

  function runWithPro(action: () => void): void {
    if (isPro(context)) return action();
    navigation.navigate('Paywall');
    // Not an effect, because a purchase can unmount the locked control that opened the paywall.
    const unsubscribe = container?.addListener('state', () => {
      if (container.getRootState()?.routes.some((route) => route.name === 'Paywall')) return;
      unsubscribe?.();
      if (isPro(context) && navigation.isFocused()) action();
    });
  }

  return {
    isPro: useIsPro(),
    runWithPro,
    navigateWithPro: (name, params) =>
      runWithPro(() => navigation.dispatch(CommonActions.navigate(name, params))),
  };
}
