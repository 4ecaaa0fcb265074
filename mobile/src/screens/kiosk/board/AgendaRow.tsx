import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import type { IsoDate } from '@fridgeside/shared/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MemberDiscList } from '../../../components/members/MemberDiscList';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { useHousehold, useHouseholdData, useMembers } from '../../../hooks/useHousehold';
import { joinMemberNames } from '../../../lib/members';
import { formatEventLocation, formatOccurrenceTime } from '../../../lib/occurrenceText';
import { colours, getTint, radii, sizes, spacing } from '../../../theme';
import { formatNextBadge } from './durationText';
import type { AgendaPhase } from './familyAgenda';

const SEPARATOR = ' · ';
// A longer title takes smaller text and the row's full width, so that its time stays in view.
const MAX_LARGE_TITLE_LENGTH = 32;

interface AgendaRowProps {
  occurrence: Occurrence;
  phase: AgendaPhase;
  today: IsoDate;
  nowMs: number;
}

function joinDetails(...details: string[]): string {
  return details.filter(Boolean).join(SEPARATOR);
}

export const AgendaRow = memo(function AgendaRow({
  occurrence,
  phase,
  today,
  nowMs,
}: AgendaRowProps): ReactElement {
  const { event, startMs } = occurrence;
  const { timeZone } = useHousehold();
  const { uses24HourClock } = useDisplaySettings();
  const members = useMembers(event.memberIds);
  const place = useHouseholdData((data) => data.contacts.get(event.placeId ?? ''));
  const timeText = formatOccurrenceTime(occurrence, today, { timeZone, uses24HourClock });
  const memberNames = joinMemberNames(members);

  if (phase === 'past') {
    return (
      <View role="group" aria-label={`${event.title}, finished`} style={[styles.row, styles.pastRow]}>
        <AppText variant="kioskLabel" isSecondary style={styles.pastText}>
          {event.title}
        </AppText>
        <AppText variant="kioskBody" isSecondary style={styles.pastText}>
          {joinDetails(timeText, memberNames)}
        </AppText>
      </View>
    );
  }

  const isTitleLong = event.title.length > MAX_LARGE_TITLE_LENGTH;
  const title = (
    <AppText variant={isTitleLong ? 'kioskLabel' : 'kioskRow'} style={styles.title}>
      {event.title}
    </AppText>
  );
  return (
    <View role="group" aria-label={event.title} style={[styles.row, phase === 'next' && styles.nextRow]}>
      {isTitleLong && title}
      <View style={styles.texts}>
        {!isTitleLong && title}
        <AppText variant="kioskBody" numberOfLines={3}>
          {phase === 'next' && (
            <AppText variant="kioskLabel" colour={colours.primary}>
              {formatNextBadge(startMs, nowMs) + SEPARATOR}
            </AppText>
          )}
          {phase === 'current' && !event.allDay && (
            <AppText variant="kioskLabel" colour={colours.success}>
              Now{SEPARATOR}
            </AppText>
          )}
          {joinDetails(timeText, formatEventLocation(event, place))}
        </AppText>
      </View>
      {members.length > 0 && (
        <View accessible role="img" aria-label={memberNames} style={styles.discs}>
          <MemberDiscList members={members} size={sizes.kioskDisc} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  pastRow: { columnGap: spacing.md, rowGap: 0 },
  pastText: { flexShrink: 1, maxWidth: '100%' },
  nextRow: { marginVertical: 2, backgroundColor: getTint(colours.primary) },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  title: { width: '100%' },
  discs: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
