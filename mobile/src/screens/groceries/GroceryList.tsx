import { sortGroceries } from '@fridgeside/shared/groceries/ordering';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { shallow } from 'zustand/vanilla/shallow';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { usePageContentStyle } from '../../components/Page';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';
import { moveGrocery } from '../../store/actions/groceryActions';
import { colours } from '../../theme';
import { CheckedSection } from './CheckedSection';
import { GroceryRow } from './GroceryRow';
import { clearHighlight, useRowState } from './rowState';
import { useRowLayouts } from './useRowLayouts';

// The library reports a drop only when this spring has come to rest.
const DROP_SPRING = {
  stiffness: 900,
  damping: 40,
  mass: 0.4,
  overshootClamping: true,
  // On a phone, a row that springs back keeps its last non-zero offset, so that must be under a pixel.
  energyThreshold: Platform.OS === 'web' ? 1e-3 : 1e-6,
};
// On a phone, scrolling and the back swipe must be able to activate before the list's pan gesture.
const PAN_ACTIVATION_DISTANCE = Platform.OS === 'web' ? 4 : 16;
const IDLE_WINDOW_SIZE = 3;
// A batch fills a phone's viewport, so that one render shows the row that the list has jumped to.
const ROWS_PER_BATCH = 14;
// The fewest rows that the list shows, as on a small phone with the keyboard open.
const MIN_VISIBLE_ROWS = 4;
// Without strictMode, which FlatList's typings omit, a phone renders every cell again after each add.
const MEMOIZED_CELL_PROPS = { strictMode: true };

function getKey(id: string): string {
  return id;
}

function EmptyList(): ReactElement {
  return (
    <EmptyNotice
      icon="cart-outline"
      accent={colours.food}
      title="Nothing to buy"
      detail="Type what you need above, or paste a whole list."
    />
  );
}

function ReorderableList({ ids }: { ids: string[] }): ReactElement {
  const replica = useReplica();
  const contentStyle = usePageContentStyle();
  const listRef = useRef<FlatList<string>>(null);
  // The library cancels a drag when its data changes, so the order is frozen until the drop.
  const [idsAtDragStart, setIdsAtDragStart] = useState<string[] | null>(null);
  const dragStartIndex = useRef(0);
  const [windowSize, setWindowSize] = useState(IDLE_WINDOW_SIZE);
  const displayedIds = idsAtDragStart ?? ids;
  const { getItemLayout, setRowHeight } = useRowLayouts(displayedIds);
  const highlightedIndex = useRowState(({ highlightedId }) =>
    highlightedId === null ? -1 : displayedIds.indexOf(highlightedId),
  );

  // Depends on getItemLayout, because measuring the rows around the target can move it.
  useEffect(() => {
    if (highlightedIndex >= 0)
      listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.5, animated: false });
  }, [highlightedIndex, getItemLayout]);

  const renderItem = useCallback(
    ({ item: id, drag, isActive }: RenderItemParams<string>) => (
      <GroceryRow id={id} isDragged={isActive} onDragStart={drag} onMeasure={setRowHeight} />
    ),
    [setRowHeight],
  );

  function handleDragBegin(index: number): void {
    clearHighlight();
    dragStartIndex.current = index;
    setIdsAtDragStart(displayedIds);
  }

  // The dragged row is drawn from its original cell, which must stay in the render window as the list scrolls.
  function widenWindow(hoveredIndex: number): void {
    const viewportCount = Math.floor(Math.abs(hoveredIndex - dragStartIndex.current) / MIN_VISIBLE_ROWS);
    setWindowSize(IDLE_WINDOW_SIZE + 2 * viewportCount);
  }

  function handleDragEnd({ from, to }: DragEndParams<string>): void {
    const movedId = displayedIds[from];
    if (movedId !== undefined && to >= 0) moveGrocery(replica, movedId, to, displayedIds);
    setIdsAtDragStart(null);
    setWindowSize(IDLE_WINDOW_SIZE);
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={displayedIds}
      keyExtractor={getKey}
      renderItem={renderItem}
      {...MEMOIZED_CELL_PROPS}
      getItemLayout={getItemLayout}
      ListEmptyComponent={EmptyList}
      ListFooterComponent={CheckedSection}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={windowSize}
      animationConfig={DROP_SPRING}
      activationDistance={PAN_ACTIVATION_DISTANCE}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={widenWindow}
      onDragEnd={handleDragEnd}
      onScrollBeginDrag={clearHighlight}
      keyboardShouldPersistTaps="handled"
      // react-native-web would also dismiss the keyboard when the list scrolls to a new item.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const MemoizedList = memo(ReorderableList, (previous, next) => shallow(previous.ids, next.ids));

/** The list holds ids and each row reads its own record, so a tick or a rename renders one row. */
export function GroceryList(): ReactElement {
  const retainedIds = useRowState((state) => state.retainedIds);
  const groceries = useHouseholdData((data) => data.groceries);
  const ids = sortGroceries(groceries.values())
    .filter((item) => !item.checked || retainedIds.includes(item.id))
    .map((item) => item.id);
  return <MemoizedList ids={ids} />;
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingTop: 0 } });
