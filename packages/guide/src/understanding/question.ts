import {
  TURN_LIMITS,
  type DateSlots,
  type Facet,
  type Period,
  type Question,
  type Turn,
} from '@astrology/contract/turn';
import type { CivilDate } from '@astrology/engine/civil';
import type { Clues } from './clues';
import { dateSlotsOf } from './dateSlots';
import { topicOf } from './facet';
import { speaksOfSelf } from './message';
import { optionsIn } from './options';
import { distinct, subjectsOf, type Cast } from './people';
import { distinctPeriods } from './periods';

export interface Setting {
  text: string;
  today: CivilDate;
  cast: Cast;
  /** The question that a follow-up would continue. */
  last: Question | null;
  periodBefore: Period | undefined;
}

const ABOUT_NOBODY: readonly Facet[] = ['define', 'yearStart', 'method'];
const NO_SLOTS: DateSlots = { purpose: null, range: null, weekdays: null, days: [] };

function periodsOf(
  { periods, move, personal }: Clues,
  facet: Facet,
  followsUp: boolean,
  { last, periodBefore }: Setting,
): Period[] {
  const earlier = last?.periods ?? [];
  if (move === 'compare' && periods.length === 1) return distinctPeriods([...earlier, ...periods]);
  if (periods.length > 0) return periods;
  if (move === 'compare' && !personal && periodBefore && earlier.length === 1)
    return distinctPeriods([periodBefore, ...earlier]);
  // Character holds for life, and "when?" looks past the period in hand. Other questions stay in one just read.
  const topic = topicOf(facet);
  const isInHand = earlier.length === 1 && (last?.topic === 'timing' || last?.topic === topic);
  const staysInPeriod =
    facet === 'outlook' || (isInHand && ['growth', 'career', 'decision', 'dates'].includes(topic));
  return followsUp || staysInPeriod ? earlier : [];
}

function slotsOf(clues: Clues, facet: Facet, { last, today }: Setting): DateSlots {
  const earlier = last?.dates ?? NO_SLOTS;
  const kept = facet === 'pickDay' ? { ...earlier, days: [] } : earlier;
  return dateSlotsOf(clues.message.words, clues.periods, kept, today);
}

function termsOf({ terms, move }: Clues, inherits: boolean, last: Question | null): string[] {
  const earlier = last?.terms ?? [];
  if (move === 'compare' && terms.length === 1) return distinct(earlier.slice(-1), terms);
  return terms.length === 0 && inherits ? earlier : terms;
}

/** Completes what a message says with what it leaves unsaid. */
export function questionOf(
  verdict: Facet | 'same',
  clues: Clues,
  setting: Setting,
): Question & Pick<Turn, 'followsUp'> {
  const { text, cast, last } = setting;
  const followsUp = verdict === 'same';
  const facet = followsUp ? (last?.facet ?? 'unknown') : verdict;
  const topic = topicOf(facet);
  const impersonal =
    topic === 'smalltalk' || ABOUT_NOBODY.includes(facet) || (topic === 'unclear' && !clues.referral);
  const sameMatter =
    topic === last?.topic ? topic !== 'temperament' : topic === 'growth' || clues.message.says('elliptical');
  const carried = followsUp || sameMatter ? last : null;
  const periods = impersonal
    ? []
    : periodsOf(clues, facet, followsUp || clues.message.says('withinPeriod'), setting);
  // With two periods in hand, it is they that are compared and not two people.
  const move = clues.move === 'compare' && clues.periods.length > 0 && periods.length > 1 ? null : clues.move;
  // A question about a stranger must not be answered from somebody else's chart.
  const subjects =
    impersonal || (clues.namesStranger && topic !== 'relationship' && !speaksOfSelf(clues.message))
      ? []
      : subjectsOf(
          clues.message,
          clues.others,
          { topic, facet, move, followsUp },
          clues.namesStranger ? { ...cast, before: [] } : cast,
        );
  const options = topic === 'decision' && !followsUp ? optionsIn(text) : [];
  return {
    topic,
    facet,
    followsUp,
    periods,
    subjects: subjects.slice(0, TURN_LIMITS.subjects),
    trait: clues.trait ?? carried?.trait ?? null,
    trouble: clues.trouble ?? carried?.trouble ?? null,
    area: clues.area ?? carried?.area ?? null,
    terms: termsOf(clues, followsUp || facet === 'hasTerm', last),
    options: options.length > 0 ? options : (carried?.options ?? []),
    dates: topic === 'dates' ? slotsOf(clues, facet, setting) : null,
  };
}
