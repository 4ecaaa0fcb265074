import { getZoneOffset } from '@fridgeside/shared/dates/zoneOffsets';
import { convertFromWallMs } from '@fridgeside/shared/dates/zones';
import { truncateText } from '@fridgeside/shared/text';
import { millisecondsInWeek } from 'date-fns/constants';
import { getText, type Component } from './components';
import { parseUtcOffset } from './dateValues';
import { parseZoneDefinition, type ZoneDefinition } from './zoneDefinitions';
import { findNamedZone, getCanonicalZone, guessZoneFromLabel, REPRESENTATIVE_ZONES } from './zoneNames';

const MAX_TZID_LENGTH = 100;

interface ZonedInstant {
  epochMs: number;
  /** An IANA name. */
  timeZone: string;
}

type WallClockResolver = (wallMs: number) => ZonedInstant;

function listWeeklySamples(year: number): number[] {
  return Array.from({ length: 52 }, (_, week) => Date.UTC(year, 0, 1, 12) + week * millisecondsInWeek);
}

function getStandardOffset(timeZone: string): number {
  const year = new Date().getUTCFullYear();
  return Math.min(getZoneOffset(timeZone, Date.UTC(year, 0)), getZoneOffset(timeZone, Date.UTC(year, 6)));
}

/** The first of `candidates` that agrees best with `definition` in `year` and the year after. */
function findClosestZone(definition: ZoneDefinition, year: number, candidates: string[]): string {
  const samples = [year, year + 1]
    .flatMap(listWeeklySamples)
    .map((wallMs) => ({ wallMs, offsetMs: definition(wallMs) }));
  let closest = { timeZone: 'UTC', mismatchCount: samples.length };
  for (const timeZone of candidates) {
    const mismatchCount = samples.filter(
      ({ wallMs, offsetMs }) => getZoneOffset(timeZone, wallMs - offsetMs) !== offsetMs,
    ).length;
    if (mismatchCount < closest.mismatchCount) closest = { timeZone, mismatchCount };
    if (mismatchCount === 0) break;
  }
  return closest.timeZone;
}

/** Maps one file's TZID values to IANA zones, which are the only zones that an event can have. */
export class ZoneResolver {
  /** TZID values that were read as the household's zone, or from their offset alone. */
  readonly unknownTzids: string[] = [];
  private readonly componentsByTzid: Map<string, Component>;
  private readonly resolversByTzid = new Map<string, WallClockResolver>();

  constructor(
    zoneComponents: Component[],
    readonly householdZone: string,
  ) {
    this.componentsByTzid = new Map(
      zoneComponents.map((component) => [getText(component, 'tzid'), component]),
    );
  }

  resolveWallClock(tzid: string, wallMs: number): ZonedInstant {
    const resolver = this.resolversByTzid.get(tzid) ?? this.createResolver(tzid);
    this.resolversByTzid.set(tzid, resolver);
    return resolver(wallMs);
  }

  /** An exact name beats the file's VTIMEZONE, which is often outdated. The VTIMEZONE beats a guess. */
  private createResolver(tzid: string): WallClockResolver {
    const name = truncateText(tzid, MAX_TZID_LENGTH);
    const namedZone = findNamedZone(name);
    if (namedZone) return this.createIanaResolver(namedZone);

    const guessedZone = guessZoneFromLabel(name);
    const component = this.componentsByTzid.get(tzid);
    const definition = component && parseZoneDefinition(component);
    if (definition) return this.createDefinitionResolver(definition, guessedZone);
    if (guessedZone) return this.createIanaResolver(guessedZone);

    const [, offsetText = '', label] = /^\(?(?:UTC|GMT)? ?([+-][\d:.]+)\)?(.*)/i.exec(name) ?? [];
    const offsetMs = parseUtcOffset(offsetText);
    const isDisplayName = Boolean(label) || name.startsWith('(');
    if (offsetMs !== null && !isDisplayName) return this.createDefinitionResolver(() => offsetMs);

    this.unknownTzids.push(name);
    // A display name states its standard offset, whatever the season.
    const offsetZone = offsetMs === null ? undefined : this.listZonesWithStandardOffset(offsetMs)[0];
    return this.createIanaResolver(offsetZone ?? this.householdZone);
  }

  private listZonesWithStandardOffset(offsetMs: number): string[] {
    return [this.householdZone, ...REPRESENTATIVE_ZONES].filter(
      (zone) => getStandardOffset(zone) === offsetMs,
    );
  }

  private createIanaResolver(name: string): WallClockResolver {
    const canonicalZone = getCanonicalZone(name);
    const timeZone =
      canonicalZone === getCanonicalZone(this.householdZone) ? this.householdZone : canonicalZone;
    return (wallMs) => ({ epochMs: convertFromWallMs(wallMs, timeZone), timeZone });
  }

  /** The instant is exact. The zone, in which a series repeats, is the one closest to the definition today. */
  private createDefinitionResolver(definition: ZoneDefinition, guessedZone?: string): WallClockResolver {
    const year = new Date().getUTCFullYear();
    const standardOffsetMs = Math.min(...listWeeklySamples(year).map(definition));
    const candidates = [
      guessedZone ?? this.householdZone,
      ...this.listZonesWithStandardOffset(standardOffsetMs),
    ];
    const timeZone = findClosestZone(definition, year, candidates);
    return (wallMs) => ({ epochMs: wallMs - definition(wallMs), timeZone });
  }
}
