import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether the window, relative to the text size, is too narrow for decorative icons. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
