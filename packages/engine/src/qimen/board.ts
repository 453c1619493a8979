import { TERM_NAMES } from '../calendar';
import { PALACE_RING, countOn, type CastMoment, type LuoshuNumber, type OuterPalace } from '../divination';
import {
  branchOf,
  cyclic,
  horseOf,
  indexOfPillar,
  indexOfSign,
  mod,
  pillarAt,
  stemOf,
  voidBranches,
} from '../ganzhi';
import type { Branch, Pillar, Stem } from '../ganzhi';
import { BRANCH_PALACES, GODS, HOME_DOORS, HOME_STARS, PLATE_STEMS, TERM_JU, YUANS } from './tables';
import type { QimenDoor, QimenGod, QimenStar } from './tables';

export interface QimenPalace {
  number: OuterPalace;
  earth: Stem;
  heaven: Stem;
  /** The centre's stem, in the one palace where it rides with 天禽 beside 天芮. */
  rider: Stem | null;
  star: QimenStar;
  door: QimenDoor;
  god: QimenGod;
  isVoid: boolean;
  hasHorse: boolean;
}

interface Setting {
  dun: '阳' | '阴';
  yuan: (typeof YUANS)[number];
  ju: LuoshuNumber;
}

export interface QimenBoard extends Setting {
  /** The 甲 that leads the hour's run of ten, and the stem that hides it. */
  leader: { pillar: Pillar; stem: Stem };
  chiefStar: { name: QimenStar; palace: OuterPalace };
  chiefDoor: { name: QimenDoor; palace: OuterPalace };
  centreStem: Stem;
  /** Clockwise from north. */
  palaces: QimenPalace[];
  voids: Branch[];
  horse: Branch;
}

/** The centre has no place on the ring and lodges in 坤 2. */
const lodge = (palace: LuoshuNumber): OuterPalace => (palace === 5 ? 2 : palace);

const ringSteps = (from: LuoshuNumber, to: LuoshuNumber): number =>
  PALACE_RING.indexOf(lodge(to)) - PALACE_RING.indexOf(lodge(from));

const hidingStem = (pillar: Pillar): Stem => cyclic(PLATE_STEMS, Math.floor(indexOfPillar(pillar) / 10));

/** 遁甲: 甲 is never on the plates, so a 甲 pillar is found under the stem that hides it. */
export const plateStemOf = (pillar: Pillar): Stem =>
  stemOf(pillar) === '甲' ? hidingStem(pillar) : stemOf(pillar);

/** 拆补: the day pillar fixes the yuan and the term in force the 局. 阳 runs from 冬至 to 夏至. */
function settingOf({ pillars, term }: CastMoment): Setting {
  const fiveDayRun = Math.floor(indexOfPillar(pillars.day) / 5);
  const termsSinceWinter = mod(TERM_NAMES.indexOf(term) - TERM_NAMES.indexOf('冬至'), 24);
  return {
    dun: termsSinceWinter < 12 ? '阳' : '阴',
    yuan: cyclic(YUANS, fiveDayRun),
    ju: cyclic(TERM_JU[term], fiveDayRun),
  };
}

/**
 * 转盘: the chief star turns to the hour stem's palace, and the gods start there.
 * The chief door walks one palace for each hour since the leader, and lodges only after the walk.
 */
export function castQimen(moment: CastMoment): QimenBoard {
  const { hour } = moment.pillars;
  const setting = settingOf(moment);
  const direction = setting.dun === '阳' ? 1 : -1;
  const earthStem = (palace: LuoshuNumber): Stem => cyclic(PLATE_STEMS, direction * (palace - setting.ju));
  const earthPalace = (stem: Stem): LuoshuNumber =>
    countOn(setting.ju, direction * PLATE_STEMS.indexOf(stem));

  const hoursSinceLeader = indexOfSign(stemOf(hour));
  const origin = earthPalace(hidingStem(hour));
  const starPalace = lodge(earthPalace(plateStemOf(hour)));
  const doorPalace = lodge(countOn(origin, direction * hoursSinceLeader));
  const voids = voidBranches(hour);
  const horse = horseOf(branchOf(hour));

  const palaces = PALACE_RING.map((number, place): QimenPalace => {
    const starHome = cyclic(PALACE_RING, place - ringSteps(origin, starPalace));
    return {
      number,
      earth: earthStem(number),
      heaven: earthStem(starHome),
      rider: starHome === lodge(5) ? earthStem(5) : null,
      star: HOME_STARS[starHome],
      door: HOME_DOORS[cyclic(PALACE_RING, place - ringSteps(origin, doorPalace))],
      god: cyclic(GODS, direction * ringSteps(starPalace, number)),
      isVoid: voids.some((branch) => BRANCH_PALACES[branch] === number),
      hasHorse: BRANCH_PALACES[horse] === number,
    };
  });
  return {
    ...setting,
    leader: { pillar: pillarAt(indexOfPillar(hour) - hoursSinceLeader), stem: hidingStem(hour) },
    chiefStar: { name: HOME_STARS[origin], palace: starPalace },
    chiefDoor: { name: HOME_DOORS[lodge(origin)], palace: doorPalace },
    centreStem: earthStem(5),
    palaces,
    voids,
    horse,
  };
}
