import * as cue from '../lexicon/followUpCues';
import type { Passage } from '../reading/Passage';

/** A message this short cannot stand without the last one. Two Chinese characters count as a word. */
const FRAGMENT_WORDS = 7;

/** Whether a message that names nobody carries on about the last turn's people. */
export function isFollowUp({ folded, units }: Passage): boolean {
  const words = units.reduce((sum, { script }) => sum + { latin: 1, han: 0.5, mark: 0 }[script], 0);
  if (words === 0) return false;
  if ([cue.NEW_SUBJECT, cue.ABOUT_THE_USER, cue.GENERAL_QUESTION].some((each) => each.test(folded)))
    return false;
  if (cue.SMALL_TALK.test(folded)) return cue.ASKS_MORE.test(folded);
  return cue.CARRIES_ON.test(folded) || (words <= FRAGMENT_WORDS && !cue.SELF_CONTAINED.test(folded));
}
