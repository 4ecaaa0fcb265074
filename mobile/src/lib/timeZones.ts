import { isValidTimeZone } from '@fridgeside/shared/dates/zones';
import { compareStrings } from '@fridgeside/shared/text';
import { rawTimeZones } from '@vvo/tzdb';
import type { Option } from '../components/form/OptionSheet';
import { formatTimeZone } from './dateFormats';

const UTC_ZONE = {
  name: 'UTC',
  group: ['UTC', 'Etc/UTC'],
  countryName: '',
  alternativeName: 'Coordinated Universal Time',
  mainCities: [],
};
/** A zone's `group` holds its aliases, and the other zones of its country that have the same rules. */
const ZONES = [...rawTimeZones, UTC_ZONE];

type Zone = (typeof ZONES)[number];

function findZone(timeZone: string): Zone | undefined {
  return ZONES.find(({ name }) => name === timeZone) ?? ZONES.find(({ group }) => group.includes(timeZone));
}

function buildOption(timeZone: string, zone: Zone | undefined): Option<string> {
  return {
    value: timeZone,
    label: formatTimeZone(timeZone),
    detail: [zone?.countryName, zone?.alternativeName].filter(Boolean).join(' · '),
    keywords: zone && [...zone.mainCities, ...zone.group, ...zone.group.map(formatTimeZone)].join(' '),
  };
}

/** Lists selectedZone first, even when it is an alias, then every other zone by city. */
export function listTimeZoneOptions(selectedZone: string): Option<string>[] {
  const otherOptions = ZONES.filter(({ name }) => name !== selectedZone)
    .map((zone) => buildOption(zone.name, zone))
    .sort((left, right) => compareStrings(left.label, right.label));
  return [buildOption(selectedZone, findZone(selectedZone)), ...otherOptions];
}

/** An older phone knows a renamed zone only by its former name, such as Europe/Kiev. */
export function findSupportedZoneName(timeZone: string): string {
  return [timeZone, ...(findZone(timeZone)?.group ?? [])].find(isValidTimeZone) ?? timeZone;
}
