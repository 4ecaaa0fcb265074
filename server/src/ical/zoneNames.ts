import { isValidTimeZone } from '@fridgeside/shared/dates/zones';
import { getSearchKey } from '@fridgeside/shared/text';
import windowsIana from 'windows-iana';

// Intl also accepts abbreviations, but reads BST as Bangladesh and EST as a zone without summer time.
const ABBREVIATED_ZONES: [pattern: RegExp, zone: string][] = [
  [/^(UTC|GMT|Z|tzone:\/\/Microsoft\/Utc|Coordinated Universal Time)$/i, 'UTC'],
  [/^(E[SD]T|EST5EDT)$/i, 'America/New_York'],
  [/^(C[SD]T|CST6CDT)$/i, 'America/Chicago'],
  [/^(M[SD]T|MST7MDT)$/i, 'America/Denver'],
  [/^(P[SD]T|PST8PDT)$/i, 'America/Los_Angeles'],
  [/^BST$/i, 'Europe/London'],
  [/^CES?T$/i, 'Europe/Berlin'],
  [/^EES?T$/i, 'Europe/Athens'],
  [/^AE[SD]T$/i, 'Australia/Sydney'],
];

// Territory 001 holds each Windows zone's main IANA zone.
const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  windowsIana.WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

const ZONES_BY_CITY = new Map(
  Intl.supportedValuesOf('timeZone').map((zone) => [
    getSearchKey(zone.replace(/.*\//, '').replace(/_/g, ' ')),
    zone,
  ]),
);

/** One zone for each set of rules in common use. */
export const REPRESENTATIVE_ZONES = [...ZONES_BY_WINDOWS_NAME.values()];

export function getCanonicalZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
}

/** Reads a Windows name or an IANA name, the latter also behind a prefix such as /mozilla.org/20050126_1/. */
export function findNamedZone(tzid: string): string | undefined {
  const segments = tzid.replace(/^US-/, 'US/').replace(/ /g, '_').split('/');
  const ianaName = [3, 2]
    .map((segmentCount) => segments.slice(-segmentCount).join('/'))
    .find((name) => name.includes('/') && isValidTimeZone(name));
  return ianaName ?? ZONES_BY_WINDOWS_NAME.get(tzid.toLowerCase());
}

/** Reads an abbreviation or a display name, such as "Eastern Time" or "(UTC+01:00) Amsterdam, Berlin". */
export function guessZoneFromLabel(tzid: string): string | undefined {
  const label = getSearchKey(tzid.replace(/^\([^)]*\)/, ''));
  const region = /^(.+?)(?: standard| daylight| summer)?(?: time\b|$)/.exec(label)?.[1];
  const cityZones = label.split(/[,/:;()]| - /).flatMap((city) => ZONES_BY_CITY.get(city.trim()) ?? []);
  return (
    ABBREVIATED_ZONES.find(([pattern]) => pattern.test(label))?.[1] ??
    cityZones[0] ??
    ZONES_BY_WINDOWS_NAME.get(`${region} standard time`) ??
    [`US/${label}`, label].find((name) => label.length > 3 && isValidTimeZone(name))
  );
}
