import type { Unsubscribe } from '@/utils/emitter';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Also fires when the connection's type or reachability changes while it stays online. */
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The connected network's SSID, or null when there is none or it cannot be read. */
  getWifiSsid(): Promise<string | null>;
  /** Fires only while the process is running: joining a network does not wake the app. */
  onWifiChange(listener: () => void): Unsubscribe;
}
