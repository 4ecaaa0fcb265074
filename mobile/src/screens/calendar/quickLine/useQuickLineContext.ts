import type { IsoDate } from '@fridgeside/shared/records';
import { useToday } from '../../../hooks/useClock';
import { useActiveMembers, useHousehold } from '../../../hooks/useHousehold';
import { getDeviceCountryCode } from '../../../lib/deviceLocale';
import type { QuickLineContext } from './parseQuickLine';

const isMonthFirst = getDeviceCountryCode() === 'US';

export function useQuickLineContext(selectedDate: IsoDate, defaultMemberId?: string): QuickLineContext {
  const { timeZone } = useHousehold();
  const members = useActiveMembers();
  const today = useToday();
  return { today, selectedDate, isMonthFirst, timeZone, members, defaultMemberId };
}
