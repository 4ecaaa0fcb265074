import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardScrollView } from '../../../components/keyboard';
import { useToday } from '../../../hooks/useClock';
import { useDayPlans } from '../../../hooks/useDayPlans';
import { spacing } from '../../../theme';
import { BoardHeader } from './BoardHeader';
import { ChoresPanel } from './ChoresPanel';
import { EventsPanel } from './EventsPanel';
import { GroceriesPanel } from './GroceriesPanel';
import { CELL_PADDING } from './Panel';
import { useBoardLayout } from './useBoardLayout';

// On a shorter screen, or above an open keyboard, the board scrolls instead of shrinking further.
const MIN_BOARD_HEIGHT = 540;

export function Board({ isIdle }: { isIdle: boolean }): ReactElement {
  const today = useToday();
  const { occurrences = [], observances = [] } = useDayPlans(today, today)[0] ?? {};
  const { isStacked } = useBoardLayout();
  const [viewportHeight, setViewportHeight] = useState(0);

  const events = (
    <View key="events" style={[styles.cell, isStacked ? styles.stackedCell : styles.eventsCell]}>
      <EventsPanel occurrences={occurrences} today={today} isIdle={isIdle} />
    </View>
  );
  const groceries = (
    <View key="groceries" style={[styles.cell, !isStacked && styles.groceriesCell]}>
      <GroceriesPanel />
    </View>
  );
  const chores = (
    <View key="chores" style={!isStacked && styles.choresCell}>
      <ChoresPanel key={today} today={today} />
    </View>
  );

  // The cells are keyed siblings, so that turning a tablet keeps the text in the grocery field.
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.board, !isStacked && { height: Math.max(viewportHeight, MIN_BOARD_HEIGHT) }]}>
        <BoardHeader today={today} observances={observances} />
        <View style={!isStacked && styles.grid}>
          {isStacked ? [events, chores, groceries] : [events, groceries, chores]}
        </View>
      </View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  board: { padding: spacing.md - CELL_PADDING },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  stackedCell: { maxHeight: 420 },
  eventsCell: { width: '60%', height: '52%' },
  groceriesCell: { flexGrow: 1, flexBasis: '30%', height: '52%' },
  choresCell: { width: '100%', height: '48%' },
});
