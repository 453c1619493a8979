import { MOVES, type Facet, type Move, type Question, type Topic } from '@astrology/contract/turn';
import { classify, featuresOf } from '../classifier';
import { meaningsIn } from '../phrases';
import { cluesOf, type Clues } from './clues';
import { ruledFacet, topicOf } from './facet';
import type { Signal } from './message';
import { CUES } from './vocabulary';
import WEIGHTS from './weights.generated.json' with { type: 'json' };

type Verdict = Facet | 'same';
type Odds = (readonly [label: Verdict | Move, likelihood: number])[];

/** How sure the classifier must be to overrule a rule of each strength. */
const ODDS_NEEDED = { firm: Infinity, elliptical: 0.85, cued: 0.6, loose: 0.5, none: 0.3 };
const MOVE_ODDS = 0.35;

// prettier-ignore
const TELLING_SIGNALS: readonly Signal[] = [
  'elliptical', 'correction', 'askingHow', 'askingWhether', 'definition', 'theArt', 'outlook', 'selfJoined', 'we', 'offTopic',
];

/** The classifier learns from messages without their conversations, so the rules are shown this one. */
// prettier-ignore
const ANY_QUESTION: Question = {
  topic: 'explain', facet: 'chart', subjects: [], periods: [], trait: null, trouble: null, area: null, terms: [], options: [], dates: null,
};

export function featuresOfIntent({ message, periods }: Pick<Clues, 'message' | 'periods'>): string[] {
  const clues = cluesOf(message, { periods, others: [], namesStranger: false, referral: null }, ANY_QUESTION);
  const { move, trait, trouble, area, terms, personal } = clues;
  const named = Object.entries({ trait, trouble, personal, term: terms[0], period: periods[0] });
  return featuresOf(message.words, [
    `ruled ${move ?? ruledFacet(clues, ANY_QUESTION).verdict}`,
    `area ${area}`,
    ...Object.values(CUES).flatMap((cues) => meaningsIn<Facet>(cues, message.words)),
    ...TELLING_SIGNALS.filter(message.says).map((signal) => `says ${signal}`),
    ...named.flatMap(([name, value]) => (value ? name : [])),
  ]);
}

const isMove = (label: string): label is Move => (MOVES as readonly string[]).includes(label);

function guessedMove([likeliest]: Odds, { message }: Clues, last: Question | null): Move | null {
  const [label = '', likelihood = 0] = likeliest ?? [];
  const isPossible = label === 'compare' ? message.says('contrasting') : last !== null;
  return isMove(label) && isPossible && likelihood > MOVE_ODDS ? label : null;
}

/** Odds are added up by topic, for which its likeliest facet stands. That things are compared tells no topic. */
function guessedVerdict(odds: Odds): { guess: Verdict; likelihood: number } {
  const telling = odds.filter(([label]) => label !== 'compare');
  const total = telling.reduce((sum, [, each]) => sum + each, 0);
  const topics = new Map<Topic | 'same', { guess: Verdict; likelihood: number }>();
  for (const [label, each] of telling) {
    const verdict = isMove(label) ? 'same' : label;
    const topic = verdict === 'same' ? verdict : topicOf(verdict);
    const { guess = verdict, likelihood = 0 } = topics.get(topic) ?? {};
    topics.set(topic, { guess, likelihood: likelihood + each / total });
  }
  return [...topics.values()].reduce((a, b) => (b.likelihood > a.likelihood ? b : a));
}

/** What the rules make of a message, unless the classifier is sure enough that it is on another topic. */
export function intentOf(clues: Clues, last: Question | null): { verdict: Verdict; move: Move | null } {
  const odds = [...classify<Verdict | Move>(WEIGHTS, featuresOfIntent(clues))];
  const move = clues.move ?? guessedMove(odds, clues, last);
  const { verdict, strength } = ruledFacet({ ...clues, move }, last);
  const { guess, likelihood } = guessedVerdict(odds);
  const differs =
    guess === 'same'
      ? last !== null && strength !== 'cued'
      : topicOf(guess) !== (verdict === 'same' ? last?.topic : topicOf(verdict));
  // Two people are named in any comparison, which is no sign that it is about their relationship.
  const isPairOnly = move === 'compare' && guess !== 'same' && topicOf(guess) === 'relationship';
  const overrules = differs && !clues.referral && !isPairOnly && likelihood > ODDS_NEEDED[strength];
  return { verdict: overrules ? guess : verdict, move };
}
