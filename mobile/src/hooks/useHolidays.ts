import type { Holiday } from '@fridgeside/shared/holidays';
import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../appContext';
import { useHousehold } from './useHousehold';
import { useBackend } from './useSession';

/** The household's holidays from the device's cache, which this refreshes daily. */
export function useHolidays(): Holiday[] {
  const { holidayCache } = useAppServices();
  const { countryCode } = useHousehold();
  const backend = useBackend();
  const { holidays } = useStore(holidayCache);

  async function refreshCache(code: string): Promise<null> {
    holidayCache.setState({ holidays: await backend.listHolidays(code) });
    return null;
  }

  useQuery({
    queryKey: ['holidays', countryCode],
    queryFn: countryCode === null ? skipToken : () => refreshCache(countryCode),
    staleTime: millisecondsInDay,
    // The cache holds one country, so returning to an earlier one must fetch it again.
    gcTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? millisecondsInMinute : millisecondsInDay),
    notifyOnChangeProps: [],
  });

  return useMemo(
    () => holidays.filter((holiday) => holiday.countryCode === countryCode),
    [holidays, countryCode],
  );
}
