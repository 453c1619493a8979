import {
  STEMS,
  branchOf,
  horseOf,
  indexOfSign,
  isYang,
  punishedBy,
  shiftBranch,
  stemAt,
  stemOf,
} from '../ganzhi';
import type { Branch, Pillar, Sign, Stem } from '../ganzhi';
import { LODGINGS, lessonsOf, overcomes, type FourLessons, type Lesson } from './lessons';

export type LiurenMethod = '贼克' | '比用' | '涉害' | '遥克' | '昴星' | '别责' | '八专' | '伏吟' | '返吟';

type Three = [Branch, Branch, Branch];

interface Derivation {
  method: LiurenMethod;
  branches: Three;
}

interface Plate {
  stem: Stem;
  branch: Branch;
  turn: number;
  lessons: FourLessons;
  overStem: Branch;
  overBranch: Branch;
  /** A yang day leads with what stands over its stem, and a yin day with what stands over its branch. */
  leading: Branch;
}

type Conflict = (upper: Sign, lower: Sign) => boolean;
const isOvercome: Conflict = (upper, lower) => overcomes(lower, upper);

const uppersOf = (lessons: Lesson[]): Branch[] => [...new Set(lessons.map(({ upper }) => upper))];
const likeStem = (branches: Branch[], stem: Stem): Branch[] =>
  branches.filter((branch) => isYang(branch) === isYang(stem));

const chain = (method: LiurenMethod, first: Branch, { turn }: Plate): Derivation => ({
  method,
  branches: [first, shiftBranch(first, turn), shiftBranch(first, 2 * turn)],
});

function keepHighest(branches: Branch[], score: (branch: Branch) => number): Branch[] {
  const highest = Math.max(...branches.map(score));
  return branches.filter((branch) => score(branch) === highest);
}

/** 涉害: the one that wades through most conflicts on its way home; then the one on a 孟 seat, then on a 仲. */
function wadeDeepest(candidates: Branch[], conflict: Conflict, { turn, leading }: Plate): Branch {
  const depth = (upper: Branch): number =>
    Array.from({ length: turn }, (_, step) => shiftBranch(upper, step - turn))
      .flatMap((seat) => [seat, ...STEMS.filter((stem) => LODGINGS[stem] === seat)])
      .filter((sign) => conflict(upper, sign)).length;
  const seatRank = (upper: Branch): number =>
    ['子午卯酉', '寅申巳亥'].findIndex((seats) => seats.includes(shiftBranch(upper, -turn)));
  const [winner, tied] = keepHighest(keepHighest(candidates, depth), seatRank);
  return winner && !tied ? winner : leading;
}

/** 贼克, 比用, 涉害: an upper overcome from below comes before one that overcomes; like polarity breaks a tie. */
function byConflict(plate: Plate): Derivation | null {
  const { lessons, stem } = plate;
  const conflict = lessons.some(({ upper, lower }) => isOvercome(upper, lower)) ? isOvercome : overcomes;
  const candidates = uppersOf(lessons.filter(({ upper, lower }) => conflict(upper, lower)));
  if (!candidates[0]) return null;
  if (candidates.length === 1) return chain('贼克', candidates[0], plate);
  const alike = likeStem(candidates, stem);
  if (alike[0] && alike.length === 1) return chain('比用', alike[0], plate);
  return chain('涉害', wadeDeepest(alike.length > 0 ? alike : candidates, conflict, plate), plate);
}

/** 伏吟: the plates coincide, so the transmissions move by punishment. */
function byStillPlate(plate: Plate): Derivation {
  const first = byConflict(plate) ? plate.overStem : plate.leading;
  const other = first === plate.overStem ? plate.overBranch : plate.overStem;
  const middle = punishedBy(first) === first ? other : punishedBy(first);
  const isStuck = [first, middle].includes(punishedBy(middle));
  return { method: '伏吟', branches: [first, middle, isStuck ? shiftBranch(middle, 6) : punishedBy(middle)] };
}

/** 返吟: the plates oppose. Without a conflict, the day's horse sets out. */
const byOpposedPlate = (plate: Plate): Derivation => ({
  method: '返吟',
  branches: byConflict(plate)?.branches ?? [horseOf(plate.branch), plate.overBranch, plate.overStem],
});

/** 八专: stem and branch share a seat. Count three on from the first lesson, or on a yin day back from the fourth. */
function bySharedSeat({ stem, branch, lessons, overStem }: Plate): Derivation | null {
  if (LODGINGS[stem] !== branch) return null;
  const first = isYang(stem) ? shiftBranch(overStem, 2) : shiftBranch(lessons[3].upper, -2);
  return { method: '八专', branches: [first, overStem, overStem] };
}

/** 遥克: an upper that overcomes the day stem from afar, or failing that one that the stem overcomes. */
function byDistantConflict(plate: Plate): Derivation | null {
  const uppers = uppersOf(plate.lessons.slice(1));
  const attackers = uppers.filter((upper) => overcomes(upper, plate.stem));
  const found = attackers.length > 0 ? attackers : uppers.filter((upper) => overcomes(plate.stem, upper));
  const first = likeStem(found, plate.stem)[0] ?? found[0];
  return first ? chain('遥克', first, plate) : null;
}

/** 别责: with only three lessons, borrow from the stem's partner, or on a yin day from the branch's frame. */
function byBorrowing({ stem, branch, turn, lessons, overStem }: Plate): Derivation | null {
  if (uppersOf(lessons).length !== 3) return null;
  const partner = stemAt(indexOfSign(stem) + 5);
  const first = isYang(stem) ? shiftBranch(LODGINGS[partner], turn) : shiftBranch(branch, 4);
  return { method: '别责', branches: [first, overStem, overStem] };
}

/** 昴星: a yang day takes what stands over 酉, and a yin day what lies under it. */
const byPleiades = ({ stem, turn, overStem, overBranch }: Plate): Derivation => ({
  method: '昴星',
  branches: isYang(stem)
    ? [shiftBranch('酉', turn), overBranch, overStem]
    : [shiftBranch('酉', -turn), overStem, overBranch],
});

/** 三传, by the first of the nine methods that applies. `turn` is 0 to 11. */
export function transmissionsOf(day: Pillar, turn: number): Derivation {
  const lessons = lessonsOf(day, turn);
  const [stem, overStem, overBranch] = [stemOf(day), lessons[0].upper, lessons[2].upper];
  const leading = isYang(stem) ? overStem : overBranch;
  const plate: Plate = { stem, branch: branchOf(day), turn, lessons, overStem, overBranch, leading };
  if (turn === 0) return byStillPlate(plate);
  if (turn === 6) return byOpposedPlate(plate);
  return (
    byConflict(plate) ??
    bySharedSeat(plate) ??
    byDistantConflict(plate) ??
    byBorrowing(plate) ??
    byPleiades(plate)
  );
}
