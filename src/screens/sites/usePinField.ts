import { useEffect, useEffectEvent, useMemo } from 'react';
import { type RefCallBack, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { findLocationProblem } from '@/domain/permissions';
import {
  type Axis,
  type CoordinateFieldsResult,
  formatCoordinates,
  parseCoordinateFields,
} from '@/domain/siteCoordinates';
import { isPinEmpty } from '@/domain/siteForm';
import { usePermissionStatus, useReadCurrentPosition } from '@/hooks/permissions';

import type { SiteFormProps } from './siteForm';

export interface PinField extends CoordinateFieldsResult {
  texts: Record<Axis, string>;
  /** True from a refused save until the texts are valid. */
  isRejected: boolean;
  reading: { isPending: boolean; isSuccess: boolean; error: Error | null };
  /** Receives the object whose `focus` method a refused save calls. */
  registerFocusTarget: RefCallBack;
  setTexts: (texts: Record<Axis, string>) => void;
  /** Rewrites valid texts as decimal degrees, without moving the pin. */
  normalizeTexts: () => void;
  moveToCurrentPosition: () => void;
}

/** The pin's state, which the map, "Use my location" and the coordinate fields all edit. */
export function usePinField({ form }: SiteFormProps): PinField {
  const {
    field: { value: texts, onChange, ref: registerFocusTarget },
    fieldState,
  } = useController({ control: form.control, name: 'pin' });
  const { lat, lng } = texts;
  const result = useMemo(() => parseCoordinateFields({ lat, lng }), [lat, lng]);
  const reading = useReadCurrentPosition();
  const status = usePermissionStatus().data;
  const canReadWithoutDialog = status !== undefined && findLocationProblem(status) === null;

  const prefillPin = useEffectEvent(() => {
    if (!isPinEmpty(texts) || reading.isPending) return;
    reading.mutate(undefined, {
      // As a default value, it does not make an untouched form ask before closing.
      onSuccess: (position) =>
        form.resetField('pin', { defaultValue: formatCoordinates(position) }),
    });
  });
  useEffect(() => {
    if (canReadWithoutDialog) prefillPin();
  }, [canReadWithoutDialog]);

  return {
    ...result,
    texts,
    reading,
    registerFocusTarget,
    isRejected: fieldState.invalid,
    setTexts(newTexts) {
      // Drops a pending reading, which would otherwise move the pin that the user has just set.
      reading.reset();
      onChange(newTexts);
    },
    normalizeTexts() {
      if (result.coordinates) onChange(formatCoordinates(result.coordinates));
    },
    moveToCurrentPosition() {
      Keyboard.dismiss();
      reading.mutate(undefined, { onSuccess: (position) => onChange(formatCoordinates(position)) });
    },
  };
}
