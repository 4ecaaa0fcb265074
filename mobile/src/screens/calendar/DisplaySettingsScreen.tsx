import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../appContext';
import { FormGroup } from '../../components/form/FormGroup';
import { OptionRow } from '../../components/form/OptionRow';
import { Page } from '../../components/Page';
import { formatClockTime, WEEKDAY_NAMES } from '../../lib/dateFormats';
import { getDeviceDisplaySettings } from '../../lib/deviceLocale';

function getClockName(uses24HourClock: boolean): string {
  return uses24HourClock ? '24-hour' : '12-hour';
}

const deviceSettings = getDeviceDisplaySettings();

const WEEK_START_OPTIONS = [
  { value: null, label: `Automatic (${WEEKDAY_NAMES[deviceSettings.firstWeekday]})` },
  ...[1, 0, 6].map((weekday) => ({ value: weekday, label: WEEKDAY_NAMES[weekday] ?? '' })),
];

const CLOCK_OPTIONS = [
  { value: null, label: `Automatic (${getClockName(deviceSettings.uses24HourClock)})` },
  ...[false, true].map((value) => ({
    value,
    label: getClockName(value),
    detail: formatClockTime('16:30', value),
  })),
];

export function DisplaySettingsScreen(): ReactElement {
  const { preferences } = useAppServices();
  const { firstWeekday, uses24HourClock } = useStore(preferences);
  return (
    <Page>
      <FormGroup footer="These apply to this device only. Automatic follows the device’s own settings.">
        <OptionRow
          label="Week starts on"
          options={WEEK_START_OPTIONS}
          value={firstWeekday}
          onChange={(value) => preferences.setState({ firstWeekday: value })}
        />
        <OptionRow
          label="Clock"
          options={CLOCK_OPTIONS}
          value={uses24HourClock}
          onChange={(value) => preferences.setState({ uses24HourClock: value })}
        />
      </FormGroup>
    </Page>
  );
}
