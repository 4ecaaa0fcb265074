import { moveStart } from '@fridgeside/shared/calendar/timeFields';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DateInput } from '../../../components/form/DateInput';
import { FormGroup } from '../../../components/form/FormGroup';
import { InputsRow } from '../../../components/form/InputsRow';
import { TimeInput } from '../../../components/form/TimeInput';
import { ToggleRow } from '../../../components/form/ToggleRow';
import { findRangeError } from '../../../events/editorSchema';
import type { EditorValues } from '../../../events/editorValues';
import { useIsInOtherZone } from '../../../hooks/useClock';
import { useHousehold } from '../../../hooks/useHousehold';

function useZoneNote(timeZone: string): string | undefined {
  const isHouseholdZone = useHousehold().timeZone === timeZone;
  const isInOtherZone = useIsInOtherZone();
  if (isHouseholdZone) return isInOtherZone ? 'Times are in home time.' : undefined;
  return `Times are in ${timeZone.replace(/^(?!Etc).*\//, '').replace(/_/g, ' ')} time.`;
}

export function TimesGroup({ control }: { control: Control<EditorValues> }): ReactElement {
  const household = useHousehold();
  const timeZone = useWatch({ control, name: 'timeZone' }) ?? household.timeZone;
  const zoneNote = useZoneNote(timeZone);
  const {
    field: { value: times, onChange: setTimes },
    fieldState,
  } = useController({ control, name: 'times' });
  const { field: unreadableTimes } = useController({ control, name: 'unreadableTimes' });

  function setAllDay(allDay: boolean): void {
    unreadableTimes.onChange({ start: false, end: false });
    setTimes({ ...times, allDay });
  }

  return (
    <FormGroup footer={times.allDay ? undefined : zoneNote}>
      <ToggleRow label="All day" value={times.allDay} onChange={setAllDay} />
      <InputsRow label="Starts">
        <DateInput
          label="Start date"
          value={times.startDate}
          onChange={(date) => setTimes(moveStart(times, date))}
        />
        {!times.allDay && (
          <TimeInput
            label="Start time"
            value={times.startTime}
            onChange={(time) => setTimes(moveStart(times, times.startDate, time))}
            onValidityChange={(isValid) =>
              unreadableTimes.onChange({ ...unreadableTimes.value, start: !isValid })
            }
          />
        )}
      </InputsRow>
      <InputsRow label="Ends" error={fieldState.error?.message ?? findRangeError(times, timeZone)}>
        <DateInput
          label="End date"
          value={times.endDate}
          onChange={(endDate) => setTimes({ ...times, endDate })}
        />
        {!times.allDay && (
          <TimeInput
            label="End time"
            value={times.endTime}
            onChange={(endTime) => setTimes({ ...times, endTime })}
            onValidityChange={(isValid) =>
              unreadableTimes.onChange({ ...unreadableTimes.value, end: !isValid })
            }
          />
        )}
      </InputsRow>
    </FormGroup>
  );
}
