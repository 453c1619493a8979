import * as cue from '../lexicon/cues';
import { PERSON_AFTER } from '../lexicon/nameCues';
import type { Passage } from './Passage';
import type { Phrase } from './phrases';
import type { Term } from './terms';

/** `unclear` words count only if someone is saved under them. `nobody` is a kind of person, or no person. */
export type Ownership = 'mine' | 'doubtful' | 'unclear' | 'stranger' | 'nobody';

function isWishedFor(term: Term, before: string): boolean {
  const [step, ...more] = term.paths[0] ?? [];
  const link = more.length === 0 && !step?.bond ? step?.link : undefined;
  return (link === 'mate' || link === 'child' || link === 'friend') && cue.WISHED_BEFORE[link].test(before);
}

function ownerBeforeGenitive({ usage }: Term, before: string): Ownership {
  const owner = before.replace(/[的嘅]$/, '');
  if (owner === before) return 'stranger';
  if (cue.DESCRIPTION_BEFORE.test(owner)) return 'mine';
  return usage !== 'free' || cue.NAMED_OWNER_BEFORE.test(owner) ? 'stranger' : 'doubtful';
}

/** Whose relative a kin word is when no possessive says so. */
export function ownershipOf(passage: Passage, term: Term): Ownership {
  const before = passage.before(term.from);
  const after = passage.after(term.to);
  if (/^of (?:mine|ours)\b/.test(after) || cue.HAVING_BEFORE.test(before))
    return term.usage === 'owned' && !term.traits.count && !after.startsWith('of') ? 'unclear' : 'mine';
  if (cue.GENERIC_BEFORE.test(before) || isWishedFor(term, before)) return 'nobody';
  if (
    (term.traits.animal !== undefined || term.traits.yearEnding) &&
    !/那|这/.test(passage.between(term.from, term.to))
  )
    return 'nobody';
  if (/^(?:all|both)$/.test(passage.wordAt(term.from)) && term.traits.count) return 'mine';
  if (before === '' && cue.ADDRESSING_THE_GUIDE.test(passage.between(term.from, term.to + 3)))
    return 'nobody';
  if (cue.GENERALISING.test(before) && !before.includes('我')) return 'nobody';
  const isSingledOut = Boolean(
    term.traits.count ?? term.traits.rank ?? term.traits.seniority ?? term.traits.other,
  );
  if (term.usage === 'owned') {
    const isDefinite =
      term.head.from > term.from && (cue.CLIPPED_BEFORE.test(before) || cue.ARTICLE_BEFORE.test(before));
    return isSingledOut && isDefinite ? 'mine' : 'unclear';
  }
  if (term.paths.length === 0 && cue.ELDER_AND_YOUNGER.test(before + passage.after(term.from))) return 'mine';
  if (cue.CONTRACTION_BEFORE.test(before)) return 'mine';
  if (cue.OWNER_BEFORE.test(before)) return ownerBeforeGenitive(term, before);
  if (term.usage === 'free')
    return term.hasAddedS && cue.GENERAL_PLURAL_AFTER.test(after) ? 'nobody' : 'mine';
  if (/^of\b/.test(after)) return 'stranger';
  if (cue.ARTICLE_BEFORE.test(before)) return term.usage === 'household' || isSingledOut ? 'mine' : 'unclear';
  const isGeneralPlural = term.traits.plural && !isSingledOut && !/^$|\band$/.test(before);
  return cue.CLIPPED_BEFORE.test(before) && !isGeneralPlural ? 'mine' : 'unclear';
}

/** Whether the words, though they hold a kin word, speak of no actual person. */
export function isFigurative(passage: Passage, phrase: Phrase): boolean {
  const last = phrase.terms.at(-1);
  const after = passage.after(phrase.to);
  const words = passage.between(phrase.from, phrase.to);
  if (phrase.terms.some((term) => term.traits.imagined)) return true;
  if (cue.LIKENESS_BEFORE.test(passage.before(phrase.from))) return true;
  if (
    cue.SWEARING.test(words + after) ||
    (words === '他妈' && cue.SWEARING_BEFORE.test(passage.before(phrase.from)))
  )
    return true;
  const mayDescribeNoun =
    last?.paths.length === 0 && !/(?:one|那个|(?:my|our|two|three) (?:eldest|youngest))$/.test(words);
  const isPaired = cue.ELDER_AND_YOUNGER.test(passage.before(phrase.from) + words + after);
  return mayDescribeNoun && !isPaired && !cue.NO_NOUN_AFTER.test(after) && !PERSON_AFTER.test(after);
}
