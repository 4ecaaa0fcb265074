import { create } from 'zustand';

const CHECKED_ROW_RETENTION_MS = 700;
const HIGHLIGHT_DURATION_MS = 1200;

interface RowState {
  /** Checked items that are still shown among the unchecked ones. */
  retainedIds: readonly string[];
  highlightedId: string | null;
  editedId: string | null;
}

/** A store instead of props, so that a change renders only the rows that it concerns. */
export const useRowState = create<RowState>(() => ({ retainedIds: [], highlightedId: null, editedId: null }));

let retentionTimer: ReturnType<typeof setTimeout> | undefined;
let highlightTimer: ReturnType<typeof setTimeout> | undefined;

/** Delays a checked row's move, so that the tick is seen and rows do not shift under a run of taps. */
export function retainRow(id: string): void {
  useRowState.setState(({ retainedIds }) => ({ retainedIds: [...retainedIds, id] }));
  clearTimeout(retentionTimer);
  retentionTimer = setTimeout(() => useRowState.setState({ retainedIds: [] }), CHECKED_ROW_RETENTION_MS);
}

/** Tints the row briefly. The list scrolls to it. */
export function highlightRow(id: string): void {
  useRowState.setState({ highlightedId: id });
  clearTimeout(highlightTimer);
  highlightTimer = setTimeout(clearHighlight, HIGHLIGHT_DURATION_MS);
}

export function clearHighlight(): void {
  useRowState.setState({ highlightedId: null });
}

export function openEditSheet(id: string): void {
  useRowState.setState({ editedId: id });
}

export function closeEditSheet(): void {
  useRowState.setState({ editedId: null });
}
