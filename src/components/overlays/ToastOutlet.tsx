import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { type OutletRegistry, useIsActiveOutlet } from './outlets';
import { Toast, type ToastProps } from './Toast';

export const ToastStateContext = createContext<{
  registry: OutletRegistry;
  toast: ToastProps | null;
} | null>(null);

interface ToastOutletProps {
  edge: 'top' | 'bottom';
  /** The height of whatever covers that edge of the parent view. */
  inset: number;
  /** A fallback does not register, and is active only when no other outlet is. */
  isFallback?: boolean;
}

export function ToastOutlet({ edge, inset, isFallback }: ToastOutletProps): ReactElement | null {
  const state = useContext(ToastStateContext);
  const isTopmost = useIsActiveOutlet(isFallback ? undefined : state?.registry);
  const isActive = isFallback ? !state?.registry.activeId : isTopmost;
  if (!isActive || !state?.toast) return null;
  return (
    <View style={[styles.outlet, { [edge]: inset + spacing.md }]}>
      <Toast {...state.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
