import { MINUTE_MS, epochDayAt, formatWallTime, type WallTime } from '@astrology/engine/civil';
import { withSign, type SolarStamp } from '@astrology/guide/systems';
import type { TFunction } from 'i18next';

const timeOf = (wall: WallTime): string => formatWallTime(wall).slice(11, 16);
const solarOf = ({ solarTime }: SolarStamp): WallTime => Date.parse(`${solarTime.replace('Z', '')}Z`);

/** Solar time is stored without its fraction of a second, which rounding up restores. */
export const clockOf = (stamp: SolarStamp): WallTime =>
  Math.ceil(Math.floor(solarOf(stamp) - stamp.offsetMinutes * MINUTE_MS) / 1000) * 1000;

/** "Clock 12:00 · summer time −60 min · solar offset −130 min → 08:50 (−190 min in all)" */
export function solarTimeLine(stamp: SolarStamp, t: TFunction<'charts'>): string {
  const [clock, solar] = [clockOf(stamp), solarOf(stamp)];
  const [total, summer] = [Math.round(stamp.offsetMinutes), Math.round(stamp.summerMinutes)];
  const dayShift = epochDayAt(solar) - epochDayAt(clock);
  const time =
    dayShift === 0
      ? timeOf(solar)
      : t(dayShift < 0 ? 'solar.dayBefore' : 'solar.dayAfter', { time: timeOf(solar) });
  const line = [
    t('solar.clock', { time: timeOf(clock) }),
    ...(summer ? [t('solar.summer', { minutes: withSign(-summer) })] : []),
    t('solar.offset', { minutes: withSign(total + summer), time }),
  ].join(' · ');
  return summer ? t('solar.total', { line, minutes: withSign(total) }) : line;
}
