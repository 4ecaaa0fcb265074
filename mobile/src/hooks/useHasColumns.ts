import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True when two columns fit. Large text needs more width, so it counts against the window's. */
export function useHasColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= sizes.wideBreakpoint;
}
