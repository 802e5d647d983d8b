import type { Unsubscribe } from '@/utils/emitter';

export interface AppState {
  isForeground(): boolean;
  /** Calls `listener` on each transition between foreground and background. */
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
