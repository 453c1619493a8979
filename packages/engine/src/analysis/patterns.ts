import { lifeStageOf } from '../bazi';
import {
  ELEMENTS,
  branchOf,
  elementInRole,
  isBranch,
  stemAt,
  type Element,
  type ElementRole,
} from '../ganzhi';
import { forcesOf, signsOf } from './forces';
import { isStrong } from './strength';
import { isBlade } from './structure';
import { TOKEN_SHARE, isShown, type Survey } from './survey';
import type { ChartAnalysis, PatternKey, TemperamentPattern } from './types';
import { canServe, stanceOf } from './useful';

type Verdicts = Pick<ChartAnalysis, 'strength' | 'useful' | 'leadingGods'>;

/** Percentages: twice an even share is an excess, and one and a half is much. */
const EXCESS = 40;
const MUCH = 30;

interface ElementPattern {
  key: PatternKey;
  about: Element[];
  easedBy: Element[];
  fits: (survey: Survey, strong: boolean) => boolean;
}

const isLittle = (share: number): boolean => share > 0 && share < MUCH;
const isShutIn = (survey: Survey, element: Element, branches: string): boolean =>
  survey.shares[element] > 0 && forcesOf(survey.forces, element).every(({ sign }) => branches.includes(sign));

/** 性情 */
const ELEMENT_PATTERNS: readonly ElementPattern[] = [
  {
    key: 'fierce-fire',
    about: ['fire'],
    easedBy: ['earth'],
    fits: ({ shares }) => shares.fire >= EXCESS && isLittle(shares.metal + shares.water),
  },
  {
    key: 'rushing-water',
    about: ['water'],
    easedBy: ['wood'],
    fits: ({ shares }) => shares.water >= EXCESS && isLittle(shares.earth + shares.fire),
  },
  {
    key: 'wood-spent-on-fire',
    about: ['wood', 'fire'],
    easedBy: ['water'],
    fits: ({ self, shares }) => self === 'wood' && shares.fire >= MUCH,
  },
  {
    key: 'strong-metal-meets-water',
    about: ['metal', 'water'],
    easedBy: [],
    fits: ({ self, shares }, strong) => self === 'metal' && strong && shares.water >= TOKEN_SHARE,
  },
  {
    key: 'weak-metal-in-water',
    about: ['metal', 'water'],
    easedBy: ['earth', 'metal'],
    fits: ({ self, shares }, strong) => self === 'metal' && !strong && shares.water >= MUCH,
  },
  {
    key: 'bright-metal-shut',
    about: ['metal'],
    easedBy: ['metal', 'water'],
    fits: (survey) => survey.shares.wood + survey.shares.fire > 50 && isShutIn(survey, 'metal', '丑'),
  },
  {
    key: 'dark-fire-shut',
    about: ['fire'],
    easedBy: ['wood', 'fire'],
    fits: (survey) => survey.shares.metal + survey.shares.water > 50 && isShutIn(survey, 'fire', '寅'),
  },
];

const easedByRole = ({ self }: Survey, role: ElementRole): Element[] => [elementInRole(self, role)];

function blade(survey: Survey, verdicts: Verdicts): TemperamentPattern | null {
  const signs = signsOf(survey.forces).filter(
    ({ sign }) => isBranch(sign) && isBlade(survey.dayMaster, sign),
  );
  if (signs.length === 0) return null;
  return {
    key: isStrong(verdicts) ? 'blade-strong' : 'blade-weak',
    signs,
    easedBy: [verdicts.useful.element],
  };
}

/** A leading hurting officer is clear when it has what it needs: resource if weak, wealth if strong. */
function hurtingOfficer(survey: Survey, verdicts: Verdicts): TemperamentPattern | null {
  const god = verdicts.leadingGods.slice(0, 2).find((each) => each.god === '伤官');
  if (!god) return null;
  const easedBy = easedByRole(survey, verdicts.strength.verdict === 'weak' ? 'resource' : 'wealth');
  const clear = easedBy.every((element) => canServe(survey, element));
  return { key: clear ? 'hurting-officer-clear' : 'hurting-officer-muddied', signs: god.signs, easedBy };
}

/** Output, wealth and officer all stand ready, so no one of them gives the chart its aim. */
function scatteredAims(survey: Survey, { strength, useful }: Verdicts): TemperamentPattern | null {
  const outlets = (['output', 'wealth', 'officer'] as const).map((role) => elementInRole(survey.self, role));
  const allReady = outlets.every((element) => isShown(survey, element) && canServe(survey, element));
  if (strength.verdict !== 'strong' || !allReady) return null;
  const signs = signsOf(survey.forces.filter(({ shows, element }) => shows && outlets.includes(element)));
  return { key: 'scattered-aims', signs, easedBy: [useful.element] };
}

/** The day master's element dies out in the hour branch, which brings the chart nothing it wants. */
function witheredHour(survey: Survey, { useful }: Verdicts): TemperamentPattern | null {
  if (!survey.pillars.hour) return null;
  const sign = branchOf(survey.pillars.hour);
  const stage = lifeStageOf(stemAt(2 * ELEMENTS.indexOf(survey.self)), sign);
  const stored = survey.forces.filter(({ place, shows }) => place === 'hour' && !shows);
  const unwanted = stored.every(({ element }) =>
    ['idle', 'unfavourable'].includes(stanceOf(useful, element)),
  );
  if (!unwanted || (stage !== '死' && stage !== '绝')) return null;
  return { key: 'withered-hour', signs: signsOf(stored), easedBy: [useful.element] };
}

export function findPatterns(survey: Survey, verdicts: Verdicts): TemperamentPattern[] {
  const elemental = ELEMENT_PATTERNS.filter(({ fits }) => fits(survey, isStrong(verdicts))).map(
    ({ key, about, easedBy }) => ({
      key,
      easedBy,
      signs: signsOf(survey.forces.filter(({ element }) => about.includes(element))),
    }),
  );
  const ofGods = [hurtingOfficer, blade, scatteredAims, witheredHour].flatMap(
    (find) => find(survey, verdicts) ?? [],
  );
  return [...elemental, ...ofGods];
}
