import * as cue from '../lexicon/followUpCues';
import type { Passage } from '../reading/Passage';

/** A message this short cannot stand without the last one. Two Chinese characters count as a word. */
const FRAGMENT_WORDS = 4;
const SHORT_QUESTION_WORDS = 10;

/** Whether a message that names nobody carries on about the last turn's people. */
export function isFollowUp({ folded, units }: Passage): boolean {
  const words = units.reduce((sum, { script }) => sum + { latin: 1, han: 0.5, mark: 0 }[script], 0);
  if (words === 0) return false;
  if ([cue.NEW_SUBJECT, cue.ABOUT_THE_USER, cue.GENERAL_QUESTION].some((each) => each.test(folded)))
    return false;
  if (cue.TERM_OF_THE_ART.test(folded) && cue.ASKS_TO_LEARN.test(folded)) return false;
  if (cue.SMALL_TALK.test(folded)) return cue.ASKS_MORE.test(folded);
  if (cue.CARRIES_ON.test(folded)) return true;
  if (cue.SELF_CONTAINED.test(folded)) return false;
  return words <= FRAGMENT_WORDS || (words <= SHORT_QUESTION_WORDS && cue.TIME_OR_THEME.test(folded));
}
