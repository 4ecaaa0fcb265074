import { useWindowDimensions } from 'react-native';
import { sizes } from '../../../theme';

const MIN_CHORE_COLUMN_WIDTH = 250;
const MIN_WIDTH_FOR_HEADER_ROW = 960;
const MIN_HEIGHT_FOR_PANEL_TITLES = 720;
const MIN_HEIGHT_FOR_TWO_CHORE_ROWS = 1000;

interface BoardLayout {
  /** One scrolling column, as on a phone. Otherwise the panels share the screen and each scrolls by itself. */
  isStacked: boolean;
  hasHeaderRow: boolean;
  hasPanelTitles: boolean;
  maxChoreColumnCount: number;
  maxChoreRowCount: number;
  /** The chores' share of the height under the header. */
  choresHeightPercent: number;
}

export function useBoardLayout(): BoardLayout {
  const window = useWindowDimensions();
  const width = window.width / window.fontScale;
  const height = window.height / window.fontScale;
  const isStacked = width < sizes.wideBreakpoint;
  const fixedChoreRowCount = height >= MIN_HEIGHT_FOR_TWO_CHORE_ROWS ? 2 : 1;
  return {
    isStacked,
    hasHeaderRow: width >= MIN_WIDTH_FOR_HEADER_ROW,
    hasPanelTitles: isStacked || height >= MIN_HEIGHT_FOR_PANEL_TITLES,
    maxChoreColumnCount: Math.max(Math.floor(width / MIN_CHORE_COLUMN_WIDTH), 1),
    maxChoreRowCount: isStacked ? Infinity : fixedChoreRowCount,
    choresHeightPercent: fixedChoreRowCount === 1 ? 48 : 58,
  };
}
