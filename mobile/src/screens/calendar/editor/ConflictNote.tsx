import { getOccurrence, type Occurrence } from '@fridgeside/shared/calendar/occurrences';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { EventTiming } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useDayPlans } from '../../../hooks/useDayPlans';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { useHousehold, useMembers } from '../../../hooks/useHousehold';
import { formatDate } from '../../../lib/dateFormats';
import { formatOccurrenceTime } from '../../../lib/occurrenceText';
import { colours, spacing } from '../../../theme';

const MAX_CHECKED_DAYS = 31;

interface ConflictNoteProps {
  /** Only its first occurrence is checked. */
  timing: EventTiming;
  memberIds: string[];
  /** The event being edited, which cannot clash with itself. */
  eventId: string | undefined;
}

function areOverlapping(left: Occurrence<EventTiming>, right: Occurrence<EventTiming>): boolean {
  return left.startMs === right.startMs || (left.startMs < right.endMs && right.startMs < left.endMs);
}

/** Names the chosen members' other events at that time. The device holds only events that its user may see. */
export function ConflictNote({ timing, memberIds, eventId }: ConflictNoteProps): ReactElement {
  const { timeZone } = useHousehold();
  const { uses24HourClock } = useDisplaySettings();
  const members = useMembers(memberIds);
  const editedOccurrence = getOccurrence(timing, timeZone);
  const lastDay = Math.min(
    Math.max(editedOccurrence.firstDay, editedOccurrence.lastDay),
    editedOccurrence.firstDay + MAX_CHECKED_DAYS,
  );
  const conflicts = useDayPlans(formatDay(editedOccurrence.firstDay), formatDay(lastDay)).flatMap(
    ({ date, occurrences }) =>
      occurrences
        .filter(
          (occurrence) => occurrence.event.id !== eventId && areOverlapping(occurrence, editedOccurrence),
        )
        .map((occurrence) => ({ date, occurrence })),
  );

  return (
    <View aria-live="polite">
      {members.map(({ id, name }) => {
        const conflict = conflicts.find(({ occurrence }) => occurrence.event.memberIds.includes(id));
        if (!conflict) return null;
        const details = [
          conflict.occurrence.event.title,
          lastDay > editedOccurrence.firstDay && formatDate(conflict.date, 'short'),
          formatOccurrenceTime(conflict.occurrence, conflict.date, { timeZone, uses24HourClock }),
        ];
        return (
          <View key={id} style={styles.note}>
            <Icon name="alert-circle" size={16} colour={colours.warning} />
            <AppText variant="detail" colour={colours.warning} style={styles.text}>
              {name} is already busy: {details.filter(Boolean).join(', ')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.row },
  text: { flex: 1 },
});
