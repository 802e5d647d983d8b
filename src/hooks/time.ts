import { useCallback, useSyncExternalStore } from 'react';

import { type LocalDate, MINUTE_MS, type Timestamp } from '@/domain/dates';
import type { Clock } from '@/ports/clock';
import { getToday } from '@/services/time';

import { useAppContext } from './appContext';

/** Re-reads `getValue` at each multiple of `intervalMs`, on foreground and after each change. */
export function useClockValue<Value>(intervalMs: number, getValue: (clock: Clock) => Value): Value {
  const { clock, appState, changes } = useAppContext();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function restartTimer(): void {
        notify();
        clearTimeout(timer);
        timer = setTimeout(restartTimer, intervalMs - (clock.now() % intervalMs));
      }
      restartTimer();
      const subscriptions = [appState.onChange(restartTimer), changes.subscribe(restartTimer)];
      return () => {
        clearTimeout(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [clock, appState, changes, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock));
}

/** Returns the current time, truncated to a multiple of `intervalMs`. It runs no query. */
export function useNow(intervalMs: number): Timestamp {
  return useClockValue(intervalMs, (clock) => Math.floor(clock.now() / intervalMs) * intervalMs);
}

export function useToday(): LocalDate {
  return useClockValue(MINUTE_MS, getToday);
}

/** For event handlers and time zone conversions. A value that is rendered comes from `useNow`. */
export function useClock(): Clock {
  return useAppContext().clock;
}
