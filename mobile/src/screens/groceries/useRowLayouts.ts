import { useCallback, useMemo, useState } from 'react';

/** The height of a row with one line of text at the default size. */
export const MIN_ROW_HEIGHT = 52;

interface RowLayouts {
  getItemLayout: (data: unknown, index: number) => { index: number; offset: number; length: number };
  setRowHeight: (id: string, height: number) => void;
}

/** Lets the list scroll to a row that it has not rendered, although rows with long text are taller. */
export function useRowLayouts(ids: string[]): RowLayouts {
  const [heights, setHeights] = useState<ReadonlyMap<string, number>>(new Map());

  const setRowHeight = useCallback((id: string, height: number) => {
    setHeights((current) =>
      Math.abs((current.get(id) ?? MIN_ROW_HEIGHT) - height) < 1 ? current : new Map(current).set(id, height),
    );
  }, []);

  const offsets = useMemo(() => {
    const rowOffsets = [0];
    ids.forEach((id, index) =>
      rowOffsets.push((rowOffsets[index] ?? 0) + (heights.get(id) ?? MIN_ROW_HEIGHT)),
    );
    return rowOffsets;
  }, [ids, heights]);

  const getItemLayout = useCallback(
    (_data: unknown, index: number) => {
      const offset = offsets[index] ?? 0;
      return { index, offset, length: (offsets[index + 1] ?? offset) - offset };
    },
    [offsets],
  );

  return { getItemLayout, setRowHeight };
}
