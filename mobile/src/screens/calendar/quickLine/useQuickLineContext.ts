import type { IsoDate } from '@fridgeside/shared/records';
import type { QuickLineContext } from '../../../events/quickLine/parseQuickLine';
import { useToday } from '../../../hooks/useClock';
import { useActiveMembers, useHousehold } from '../../../hooks/useHousehold';
import { getDeviceCountryCode } from '../../../lib/deviceLocale';

const isMonthFirst = getDeviceCountryCode() === 'US';

export function useQuickLineContext(selectedDate: IsoDate, defaultMemberId?: string): QuickLineContext {
  const { timeZone } = useHousehold();
  const members = useActiveMembers();
  const today = useToday();
  return { today, selectedDate, isMonthFirst, timeZone, members, defaultMemberId };
}
