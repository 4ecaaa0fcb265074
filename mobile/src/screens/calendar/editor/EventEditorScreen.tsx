import { getSeries } from '@fridgeside/shared/calendar/series';
import { findNearestStartDay } from '@fridgeside/shared/calendar/seriesExtent';
import { formatDay, isSupportedDate, parseDay } from '@fridgeside/shared/dates/days';
import { getZonedDateTime } from '@fridgeside/shared/dates/zones';
import type { HouseholdEvent } from '@fridgeside/shared/records';
import { useState, type ReactElement } from 'react';
import { MissingNotice } from '../../../components/notices/MissingNotice';
import { createEditorValues, readEditorValues, type EditorValues } from '../../../events/editorValues';
import { isDaySkipped } from '../../../events/seriesEvents';
import { useHousehold, useReplica } from '../../../hooks/useHousehold';
import { useOpenedRecord } from '../../../hooks/useOpenedRecord';
import type { ScreenProps } from '../../../navigation/types';
import type { HouseholdData } from '../../../store/householdData';
import type { CalendarParams } from '../routes';
import { EventEditorForm } from './EventEditorForm';
import { SubscribedEventView } from './SubscribedEventView';

interface EventEditorProps {
  /** Undefined for a new event. */
  event: HouseholdEvent | undefined;
  params: NonNullable<CalendarParams['EventEditor']>;
}

/** A date on which the event does not occur opens its nearest occurrence. */
function readInitialValues(
  { event, params }: EventEditorProps,
  data: HouseholdData,
  timeZone: string,
): EditorValues {
  const now = getZonedDateTime(Date.now(), timeZone);
  const date = isSupportedDate(params.date) ? params.date : now.date;
  if (!event) {
    const member = data.members.get(params.memberId ?? '');
    return createEditorValues({ date, memberIds: member?.active ? [member.id] : [] }, now);
  }
  const series = getSeries(event, timeZone);
  const startDay = findNearestStartDay(series, parseDay(date), (day) =>
    isDaySkipped(data.exceptions, event.id, day),
  );
  return readEditorValues(event, formatDay(startDay ?? series.startDay), timeZone);
}

function EventEditor(props: EventEditorProps): ReactElement {
  const { event } = props;
  const replica = useReplica();
  const { timeZone } = useHousehold();
  // Read once: a save sends only what differs from these values, so that other people's edits survive.
  const [initialValues] = useState(() => readInitialValues(props, replica.getData(), timeZone));
  if (event?.subscriptionId)
    return <SubscribedEventView eventId={event.id} date={initialValues.times.startDate} />;
  return <EventEditorForm event={event} initialValues={initialValues} />;
}

export function EventEditorScreen({ route: { params = {} } }: ScreenProps<'EventEditor'>): ReactElement {
  const event = useOpenedRecord('events', params.eventId);
  if (params.eventId !== undefined && !event) return <MissingNotice noun="event" />;
  return <EventEditor key={`${params.eventId}:${params.date}`} event={event} params={params} />;
}
