import { TURN_LIMITS, type Move, type Question, type Turn } from '@astrology/contract/turn';
import { findTerms } from '../glossary';
import { firstMeaning } from '../phrases';
import { speaksOfSelf, type Message } from './message';
import { AREAS, MOVES, SIGNALS, TRAITS, TROUBLES } from './vocabulary';

/** What a message says by itself, before anything is inherited. */
export interface Clues extends Pick<
  Turn,
  'trait' | 'trouble' | 'area' | 'terms' | 'periods' | 'move' | 'referral'
> {
  message: Message;
  /** The other people it names or points to. */
  others: string[];
  /** Whether it names only someone whose chart we lack. */
  namesStranger: boolean;
  /** Whether it is about anyone at all. */
  personal: boolean;
}

function moveOf(message: Message, last: Question | null): Move | null {
  if (!last) return MOVES.compare.foundIn(message.words) ? 'compare' : null;
  if (message.says('correction')) return null;
  const move = firstMeaning(MOVES, SIGNALS.noMove.replaceIn(message.words, '_'));
  return move ?? (message.says('denial') ? 'disagree' : null);
}

/** "Clash" and 病 are terms only where they are asked about as terms. */
function termsIn({ words, says }: Message, last: Question | null): string[] {
  const asksAboutWord = says('everydayTerm') || (last?.facet === 'define' && says('elliptical'));
  return findTerms(words, { everyday: asksAboutWord });
}

export function cluesOf(
  message: Message,
  found: Pick<Clues, 'others' | 'namesStranger' | 'periods' | 'referral'>,
  last: Question | null,
): Clues {
  return {
    ...found,
    message,
    personal:
      found.others.length > 0 || speaksOfSelf(message) || message.says('we') || message.says('somebody'),
    move: moveOf(message, last),
    trait: firstMeaning(TRAITS, message.words),
    trouble: firstMeaning(TROUBLES, message.words),
    area: firstMeaning(AREAS, message.words),
    terms: termsIn(message, last).slice(0, TURN_LIMITS.terms),
  };
}
