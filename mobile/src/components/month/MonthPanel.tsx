import { getFirstOfMonth, isSupportedDate } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { useCallback, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { spacing } from '../../theme';
import { MonthBar } from './MonthBar';
import { MonthChooser } from './MonthChooser';
import { MonthTable } from './MonthTable';

interface MonthPanelProps extends Omit<ComponentProps<typeof MonthTable>, 'onShift'> {
  /** Receives the first day of the new month. */
  onMonthChange: (month: IsoDate) => void;
}

/** A month with the controls that turn it. Calendar and the date picker share it, so their weeks agree. */
export function MonthPanel({ onMonthChange, ...tableProps }: MonthPanelProps): ReactElement {
  const { month, onSelect } = tableProps;
  const today = useToday();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const shiftVisibleMonth = useCallback(
    (monthCount: number) => {
      const nextMonth = getFirstOfMonth(month, monthCount);
      if (isSupportedDate(nextMonth)) onMonthChange(nextMonth);
    },
    [month, onMonthChange],
  );

  function selectToday(): void {
    setIsChooserOpen(false);
    onSelect(today);
  }

  return (
    <View style={styles.panel}>
      <MonthBar
        month={month}
        isChooserOpen={isChooserOpen}
        onToggleChooser={() => setIsChooserOpen(!isChooserOpen)}
        onToday={selectToday}
        onShift={shiftVisibleMonth}
      />
      {isChooserOpen ? (
        <MonthChooser month={month} onShift={shiftVisibleMonth} onClose={() => setIsChooserOpen(false)} />
      ) : (
        <MonthTable {...tableProps} onShift={shiftVisibleMonth} />
      )}
    </View>
  );
}

// The panel reaches into its parent's padding, so that seven 44-point targets fit a 320-point screen.
const styles = StyleSheet.create({ panel: { marginHorizontal: -spacing.row } });
