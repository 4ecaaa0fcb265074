import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDisplaySettings } from '../hooks/useDisplaySettings';
import { useActiveMembers, useHousehold, useHouseholdData } from '../hooks/useHousehold';
import { buildEventMapsUrl, openMapsUrl } from '../lib/maps';
import { hasSharedInitial, joinMemberNames } from '../lib/members';
import { formatEventLocation, formatOccurrenceTime } from '../lib/occurrenceText';
import { colours, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MemberDiscList } from './members/MemberDiscList';
import { Touchable } from './Touchable';

const DISCS_PER_LINE = 3;
const DISC_SIZE = 20;
const DISC_GAP = 2;

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** The day whose list holds the row. */
  date: IsoDate;
  /** Shown before the time, in a list of several days. */
  dateText?: string;
}

function arePropsEqual(left: OccurrenceRowProps, right: OccurrenceRowProps): boolean {
  return (
    left.occurrence.event === right.occurrence.event &&
    left.occurrence.startMs === right.occurrence.startMs &&
    left.occurrence.firstDay === right.occurrence.firstDay &&
    left.occurrence.lastDay === right.occurrence.lastDay &&
    left.date === right.date &&
    left.dateText === right.dateText
  );
}

/** Opens Event Editor. A location has its own button, which opens maps. */
export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  date,
  dateText,
}: OccurrenceRowProps): ReactElement {
  const { event, seriesDay } = occurrence;
  const navigation = useNavigation();
  const { timeZone } = useHousehold();
  const { uses24HourClock } = useDisplaySettings();
  const activeMembers = useActiveMembers();
  const members = activeMembers.filter(({ id }) => event.memberIds.includes(id));
  const memberNames = joinMemberNames(members);
  // Max's and Mia's discs would differ only by colour.
  const showsNames = members.some((member) => hasSharedInitial(member, activeMembers));
  const place = useHouseholdData((data) => data.contacts.get(event.placeId ?? ''));
  const mapsUrl = buildEventMapsUrl(event.locationText, place);
  const isPrivate = event.visibility === 'private';
  const timeText = formatOccurrenceTime(occurrence, date, { timeZone, uses24HourClock });
  const location = formatEventLocation(event, place);
  const labelParts = [event.title, dateText, timeText, location, memberNames, isPrivate && 'Private'];
  const openEditor = (): void =>
    navigation.navigate('EventEditor', { eventId: event.id, date: formatDay(seriesDay) });

  return (
    <View style={styles.row}>
      <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={openEditor} style={styles.main}>
        <View style={styles.edge}>
          {members.map(({ id, colour }) => (
            <View key={id} style={[styles.edgeSegment, { backgroundColor: colour }]} />
          ))}
        </View>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="row" numberOfLines={3} style={styles.title}>
              {event.title}
            </AppText>
            {isPrivate && <Icon name="lock-closed" size={14} colour={colours.secondaryText} />}
          </View>
          <AppText variant="detail" isSecondary>
            {dateText ? `${dateText} · ${timeText}` : timeText}
          </AppText>
          {location !== '' && (
            <AppText variant="detail" isSecondary numberOfLines={1} style={styles.location}>
              {location}
            </AppText>
          )}
          {showsNames && (
            <AppText variant="detail" isSecondary numberOfLines={2}>
              {memberNames}
            </AppText>
          )}
        </View>
      </Touchable>
      {/* Outside the button, whose label has the names, so that the initials are not part of its text. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={openEditor}
        style={[styles.discs, members.length === 4 && styles.discSquare]}
      >
        <MemberDiscList members={members} size={DISC_SIZE} />
      </Pressable>
      {mapsUrl !== null && (
        <View style={styles.mapsButton}>
          <IconButton
            icon="location-outline"
            label={`Open in maps: ${event.title}`}
            colour={colours.primary}
            onPress={() => openMapsUrl(mapsUrl)}
          />
        </View>
      )}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.row,
    minHeight: sizes.target,
    paddingVertical: spacing.sm,
    borderRadius: radii.segment,
  },
  edge: { width: 4, borderRadius: radii.round, overflow: 'hidden', backgroundColor: colours.secondaryText },
  edgeSegment: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  location: { alignSelf: 'flex-start', maxWidth: '100%' },
  discs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: DISC_GAP,
    maxWidth: DISCS_PER_LINE * (DISC_SIZE + DISC_GAP),
    marginLeft: spacing.sm,
  },
  discSquare: { maxWidth: 2 * (DISC_SIZE + DISC_GAP) },
  mapsButton: { marginRight: -spacing.sm },
});
