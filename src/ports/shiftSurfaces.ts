export interface ShiftSnapshot {
  todayMinutes: number;
}

/** A place outside the app that shows the shift: a widget, the Live Activity, quick actions. */
export interface ShiftSurface {
  name: string;
  update(snapshot: ShiftSnapshot): Promise<void>;
}
