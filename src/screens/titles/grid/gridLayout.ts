import {LARGE_FONT_SCALE, spacing} from '../../../themes/theme';

const PHONE_COLUMN_COUNT = 3;
const LARGE_TEXT_COLUMN_COUNT = 2;
const TABLET_CELL_WIDTH_DP = 150;

/** Half of the gap between two cards. */
export const CELL_PADDING_DP = 5;
export const GRID_PADDING_DP = spacing.lg - CELL_PADDING_DP;

export function getColumnCount(width: number, fontScale: number): number {
  const minColumnCount =
    fontScale >= LARGE_FONT_SCALE
      ? LARGE_TEXT_COLUMN_COUNT
      : PHONE_COLUMN_COUNT;
  const cellWidth = TABLET_CELL_WIDTH_DP * Math.max(1, fontScale);
  return Math.max(minColumnCount, Math.floor(width / cellWidth));
}
