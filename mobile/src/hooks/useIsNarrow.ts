import { useWindowDimensions } from 'react-native';

/** The width in points, at the normal text size, that a row needs for a picture, a name and a control. */
const MIN_FULL_ROW_WIDTH = 360;

/** True on a small phone or with large text, where a row leaves its picture out to keep the name whole. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_ROW_WIDTH;
}
