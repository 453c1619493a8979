import type { Facet, Turn } from '@astrology/contract/turn';
import { cyclic } from '@astrology/engine/ganzhi';
import { BONDS } from '../../../content/bonds';
import { TEMPERAMENT } from '../../../content/temperament';
import { TIMING } from '../../../content/timing/periods';
import { TRAIT_VOICES } from '../../../content/traits';
import { together } from '../../names';
import { onlyIf, type Asked, type Outline } from '../../outline';
import type { Phrase } from '../../phrase';
import type { Portrait } from '../../Portrait';
import { byTurns } from '../comparison';
import { pullOf } from '../trait';
import { easeOutline } from './ease';
import { outlookOutline } from './outlook';
import { extremeOutline, periodsOutline } from './ranking';
import type { Stretch } from './Stretch';
import { bestFirst, decadeOn, decadesOf, stretchInHand, stretchesOf } from './stretches';

/** One period as several people meet it. */
function sharedOutline(people: readonly Portrait[], { periods, area }: Turn): Outline {
  const stretches = people.map((person) => stretchInHand(person, periods));
  const ranked = bestFirst(stretches);
  const [best, worst] = [cyclic(ranked, 0), cyclic(ranked, -1)];
  const each = stretches.map((stretch) => outlookOutline(stretch, area));
  const slots = { both: together(people), other: worst.person.say(BONDS.whom) };
  return {
    ...outlookOutline(worst, area),
    stance: stretches.map(({ tone }) => tone).join('/'),
    verdict: best.say(best.tone === worst.tone ? TIMING.sameFor : TIMING.easierFor, slots),
    items: stretches.map((stretch) => stretch.say(TIMING.personItem)),
    readings: byTurns(
      each.map(({ readings = [] }, index) =>
        readings
          .flat()
          .slice(0, 2)
          .map((line) => cyclic(people, index).say(TIMING.forPerson, { line })),
      ),
    ),
    reasons: byTurns(stretches.map(({ reasons }) => reasons.slice(0, 1))),
    plain: each.flatMap(({ plain = [] }) => plain.slice(0, 1)),
    followUps: ['getAlong', 'why', 'nextYear'],
  };
}

/** "Will I be calmer at 50?" is read from the decade that the age falls in. */
function traitLater(stretch: Stretch, { trait, periods }: Turn): Phrase | undefined {
  const isLifeStage = periods.some((period) => period.kind === 'decade' || 'age' in period);
  const decade = decadeOn(stretch.person, stretch.middle);
  if (!trait || !isLifeStage || !decade || stretch.isPast) return undefined;
  const line = cyclic(
    [TEMPERAMENT.withAge, TEMPERAMENT.ageFirmer, TEMPERAMENT.ageSofter],
    pullOf(decade.god, trait),
  );
  return stretch.say(line, { gist: decade.voice.gist, trait: TRAIT_VOICES[trait].name });
}

function singleOutline(stretch: Stretch, turn: Turn): Outline {
  const { person, span } = stretch;
  const { verdict, readings = [], caveats = [], ...outline } = outlookOutline(stretch, turn.area);
  const wantsDecade = turn.periods.some(({ kind }) => kind === 'decade');
  return {
    ...outline,
    verdict: traitLater(stretch, turn) ?? verdict,
    readings: [
      verdict,
      ...onlyIf(
        turn.periods.some((period) => 'ownAnimal' in period),
        person.say(TIMING.ownAnimal),
      ),
      ...readings,
    ],
    caveats: [
      ...(wantsDecade && span.unit !== 'decade'
        ? [cyclic(decadesOf(person), 0).say(TIMING.beforeDecades)]
        : []),
      ...onlyIf(
        wantsDecade && turn.terms.some((term) => term === '大限' || term.startsWith('紫微')),
        person.say(TIMING.otherSystem),
      ),
      ...caveats,
    ],
  };
}

export function timingOutline(
  person: Portrait,
  facet: Exclude<Facet<'timing'>, 'worry'>,
  { turn, subjects }: Asked,
): Outline {
  const stretches = stretchesOf(person, turn.periods);
  if (stretches.length === 0 && turn.periods.some(({ kind }) => kind !== 'decade')) {
    return {
      kind: 'talk',
      stance: 'outOfRange',
      verdict: person.say(TIMING.outOfRange),
      followUps: ['decade', 'nextYear'],
    };
  }
  const inHand = stretchInHand(person, turn.periods);
  if (facet === 'ease') return easeOutline(subjects, inHand, turn.area);
  if (facet !== 'outlook') return extremeOutline(person, facet, stretches, turn.area);
  if (stretches.length > 1) return periodsOutline(stretches, turn.area);
  return subjects.length > 1 ? sharedOutline(subjects, turn) : singleOutline(inHand, turn);
}
