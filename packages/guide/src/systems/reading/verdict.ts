import type { Bilingual } from '@astrology/contract/primitives';
import type { Factor, Judgement, Outlook } from '@astrology/engine/judgement';

export interface ChartReading {
  verdict: Outlook;
  score: number;
  /** The verdict as one plain sentence. */
  headline: Bilingual;
  /** What on the board was read, a sentence each. */
  basis: Bilingual[];
  /** Weightiest first. */
  factors: { text: Bilingual; points: number }[];
}

/** A birth chart speaks of a person's season, and a cast of one matter now. */
const HEADLINES: Record<'season' | 'matter', Record<Outlook, Bilingual>> = {
  season: {
    favourable: { en: 'This year gives more help than resistance.', zh: '今年助力多于阻力。' },
    mixed: {
      en: 'This year gives help and resistance in about equal measure.',
      zh: '今年助力与阻力大致相当。',
    },
    unfavourable: {
      en: 'This year gives more resistance than help, and rewards patience.',
      zh: '今年阻力多于助力，宜多些耐心。',
    },
  },
  matter: {
    favourable: { en: 'The signs lean in favour of this matter.', zh: '就这件事而言，盘面偏顺。' },
    mixed: {
      en: 'The signs lean neither way, so much rests on how you go about it.',
      zh: '盘面顺逆参半，关键在于怎么去做。',
    },
    unfavourable: {
      en: 'The signs lean against pressing this matter now.',
      zh: '就这件事而言，眼下阻力偏多，不宜强求。',
    },
  },
};

export const withSign = (points: number): string => (points < 0 ? `−${-points}` : `+${points}`);

export function wordJudgement<Reason extends Factor>(
  scope: keyof typeof HEADLINES,
  { verdict, score, factors }: Judgement<Reason>,
  basis: Bilingual[],
  word: (factor: Reason) => Bilingual,
): ChartReading {
  const worded = factors.map((factor) => ({ text: word(factor), points: factor.points }));
  return { verdict, score, headline: HEADLINES[scope][verdict], basis, factors: worded };
}
