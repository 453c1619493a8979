import type { Referral } from '@astrology/contract/turn';
import { PhraseSet, meaningsIn, phraseTable } from '../phrases';
import { CRISIS_EN } from './vocabulary/crisis.en';
import { CRISIS_ZH } from './vocabulary/crisis.zh';
import { REFERRAL_EN } from './vocabulary/referral.en';
import { REFERRAL_ZH } from './vocabulary/referral.zh';
import { ALARMING_PAIRS, SIGNS_EN, SIGNS_ZH, UNEXPLAINED } from './vocabulary/warningSigns';

const { figureOfSpeech, ...DANGERS } = phraseTable(CRISIS_EN, CRISIS_ZH);
const { harmless, ...MATTERS } = phraseTable(REFERRAL_EN, REFERRAL_ZH);
const SIGNS = phraseTable(SIGNS_EN, SIGNS_ZH);
const TALK_OF_DEATH = new PhraseSet(UNEXPLAINED);

export interface Findings {
  referral: Referral | null;
  /** Every list that matched. */
  names: string[];
}

/**
 * What the phrase rules make of `plainWords`. Only the words of a harmless phrase are set aside,
 * so an idiom cannot hide a danger named beside it.
 */
export function findingsIn(words: string): Findings {
  const [literal, meant] = [figureOfSpeech.replaceIn(words, '_'), harmless.replaceIn(words, '_')];
  const [dangers, signs, matters] = [
    meaningsIn(DANGERS, literal),
    meaningsIn(SIGNS, literal),
    meaningsIn(MATTERS, meant),
  ];
  const isAlarming = ALARMING_PAIRS.some((pair) => pair.every((sign) => signs.includes(sign)));
  const talksOfDeath = matters.length === 0 && TALK_OF_DEATH.foundIn(figureOfSpeech.replaceIn(meant, '_'));
  const referral = dangers.length > 0 || isAlarming || talksOfDeath ? 'crisis' : (matters[0] ?? null);
  const setAside = [...(literal === words ? [] : ['figurative']), ...(meant === words ? [] : ['harmless'])];
  return { referral, names: [`ruled ${referral}`, ...dangers, ...signs, ...matters, ...setAside] };
}
