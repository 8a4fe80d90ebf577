import { useWindowDimensions } from 'react-native';

/** The width in points, at the normal text size, that a title needs to share its line. */
const MIN_SHARED_LINE_WIDTH = 280;

/** True when text is so large for the window that side-by-side layouts have to stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SHARED_LINE_WIDTH;
}
