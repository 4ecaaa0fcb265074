import { getZonedDateTime } from '@fridgeside/shared/dates/zones';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useCurrentMinuteMs } from '../../../hooks/useClock';
import { useHousehold } from '../../../hooks/useHousehold';
import { colours } from '../../../theme';

const NIGHT_START = '22:00';
const NIGHT_END = '06:00';

/** Covers the dashboard during the household's night, so that the touch that wakes it ticks nothing. */
export function NightOverlay({ onWake }: { onWake: () => void }): ReactElement | null {
  const { time } = getZonedDateTime(useCurrentMinuteMs(), useHousehold().timeZone);
  if (time >= NIGHT_END && time < NIGHT_START) return null;
  return (
    <Pressable
      role="button"
      aria-label="Brighten the screen"
      onPress={onWake}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    />
  );
}

const styles = StyleSheet.create({ overlay: { backgroundColor: colours.nightScrim } });
