import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { getSeries } from '@fridgeside/shared/calendar/series';
import type { IsoDate } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ActionRow } from '../../../components/form/ActionRow';
import { FormGroup } from '../../../components/form/FormGroup';
import { VisibilityRow } from '../../../components/form/VisibilityRow';
import { MissingNotice } from '../../../components/notices/MissingNotice';
import { Page } from '../../../components/Page';
import { describeSeries } from '../../../events/repeatText';
import { useToday } from '../../../hooks/useClock';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { useHousehold, useHouseholdData, useMembers } from '../../../hooks/useHousehold';
import { buildEventMapsUrl } from '../../../lib/maps';
import { joinMemberNames } from '../../../lib/members';
import { formatOccurrenceSpan } from '../../../lib/occurrenceText';
import { spacing } from '../../../theme';
import { MapsRow } from './MapsRow';

/** An event of a subscribed calendar, which only its publisher can change. */
export function SubscribedEventView({ eventId, date }: { eventId: string; date: IsoDate }): ReactElement {
  const { timeZone } = useHousehold();
  const { uses24HourClock } = useDisplaySettings();
  const today = useToday();
  const event = useHouseholdData((data) => data.events.get(eventId));
  const subscription = useHouseholdData((data) => data.subscriptions.get(event?.subscriptionId ?? ''));
  const members = useMembers(event?.memberIds ?? []);
  if (!event) return <MissingNotice noun="event" />;
  const mapsUrl = buildEventMapsUrl(event.locationText, undefined);

  return (
    <Page>
      <View style={styles.summary}>
        <AppText variant="title" headingLevel={2} selectable>
          {event.title}
        </AppText>
        <AppText>
          {formatOccurrenceSpan(getOccurrence(event, timeZone, date), today, { timeZone, uses24HourClock })}
        </AppText>
        {event.rrule !== null && (
          <AppText isSecondary>{describeSeries(getSeries(event, timeZone), today)}</AppText>
        )}
      </View>
      {mapsUrl !== null && (
        <FormGroup title="Location">
          <AppText selectable style={styles.text}>
            {event.locationText}
          </AppText>
          <MapsRow url={mapsUrl} />
        </FormGroup>
      )}
      {event.notes !== '' && (
        <FormGroup title="Notes">
          <AppText selectable style={styles.text}>
            {event.notes}
          </AppText>
        </FormGroup>
      )}
      <FormGroup footer="This event comes from a subscribed calendar, so it cannot be changed here.">
        <ActionRow label="Calendar" value={subscription?.name} />
        {members.length > 0 && <ActionRow label="Members" value={joinMemberNames(members)} />}
        <VisibilityRow value={event.visibility} />
      </FormGroup>
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs }, text: { padding: spacing.md } });
