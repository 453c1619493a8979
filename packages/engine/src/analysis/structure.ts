import { lifeStageOf } from '../bazi';
import { STEMS, elementInRole, elementOf, isYang, roleOfGod, salaryOf, tenGodOf } from '../ganzhi';
import type { Branch, Element, Stem } from '../ganzhi';
import { areNeighbours, signsOf, weightOf, type Force } from './forces';
import { isDayMaster, isShown, type Survey } from './survey';
import type { LeadingGod, Root, Structure } from './types';

/** 羊刃: the peak of a yang stem. */
export const isBlade = (dayMaster: Stem, branch: Branch): boolean =>
  isYang(dayMaster) && lifeStageOf(dayMaster, branch) === '帝旺';

/** 化象: a rootless day master pairs with one neighbour, in the new element's month, with nothing to break it. */
function findTransformation(survey: Survey, roots: readonly Root[]): Element | null {
  const [pair, rival] = survey.interactions.filter(
    ({ kind, places }) => kind === '天干五合' && places.includes('day') && areNeighbours(places),
  );
  const element = pair?.element;
  if (!element || rival || element !== elementOf(survey.month)) return null;
  const holdsBack = element !== survey.self && roots.length > 0;
  return holdsBack || isShown(survey, elementInRole(element, 'officer')) ? null : element;
}

/** 八格: named from the month's stored stem that shows. A month of the day master's own sends us to the other branches. */
export function findStructure(survey: Survey, roots: readonly Root[]): Structure {
  const { dayMaster, self, month, forces } = survey;
  const blade = isBlade(dayMaster, month) ? 'blade' : null;
  const monthSeat = salaryOf(dayMaster) === month ? 'salary' : blade;
  const shows = (stem: Stem): boolean => forces.some((force) => force.sign === stem && !isDayMaster(force));
  // Each test outranks all that follow it.
  const claimOf = ({ stem, place, weight }: Force): number =>
    (elementOf(stem) === self ? 0 : 1000) +
    (place === 'month' && !monthSeat ? 100 : 0) +
    (shows(stem) ? 10 : 0) +
    weight;
  const { stem, place } = forces
    .filter((force) => !force.shows)
    .reduce((best, force) => (claimOf(force) > claimOf(best) ? force : best));
  return {
    god: tenGodOf(dayMaster, stem),
    stem,
    place,
    shows: shows(stem),
    monthSeat,
    transformsInto: findTransformation(survey, roots),
  };
}

export function findLeadingGods({ forces, dayMaster }: Survey): LeadingGod[] {
  const others = forces.filter((force) => !isDayMaster(force));
  return STEMS.map((stem) => ({ stem, carriers: others.filter((force) => force.stem === stem) }))
    .filter(({ carriers }) => carriers.length > 0)
    .sort((a, b) => weightOf(b.carriers) - weightOf(a.carriers))
    .slice(0, 3)
    .map(({ stem, carriers }) => {
      const god = tenGodOf(dayMaster, stem);
      const share = Math.round((100 * weightOf(carriers)) / weightOf(forces));
      return { god, role: roleOfGod(god), stem, share, signs: signsOf(carriers) };
    });
}
