import moment, { type MomentZone } from 'moment-timezone';
import { DAY_MS, MINUTE_MS, dateOfEpochDay, epochDayAt } from '../civil';
import type { CivilDate, Instant, WallTime } from '../civil';
import standardOffsets from './standardOffsets.generated.json' with { type: 'json' };

/** Offsets are minutes east of UTC. `before` and `after` differ only when the clocks changed at that time. */
export interface ClockReading {
  kind: 'unique' | 'gap' | 'overlap';
  before: number;
  after: number;
}

/** Merged zones share one history before 1970, so a zone may also be given by hand, as `UTC+07:30`. */
const FIXED_ZONE = /^UTC([+-])(0\d|1[0-4]):([0-5]\d)$/;

/** For each zone, pairs of the minute at which a standard offset began and that offset. */
const STANDARD_OFFSETS: Partial<Record<string, number[][]>> = standardOffsets;

function historyOf(zone: string): MomentZone {
  const history = moment.tz.zone(zone);
  if (!history) throw new RangeError(`Unknown time zone: ${zone}`);
  return history;
}

/** Area/Location names only: the short legacy ones (PRC, EST) are left out. */
export const zoneNames = (): string[] => moment.tz.names().filter((name) => name.includes('/'));

let knownZones: Set<string> | undefined;
export const isZone = (zone: string): boolean =>
  FIXED_ZONE.test(zone) || (knownZones ??= new Set(zoneNames())).has(zone);

/** From bundled history and not from `Intl`, whose tables vary between phones. */
export function utcOffsetAt(zone: string, instant: Instant): number {
  const fixed = FIXED_ZONE.exec(zone);
  if (fixed) return (fixed[1] === '-' ? -1 : 1) * (Number(fixed[2]) * 60 + Number(fixed[3]));
  return 0 - historyOf(zone).utcOffset(instant);
}

/** How far summer time had the zone's clocks ahead of standard time. */
export function summerMinutesAt(zone: string, instant: Instant): number {
  const begun = STANDARD_OFFSETS[zone]?.filter(([since = 0]) => since * MINUTE_MS <= instant);
  const standard = begun?.at(-1)?.[1];
  return standard === undefined ? 0 : Math.max(0, Math.round(utcOffsetAt(zone, instant) - standard));
}

export const wallTimeIn = (zone: string, instant: Instant): WallTime =>
  instant + utcOffsetAt(zone, instant) * MINUTE_MS;

export const dateIn = (zone: string, instant: Instant): CivilDate =>
  dateOfEpochDay(epochDayAt(wallTimeIn(zone, instant)));

/** Whether the zone's clocks showed this time once, never or twice. */
export function readClock(zone: string, wall: WallTime): ClockReading {
  const before = utcOffsetAt(zone, wall - DAY_MS);
  const after = utcOffsetAt(zone, wall + DAY_MS);
  if (before === after) return { kind: 'unique', before, after };

  const shown = (offset: number): boolean => utcOffsetAt(zone, wall - offset * MINUTE_MS) === offset;
  if (shown(before) === shown(after)) return { kind: shown(before) ? 'overlap' : 'gap', before, after };
  const offset = shown(before) ? before : after;
  return { kind: 'unique', before: offset, after: offset };
}
