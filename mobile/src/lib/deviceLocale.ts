import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

const MONDAY = 1;

export interface DisplaySettings {
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

interface LocaleWithWeekInfo {
  weekInfo?: { firstDay: number };
  getWeekInfo?: () => { firstDay: number };
}

/** In a browser, expo-localization passes on Intl's numbering (Monday is 1) as if it were its own (Sunday is 1). */
function getBrowserFirstWeekday(): number {
  const locale = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale) as LocaleWithWeekInfo;
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7;
}

export function getDeviceDisplaySettings(): DisplaySettings {
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  const phoneFirstWeekday = firstWeekday === null ? MONDAY : firstWeekday - 1;
  return {
    firstWeekday: Platform.OS === 'web' ? getBrowserFirstWeekday() : phoneFirstWeekday,
    uses24HourClock: uses24hourClock ?? false,
  };
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceCountryCode(): string | null {
  const { regionCode } = getLocales()[0];
  // A region can also be a numeric area code, such as 419 for Latin America.
  return regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
}
