import type { Bilingual } from '@astrology/contract/primitives';
import type { CivilDate } from '@astrology/engine/civil';
import type { Matter } from '@astrology/engine/divination';
import { pillarOfYear } from '@astrology/engine/ganzhi';
import { judgeZiwei, type ZiweiFactor } from '@astrology/engine/judgement';
import {
  isMajorStar,
  leadingStars,
  transformationOf,
  type ZiweiChart,
  type ZiweiStarName,
} from '@astrology/engine/ziwei';
import { MATTER_NAMES, palaceTerm, ziweiTerm } from '../lexicon';
import { en, onlyIf, pillar, say, standsFor, zh } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

/** Null when that year leaves the star as it is. */
export function wordTransformation(
  star: ZiweiStarName,
  lunarYear: number,
  isNatal: boolean,
): Bilingual | null {
  const transformation = transformationOf(star, lunarYear);
  if (!transformation) return null;
  const [turn, year] = [ziweiTerm(transformation), pillar(pillarOfYear(lunarYear))];
  const cause = isNatal ? say('The birth year', '生年') : say(en`The ${year} year`, zh`${year}流年`);
  return say(
    en`${cause} turns ${ziweiTerm(star)} to ${turn}: ${turn.meaning}.`,
    zh`${cause}${star}化${turn}，主${turn.meaning}。`,
  );
}

function wordFactor(
  { kind, subject, points }: ZiweiFactor,
  years: { natal: number; yearly: number },
): Bilingual {
  const star = ziweiTerm(subject);
  switch (kind) {
    case 'brightness':
      return points > 0
        ? say(en`${star} is bright, so it shows its better side.`, zh`${star}庙旺，长处容易发挥。`)
        : say(en`${star} is dim, so its gifts take more work.`, zh`${star}失陷，长处较难发挥。`);
    case 'company':
      return say(
        en`${star} reaches the palace, bringing ${star.meaning}.`,
        zh`三方四正见${star}，主${star.meaning}。`,
      );
    default:
      return wordTransformation(subject, years[kind], kind === 'natal') ?? standsFor(star);
  }
}

export const BORROWED_STARS = say(
  'It has no major star of its own, so it borrows from the palace opposite.',
  '本宫没有主星，借对宫主星来看。',
);

export function readZiwei(chart: ZiweiChart, matter: Matter, date: CivilDate): ChartReading {
  const judgement = judgeZiwei(chart, matter, date);
  const { palace, lunarYear } = judgement;
  const [topic, { name }] = [MATTER_NAMES[matter], palaceTerm(palace.name)];
  const basis = [
    say(
      en`For ${topic}, Zi Wei reads the ${name} palace ${name.zh} with its opposite and two trines.`,
      zh`论${topic}，看${name}及其三方四正。`,
    ),
    ...onlyIf(!palace.stars.some(isMajorStar), BORROWED_STARS),
    ...leadingStars(chart, palace).map((star) => standsFor(ziweiTerm(star.name))),
  ];
  return wordJudgement('season', judgement, basis, (factor) =>
    wordFactor(factor, { natal: chart.lunarYear, yearly: lunarYear }),
  );
}
