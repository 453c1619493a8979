import { FACETS, TOPICS, type Area, type Facet, type Question, type Topic } from '@astrology/contract/turn';
import { firstMeaning } from '../phrases';
import type { Clues } from './clues';
import { purposeIn, singleDays, weekdaysIn } from './dateSlots';
import { speaksOfSelf } from './message';
import { CUES } from './vocabulary';

/** A rule names the facet asked for, says that the last question goes on, or passes. */
type Verdict = Facet | 'same' | null;
type Rule = (clues: Clues, last: Question | null) => Verdict;

export const topicOf = (facet: Facet): Topic =>
  TOPICS.find((topic) => (FACETS[topic] as readonly Facet[]).includes(facet)) ?? 'unclear';

const cue = (group: keyof typeof CUES, { message }: Clues): Facet | null =>
  firstMeaning<Facet>(CUES[group], message.words);

const readingCue = (clues: Clues): Facet | null =>
  cue('growth', clues) ?? cue('relationship', clues) ?? cue('temperament', clues) ?? cue('career', clues);

const NATURE_IN: Record<Area, Facet> = {
  work: 'atWork',
  love: 'inLove',
  money: 'withMoney',
  study: 'learning',
  family: 'inner',
  home: 'inner',
};

const aboutTheGuide: Rule = (clues) => cue('smalltalk', clues);

/** "Why?" and "simpler" are about the last answer, whatever else they mention; "more on my career" is not. */
const aboutTheAnswer: Rule = (clues, last) => {
  if (!clues.move || clues.move === 'compare') return null;
  if (last?.topic === 'dates' && singleDays(clues.periods).length > 0) return 'checkDay';
  if (last?.topic !== 'dates' && clues.periods.length > 0 && cue('dates', clues)) return null;
  const asksForMore = clues.move === 'elaborate' || clues.move === 'example';
  const named =
    (asksForMore && clues.personal) || clues.message.says('trailingWhy') ? readingCue(clues) : null;
  return named && named !== last?.facet ? null : 'same';
};

const choosingDays: Rule = (clues, last) => {
  const { message, periods } = clues;
  const purpose = purposeIn(message.words);
  const asked = cue('dates', clues);
  const namesDay = singleDays(periods).length > 0;
  if (last?.topic !== 'dates') {
    if (namesDay && asked !== 'pickHour') return purpose ? 'checkDay' : null;
    const withinMonths = periods.some(({ kind }) => kind === 'month' || kind === 'days');
    return asked ?? (purpose && withinMonths && cue('timing', clues) ? 'pickDay' : null);
  }
  if (asked === 'pickHour') return asked;
  if (!asked && (message.says('outlook') || (!purpose && message.says('ownPeriod')))) return null;
  if (namesDay) return 'checkDay';
  const movesRange = periods.some(
    ({ kind }) => kind === 'month' || kind === 'days' || message.says('elliptical'),
  );
  const namesPurpose = purpose && (!last.dates?.purpose || message.says('elliptical'));
  return asked || movesRange || namesPurpose || weekdaysIn(message.words) ? 'pickDay' : null;
};

const explaining: Rule = (clues, last) => {
  const { message, personal, terms, periods } = clues;
  const namesTerm = terms.length > 0 || message.says('theArt');
  const fact = cue('explain', clues);
  if (fact) return fact;
  const asksIfPresent =
    terms.length > 0 && periods.length === 0 && !clues.trait && message.says('possession');
  if (personal) return asksIfPresent && !readingCue(clues) ? 'hasTerm' : null;
  if (message.says('unknownTerm') && !message.says('backReference')) return 'define';
  if (!namesTerm || message.says('forecast')) return null;
  return message.says('definition') || clues.move === 'compare' || last?.facet === 'define' ? 'define' : null;
};

const likening: Rule = (clues) =>
  clues.message.says('likeness') ? (cue('temperament', clues) ?? 'core') : null;

const worrying: Rule = (clues) => (cue('timing', clues) === 'worry' ? 'worry' : null);
const askingWhen: Rule = (clues) => (clues.message.says('presentPeriod') ? null : cue('timing', clues));
const growing: Rule = (clues) => cue('growth', clues);

const relating: Rule = (clues) => {
  const facet = cue('relationship', clues);
  const nature = cue('temperament', clues);
  // How one person loves or argues is their temperament.
  if (
    (facet === 'idealPartner' && nature === 'inLove') ||
    (facet && nature === 'stress' && !speaksOfSelf(clues.message))
  )
    return nature;
  return facet && clues.periods.length > 0 ? 'outlook' : facet;
};

const deciding: Rule = (clues) =>
  clues.referral === 'legal' || clues.referral === 'financial' ? 'choice' : cue('decision', clues);

const TAKES_ANY_PERIOD: readonly Facet[] = ['cultivate', 'practice', 'lesson', 'choice'];

const namingPeriod: Rule = ({ periods, message }, last) => {
  if (periods.length === 0) return null;
  const takesAnyPeriod = last && TAKES_ANY_PERIOD.includes(last.facet);
  return takesAnyPeriod && message.says('elliptical') && !message.says('outlook') ? 'same' : 'outlook';
};

/** "And at work?" turns the same question to another part of life. */
const turningToArea: Rule = (clues, last) => {
  if (!clues.area || !clues.message.says('elliptical') || clues.message.says('suiting')) return null;
  if (last?.topic === 'temperament') return cue('temperament', clues) ?? NATURE_IN[clues.area];
  return last?.topic === 'timing' || last?.topic === 'decision' ? 'same' : null;
};

const describing: Rule = (clues, last) => {
  const [nature, career] = [cue('temperament', clues), cue('career', clues)];
  if (career && (!nature || (clues.message.says('suiting') && nature !== 'atWork'))) return career;
  return nature === 'core' && last?.topic === 'career' && clues.message.says('suiting') ? 'same' : nature;
};

const namingQuality: Rule = ({ trait, trouble, message }, last) => {
  if (!trait && !trouble) return null;
  if (message.says('askingHow')) return 'cultivate';
  if (message.says('outlook') && (message.says('askingWhether') || message.says('askingIfPassing')))
    return 'outlook';
  if (message.says('askingWhether')) return trait ? 'core' : 'blindSpots';
  return trouble || (last?.topic === 'growth' && !message.says('somebody')) ? 'cultivate' : 'core';
};

const lookingAhead: Rule = ({ message }) => (message.says('outlook') ? 'outlook' : null);

/** "How is my daughter's schoolwork?" names a part of life and nothing more. */
const askingAfterArea: Rule = ({ area, message }) => {
  if (!area || !message.says('askingAfter') || message.says('elliptical')) return null;
  return area === 'study' ? 'learning' : 'outlook';
};

const beingPolite: Rule = (clues) => {
  const asksMore = clues.message.says('asking') || clues.message.says('elliptical') || clues.move;
  const facet = cue('pleasantries', clues);
  return asksMore && facet !== 'greeting' && facet !== 'farewell' ? null : facet;
};

const askingWhatToDo: Rule = ({ message, others }, last) => {
  if (!message.says('askingHow')) return null;
  if (others.length > 0 && !speaksOfSelf(message) && last?.topic !== 'relationship') return 'cultivate';
  if (others.length > 0 || last?.topic === 'relationship') return 'getAlong';
  if (last?.topic === 'timing') return 'meantime';
  return last?.topic === 'temperament' || last?.topic === 'explain' || (!last && message.says('askingAdvice'))
    ? 'cultivate'
    : null;
};

const askingAboutTheArt: Rule = ({ message, personal, terms }, last) => {
  if (personal || message.says('backReference')) return null;
  return message.says('theArt') || (terms.length > 0 && !last) ? 'define' : null;
};

/** With no cue of its own, a message goes on from the last only if something ties it there. */
const carryingOn: Rule = ({ message, personal, others, move, area }, last) => {
  if (!last)
    return others.length === 0 ? null : others.length > 1 || message.says('selfJoined') ? 'match' : 'core';
  if (last.facet === 'define' && personal) return 'hasTerm';
  const opensOnPair = others.length > 0 && message.says('selfJoined') && !move && !message.says('elliptical');
  if (opensOnPair && last.topic !== 'relationship') return 'match';
  const joinsSomeone = others.some((id) => !last.subjects.includes(id)) && message.says('withOther');
  if (!move && joinsSomeone && (last.topic === 'temperament' || last.topic === 'growth')) return 'getAlong';
  return personal || move || area || message.says('elliptical') || message.says('backReference')
    ? 'same'
    : null;
};

const weighing: Rule = ({ message }, last) =>
  message.says('alternatives') && (last?.topic === 'career' || last?.topic === 'decision') ? 'choice' : null;

/** A short follow-up goes on with the last question, whatever it hints at. */
const trailingOff: Rule = (clues, last) =>
  last && clues.message.says('elliptical') ? carryingOn(clues, last) : null;

const hinting: Rule = (clues, last) => (last && clues.move ? null : cue('hints', clues));

const straying: Rule = ({ message }) => (message.says('offTopic') ? 'unknown' : null);

/** From the most particular reading to the loosest. */
// prettier-ignore
const RULES = [
  ['firm', [aboutTheGuide, aboutTheAnswer, choosingDays, explaining, likening, worrying]],
  ['cued', [askingWhen, growing, relating, straying, deciding, namingPeriod, turningToArea, describing, namingQuality, lookingAhead, askingAfterArea, beingPolite, askingWhatToDo, askingAboutTheArt, weighing]],
  ['elliptical', [trailingOff]],
  ['loose', [hinting, carryingOn]],
] as const;

interface Ruling {
  verdict: Facet | 'same';
  strength: (typeof RULES)[number][0] | 'none';
}

export function ruledFacet(clues: Clues, last: Question | null): Ruling {
  for (const [strength, rules] of RULES) {
    for (const rule of rules) {
      const verdict = rule(clues, last);
      if (verdict) return { verdict, strength };
    }
  }
  return { verdict: 'unknown', strength: 'none' };
}
