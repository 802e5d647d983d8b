import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest interval between the two taps of an accidental double tap. */
export const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for `DOUBLE_TAP_MS` after mounting, so that the second tap of a double tap
 * cannot press a control that has just appeared. Render it last, and change its `key` to restart it.
 */
export function TapShield(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
