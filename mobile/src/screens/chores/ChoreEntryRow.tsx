import type { ChoreEntry } from '@fridgeside/shared/chores/entries';
import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoreLabel, getChoreLabelText } from '../../components/chores/ChoreLabel';
import { Icon } from '../../components/Icon';
import { TickRow } from '../../components/TickRow';
import { Touchable } from '../../components/Touchable';
import { useReplica } from '../../hooks/useHousehold';
import { describeEntry } from '../../lib/choreText';
import { deleteWithUndo } from '../../lib/deleteWithUndo';
import { toggleChore } from '../../store/actions/recordActions';
import { colours, radii, spacing } from '../../theme';
import { sectionStyles } from './sectionStyles';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ChoreEntryRowProps extends ChoreEntry {
  today: IsoDate;
  accent: string;
}

// Takes the entry's fields as props, because the entry object is new after every tick.
export const ChoreEntryRow = memo(function ChoreEntryRow({
  today,
  accent,
  ...entry
}: ChoreEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const replica = useReplica();
  const { id, title, repeat } = entry.chore;
  const detail = describeEntry(entry, today);
  const canTick = entry.status === 'due' || repeat === 'none';
  const handleDelete = useCallback(() => deleteWithUndo(replica, 'chores', id, title), [replica, id, title]);

  return (
    <View style={sectionStyles.row}>
      <SwipeToDelete onDelete={handleDelete}>
        {(isSwiping) => (
          <View style={styles.row}>
            {canTick ? (
              <TickRow
                label={getChoreLabelText({ occurrence: entry, today })}
                accent={accent}
                isChecked={entry.completion !== null}
                onToggle={() => {
                  if (!isSwiping) toggleChore(replica, entry);
                }}
                style={styles.leading}
              />
            ) : (
              <View style={styles.leading}>
                <Icon
                  name={entry.status === 'paused' ? 'pause' : 'repeat'}
                  size={24}
                  colour={colours.secondaryText}
                />
              </View>
            )}
            <Touchable
              aria-label={`Edit ${getChoreLabelText({ occurrence: entry, today, detail })}`}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={handleDelete}
              disabled={isSwiping}
              onPress={() => navigation.navigate('ChoreEditor', { choreId: id })}
              style={styles.editButton}
            >
              <ChoreLabel occurrence={entry} today={today} detail={detail} />
              <Icon name="chevron-forward" size={18} colour={colours.secondaryText} />
            </Touchable>
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 56 },
  leading: { flexDirection: 'row', alignItems: 'center', width: 54, paddingLeft: spacing.md },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.row,
    borderRadius: radii.segment,
  },
});
