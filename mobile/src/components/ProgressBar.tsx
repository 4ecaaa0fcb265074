import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint, radii } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  colour: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: give the progress in words beside it. */
export function ProgressBar({ fraction, colour, style }: ProgressBarProps): ReactElement {
  return (
    <View style={[styles.track, { backgroundColor: getTint(colour) }, style]}>
      <View style={[styles.fill, { backgroundColor: colour, width: `${100 * fraction}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.round },
  fill: { height: '100%', borderRadius: radii.round },
});
