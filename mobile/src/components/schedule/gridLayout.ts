import { useWindowDimensions } from 'react-native';

import { GUTTER, sizes, spacing } from '../../theme';

export const DAY_COUNT = 7;
export const TIME_COLUMN_WIDTH = 36;
export const CELL_MARGIN = 2;
export const CELL_RADIUS = spacing.sm;

const MIN_EDGE_INSET = spacing.xs;
const MAX_EDGE_INSET = spacing.sm;
const MAX_GRID_FONT_SCALE = 1.2;

/** The height that the rows share while each stays between a touch target and `MAX_ROW_HEIGHT`. */
const GRID_HEIGHT = 312;
const MAX_ROW_HEIGHT = 208;

export function getRowHeight(rowCount: number): number {
  return Math.min(Math.max(Math.floor(GRID_HEIGHT / rowCount), sizes.touchTarget), MAX_ROW_HEIGHT);
}

/** Returns whether seven touch targets fit beside the times, and the margin that lets them use the gutter. */
export function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const spareWidth = width - DAY_COUNT * sizes.touchTarget;
  const fitsGrid = spareWidth >= TIME_COLUMN_WIDTH + 2 * MIN_EDGE_INSET && fontScale <= MAX_GRID_FONT_SCALE;
  const edgeInset = Math.min((spareWidth - (fitsGrid ? TIME_COLUMN_WIDTH : 0)) / 2, MAX_EDGE_INSET);
  return { fitsGrid, marginHorizontal: edgeInset - GUTTER };
}
