import { compareStrings } from '@fridgeside/shared/text';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { showToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';
import { formatCount } from '../../lib/plurals';
import { clearCheckedGroceries } from '../../store/actions/groceryActions';
import { colours, radii, sizes, spacing } from '../../theme';
import { GroceryRow } from './GroceryRow';
import { useRowState } from './rowState';

// A list's footer is not virtualized, so checked rows are shown a page at a time.
const PAGE_SIZE = 30;

/** The checked items, latest first, collapsed until asked for. */
export const CheckedSection = memo(function CheckedSection(): ReactElement | null {
  const replica = useReplica();
  const [visibleCount, setVisibleCount] = useState(0);
  const retainedIds = useRowState((state) => state.retainedIds);
  const ids = useHouseholdData(
    useShallow((data) =>
      [...data.groceries.values()]
        .filter((item) => item.checked && !retainedIds.includes(item.id))
        .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt))
        .map((item) => item.id),
    ),
  );
  if (ids.length === 0) return null;
  const isExpanded = visibleCount > 0;

  function handleClear(): void {
    const { clearedCount, undo } = clearCheckedGroceries(replica);
    showToast(`Cleared ${formatCount(clearedCount, 'item')}`, undo);
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
          style={styles.toggle}
        >
          <AppText variant="groupLabel" isSecondary>
            Checked ({ids.length})
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} colour={colours.secondaryText} />
        </Touchable>
        <Button label="Clear checked" variant="text" accent={colours.food} onPress={handleClear} />
      </View>
      {ids.slice(0, visibleCount).map((id) => (
        <GroceryRow key={id} id={id} />
      ))}
      {isExpanded && ids.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          accent={colours.food}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.sm },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingLeft: spacing.md,
    borderRadius: radii.segment,
  },
});
