import type { MemberChores } from '../../../hooks/useDueChores';

// The share of a column that shows at the edge, to signal that the grid scrolls sideways.
const PARTIAL_COLUMN = 0.3;

interface ChoreGrid {
  groups: MemberChores[];
  columnCount: number;
  rowCount: number;
  /** The grid's width as a multiple of the visible width. */
  widthRatio: number;
}

/** Every member has a column while all fit. Otherwise only those with chores do, and the grid may scroll. */
export function planChoreGrid(
  allGroups: MemberChores[],
  maxColumnCount: number,
  maxRowCount: number,
): ChoreGrid {
  const hasChores = (group: MemberChores): boolean => group.occurrences.length > 0;
  const candidates = allGroups.filter((group) => group.member !== null || hasChores(group));
  const groups =
    candidates.length <= maxColumnCount * maxRowCount ? candidates : candidates.filter(hasChores);
  const rowCount = Math.min(Math.ceil(groups.length / maxColumnCount), maxRowCount);
  const columnCount = Math.ceil(groups.length / rowCount);
  const widthRatio = columnCount > maxColumnCount ? columnCount / (maxColumnCount - 1 + PARTIAL_COLUMN) : 1;
  return { groups, columnCount, rowCount, widthRatio };
}
