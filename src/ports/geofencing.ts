import type { Region } from '@/domain/detection/regions';

export type { Region };

/** The system reports neither a time nor a position with an event. */
export interface RegionEvent {
  regionId: string;
  kind: 'enter' | 'exit';
}

export interface Geofencing {
  /** Replaces the monitored set; empty stops monitoring. The system replays an event per region. */
  setRegions(regions: Region[]): Promise<void>;
  /** The set that is registered with the system, which outlives the process. */
  listRegions(): Promise<Region[]>;
}
