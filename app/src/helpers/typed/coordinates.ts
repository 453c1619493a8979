import { isZone, zoneNames } from '@astrology/engine/time';
import { foldText, searchKey } from '@astrology/guide/text';

const AXES = {
  latitude: { limit: 90, positive: /n|北纬?/, negative: /s|南纬?/ },
  longitude: { limit: 180, positive: /e|东经?/, negative: /w|西经?/ },
};
export type Axis = keyof typeof AXES;

const DEGREES =
  /^([+-])?(\d+(?:\.\d+)?)[°度 ]*(?:([0-5]?\d(?:\.\d+)?)['′分] ?)?(?:([0-5]?\d(?:\.\d+)?)(?:"|′′|秒))?$/;
const OFFSET = /^(?:utc|gmt)?([+-])(\d{1,2}?)(?::?(\d\d))?$/;

const plain = (typed: string): string => foldText(typed).replace(/[−–]/, '-');

/** Degrees as people write them: -74.0, 74,0 W, 东经87.6 or 43°48′N. */
export function readDegrees(typed: string, axis: Axis): number | undefined {
  const { limit, positive, negative } = AXES[axis];
  const text = plain(typed).replace(/[,。]/, '.');
  const [, sign, whole, minutes = 0, seconds = 0] =
    DEGREES.exec(text.replace(positive, '').replace(negative, '').trim()) ?? [];
  const degrees = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || negative.test(text);
  if (!whole || degrees > limit || (isNegative && positive.test(text))) return undefined;
  return isNegative ? -degrees : degrees;
}

export const zonesLike = (typed: string): string[] =>
  zoneNames().filter((zone) => searchKey(zone).includes(searchKey(typed)) && !zone.startsWith('Etc/'));

/** A zone's name in any case, or an offset such as +8 or GMT-3:30. */
export function readZone(typed: string): string | undefined {
  const [, sign, hours, minutes = '00'] =
    OFFSET.exec(
      plain(typed)
        .replaceAll(' ', '')
        .replace(/^(utc|gmt)$/, '+0'),
    ) ?? [];
  const zone = hours
    ? `UTC${sign}${hours.padStart(2, '0')}:${minutes}`
    : zonesLike(typed).find((name) => searchKey(name) === searchKey(typed));
  return zone && isZone(zone) ? zone : undefined;
}
