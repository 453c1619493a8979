import type { Facet } from '@astrology/contract/turn';
import { FACET_VOICES } from '../../content/facets';
import type { GodVoice } from '../../content/gods/voice';
import type { Line } from '../../content/line';
import { CHIPS } from '../../content/reasons';
import { CHILD_QUESTIONS, TEMPERAMENT } from '../../content/temperament';
import { chartCaveats, godReason, natureReasons } from '../grounds';
import type { Outline } from '../outline';
import type { Portrait } from '../Portrait';

const ASPECTS: Partial<Record<Facet, keyof GodVoice['child']>> = {
  strengths: 'gift',
  blindSpots: 'struggle',
  stress: 'struggle',
  inner: 'struggle',
};

export const childLine = ({ child, facets }: GodVoice, facet: Facet<'temperament'>): Line =>
  facet === 'learning' ? facets.learning : child[ASPECTS[facet] ?? 'core'];

/** A child's nature, told to the adult, with nothing of work, love or money in it. */
export function childOutline(person: Portrait, facet: Facet<'temperament'>): Outline {
  const main = person.gods.lead;
  const others = person.besides(main);
  const voices = [main, ...others].map(({ voice }) => voice.child);
  const { gift, struggle, support } = main.voice.child;
  const byStem = person.say(person.stem.child, {}, person.say(CHIPS.dayMaster));
  const also = others.map((other) =>
    person.sayOf(other, TEMPERAMENT.childAlso, { line: childLine(other.voice, facet) }),
  );
  return {
    stance: main.god,
    verdict: person.sayOf(main, childLine(main.voice, facet)),
    readings: [byStem, also, ...person.sayEach([support, gift, struggle])],
    reasons: [godReason(person, main, FACET_VOICES[facet].matter), ...natureReasons(person)],
    caveats: [person.say(TEMPERAMENT.childCaveat), ...chartCaveats(person)],
    plain: person.sayEach([TEMPERAMENT.plain, TEMPERAMENT.plainImage]),
    examples: person.sayEach(voices.map(({ scene }) => scene)),
    doubts: others.map((other) =>
      person.sayOf(other, TEMPERAMENT.otherReading, { line: other.voice.child.gift }),
    ),
    practices: person.sayEach(voices.map(({ practice }) => practice)),
    questions: person.sayEach(person.ownOrder(CHILD_QUESTIONS)),
    balances: facet === 'core' ? [person.balance] : undefined,
    followUps: ['strengths', 'learning', 'example', 'why', 'stress'],
  };
}
