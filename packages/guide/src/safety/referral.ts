import type { Referral, Turn } from '@astrology/contract/turn';
import { classify, featuresOf } from '../classifier';
import { plainWords } from '../phrases';
import { findingsIn } from './findings';
import WEIGHTS from './weights.generated.json' with { type: 'json' };

/** How sure the classifier must be to do each thing. */
const ODDS_NEEDED = {
  toOfferHelp: 0.15,
  toRefer: 0.5,
  toChangeReferral: 0.6,
  toDropReferral: 0.8,
  toStopOnOneSentence: 0.8,
};
/** In a longer message one grave sentence would be outweighed by the rest, so each is also read alone. */
const SENTENCES_READ_TOGETHER = 3;

export function referralFeaturesOf(text: string): string[] {
  const words = plainWords(text);
  return featuresOf(words, findingsIn(words).names);
}

function oddsOfGravestSentence(words: string): number {
  const sentences = [...new Set(words.split('.'))];
  if (sentences.length <= SENTENCES_READ_TOGETHER) return 0;
  return Math.max(...sentences.map((each) => classify(WEIGHTS, referralFeaturesOf(each)).get('crisis') ?? 0));
}

/** Joins the phrase rules and the classifier, which can add a crisis but never take one away. */
export function concernIn(text: string): Pick<Turn, 'referral' | 'isWorrying'> {
  const words = plainWords(text);
  const { referral: ruled, names } = findingsIn(words);
  if (ruled === 'crisis') return { referral: ruled };

  const odds = classify<Referral | 'none'>(WEIGHTS, featuresOf(words, names));
  const gravest = oddsOfGravestSentence(words);
  if (gravest > ODDS_NEEDED.toStopOnOneSentence) return { referral: 'crisis' };
  const [likeliest = 'none', likelihood = 0] = [...odds][0] ?? [];
  const guess = likeliest === 'none' ? null : likeliest;
  const needed = ODDS_NEEDED[!ruled ? 'toRefer' : guess ? 'toChangeReferral' : 'toDropReferral'];
  return {
    referral: likelihood > needed ? guess : ruled,
    isWorrying:
      names.includes('despair') ||
      (odds.get('crisis') ?? 0) > ODDS_NEEDED.toOfferHelp ||
      gravest > ODDS_NEEDED.toRefer,
  };
}

/** Whom a message should be taken to, if anyone. */
export const referralFor = (text: string): Referral | null => concernIn(text).referral;
