import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardScrollView } from '../../../components/keyboard';
import { useToday } from '../../../hooks/useClock';
import { useDayPlans } from '../../../hooks/useDayPlans';
import { spacing } from '../../../theme';
import { ExitCorner } from '../exit/ExitCorner';
import { BoardHeader } from './BoardHeader';
import { ChoresPanel } from './ChoresPanel';
import { EventsPanel } from './EventsPanel';
import { GroceriesPanel } from './GroceriesPanel';
import { CELL_PADDING } from './Panel';
import { useBoardLayout } from './useBoardLayout';

// On a shorter screen, or above an open keyboard, the board scrolls instead of shrinking further.
const MIN_BOARD_HEIGHT = 540;

export function Board({ onOpenPinPad }: { onOpenPinPad: () => void }): ReactElement {
  const today = useToday();
  const { occurrences = [], observances = [] } = useDayPlans(today, today)[0] ?? {};
  const { isStacked, choresHeightPercent } = useBoardLayout();
  const upperHeight = `${100 - choresHeightPercent}%` as const;
  const [viewportHeight, setViewportHeight] = useState(0);

  const events = (
    <View
      key="events"
      style={[styles.cell, isStacked ? styles.stackedCell : { width: '60%', height: upperHeight }]}
    >
      <EventsPanel occurrences={occurrences} today={today} />
    </View>
  );
  const groceries = (
    <View
      key="groceries"
      style={[styles.cell, !isStacked && [styles.groceriesCell, { height: upperHeight }]]}
    >
      <GroceriesPanel />
    </View>
  );
  const chores = (
    <View key="chores" style={!isStacked && { width: '100%', height: `${choresHeightPercent}%` }}>
      <ChoresPanel today={today} />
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
        <ExitCorner onOpen={onOpenPinPad} />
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
  groceriesCell: { flexGrow: 1, flexBasis: '30%' },
});
