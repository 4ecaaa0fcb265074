import type { IsoDate } from '@fridgeside/shared/records';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours } from '../../../theme';
import { ChoreColumn } from './ChoreColumn';
import { planChoreGrid } from './choreGrid';
import { CELL_PADDING, Panel, PanelEmptyNotice } from './Panel';
import { useBoardLayout } from './useBoardLayout';
import { useSortedChores } from './useSortedChores';

export const ChoresPanel = memo(function ChoresPanel({ today }: { today: IsoDate }): ReactElement {
  const allGroups = useSortedChores(today);
  const { isStacked, maxChoreColumnCount, maxChoreRowCount } = useBoardLayout();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });

  if (allGroups.every(({ occurrences }) => occurrences.length === 0)) {
    return (
      <View style={styles.cell}>
        <Panel title="Chores" icon="checkmark-circle" accent={colours.chores}>
          <PanelEmptyNotice icon="happy-outline" accent={colours.chores} title="No chores today" />
        </Panel>
      </View>
    );
  }

  const { groups, columnCount, rowCount, widthRatio } = planChoreGrid(
    allGroups,
    maxChoreColumnCount,
    maxChoreRowCount,
  );
  // The basis is rounded down, so that rounding never wraps a row's last column.
  const cellSize: ViewStyle = {
    flexBasis: `${Math.floor(100 / columnCount)}%`,
    maxWidth: `${100 / columnCount}%`,
    height: isStacked ? 'auto' : viewport.height / rowCount,
  };
  const columns = groups.map((group) => (
    <View key={group.member?.id ?? 'unassigned'} style={[styles.cell, cellSize]}>
      <ChoreColumn key={today} {...group} today={today} />
    </View>
  ));

  if (isStacked) return <View style={styles.grid}>{columns}</View>;
  return (
    <ScrollView
      horizontal
      scrollEnabled={widthRatio > 1}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      <View style={[styles.grid, { width: viewport.width * widthRatio }]}>
        {viewport.width > 0 && columns}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
