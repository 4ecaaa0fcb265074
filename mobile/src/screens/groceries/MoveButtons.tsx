import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';
import { listUncheckedIds, moveGrocery } from '../../store/actions/groceryActions';
import { colours, radii, spacing } from '../../theme';
import { highlightRow } from './rowState';

interface MoveOption {
  caption: string;
  label: string;
  icon: IconName;
  toIndex: number;
}

/** The alternative to dragging. Renders nothing for a checked or deleted item. */
export function MoveButtons({ id }: { id: string }): ReactElement | null {
  const replica = useReplica();
  const ids = useHouseholdData(useShallow(() => listUncheckedIds(replica)));
  const index = ids.indexOf(id);
  if (index < 0 || ids.length === 1) return null;
  const lastIndex = ids.length - 1;
  const options: MoveOption[] = [
    { caption: 'Top', label: 'Move to top', icon: 'arrow-up', toIndex: 0 },
    { caption: 'Up', label: 'Move up', icon: 'chevron-up', toIndex: Math.max(index - 1, 0) },
    { caption: 'Down', label: 'Move down', icon: 'chevron-down', toIndex: Math.min(index + 1, lastIndex) },
    { caption: 'Bottom', label: 'Move to bottom', icon: 'arrow-down', toIndex: lastIndex },
  ];

  function moveItem(toIndex: number): void {
    moveGrocery(replica, id, toIndex);
    highlightRow(id);
  }

  return (
    <View style={styles.section}>
      <AppText variant="groupLabel" isSecondary aria-live="polite">
        Position {index + 1} of {ids.length}
      </AppText>
      <View style={styles.buttons}>
        {options.map(({ caption, label, icon, toIndex }) => (
          <Touchable
            key={label}
            aria-label={label}
            disabled={toIndex === index}
            onPress={() => moveItem(toIndex)}
            style={styles.button}
          >
            <Icon name={icon} size={20} colour={toIndex === index ? colours.secondaryText : colours.food} />
            <AppText variant="detail">{caption}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 64,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colours.border,
  },
});
