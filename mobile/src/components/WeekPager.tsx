import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface WeekPagerProps {
  /** Weeks from the current one. */
  weekOffset: number;
  dateRange: string;
  onChange: (weekOffset: number) => void;
}

function describeWeek(weekOffset: number): string {
  if (weekOffset === 0) return 'This week';
  if (weekOffset === 1) return 'Next week';
  if (weekOffset === -1) return 'Last week';
  return weekOffset > 0 ? `In ${weekOffset} weeks` : `${-weekOffset} weeks ago`;
}

export function WeekPager({ weekOffset, dateRange, onChange }: WeekPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="month" headingLevel={2}>
          {describeWeek(weekOffset)}
        </AppText>
        <AppText isSecondary>{dateRange}</AppText>
      </View>
      <IconButton icon="chevron-back" label="Previous week" onPress={() => onChange(weekOffset - 1)} />
      <IconButton icon="chevron-forward" label="Next week" onPress={() => onChange(weekOffset + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  texts: { flex: 1 },
});
