import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { listWeekdays, WEEKDAY_NAMES } from '../../lib/dateFormats';
import { toggleItem } from '../../lib/lists';
import { spacing } from '../../theme';
import { Pill } from '../Pill';
import { ChoicesRow } from './ChoicesRow';

interface WeekdaysRowProps {
  /** 0 (Sunday) to 6. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  accent?: string;
  error?: string;
}

export function WeekdaysRow({ weekdays, onChange, accent, error }: WeekdaysRowProps): ReactElement {
  const { firstWeekday } = useDisplaySettings();
  const pills = listWeekdays(firstWeekday).map((weekday) => (
    <Pill
      key={weekday}
      isCompact
      role="checkbox"
      label={WEEKDAY_NAMES[weekday]?.slice(0, 3) ?? ''}
      accessibilityLabel={WEEKDAY_NAMES[weekday]}
      accent={accent}
      isSelected={weekdays.includes(weekday)}
      onPress={() => onChange(toggleItem(weekdays, weekday).sort())}
    />
  ));
  // The halves wrap as units, so that a narrow screen never leaves one day alone on a line.
  return (
    <ChoicesRow label="On these days" error={error}>
      <View style={styles.weekdays}>
        <View style={styles.half}>{pills.slice(0, 4)}</View>
        <View style={styles.half}>{pills.slice(4)}</View>
      </View>
    </ChoicesRow>
  );
}

const styles = StyleSheet.create({
  weekdays: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginLeft: -2, marginRight: -spacing.md },
  half: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
