import type { IsoDate } from '@fridgeside/shared/records';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Sheet } from '../Sheet';
import { MonthPanel } from './MonthPanel';

interface DateSheetProps {
  title: string;
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

/** Picks one date and closes. */
export function DateSheet({ title, value, onSelect, onClose }: DateSheetProps): ReactElement {
  const [month, setMonth] = useState(value);

  function handleSelect(date: IsoDate): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <MonthPanel
          hasFixedHeight
          month={month}
          selectedDate={value}
          onSelect={handleSelect}
          onMonthChange={setMonth}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.md },
  content: { paddingHorizontal: spacing.md },
});
