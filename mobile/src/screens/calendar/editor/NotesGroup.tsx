import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useAppServices } from '../../../appContext';
import { FormGroup } from '../../../components/form/FormGroup';
import { OptionRow } from '../../../components/form/OptionRow';
import { TextRow } from '../../../components/form/TextRow';
import type { EditorValues } from '../../../events/editorValues';
import { useDisplaySettings } from '../../../hooks/useDisplaySettings';
import { listReminderOptions } from './reminderOptions';

/** The notes, under the reminder on a platform that has reminders. */
export function NotesGroup({ control }: { control: Control<EditorValues> }): ReactElement {
  const { notifier } = useAppServices().adapters;
  const { uses24HourClock } = useDisplaySettings();
  const { field: reminder } = useController({ control, name: 'details.reminderMinutes' });
  const { allDay } = useWatch({ control, name: 'times' });
  return (
    <FormGroup>
      {notifier !== null && (
        <OptionRow
          label="Reminder"
          options={listReminderOptions(reminder.value, allDay, uses24HourClock)}
          value={reminder.value}
          onChange={reminder.onChange}
        />
      )}
      <TextRow
        multiline
        control={control}
        name="details.notes"
        label="Notes"
        placeholder="What to bring, who to ask"
      />
    </FormGroup>
  );
}
