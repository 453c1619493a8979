import { elementInRole, elementOf, roleOf, type Element, type ElementRole } from '../ganzhi';
import { signsOf, sustains } from './forces';
import { carriersOf, facesOf, isRooted, isShown, shareOfRole, type Survey } from './survey';
import type { Closeness, Fault, Following, Stance, Strength, UsefulGod } from './types';

type Remedies = readonly [ElementRole, ...ElementRole[]];
type Sides = Record<'favourable' | 'unfavourable', readonly ElementRole[]>;

/** 体用: what mends each fault, the best first. */
const REMEDIES: Record<Exclude<Fault, 'following'>, Remedies> = {
  'much-resource': ['wealth', 'output', 'officer'],
  'many-companions': ['officer', 'wealth', 'output'],
  'light-officer': ['wealth', 'officer'],
  'level-officer': ['output', 'resource'],
  'heavy-officer': ['resource', 'companion'],
  'much-output': ['resource', 'companion'],
  'heavy-wealth': ['companion', 'resource'],
};

const BALANCING_SIDES: Record<ElementRole, Sides> = {
  resource: { favourable: ['companion'], unfavourable: ['wealth', 'output'] },
  companion: { favourable: ['resource'], unfavourable: ['officer', 'wealth'] },
  output: { favourable: ['wealth'], unfavourable: ['resource'] },
  wealth: { favourable: ['output', 'officer'], unfavourable: ['companion', 'resource'] },
  officer: { favourable: ['wealth'], unfavourable: ['output', 'companion'] },
};

const FOLLOWING_SIDES: Record<ElementRole, Sides> = {
  resource: { favourable: ['companion'], unfavourable: ['wealth', 'output'] },
  companion: { favourable: ['resource', 'output'], unfavourable: ['officer', 'wealth'] },
  output: { favourable: ['wealth'], unfavourable: ['resource', 'officer'] },
  wealth: { favourable: ['output', 'officer'], unfavourable: ['companion', 'resource'] },
  officer: { favourable: ['wealth'], unfavourable: ['output', 'companion', 'resource'] },
};

/** Wealth would feed the very officer that output is holding off. */
const HOLDING_OFFICER: Sides = { favourable: ['companion'], unfavourable: ['resource', 'officer'] };

/** 真神: a remedy can serve if it shows with a root or a seat that feeds it, or stands unharmed as a branch. */
export function canServe(survey: Survey, element: Element): boolean {
  const branches = facesOf(survey).filter(({ shows, shaken }) => !shows && !shaken);
  const stems = carriersOf(survey, element).filter(({ shows }) => shows);
  if (roleOf(survey.self, element) === 'officer') {
    // An officer governs only from the stems or the month, and not under a greater output.
    const inOffice = stems.length > 0 || elementOf(survey.month) === element;
    if (!inOffice || shareOfRole(survey, 'output') > survey.shares[element] + shareOfRole(survey, 'wealth'))
      return false;
  }
  if (stems.length === 0) return branches.some((branch) => branch.element === element);
  const isFed = stems.some(({ place }) =>
    branches.some((seat) => seat.place === place && sustains(seat.element, element)),
  );
  return isFed || isRooted(survey, element);
}

function findFault(survey: Survey, strong: boolean): keyof typeof REMEDIES {
  const share = (role: ElementRole): number => shareOfRole(survey, role);
  if (!strong) {
    if (share('wealth') > Math.max(share('officer'), share('output'))) return 'heavy-wealth';
    return share('officer') >= share('output') ? 'heavy-officer' : 'much-output';
  }
  if (share('resource') > share('companion')) return 'much-resource';
  if (share('officer') >= share('companion')) return 'level-officer';
  const officer = elementInRole(survey.self, 'officer');
  const wantsFeeding = isShown(survey, officer) && !canServe(survey, officer);
  return wantsFeeding && canServe(survey, elementInRole(survey.self, 'wealth'))
    ? 'light-officer'
    : 'many-companions';
}

/** 顺局: a dominant chart takes its outlet, and following output runs on to wealth. */
function currentsOf({ role }: Following): Remedies {
  if (role === 'companion') return ['output', 'companion'];
  return role === 'output' ? ['wealth', 'output'] : [role];
}

function sidesOf(role: ElementRole, fault: Fault, following: Following | null): Sides {
  if (following) return FOLLOWING_SIDES[following.role];
  return fault === 'level-officer' && role === 'output' ? HOLDING_OFFICER : BALANCING_SIDES[role];
}

function diagnose(survey: Survey, { following, verdict }: Strength): { fault: Fault; remedies: Remedies } {
  if (following) return { fault: 'following', remedies: currentsOf(following) };
  const fault = findFault(survey, verdict === 'strong');
  return { fault, remedies: REMEDIES[fault] };
}

/** 体用: find the chart's main fault, then the character present that best mends it. */
export function chooseUseful(survey: Survey, strength: Strength): UsefulGod {
  const { fault, remedies } = diagnose(survey, strength);
  const elementFor = (role: ElementRole): Element => elementInRole(survey.self, role);
  const wanted = remedies.map(elementFor);
  // Output in full flow feeds even a stored wealth.
  const able =
    strength.following?.role === 'output' ? wanted : wanted.filter((each) => canServe(survey, each));
  const present = wanted
    .filter((each) => carriersOf(survey, each).length > 0)
    .sort((a, b) => survey.shares[b] - survey.shares[a]);
  const [element = elementFor(remedies[0]), runnerUp = null] = new Set([...able, ...present]);
  const role = roleOf(survey.self, element);
  const { favourable, unfavourable } = sidesOf(role, fault, strength.following);
  const followed = strength.following ? [strength.following.role] : [];
  const firmness: Closeness = element === wanted[0] ? strength.closeness : 'leaning';
  const placed = [role, ...followed, ...favourable, ...unfavourable].map(elementFor);
  // 寒暖: more fire in high summer, or more water in midwinter, is never idle.
  const excess = (['fire', 'water'] as const).filter(
    (each) => each === elementOf(survey.month) && !placed.includes(each) && !strength.following,
  );
  return {
    element,
    role,
    fault,
    carriers: signsOf(carriersOf(survey, element)),
    closeness: able.length === 0 || strength.closeness === 'close' ? 'close' : firmness,
    runnerUp,
    favourable: [...followed, ...favourable].filter((each) => each !== role).map(elementFor),
    unfavourable: [...unfavourable.map(elementFor), ...excess],
  };
}

export function stanceOf(useful: UsefulGod, element: Element): Stance {
  if (element === useful.element) return 'useful';
  if (useful.favourable.includes(element)) return 'favourable';
  return useful.unfavourable.includes(element) ? 'unfavourable' : 'idle';
}
