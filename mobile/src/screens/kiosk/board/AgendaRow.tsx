import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import type { IsoDate } from '@fridgeside/shared/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MemberDisc } from '../../../components/MemberDisc';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { useActiveMembers, useHousehold, useHouseholdData } from '../../../hooks/useHousehold';
import { formatEventLocation, formatOccurrenceTime } from '../../../lib/occurrenceText';
import { colours, radii, sizes, spacing } from '../../../theme';
import { formatNextBadge } from './durationText';
import type { AgendaPhase } from './familyAgenda';

interface AgendaRowProps {
  occurrence: Occurrence;
  phase: AgendaPhase;
  today: IsoDate;
  nowMs: number;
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
  const members = useActiveMembers().filter(({ id }) => event.memberIds.includes(id));
  const place = useHouseholdData((data) => data.contacts.get(event.placeId ?? ''));
  const isPast = phase === 'past';
  const details = [
    formatOccurrenceTime(occurrence, today, { timeZone, uses24HourClock }),
    formatEventLocation(event, place),
  ];

  return (
    <View
      role="group"
      aria-label={isPast ? `${event.title}, finished` : event.title}
      style={[styles.row, phase === 'next' && styles.nextRow]}
    >
      <View style={styles.texts}>
        <AppText variant={isPast ? 'kioskBody' : 'kioskRow'} isQuiet={isPast} style={styles.title}>
          {event.title}
        </AppText>
        <AppText variant="kioskBody" isQuiet={phase !== 'next'} numberOfLines={3}>
          {phase === 'next' && (
            <AppText
              variant="kioskLabel"
              colour={colours.primary}
            >{`${formatNextBadge(startMs, nowMs)} · `}</AppText>
          )}
          {phase === 'current' && !event.allDay && (
            <AppText variant="kioskLabel" colour={colours.success}>
              {'Now · '}
            </AppText>
          )}
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {members.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={members.map(({ name }) => name).join(', ')}
          style={styles.discs}
        >
          {members.map(({ id, name, colour }) => (
            <MemberDisc
              key={id}
              member={{ name, colour: isPast ? colours.quietText : colour }}
              size={sizes.kioskDisc}
            />
          ))}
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
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  nextRow: {
    marginVertical: 2,
    paddingLeft: spacing.md,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colours.primary,
    backgroundColor: colours.primaryTint,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  // Keeps a right-to-left title above its time.
  title: { textAlign: 'left' },
  discs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
