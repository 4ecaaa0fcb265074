import { getFirstOfMonth } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { formatDate } from '../../lib/dateFormats';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';

interface MonthChooserProps {
  /** Any date in the month. */
  month: IsoDate;
  onShift: (monthCount: number) => void;
  onClose: () => void;
}

/** Reaches a distant month, such as a year of birth, in a few taps. */
export function MonthChooser({ month, onShift, onClose }: MonthChooserProps): ReactElement {
  const monthOffsets = Array.from({ length: 12 }, (_, index) => index + 1 - Number(month.slice(5, 7)));

  function chooseMonth(monthOffset: number): void {
    if (monthOffset !== 0) onShift(monthOffset);
    onClose();
  }

  return (
    <View style={styles.chooser}>
      <View style={styles.years}>
        <Pill label="−10" accessibilityLabel="10 years earlier" onPress={() => onShift(-120)} />
        <IconButton icon="chevron-back" label="Previous year" onPress={() => onShift(-12)} />
        <AppText variant="month">{month.slice(0, 4)}</AppText>
        <IconButton icon="chevron-forward" label="Next year" onPress={() => onShift(12)} />
        <Pill label="+10" accessibilityLabel="10 years later" onPress={() => onShift(120)} />
      </View>
      <View role="radiogroup" aria-label="Month" {...getArrowKeyProps(3)} style={styles.months}>
        {monthOffsets.map((monthOffset) => {
          const name = formatDate(getFirstOfMonth(month, monthOffset), 'month');
          return (
            <View key={name} style={styles.month}>
              <Pill
                role="radio"
                label={name.slice(0, 3)}
                accessibilityLabel={name}
                isSelected={monthOffset === 0}
                onPress={() => chooseMonth(monthOffset)}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.sm, padding: spacing.sm },
  years: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.3%', padding: spacing.xs },
});
