import type { ComponentType } from 'react';

import type { LocalDate, WallTime } from '@/domain/dates';
import type { Settings } from '@/domain/settings';
import type { Coordinates } from '@/domain/site';

export interface SiteMapProps {
  /** Null until the user has chosen a position. */
  pin: Coordinates | null;
  radiusM: number;
  color: string;
  accessibilityLabel: string;
  /** Called when the user drags the pin or taps the map. */
  onPinChange(pin: Coordinates): void;
}

/** The picker is open while it is mounted. Unmount it from `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: WallTime;
  maximumDate?: LocalDate;
  onConfirm(value: WallTime): void;
  onCancel(): void;
}

export interface DocumentPreviewProps {
  html: string;
  accessibilityLabel: string;
}

/** Components that are backed by native views. The map and the preview fill their parent. */
export interface NativeViews {
  /** Null when the build has no map: Android without a Google Maps key. */
  SiteMap: ComponentType<SiteMapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
  /** Applies `appearance` to system views, such as the keyboard and pickers. */
  setAppearance(appearance: Settings['appearance']): void;
}
