import { useStore } from 'zustand';
import { useAppServices } from '../appContext';
import { getDeviceDisplaySettings, type DisplaySettings } from '../lib/deviceLocale';

const deviceSettings = getDeviceDisplaySettings();

/** The user's choices, or else the device's settings when the app started. */
export function useDisplaySettings(): DisplaySettings {
  const { firstWeekday, uses24HourClock } = useStore(useAppServices().preferences);
  return {
    firstWeekday: firstWeekday ?? deviceSettings.firstWeekday,
    uses24HourClock: uses24HourClock ?? deviceSettings.uses24HourClock,
  };
}
