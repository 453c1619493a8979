import type { PersonFacts } from '@astrology/contract/bazi';
import type { Compatibility, CompatibilityRequest } from '@astrology/contract/compatibility';
import type { Bilingual } from '@astrology/contract/primitives';
import { ADULT_AGE, ageOn, type CivilDate } from '@astrology/engine/civil';
import { compareCharts, overallFit, type DimensionScore, type Fit } from '@astrology/engine/compatibility';
import { cyclic } from '@astrology/engine/ganzhi';
import { BONDS } from '../content/bonds';
import { en, paragraph, say, zh } from '../sentence';
import { withSign } from '../systems';
import { dimensionName } from '../terms';
import { wordPairFactor } from './pairFactors';

/** By their relationships to the user, in alphabetical order. Any other pair may be kin or colleagues. */
const POSSIBLE_COUPLES = ['partner self', 'self spouse', 'friend self', 'friend friend', 'father mother'];

const FITS: Record<Fit, Bilingual> = {
  easy: { en: 'fit together more easily than most', zh: '比多数人合得来' },
  workable: { en: 'can get on well, with some give and take', zh: '处得来，只是需要互相迁就' },
  effortful: { en: 'are a pairing that takes work', zh: '需要多磨合' },
};

const NOTHING_STANDS_OUT = say(
  'Nothing in the two charts counts for or against this.',
  '两张盘在这方面没有明显的加分或减分。',
);

const mayBeRomantic = (people: readonly PersonFacts[], today: CivilDate): boolean =>
  people.every(({ birthDate }) => ageOn(birthDate, today) >= ADULT_AGE) &&
  POSSIBLE_COUPLES.includes(
    people
      .map(({ relationship }) => relationship)
      .sort()
      .join(' '),
  );

function textOf({ factors }: DimensionScore, names: [string, string]): Bilingual {
  const sentences = factors.map((factor) => {
    const [text, points] = [wordPairFactor(factor, names), withSign(factor.points)];
    return { en: `${text.en.slice(0, -1)} (${points}).`, zh: `${text.zh.slice(0, -1)}（${points}）。` };
  });
  return sentences.length > 0 ? paragraph(sentences) : NOTHING_STANDS_OUT;
}

/** The eight dimensions as plain text. The two are put in a fixed order, so either order gives the same result. */
export function readCompatibility({
  people,
  today,
  language,
}: CompatibilityRequest): Omit<Compatibility, 'id' | 'createdAt'> {
  const rankOf = ({ relationship, id }: PersonFacts): string => (relationship === 'self' ? '' : id);
  const [a, b] = rankOf(people[0]) < rankOf(people[1]) ? people : [people[1], people[0]];
  const isRomantic = mayBeRomantic(people, today);
  const scores = compareCharts(a.chart, b.chart, today);
  const { score: overall, fit } = overallFit(scores);
  const ranked = [...scores]
    .sort((x, y) => y.score - x.score)
    .map(({ key }) => dimensionName(key, isRomantic));
  const [best, worst] = [ranked.slice(0, 2), cyclic(ranked, -1)];
  const summary = paragraph([
    say(en`${a.name} and ${b.name} ${FITS[fit]}.`, zh`${a.name}和${b.name}${FITS[fit]}。`),
    say(
      en`The charts agree most on ${best}, and ${worst} needs the most care.`.toLowerCase(),
      zh`最合的是${best}，最需要用心的是${worst}。`,
    ),
    say(...BONDS.notFate),
  ]);
  return {
    personAId: a.id,
    personBId: b.id,
    isRomantic,
    overall,
    summary: summary[language],
    dimensions: scores.map((each) => ({
      key: each.key,
      score: each.score,
      text: textOf(each, [a.name, b.name])[language],
    })),
  };
}
