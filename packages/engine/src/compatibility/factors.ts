import { isStrong, judgePeriod, stanceOf, type PeriodVerdict } from '../analysis';
import { luckCycleOn } from '../bazi';
import { civilDate, yearOf, type CivilDate } from '../civil';
import { ELEMENTS, ELEMENT_ROLES, branchOf, isYang, peachBlossomOf, pillarOfYear } from '../ganzhi';
import { roleOf, roleOfGod, stemOf, tenGodOf, type Element, type ElementRole } from '../ganzhi';
import { elementInRole } from '../ganzhi';
import { factor } from '../judgement';
import { branchMeeting, elementMeeting, stemMeeting, type BranchMeeting, type StemMeeting } from './meetings';
import type { Dimension, PairFactor, Party } from './types';

type Rule = (a: Party, b: Party, today: CivilDate) => PairFactor[];
type Place = 'year' | 'month' | 'day';

const STEM_POINTS: Record<StemMeeting, number> = { pair: 24, feed: 12, same: 4, overcome: -10, clash: -20 };
// prettier-ignore
const BRANCH_POINTS: Record<BranchMeeting, number> = {
  combine: 22, frame: 15, feed: 5, same: 3, overcome: -4, harm: -11, punish: -13, clash: -22,
};
const PERIOD_POINTS: Record<PeriodVerdict, number> = { helpful: 1, mixed: 0, testing: -1 };
/** Percent of a chart's force. An even share is 20. */
const PLENTY = 22;
const LITTLE = 10;
const YEARS_AHEAD = 3;

const eachWay =
  (rule: (from: Party, to: Party) => PairFactor[]): Rule =>
  (a, b) => [...rule(a, b), ...rule(b, a)];
const when = (holds: boolean, found: PairFactor): PairFactor[] => (holds ? [found] : []);
const shareOf = (party: Party, role: ElementRole): number =>
  party.balance[elementInRole(party.element, role)];
const mainElement = ({ balance }: Party): Element =>
  ELEMENTS.reduce((most, each) => (balance[each] > balance[most] ? each : most));
const welcomes = ({ useful }: Party, element: Element): boolean =>
  ['useful', 'favourable'].includes(stanceOf(useful, element));

const stemsAt =
  (place: Place): Rule =>
  (a, b) => {
    const signs = [stemOf(a.pillars[place]), stemOf(b.pillars[place])] as const;
    const meeting = stemMeeting(...signs);
    return [factor('stems', { place, meeting, signs }, STEM_POINTS[meeting])];
  };

const branchesAt =
  (place: Place): Rule =>
  (a, b) => {
    const signs = [branchOf(a.pillars[place]), branchOf(b.pillars[place])] as const;
    const meeting = branchMeeting(...signs);
    return [factor('branches', { place, meeting, signs }, BRANCH_POINTS[meeting])];
  };

const polarity: Rule = (a, b) => [
  isYang(a.dayMaster) === isYang(b.dayMaster)
    ? factor('polarity', 'alike', -5)
    : factor('polarity', 'opposite', 6),
];

/** 桃花: one's day branch is the blossom of the other's year or day branch. */
const peachBlossom = eachWay((from, to) => {
  const sign = branchOf(from.pillars.day);
  const blossoms = [to.pillars.year, to.pillars.day].map((pillar) => peachBlossomOf(branchOf(pillar)));
  return when(blossoms.includes(sign), factor('peachBlossom', { from: from.side, sign }, 10));
});

const nourishment = eachWay((from, { useful }) => [
  ...when(
    from.balance[useful.element] >= PLENTY,
    factor('supplies', { from: from.side, element: useful.element }, 12),
  ),
  ...when(
    mainElement(from) === useful.unfavourable[0],
    factor('burdens', { from: from.side, element: mainElement(from) }, -12),
  ),
]);

const commonGround: Rule = (a, b) =>
  ELEMENTS.flatMap((element) => {
    const stances = [stanceOf(a.useful, element), stanceOf(b.useful, element)];
    const opposed = stances.includes('useful') && stances.includes('unfavourable');
    return [
      ...when(welcomes(a, element) && welcomes(b, element), factor('sharedElement', element, 9)),
      ...when(opposed, factor('opposedElement', element, -11)),
    ];
  });

const company = eachWay((from, to) => {
  const element = mainElement(from);
  const isPlaymate = ['companion', 'output'].includes(roleOf(to.element, element));
  return when(isPlaymate, factor('keepsCompany', { from: from.side, element }, 7));
});

/** Control between unlike polarities is 正官 and 正财, which is orderly; between like ones it is 七杀. */
const standing: Rule = ({ dayMaster: a }, { dayMaster: b }) => {
  const alike = isYang(a) === isYang(b);
  const points = { feed: alike ? 6 : 14, overcome: alike ? -16 : 18, same: alike ? 2 : -8 };
  return [factor('gods', [tenGodOf(b, a), tenGodOf(a, b)], points[elementMeeting(a, b)])];
};

const strengths: Rule = (a, b) => [
  isStrong(a) === isStrong(b)
    ? factor('strength', isStrong(a) ? 'bothStrong' : 'bothWeak', -10)
    : factor('strength', 'unlike', 14),
];

/** Output speaks and resource listens. */
const hearing = eachWay((from, to) => {
  if (shareOf(from, 'output') < LITTLE) return [];
  const listens = shareOf(to, 'resource');
  return [
    ...when(listens >= PLENTY, factor('heard', from.side, 12)),
    ...when(listens < LITTLE, factor('unheard', from.side, -9)),
  ];
});

const voices: Rule = (a, b) => {
  const shares = [shareOf(a, 'output'), shareOf(b, 'output')];
  return [
    ...when(Math.min(...shares) >= PLENTY, factor('voices', 'bothLoud', -6)),
    ...when(Math.max(...shares) < LITTLE, factor('voices', 'bothQuiet', -10)),
  ];
};

/** By the steps between the two structures' roles: the same role, one that feeds, or one that overcomes. */
const structures: Rule = (a, b) => {
  const gods = [a.structure.god, b.structure.god] as const;
  const [first = 0, second = 0] = gods.map((god) => ELEMENT_ROLES.indexOf(roleOfGod(god)));
  const points = [14, 5, -13, -13, 5][Math.abs(first - second)] ?? 0;
  return [factor('structures', gods, gods[0] === gods[1] ? 22 : points)];
};

const leadingGods: Rule = (a, b) => {
  const shared = a.leadingGods
    .map(({ god }) => god)
    .filter((god) => b.leadingGods.some((other) => other.god === god));
  return [factor('sharedGods', shared.sort(), shared.length > 0 ? 9 * shared.length : -10)];
};

function verdictOn(party: Party, today: CivilDate, year: number | null): PeriodVerdict {
  const decade = luckCycleOn(party.luck, year ? civilDate(year, 7, 1) : today)?.pillar;
  if (year) return judgePeriod(party, pillarOfYear(year), 'year', decade).verdict;
  return decade ? judgePeriod(party, decade, 'decade').verdict : 'mixed';
}

/** The present decades, then this year and the next two. */
const periods: Rule = (a, b, today) =>
  [null, ...Array.from({ length: YEARS_AHEAD }, (_, ahead) => yearOf(today) + ahead)].map((year) => {
    const verdicts = [verdictOn(a, today, year), verdictOn(b, today, year)] as const;
    const points = (year ? 5 : 9) * (PERIOD_POINTS[verdicts[0]] + PERIOD_POINTS[verdicts[1]]);
    return factor('period', { year, verdicts }, points);
  });

export const RULES: Record<Dimension, readonly Rule[]> = {
  love: [stemsAt('day'), polarity, peachBlossom],
  marriage: [branchesAt('day'), nourishment],
  family: [branchesAt('year'), branchesAt('month')],
  friendship: [commonGround, company],
  work: [standing, strengths],
  communication: [stemsAt('month'), hearing, voices],
  values: [structures, leadingGods],
  timing: [periods],
};
