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
  /** The edge of the parent view at which the toast floats. Without it, the toast takes up space. */
  edge?: 'top' | 'bottom';
  /** The height of whatever covers that edge of the parent view. */
  inset?: number;
  /** A fallback does not register, and is active only when no other outlet is. */
  isFallback?: boolean;
}

export function ToastOutlet({
  edge,
  inset = 0,
  isFallback,
}: ToastOutletProps): ReactElement | null {
  const state = useContext(ToastStateContext);
  const isTopmost = useIsActiveOutlet(isFallback ? undefined : state?.registry);
  const isActive = isFallback ? !state?.registry.activeId : isTopmost;
  if (!isActive || !state?.toast) return null;
  return (
    <View style={edge ? [styles.floating, { [edge]: inset + spacing.md }] : styles.inline}>
      <Toast {...state.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  floating: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
