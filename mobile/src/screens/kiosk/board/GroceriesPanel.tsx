import { sortGroceries } from '@fridgeside/shared/groceries/ordering';
import type { GroceryItem } from '@fridgeside/shared/records';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GroceryQuickAdd } from '../../../components/groceries/GroceryQuickAdd';
import { Touchable } from '../../../components/Touchable';
import { useExpiringState } from '../../../hooks/useExpiringState';
import { useHouseholdData, useReplica } from '../../../hooks/useHousehold';
import { toggleGrocery } from '../../../store/actions/groceryActions';
import { colours, sizes, spacing } from '../../../theme';
import { KioskTickRow } from './KioskTickRow';
import { Panel, PanelEmptyNotice } from './Panel';
import { PanelScrollView } from './PanelScrollView';

// An item ticked here stays in its place for this long after the latest tick, so that a second tap undoes it.
const UNDO_DURATION_MS = 60_000;
// The panel is inside the board's scroll view, where a list cannot be virtualized.
const PAGE_SIZE = 30;
// About two lines of a half-width row.
const MAX_HALF_WIDTH_LENGTH = 24;

interface ItemRowProps {
  item: GroceryItem;
  onToggle: (id: string) => void;
}

const KioskGroceryRow = memo(function KioskGroceryRow({ item, onToggle }: ItemRowProps): ReactElement {
  return (
    <View style={[styles.item, item.text.length > MAX_HALF_WIDTH_LENGTH && styles.wideItem]}>
      <KioskTickRow
        title={item.text}
        isChecked={item.checked}
        accent={colours.food}
        onToggle={() => onToggle(item.id)}
      />
    </View>
  );
});

export const GroceriesPanel = memo(function GroceriesPanel(): ReactElement {
  const replica = useReplica();
  const groceries = useHouseholdData((data) => data.groceries);
  const [undoableIds, setUndoableIds] = useExpiringState<ReadonlySet<string>>(new Set(), UNDO_DURATION_MS);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const items = useMemo(
    () => sortGroceries([...groceries.values()].filter(({ id, checked }) => !checked || undoableIds.has(id))),
    [groceries, undoableIds],
  );
  const openCount = items.filter(({ checked }) => !checked).length;

  const handleToggle = useCallback(
    (id: string) => {
      setUndoableIds((ids) => new Set(ids).add(id));
      toggleGrocery(replica, id);
    },
    [replica, setUndoableIds],
  );

  return (
    <Panel
      title="Groceries"
      icon="cart"
      accent={colours.food}
      summary={openCount > 0 ? `${openCount} to buy` : undefined}
    >
      <View style={styles.quickAdd}>
        <GroceryQuickAdd isLarge />
      </View>
      {items.length === 0 ? (
        <PanelEmptyNotice icon="basket-outline" accent={colours.food} title="Nothing to buy" />
      ) : (
        <PanelScrollView contentContainerStyle={styles.items}>
          {items.slice(0, rowLimit).map((item) => (
            <KioskGroceryRow key={item.id} item={item} onToggle={handleToggle} />
          ))}
          {items.length > rowLimit && (
            <Touchable onPress={() => setRowLimit(rowLimit + PAGE_SIZE)} style={styles.moreButton}>
              <AppText variant="kioskLabel" colour={colours.food}>
                Show more
              </AppText>
            </Touchable>
          )}
        </PanelScrollView>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  quickAdd: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  items: { flexDirection: 'row', flexWrap: 'wrap' },
  // Two columns where the panel is wide enough, else one.
  item: { flexGrow: 1, flexBasis: '50%', minWidth: 230 },
  wideItem: { flexBasis: '100%' },
  moreButton: { width: '100%', minHeight: sizes.kioskTarget, alignItems: 'center', justifyContent: 'center' },
});
