import type { Referral } from '@astrology/contract/turn';
import { firstMeaning, phraseTable, plainWords } from '../phrases';
import { CRISIS_EN } from './vocabulary/crisis.en';
import { CRISIS_ZH } from './vocabulary/crisis.zh';
import { REFERRAL_EN } from './vocabulary/referral.en';
import { REFERRAL_ZH } from './vocabulary/referral.zh';

const { figureOfSpeech, ...DANGERS } = phraseTable(CRISIS_EN, CRISIS_ZH);
const { harmless, ...MATTERS } = phraseTable(REFERRAL_EN, REFERRAL_ZH);

/**
 * Whom a message should be taken to, if anyone. Only the words of a harmless phrase are set aside,
 * so an idiom cannot hide a danger named beside it.
 */
export function referralFor(text: string): Referral | null {
  const words = plainWords(text);
  if (firstMeaning(DANGERS, figureOfSpeech.replaceIn(words, '_'))) return 'crisis';
  return firstMeaning(MATTERS, harmless.replaceIn(words, '_'));
}
