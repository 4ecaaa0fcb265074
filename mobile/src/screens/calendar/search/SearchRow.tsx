import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { Chore, Contact, IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ActionRow } from '../../../components/form/ActionRow';
import { OccurrenceRow } from '../../../components/OccurrenceRow';
import { useActiveMembers } from '../../../hooks/useHousehold';
import { formatNearDate } from '../../../lib/dateFormats';
import { joinMemberNames } from '../../../lib/members';
import { colours, spacing } from '../../../theme';

export type SearchItem = Contact | Chore | Occurrence;

function ContactMatch({ contact }: { contact: Contact }): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionRow
      label={contact.name}
      detail={contact.phone ?? contact.address ?? undefined}
      icon={contact.kind === 'person' ? 'person' : 'location'}
      iconColour={colours.primary}
      onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
    />
  );
}

function ChoreMatch({ chore, today }: { chore: Chore; today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const members = useActiveMembers().filter(
    ({ id }) => id === chore.assigneeId || chore.rotationIds.includes(id),
  );
  const schedule = { none: formatNearDate(chore.dueDate, today), daily: 'Daily', weekly: 'Weekly' }[
    chore.repeat
  ];
  return (
    <ActionRow
      label={chore.title}
      detail={`${schedule} · ${joinMemberNames(members) || 'Unassigned'}`}
      icon="checkmark-circle"
      iconColour={colours.chores}
      onPress={() => navigation.navigate('ChoreEditor', { choreId: chore.id })}
    />
  );
}

export const SearchRow = memo(function SearchRow({
  item,
  today,
}: {
  item: SearchItem;
  today: IsoDate;
}): ReactElement {
  if ('event' in item) {
    const date = formatDay(item.firstDay);
    return (
      <Card style={[styles.card, styles.eventCard]}>
        <OccurrenceRow occurrence={item} date={date} dateText={formatNearDate(date, today)} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {'kind' in item ? <ContactMatch contact={item} /> : <ChoreMatch chore={item} today={today} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: 0 },
  eventCard: { paddingLeft: spacing.row, paddingRight: spacing.md },
});
