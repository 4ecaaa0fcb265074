import {
  buildMonthlyRule,
  buildTiming,
  getRepeatWeekdays,
  listMonthlyAnchors,
  resolveMonthlyAnchor,
  type MonthlyAnchor,
  type RepeatFields,
  type TimingFields,
} from '@fridgeside/shared/calendar/repeatFields';
import { parseRule } from '@fridgeside/shared/calendar/rule';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { addDays, formatDay } from '@fridgeside/shared/dates/days';
import type { HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DateInput } from '../../../components/form/DateInput';
import { ErrorText } from '../../../components/form/ErrorText';
import { FormGroup } from '../../../components/form/FormGroup';
import { InputsRow } from '../../../components/form/InputsRow';
import { OptionRow } from '../../../components/form/OptionRow';
import type { Option } from '../../../components/form/OptionSheet';
import { rowStyles } from '../../../components/form/rowStyles';
import { WeekdaysRow } from '../../../components/form/WeekdaysRow';
import type { EditorValues } from '../../../events/editorValues';
import { describeRuleDays, describeSeries } from '../../../events/repeatText';
import { isDaySkipped } from '../../../events/seriesEvents';
import { hasTimingChanged } from '../../../events/seriesTiming';
import { useToday } from '../../../hooks/useClock';
import { useHousehold, useHouseholdData } from '../../../hooks/useHousehold';
import { formatNearDate } from '../../../lib/dateFormats';
import { formatCount } from '../../../lib/plurals';

const DEFAULT_LENGTH_IN_DAYS = 90;
const INTERVAL_CHOICES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const END_WEEK_CHOICES = [...INTERVAL_CHOICES, 26];

const FREQUENCY_OPTIONS: Option<RepeatFields['frequency']>[] = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

function listIntervalOptions(currentInterval: number): Option<number>[] {
  return [...new Set([...INTERVAL_CHOICES, currentInterval])].map((value) => ({
    value,
    label: value === 1 ? 'Every week' : `Every ${value} weeks`,
  }));
}

function listMonthlyOptions(startDate: IsoDate): Option<MonthlyAnchor>[] {
  return listMonthlyAnchors(startDate).map((value) => {
    const [days, detail] = describeRuleDays(parseRule(buildMonthlyRule(value, startDate))).split(', ');
    return { value, label: `On ${days}`, detail };
  });
}

function listEndOptions({ frequency, end }: RepeatFields): Option<RepeatFields['end']>[] {
  const countsWeeks = frequency === 'daily' || frequency === 'weekly' || typeof end === 'number';
  return [
    { value: 'never', label: 'Never' },
    { value: 'onDate', label: 'On a date' },
    ...(countsWeeks ? END_WEEK_CHOICES : []).map((value) => ({
      value,
      label: `In ${formatCount(value, 'week')}`,
    })),
  ];
}

interface RepeatGroupProps {
  control: Control<EditorValues>;
  initialValues: EditorValues;
  /** Undefined for a new event. */
  event: HouseholdEvent | undefined;
}

/** Describes the stored series while the timing is untouched, and else the repeat from the entered start on. */
function useRepeatSentence(fields: TimingFields, { initialValues, event }: RepeatGroupProps): string {
  const { timeZone } = useHousehold();
  const exceptions = useHouseholdData((data) => data.exceptions);
  const today = useToday();
  const isSkipped = event && ((day: number) => isDaySkipped(exceptions, event.id, day));
  if (event && !hasTimingChanged({ before: initialValues, after: fields })) {
    return describeSeries(getSeries(event, timeZone), today, isSkipped);
  }
  const series = getSeries(buildTiming(fields, timeZone), timeZone);
  const sentence = describeSeries(series, today, isSkipped);
  const firstDate = formatDay(series.startDay);
  const namesFirstDate = series.pattern && (firstDate !== fields.times.startDate || event?.rrule);
  return namesFirstDate ? `From ${formatNearDate(firstDate, today)}. ${sentence}` : sentence;
}

export function RepeatGroup(props: RepeatGroupProps): ReactElement {
  const { control } = props;
  const {
    field: { value: repeat, onChange },
    fieldState,
  } = useController({ control, name: 'repeat' });
  const [times, timeZone] = useWatch({ control, name: ['times', 'timeZone'] });
  const sentence = useRepeatSentence({ times, repeat, timeZone }, props);
  const changeRepeat = (changes: Partial<RepeatFields>): void => onChange({ ...repeat, ...changes });
  const { frequency, customRule } = repeat;
  const weekdays = getRepeatWeekdays(repeat, times.startDate);
  const lastDate = repeat.lastDate ?? addDays(times.startDate, DEFAULT_LENGTH_IN_DAYS);

  return (
    <FormGroup footer={frequency === 'weekly' && weekdays.length === 0 ? undefined : sentence}>
      <OptionRow<RepeatFields['frequency']>
        label="Repeat"
        options={
          customRule ? [...FREQUENCY_OPTIONS, { value: 'custom', label: 'Custom' }] : FREQUENCY_OPTIONS
        }
        value={frequency}
        onChange={(value) => changeRepeat({ frequency: value })}
      />
      {frequency === 'weekly' && (
        <WeekdaysRow weekdays={weekdays} onChange={(value) => changeRepeat({ weekdays: value })} />
      )}
      {frequency === 'weekly' && (
        <OptionRow
          label="How often"
          options={listIntervalOptions(repeat.intervalWeeks)}
          value={repeat.intervalWeeks}
          onChange={(intervalWeeks) => changeRepeat({ intervalWeeks })}
        />
      )}
      {frequency === 'monthly' && (
        <OptionRow
          label="Which day"
          options={listMonthlyOptions(times.startDate)}
          value={resolveMonthlyAnchor(repeat.monthlyAnchor, times.startDate)}
          onChange={(monthlyAnchor) => changeRepeat({ monthlyAnchor })}
        />
      )}
      {frequency !== 'none' && (
        <OptionRow
          label="End repeat"
          options={listEndOptions(repeat)}
          value={repeat.end}
          onChange={(end) => changeRepeat({ end, lastDate: end === 'onDate' ? lastDate : null })}
        />
      )}
      {frequency !== 'none' && repeat.end === 'onDate' && (
        <InputsRow label="Last day">
          <DateInput
            label="Last day"
            value={lastDate}
            onChange={(date) => changeRepeat({ lastDate: date })}
          />
        </InputsRow>
      )}
      {fieldState.error && <ErrorText message={fieldState.error.message} style={rowStyles.stackedRow} />}
    </FormGroup>
  );
}
