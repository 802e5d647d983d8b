import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Whether the window, relative to the text size, is too narrow for decorative icons. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True on a small phone, and on any phone whose text size leaves as few lines. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
