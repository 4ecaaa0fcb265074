import { listDayPlans, type DayPlan } from '@fridgeside/shared/calendar/dayPlans';
import type { IsoDate } from '@fridgeside/shared/records';
import { useMemo } from 'react';
import { useHolidays } from './useHolidays';
import { useHousehold, useHouseholdData } from './useHousehold';

export function useDayPlans(from: IsoDate, to: IsoDate): DayPlan[] {
  const { timeZone } = useHousehold();
  const events = useHouseholdData((data) => data.events);
  const exceptions = useHouseholdData((data) => data.exceptions);
  const contacts = useHouseholdData((data) => data.contacts);
  const holidays = useHolidays();
  return useMemo(() => {
    const source = {
      events: events.values(),
      exceptions: exceptions.values(),
      contacts: contacts.values(),
      holidays,
      timeZone,
    };
    return listDayPlans(source, from, to);
  }, [events, exceptions, contacts, holidays, timeZone, from, to]);
}
