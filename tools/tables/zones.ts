// moment-timezone knows each offset but not which were summer time. This table supplies the standard ones.
import { DAY_MS, MINUTE_MS } from '@astrology/engine/civil';
import { Timezone, initTimezoneLarge } from '@tubular/time';
import moment from 'moment-timezone';
import { writeTable } from './writeTable';

const TABLE_START = Date.UTC(1899, 0);

function standardOffsets(name: string): number[][] {
  const { untils = [], offsets = [] } = moment.tz.zone(name) ?? {};
  const zone = Timezone.getTimezone(name);
  const changes: number[][] = [];
  let keptSummerTime = false;
  offsets.forEach((west, period) => {
    const since = untils[period - 1] ?? Math.min(TABLE_START, (untils[0] ?? 0) - 2 * DAY_MS);
    const middle = (since + Math.min(untils[period] ?? Infinity, since + 1000 * DAY_MS)) / 2;
    // Ireland and Morocco count their winter as negative summer time.
    const summer = Math.max(0, (zone.getOffsets(middle)[1] ?? 0) / 60);
    keptSummerTime ||= summer > 0;
    const standard = 0 - west - summer;
    if (changes.at(-1)?.[1] !== standard) changes.push([since / MINUTE_MS, standard]);
  });
  return keptSummerTime ? changes : [];
}

initTimezoneLarge();
const rows = moment.tz
  .names()
  .filter((name) => name.includes('/'))
  .map((name) => [name, standardOffsets(name)] as const);
writeTable(
  'packages/engine/src/time/standardOffsets.generated.json',
  Object.fromEntries(rows.filter(([, changes]) => changes.length > 0)),
);
