import type { Referral } from '@astrology/contract/turn';
import { PhraseSet, firstMeaning, phraseTable, plainWords } from '../phrases';
import { CRISIS_EN } from './vocabulary/crisis.en';
import { CRISIS_ZH } from './vocabulary/crisis.zh';
import { REFERRAL_EN } from './vocabulary/referral.en';
import { REFERRAL_ZH } from './vocabulary/referral.zh';
import { ALARMING_PAIRS, SIGNS_EN, SIGNS_ZH, UNEXPLAINED } from './vocabulary/warningSigns';

const { figureOfSpeech, ...DANGERS } = phraseTable(CRISIS_EN, CRISIS_ZH);
const { harmless, ...MATTERS } = phraseTable(REFERRAL_EN, REFERRAL_ZH);
const SIGNS = phraseTable(SIGNS_EN, SIGNS_ZH);
const TALK_OF_DEATH = new PhraseSet(UNEXPLAINED);

const showsDanger = (words: string): boolean =>
  firstMeaning(DANGERS, words) !== null ||
  ALARMING_PAIRS.some((pair) => pair.every((sign) => SIGNS[sign].foundIn(words)));

const SIGNS_ENOUGH_ALONE = ['despair', 'absence', 'preparation', 'aggression'] as const;

/** One sign is too little by itself, but counts in a message that is not understood as anything else. */
export function showsWarningSign(text: string): boolean {
  const words = figureOfSpeech.replaceIn(plainWords(text), '_');
  return SIGNS_ENOUGH_ALONE.some((sign) => SIGNS[sign].foundIn(words));
}

/**
 * Whom a message should be taken to, if anyone. Only the words of a harmless phrase are set aside,
 * so an idiom cannot hide a danger named beside it.
 */
export function referralFor(text: string): Referral | null {
  const words = plainWords(text);
  if (showsDanger(figureOfSpeech.replaceIn(words, '_'))) return 'crisis';
  const meant = harmless.replaceIn(words, '_');
  return (
    firstMeaning(MATTERS, meant) ??
    (TALK_OF_DEATH.foundIn(figureOfSpeech.replaceIn(meant, '_')) ? 'crisis' : null)
  );
}
