import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { buildTiming, NO_REPEAT } from '@fridgeside/shared/calendar/repeatFields';
import { formatDay } from '@fridgeside/shared/dates/days';
import type { HouseholdEvent } from '@fridgeside/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/form/ErrorText';
import { MissingNotice } from '../../../components/notices/MissingNotice';
import { Page } from '../../../components/Page';
import { dismissToast, showToast } from '../../../components/toasts';
import { deleteOccurrences } from '../../../events/deleteOccurrences';
import { createEditorSchema } from '../../../events/editorSchema';
import type { EditorValues } from '../../../events/editorValues';
import { buildEditWrites } from '../../../events/editWrites';
import { saveNewPlace } from '../../../events/newPlace';
import { refreshOpenOccurrence, type OpenOccurrence } from '../../../events/seriesEvents';
import { hasTimingChanged } from '../../../events/seriesTiming';
import { useToday } from '../../../hooks/useClock';
import { useEditorHeader } from '../../../hooks/useEditorHeader';
import { useHousehold, useHouseholdData, useReplica } from '../../../hooks/useHousehold';
import { formatNearDate } from '../../../lib/dateFormats';
import { colours } from '../../../theme';
import { LocationGroup } from './LocationGroup';
import { MembersGroup } from './MembersGroup';
import { NotesGroup } from './NotesGroup';
import { RepeatGroup } from './RepeatGroup';
import { requestDeleteScope, requestEditScope } from './scopeDialogs';
import { TimesGroup } from './TimesGroup';
import { TitleGroup } from './TitleGroup';
import { confirmVisibility } from './visibilityDialog';

interface EventEditorFormProps {
  initialValues: EditorValues;
  /** The event as it was when the editor opened. Undefined for a new event. */
  event: HouseholdEvent | undefined;
}

/** A text field with an error takes the focus. These rows cannot, and may be scrolled out of view. */
function announceTimingError({ times, repeat }: FieldErrors<EditorValues>): void {
  if (times ?? repeat) showToast(`Not saved. Check the ${times ? 'start and end' : 'repeat'}.`);
}

export function EventEditorForm({ initialValues, event }: EventEditorFormProps): ReactElement {
  const replica = useReplica();
  const { timeZone } = useHousehold();
  const today = useToday();
  // One id for the life of the editor, so that saving twice cannot add two events.
  const [newEventId] = useState(replica.createId);
  const [isDeletedHere, setIsDeletedHere] = useState(false);
  const isMissing =
    useHouseholdData((data) => event !== undefined && !data.events.has(event.id)) && !isDeletedHere;
  const form = useForm<EditorValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createEditorSchema(initialValues.repeat, timeZone)),
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const submitForm = (): void => void form.handleSubmit(saveValues, announceTimingError)();
  const closeEditor = useEditorHeader({
    title: event ? 'Edit Event' : 'New Event',
    isDirty,
    onSave: submitForm,
  });

  function readOpenOccurrence(openedEvent: HouseholdEvent): OpenOccurrence {
    const { events, exceptions } = replica.getData();
    const date = initialValues.times.startDate;
    return refreshOpenOccurrence({ events, exceptions, event: openedEvent, date, timeZone });
  }

  /** The list behind the editor shows the initial date, so it cannot confirm an event on another. */
  function announceNewDate(prefix: string, values: EditorValues): void {
    const date = formatDay(getOccurrence(buildTiming(values, timeZone), timeZone).seriesDay);
    if (date !== initialValues.times.startDate) showToast(`${prefix} ${formatNearDate(date, today)}`);
  }

  async function createEvent(values: EditorValues): Promise<void> {
    const visibility = await confirmVisibility(values.details);
    if (visibility === null) return;
    const { details } = saveNewPlace(replica, { ...values, details: { ...values.details, visibility } });
    const content = { ...details, ...buildTiming(values, timeZone) };
    replica.enqueue({ type: 'create', kind: 'events', id: newEventId, content });
    announceNewDate('Added for', values);
    closeEditor();
  }

  async function saveValues(values: EditorValues): Promise<void> {
    // An earlier attempt's "Not saved" must not outlive this one.
    dismissToast();
    if (!event) return createEvent(values);
    Keyboard.dismiss();
    const scope = await requestEditScope({
      ...readOpenOccurrence(event),
      before: initialValues,
      after: values,
    });
    if (scope === null) return;
    const edit = {
      ...readOpenOccurrence(event),
      before: initialValues,
      after: saveNewPlace(replica, values),
    };
    const writes = buildEditWrites(edit, scope, newEventId);
    if (writes.length > 0) replica.enqueue(...writes);
    if (hasTimingChanged(edit))
      announceNewDate('Moved to', scope === 'one' ? { ...values, repeat: NO_REPEAT } : values);
    closeEditor();
  }

  async function handleDelete(openedEvent: HouseholdEvent): Promise<void> {
    const scope = await requestDeleteScope(readOpenOccurrence(openedEvent));
    if (scope === null) return;
    setIsDeletedHere(true);
    showToast(
      `Deleted “${openedEvent.title}”`,
      deleteOccurrences(replica, readOpenOccurrence(openedEvent), scope),
    );
    closeEditor();
  }

  if (isMissing && !isDirty) return <MissingNotice noun="event" />;
  return (
    <Page>
      {isMissing && (
        <ErrorText message="This event was removed on another device. Saving tries to bring it back." />
      )}
      <TitleGroup form={form} isNewEvent={!event} />
      <TimesGroup control={control} />
      <RepeatGroup control={control} initialValues={initialValues} event={event} />
      <MembersGroup control={control} event={event} />
      <LocationGroup form={form} />
      <NotesGroup control={control} />
      {event && !isMissing && (
        <Button
          label="Delete event"
          variant="outlined"
          accent={colours.error}
          isDisabled={isDeletedHere}
          onPress={() => handleDelete(event)}
        />
      )}
    </Page>
  );
}
