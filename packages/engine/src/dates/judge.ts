import type { AlmanacDay } from '../almanac';
import { bookReasons } from './bookReasons';
import { personalReasons } from './personal';
import type { JudgedDay, Participant, Purpose, Reason, Tier } from './types';

/** The bands never overlap, so points order the days of a tier and cannot move one out of it. */
export const SCORE_BANDS: Record<Tier, { base: number; min: number; max: number }> = {
  recommended: { base: 68, min: 60, max: 100 },
  plain: { base: 45, min: 30, max: 59 },
  avoid: { base: 15, min: 0, max: 29 },
};

function tierOf(reasons: readonly Reason[]): Tier {
  if (reasons.some(({ allows }) => allows === 'avoid')) return 'avoid';
  return reasons.some(({ allows }) => allows === 'plain') ? 'plain' : 'recommended';
}

/** Good spirits buy nothing back: they earn points only on a recommended day. */
const withoutCredit = (reason: Reason): Reason =>
  reason.kind === 'favour' || reason.kind === 'virtue' ? { ...reason, points: 0 } : reason;

export function judgeDay(day: AlmanacDay, purpose: Purpose, people: readonly Participant[] = []): JudgedDay {
  const found = bookReasons(day, purpose);
  for (const person of people) found.push(...personalReasons(day.pillar, person, purpose));
  const tier = tierOf(found);
  const reasons = tier === 'recommended' ? found : found.map(withoutCredit);
  const { base, min, max } = SCORE_BANDS[tier];
  reasons.push({ kind: 'base', points: base, allows: 'recommended' });
  const sum = reasons.reduce((total, { points }) => total + points, 0);
  const score = Math.min(max, Math.max(min, sum));
  if (score !== sum) reasons.push({ kind: 'limit', points: score - sum, allows: 'recommended' });
  const { date, pillar, monthPillar, yearPillar } = day;
  return { date, pillar, monthPillar, yearPillar, tier, score, reasons };
}
