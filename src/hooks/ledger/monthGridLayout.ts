export const GRID_COLUMN_COUNT = 6;
const GRID_ROW_COUNT = 2;

function getCellIndex(
  offset: number,
  length: number,
  cellCount: number,
): number {
  'worklet';
  const cellIndex = Math.floor((offset / length) * cellCount);
  return Math.min(cellCount - 1, Math.max(0, cellIndex));
}

/** The index, from 0 for January, of the month nearest to `point`, which may be outside the grid. */
export function getMonthIndexAt(
  point: { x: number; y: number },
  gridSize: { width: number; height: number },
): number {
  'worklet';
  const rowIndex = getCellIndex(point.y, gridSize.height, GRID_ROW_COUNT);
  const columnIndex = getCellIndex(point.x, gridSize.width, GRID_COLUMN_COUNT);
  return rowIndex * GRID_COLUMN_COUNT + columnIndex;
}
