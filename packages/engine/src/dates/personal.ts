import { usefulElementOf, type ChartToRead } from '../analysis';
import {
  branchOf,
  branchesClash,
  branchesCombine,
  branchesHarm,
  branchesPunish,
  branchesShareFrame,
} from '../ganzhi';
import { elementOf, horseOf, roleOf, salaryOf, stemOf, stemsCombine } from '../ganzhi';
import type { Branch, Element, Pillar } from '../ganzhi';
import { isKilling, isNobleOf } from './stemRules';
import type { Participant, PersonalRule, Purpose, Reason } from './types';

/** The book gives no points; these are the product's convention. */
const EFFECTS: Record<PersonalRule, number | 'avoid'> = {
  'year-double-clash': 'avoid',
  'year-same-stem-clash': 'avoid',
  'year-clash': 'avoid',
  'day-double-clash': 'avoid',
  'spouse-seat-clash': 'avoid',
  'day-clash': -10,
  'stem-control': -3,
  'year-friction': -4,
  'day-friction': -4,
  'year-pair': 5,
  'year-frame': 3,
  'stem-pair': 3,
  noble: 4,
  salary: 3,
  horse: 2,
  'day-harmony': 2,
};

export function participantOf(id: string, chart: ChartToRead): Participant {
  const { year, day, hour } = chart.pillars;
  return { id, year, day, useful: hour ? usefulElementOf(chart.pillars) : null };
}

const chafe = (a: Branch, b: Branch): boolean => branchesPunish(a, b) || branchesHarm(a, b);

function yearClash(date: Pillar, year: Pillar): PersonalRule {
  if (isKilling(stemOf(date), stemOf(year))) return 'year-double-clash';
  return stemOf(date) === stemOf(year) ? 'year-same-stem-clash' : 'year-clash';
}

/** 卷三十三, 论相主: a date is fitted to the pillar of the birth year. */
function yearRules(date: Pillar, year: Pillar, purpose: Purpose): PersonalRule[] {
  const stem = stemOf(date);
  const branch = branchOf(date);
  const ownStem = stemOf(year);
  const own = branchOf(year);
  const rules: PersonalRule[] = [];
  if (branchesClash(branch, own)) rules.push(yearClash(date, year));
  if (isKilling(stem, ownStem)) rules.push('stem-control');
  if (chafe(branch, own)) rules.push('year-friction');
  if (branchesCombine(branch, own)) rules.push('year-pair');
  if (branchesShareFrame(branch, own)) rules.push('year-frame');
  if (stemsCombine(stem, ownStem)) rules.push('stem-pair');
  if (isNobleOf(branch, ownStem)) rules.push('noble');
  if (salaryOf(ownStem) === branch) rules.push('salary');
  if ((purpose === 'travel' || purpose === 'moving') && horseOf(own) === branch) rules.push('horse');
  return rules;
}

function dayClash(date: Pillar, day: Pillar, purpose: Purpose): PersonalRule {
  if (isKilling(stemOf(date), stemOf(day))) return 'day-double-clash';
  return purpose === 'wedding' ? 'spouse-seat-clash' : 'day-clash';
}

/** Modern practice adds the pillar of the birth day. Friction counts once, so not again after the year's. */
function dayRules(date: Pillar, { day, year }: Participant, purpose: Purpose): PersonalRule[] {
  const branch = branchOf(date);
  const own = branchOf(day);
  const rules: PersonalRule[] = [];
  if (branchesClash(branch, own)) rules.push(dayClash(date, day, purpose));
  if (chafe(branch, own) && !chafe(branch, branchOf(year))) rules.push('day-friction');
  if (branchesCombine(branch, own) || branchesShareFrame(branch, own)) rules.push('day-harmony');
  return rules;
}

/** The date's stem and branch each add two points if they are the useful element, and cost two if they control it. */
function elementReasons(date: Pillar, personId: string, useful: Element): Reason[] {
  const roles = [roleOf(useful, elementOf(stemOf(date))), roleOf(useful, elementOf(branchOf(date)))];
  const points = roles[0] === roles[1] ? 4 : 2;
  const reasons: Reason[] = [];
  if (roles.includes('companion'))
    reasons.push({ kind: 'element', points, allows: 'recommended', personId, useful });
  if (roles.includes('officer'))
    reasons.push({ kind: 'element', points: -points, allows: 'recommended', personId, useful });
  return reasons;
}

function reasonOf(rule: PersonalRule, personId: string, natal: Pillar): Reason {
  const effect = EFFECTS[rule];
  const strikes = effect === 'avoid';
  return {
    kind: 'personal',
    points: strikes ? 0 : effect,
    allows: strikes ? 'avoid' : 'recommended',
    rule,
    personId,
    natal,
  };
}

export function personalReasons(date: Pillar, person: Participant, purpose: Purpose): Reason[] {
  const reasons = yearRules(date, person.year, purpose).map((rule) => reasonOf(rule, person.id, person.year));
  for (const rule of dayRules(date, person, purpose)) reasons.push(reasonOf(rule, person.id, person.day));
  if (person.useful) reasons.push(...elementReasons(date, person.id, person.useful));
  return reasons;
}
