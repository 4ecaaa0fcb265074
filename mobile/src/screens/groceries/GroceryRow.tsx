import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TickRow } from '../../components/TickRow';
import { Touchable } from '../../components/Touchable';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';
import { toggleGrocery } from '../../store/actions/groceryActions';
import { colours, radii, sizes, spacing } from '../../theme';
import { DragHandle } from './DragHandle';
import { openEditSheet, retainRow, useRowState } from './rowState';
import { MIN_ROW_HEIGHT } from './useRowLayouts';

const ROW_GAP = spacing.xs;

interface GroceryRowProps {
  id: string;
  isDragged?: boolean;
  /** Without it, the row has no drag handle. */
  onDragStart?: () => void;
  onMeasure?: (id: string, height: number) => void;
}

export const GroceryRow = memo(function GroceryRow({
  id,
  isDragged = false,
  onDragStart,
  onMeasure,
}: GroceryRowProps): ReactElement {
  const replica = useReplica();
  const isHighlighted = useRowState((state) => state.highlightedId === id);
  const storedItem = useHouseholdData((data) => data.groceries.get(id));
  // A row outlives its record when another device deletes it during a drag.
  const [initialItem] = useState(storedItem);
  const item = storedItem ?? initialItem;
  if (!item) return <View style={styles.row} />;
  const { text, checked } = item;

  function handleToggle(): void {
    if (!checked) retainRow(id);
    toggleGrocery(replica, id);
  }

  return (
    <View
      onLayout={onMeasure && ((event) => onMeasure(id, event.nativeEvent.layout.height + ROW_GAP))}
      style={[styles.row, (isHighlighted || isDragged) && styles.highlightedRow]}
    >
      <TickRow
        label={text}
        isChecked={checked}
        accent={colours.food}
        onToggle={handleToggle}
        style={styles.tick}
      >
        <AppText variant="row" isSecondary={checked} style={[styles.text, checked && styles.checkedText]}>
          {text}
        </AppText>
      </TickRow>
      <Touchable aria-label={`Edit ${text}`} onPress={() => openEditSheet(id)} style={styles.editButton}>
        <Icon name="ellipsis-horizontal" size={18} colour={colours.secondaryText} />
      </Touchable>
      {onDragStart && <DragHandle label={`Drag ${text}`} onDragStart={onDragStart} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: MIN_ROW_HEIGHT - ROW_GAP,
    marginBottom: ROW_GAP,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  highlightedRow: { borderColor: colours.food, backgroundColor: colours.border },
  tick: { flex: 1, paddingLeft: spacing.row },
  text: { flex: 1, paddingVertical: spacing.sm },
  checkedText: { textDecorationLine: 'line-through' },
  editButton: {
    width: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
  },
});
