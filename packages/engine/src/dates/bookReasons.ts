import { isYellowPath, monthColumn, type AlmanacDay, type Spirit } from '../almanac';
import { branchOf, tabulate } from '../ganzhi';
import { GRADES } from './gradeTable';
import { CEILINGS, FAVOURS, FOUR_VIRTUES, HARMS, TABOO_RULES, VETOES, VIRTUES } from './purposeTables';
import { PURPOSES, TABOOS, type Purpose, type Reason, type Tier } from './types';

const POINTS = { furtherFavour: 3, virtue: 4, path: 3 };
const FURTHER_FAVOURS_SCORED = 4;

export const TABOOS_OF = tabulate(PURPOSES, (purpose) =>
  TABOOS.filter((taboo) => TABOO_RULES[taboo].binds.includes(purpose)),
);

/** 卷十: on 己未 and 己巳 in the 未 month the four virtues do not count. */
function spiritsInForce({ spirits, pillar, monthPillar }: AlmanacDay): Spirit[] {
  const withheld = branchOf(monthPillar) === '未' && (pillar === '己未' || pillar === '己巳');
  return withheld ? spirits.filter((spirit) => !FOUR_VIRTUES.includes(spirit)) : spirits;
}

function vetoOf(spirit: Spirit, spirits: readonly Spirit[], purpose: Purpose): Reason | null {
  const veto = VETOES.get(spirit);
  if (!veto?.binds.includes(purpose)) return null;
  const sealed = veto.sealedBy && spirits.includes(veto.sealedBy);
  const by = sealed ? undefined : veto.liftedBy?.find((each) => spirits.includes(each));
  return by
    ? { kind: 'lifted', points: 0, allows: 'recommended', spirit, by }
    : { kind: 'veto', points: 0, allows: 'avoid', spirit };
}

function tierOfGrade(grade: number): Tier {
  if (grade <= 1) return 'recommended';
  return grade === 2 ? 'plain' : 'avoid';
}

/** 卷十: the first grade passes and the second is plain. A virtue is worth two grades. */
function weighHarms(day: AlmanacDay, spirits: Spirit[], virtue: Spirit | undefined): Reason {
  const grade = Number(GRADES[day.officer].charAt(monthColumn(branchOf(day.monthPillar))));
  const allows = tierOfGrade(virtue ? grade - 2 : grade);
  const decisive = virtue && allows !== tierOfGrade(grade);
  return { kind: 'harm', points: 0, allows, spirits, grade, virtue: decisive ? virtue : null };
}

function favourReasons(favours: readonly Spirit[]): Reason[] {
  if (favours.length === 0) return [{ kind: 'unfavoured', points: 0, allows: 'plain' }];
  return favours.map((spirit, index) => {
    const points = index > 0 && index <= FURTHER_FAVOURS_SCORED ? POINTS.furtherFavour : 0;
    return { kind: 'favour', points, allows: 'recommended', spirit };
  });
}

/** All that the book and custom say of a day for a purpose, before anyone's birth is considered. */
export function bookReasons(day: AlmanacDay, purpose: Purpose): Reason[] {
  const spirits = spiritsInForce(day);
  const virtue = spirits.find((spirit) => VIRTUES.includes(spirit));
  const harms = spirits.filter((spirit) => HARMS[purpose].has(spirit));
  const reasons = favourReasons(spirits.filter((spirit) => FAVOURS[purpose].has(spirit)));

  if (virtue) reasons.push({ kind: 'virtue', points: POINTS.virtue, allows: 'recommended', spirit: virtue });
  for (const spirit of spirits) {
    const veto = vetoOf(spirit, spirits, purpose);
    if (veto) reasons.push(veto);
    if (CEILINGS.has(spirit)) reasons.push({ kind: 'ceiling', points: 0, allows: 'plain', spirit });
  }
  // A broken day is past grading: its veto says all there is to say.
  if (harms.length > 0 && day.officer !== '破') reasons.push(weighHarms(day, harms, virtue));
  const pathPoints = isYellowPath(day.pathGod) ? POINTS.path : -POINTS.path;
  reasons.push({ kind: 'path', points: pathPoints, allows: 'recommended', god: day.pathGod });
  for (const spirit of TABOOS_OF[purpose]) {
    if (spirits.includes(spirit))
      reasons.push({ kind: 'taboo', points: TABOO_RULES[spirit].points, allows: 'recommended', spirit });
  }
  return reasons;
}
