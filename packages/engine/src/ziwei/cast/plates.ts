import { star, util } from 'iztro';
import { branchOf, cyclic, stemOf, type Pillar } from '../../ganzhi';
import type { ZiweiStar } from '../chart';
import type { ZiweiStarName } from '../names';

type IztroBirth = Parameters<typeof star.getMajorStar>[0];
/** The stars of each palace, from 寅. */
type Plate = ZiweiStar[][];

// iztro types each name as any of its six languages; it answers in Simplified Chinese unless told otherwise.
const starOf = ({ name, brightness }: { name: string; brightness?: string }): ZiweiStar =>
  ({ name, brightness: brightness || null }) as ZiweiStar;

// iztro searches its translations for every name that it is given, so its answers are kept.
const majorPlates: Plate[] = [];
const minorStars: Record<string, ZiweiStar> = {};

/** The major stars all follow 紫微, so there are only twelve plates. */
export const majorPlateOf = (birth: IztroBirth): Plate =>
  (majorPlates[star.getStartIndex(birth).ziweiIndex] ??= star
    .getMajorStar(birth)
    .map((stars) => stars.map(starOf)));

export function minorPlateOf({ solarDate, timeIndex, fixLeap }: IztroBirth, year: Pillar): Plate {
  const at = {
    ...star.getZuoYouIndex(util.fixLunarMonthIndex(solarDate, timeIndex, fixLeap) + 1),
    ...star.getChangQuIndex(timeIndex),
    ...star.getKuiYueIndex(stemOf(year)),
    ...star.getLuYangTuoMaIndex(stemOf(year), branchOf(year)),
    ...star.getKongJieIndex(timeIndex),
    ...star.getHuoLingIndex(branchOf(year), timeIndex),
  };
  // prettier-ignore
  const places: [ZiweiStarName, number][] = [
    ['左辅', at.zuoIndex], ['右弼', at.youIndex], ['文昌', at.changIndex], ['文曲', at.quIndex],
    ['天魁', at.kuiIndex], ['天钺', at.yueIndex], ['禄存', at.luIndex], ['天马', at.maIndex],
    ['地空', at.kongIndex], ['地劫', at.jieIndex], ['火星', at.huoIndex], ['铃星', at.lingIndex],
    ['擎羊', at.yangIndex], ['陀罗', at.tuoIndex],
  ];
  const plate: Plate = Array.from({ length: 12 }, () => []);
  for (const [name, index] of places) {
    cyclic(plate, index).push(
      (minorStars[`${name}${index}`] ??= starOf({ name, brightness: util.getBrightness(name, index) })),
    );
  }
  return plate;
}
