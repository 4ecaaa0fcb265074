import {
  alignToWeekdays,
  getEarliestDueDate,
  listChoreWeekdays,
  resolveChoreDraft,
  type DraftContext,
} from '@fridgeside/shared/chores/draft';
import { getOpenDate } from '@fridgeside/shared/chores/dueChores';
import { addDays } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { useState, type ReactElement } from 'react';
import { DateInput } from '../../components/form/DateInput';
import { FormGroup } from '../../components/form/FormGroup';
import { InputsRow } from '../../components/form/InputsRow';
import { PillsRow } from '../../components/form/PillsRow';
import { ToggleRow } from '../../components/form/ToggleRow';
import { WeekdaysRow } from '../../components/form/WeekdaysRow';
import { describeNextDue, describeWeekInterval, SCHOOL_DAYS } from '../../lib/choreText';
import { colours } from '../../theme';
import type { ChoreFieldsProps } from './choreValues';

const DEFAULT_PAUSE_DAYS = 7;
const REPEAT_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
] as const;

interface ScheduleFieldsProps extends ChoreFieldsProps {
  context: DraftContext;
  canPause: boolean;
}

export function ScheduleFields({
  values,
  onChange,
  errors,
  context,
  canPause,
}: ScheduleFieldsProps): ReactElement {
  const { lastDoneDate, today } = context;
  const { dueDate, repeat, intervalWeeks, pausedUntil } = values;
  const [earliestDate, setEarliestDate] = useState(() => getEarliestDueDate(context));
  const isWeekly = repeat === 'weekly';
  const showsPause = canPause && repeat !== 'none';
  const weekdays = listChoreWeekdays(values);
  const content = resolveChoreDraft(values, context);
  const isFinished = repeat === 'none' && lastDoneDate !== null && lastDoneDate >= dueDate;
  const summary = isFinished
    ? 'Done. Choose a later date to do it again.'
    : describeNextDue(content, getOpenDate(content, lastDoneDate, today), today);

  function handleDueDateChange(date: IsoDate): void {
    setEarliestDate(date);
    // A single weekday follows the date.
    onChange({ dueDate: date, weekdays: weekdays.length > 1 ? weekdays : [] });
  }

  function handleWeekdaysChange(chosenWeekdays: number[]): void {
    if (chosenWeekdays.length === 0) return;
    onChange({ weekdays: chosenWeekdays, dueDate: alignToWeekdays(earliestDate, chosenWeekdays) });
  }

  return (
    <FormGroup footer={summary}>
      <InputsRow label="Due date" error={errors.dueDate?.message}>
        <DateInput label="Due date" value={dueDate} onChange={handleDueDateChange} />
      </InputsRow>
      <PillsRow
        label="Repeat"
        options={REPEAT_OPTIONS}
        value={repeat}
        accent={colours.chores}
        onChange={(value) => onChange({ repeat: value })}
      />
      {isWeekly && (
        <WeekdaysRow weekdays={weekdays} accent={colours.chores} onChange={handleWeekdaysChange} />
      )}
      {isWeekly && (
        <ToggleRow
          label="School days"
          value={weekdays.join() === SCHOOL_DAYS.join()}
          onChange={(isOn) => (isOn ? handleWeekdaysChange(SCHOOL_DAYS) : onChange({ weekdays: [] }))}
        />
      )}
      {isWeekly && (
        <ToggleRow
          label={describeWeekInterval(Math.max(intervalWeeks, 2))}
          value={intervalWeeks > 1}
          onChange={(isOn) => onChange({ intervalWeeks: isOn ? 2 : 1 })}
        />
      )}
      {showsPause && (
        <ToggleRow
          label="Pause"
          value={pausedUntil !== null}
          onChange={(isOn) => onChange({ pausedUntil: isOn ? addDays(today, DEFAULT_PAUSE_DAYS) : null })}
        />
      )}
      {showsPause && pausedUntil !== null && (
        <InputsRow label="Starts again" error={errors.pausedUntil?.message}>
          <DateInput
            label="Starts again"
            value={pausedUntil}
            onChange={(date) => onChange({ pausedUntil: date })}
          />
        </InputsRow>
      )}
    </FormGroup>
  );
}
