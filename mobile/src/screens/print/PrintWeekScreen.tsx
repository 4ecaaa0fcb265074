import { addDays, countDaysBetween, getFirstOfWeek, isSupportedDate } from '@fridgeside/shared/dates/days';
import { daysInWeek } from 'date-fns/constants';
import { useMemo, useState, type ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { Page } from '../../components/Page';
import { showToast } from '../../components/toasts';
import { WeekPager } from '../../components/WeekPager';
import { useToday } from '../../hooks/useClock';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { useHolidays } from '../../hooks/useHolidays';
import { useHousehold, useHouseholdData } from '../../hooks/useHousehold';
import { formatDate } from '../../lib/dateFormats';
import { formatCount } from '../../lib/plurals';
import type { ScreenProps } from '../../navigation/types';
import { renderWeekHtml } from './weekHtml';
import { buildWeekSheet, type SheetDay } from './weekSheet';

function summarizeDay({ entries, dinner }: SheetDay): string {
  const events = entries.map(({ title }) => title).join(', ') || 'Nothing scheduled';
  return dinner ? `${events}\nDinner: ${dinner}` : events;
}

export function PrintWeekScreen({ route }: ScreenProps<'PrintWeek'>): ReactElement {
  const { adapters } = useAppServices();
  const today = useToday();
  const { timeZone } = useHousehold();
  const { firstWeekday, uses24HourClock } = useDisplaySettings();
  const data = useHouseholdData((householdData) => householdData);
  const holidays = useHolidays();
  const [date, setDate] = useState(isSupportedDate(route.params?.date) ? route.params.date : today);
  const firstDate = getFirstOfWeek(date, firstWeekday);
  const currentWeekStart = getFirstOfWeek(today, firstWeekday);
  const sheet = useMemo(
    () => buildWeekSheet(data, holidays, firstDate, { timeZone, uses24HourClock }),
    [data, holidays, firstDate, timeZone, uses24HourClock],
  );

  function printSheet(): void {
    // iOS also rejects when the user cancels the print dialog.
    adapters.printHtml(renderWeekHtml(sheet)).catch(() => showToast('The week was not printed.'));
  }

  return (
    <Page>
      <WeekPager
        weekOffset={countDaysBetween(currentWeekStart, firstDate) / daysInWeek}
        dateRange={sheet.dateRange}
        onChange={(weekOffset) => setDate(addDays(today, weekOffset * daysInWeek))}
      />
      <Button label="Print" icon="print" onPress={printSheet} />
      <FormGroup title="On one page" footer="Private events are never printed.">
        {sheet.days.map((day) => (
          <ActionRow key={day.date} label={formatDate(day.date, 'long')} detail={summarizeDay(day)} />
        ))}
        {sheet.chores.length > 0 && (
          <ActionRow label="Chore chart" detail={formatCount(sheet.chores.length, 'chore')} />
        )}
      </FormGroup>
    </Page>
  );
}
