import { elementOf, roleOf, type ElementRole, type Sign } from '../ganzhi';

export const OUTLOOKS = ['favourable', 'mixed', 'unfavourable'] as const;
export type Outlook = (typeof OUTLOOKS)[number];

/** One named reason: the rule that applied, what on the board it applied to, and what it counts for. */
export interface Factor<Kind extends string = string, Subject = unknown> {
  kind: Kind;
  subject: Subject;
  points: number;
}

export interface Judgement<Reason extends Factor = Factor> {
  verdict: Outlook;
  score: number;
  /** Weightiest first. Their points add up to the score. */
  factors: Reason[];
}

const DECISIVE_SCORE = 2;

export const factor = <const Kind extends string, const Subject>(
  kind: Kind,
  subject: Subject,
  points: number,
): Factor<Kind, Subject> => ({ kind, subject, points });

export function weigh<Reason extends Factor>(reasons: Reason[]): Judgement<Reason> {
  const factors = reasons
    .filter(({ points }) => points !== 0)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  const score = factors.reduce((sum, { points }) => sum + points, 0);
  if (Math.abs(score) < DECISIVE_SCORE) return { verdict: 'mixed', score, factors };
  return { verdict: score > 0 ? 'favourable' : 'unfavourable', score, factors };
}

/** What the matter is to the asker: best when it feeds them, worst when it overcomes them. */
export const BEARING: Record<ElementRole, number> = {
  resource: 2,
  companion: 1,
  wealth: 0,
  output: -1,
  officer: -2,
};

/** 生克 alone: a point for feeding, and one against for overcoming. */
export const FEEDING: Record<ElementRole, number> = {
  resource: 1,
  companion: 0,
  wealth: 0,
  output: 0,
  officer: -1,
};

export const signRole = (subject: Sign, other: Sign): ElementRole =>
  roleOf(elementOf(subject), elementOf(other));
