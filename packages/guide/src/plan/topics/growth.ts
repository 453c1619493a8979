import type { Facet } from '@astrology/contract/turn';
import { BONDS } from '../../content/bonds';
import type { ClassicKey } from '../../content/classics';
import { ELEMENT_HABITS, GROWTH, PACES } from '../../content/growth';
import type { Line } from '../../content/line';
import { TALK } from '../../content/talk';
import { TROUBLE_VOICES } from '../../content/troubles';
import { Narrator } from '../grammar';
import { chartCaveats, godReason, remedyReasons } from '../grounds';
import { onlyIf, type Asked, type Outline } from '../outline';
import { phrase, type Phrase } from '../phrase';
import type { Portrait } from '../Portrait';
import { childOutline } from './child';
import { advise } from './temperament';
import { stretchInHand } from './timing/stretches';

const FOR_HARD_TIMES: readonly ClassicKey[] = ['squall', 'muddyWater', 'ownPlace'];
const FOR_RAISING_CHILDREN: readonly ClassicKey[] = ['seedlings', 'twoPupils', 'duckLegs'];
const FOR_ANYONE: readonly ClassicKey[] = ['selfKnowledge', 'nearEnd', 'overshoot'];

function childGrowthOutline(person: Portrait): Outline {
  const { lead } = person.gods;
  return {
    ...childOutline(person, 'strengths'),
    verdict: person.sayOf(lead, GROWTH.child, { line: lead.voice.child.support }),
    classics: person.ownOrder(FOR_RAISING_CHILDREN),
  };
}

/** A practice from an earlier conversation is built on, not handed out again. */
function withMemory(
  person: Portrait,
  practices: Phrase[],
  { memory }: Asked,
): { fresh: Phrase[]; note: Phrase[] } {
  const earlier = memory.flatMap(({ personIds, practice }) =>
    onlyIf(personIds.includes(person.id), practice),
  );
  const fresh = practices.filter(
    (each) => !Object.values(new Narrator().sentence(each)).some((text) => earlier.includes(text)),
  );
  return {
    fresh: [...fresh, ...practices],
    note: onlyIf(fresh.length > 0 && fresh.length < practices.length, phrase(TALK.buildsOn)),
  };
}

function verdictLine(person: Portrait, facet: Exclude<Facet<'growth'>, 'fate'>): Line {
  const isOwnGift = person.gods.lead.role === person.analysis.useful.role;
  return isOwnGift && (facet === 'cultivate' || facet === 'practice') ? GROWTH.deepen : GROWTH[facet];
}

/** The useful god as a way of living, fitted to the period and to any trouble named. */
export function growthOutline(
  person: Portrait,
  facet: Exclude<Facet<'growth'>, 'fate'>,
  asked: Asked,
): Outline {
  if (person.isChild) return childGrowthOutline(person);
  const { remedy, stem, gods, analysis, vigour } = person;
  const troubles = asked.turn.trouble ? [TROUBLE_VOICES[asked.turn.trouble]] : [];
  const stretch = stretchInHand(person, asked.turn.periods);
  const { period } = stretch.voice;
  const isTimely = facet === 'lesson' || facet === 'meantime';

  const aim = stretch.say(verdictLine(person, facet));
  const answers = troubles.map(({ answers }) => person.sayOf(gods.lead, answers[gods.lead.role]));
  const ownPractices = person.ownOrder([...remedy.practices, gods.lead.voice.practice]);
  const lines = [
    ...troubles.map(({ practices }) => practices[vigour]),
    ...onlyIf(isTimely, period.advice),
    ...ownPractices,
  ];
  const { fresh, note } = withMemory(
    person,
    lines.map((line) => advise(person, line)),
    asked,
  );
  const leadReason = godReason(person, gods.lead, GROWTH.matter);
  return {
    stance: analysis.useful.role,
    verdict: (facet === 'classics' ? undefined : answers[0]) ?? aim,
    readings: [
      ...asked.subjects
        .slice(1)
        .map((other) => other.say(BONDS.ownPart, { line: other.gods.lead.voice.bond.approach })),
      aim,
      ...person.sayEach([isTimely ? stem.weathering : stem.growth, remedy.meaning]),
      person.sayOf(gods.lead, GROWTH.obstacle, { line: gods.lead.voice.facets.blindSpots }),
      ...person.sayEach([ELEMENT_HABITS[analysis.useful.element], stem.growth, stem.weathering]),
    ],
    reasons: [
      ...onlyIf(troubles.length, leadReason),
      ...remedyReasons(person),
      ...stretch.reasons.slice(0, 1),
    ],
    caveats: onlyIf(!analysis.pillars.hour, ...chartCaveats(person)),
    plain: [...troubles, remedy].map(({ plain }) => advise(person, plain)),
    examples: person.sayEach([...troubles.map(({ scene }) => scene), ...remedy.scenes]),
    doubts: [...troubles.map(({ practices }) => practices.smaller), ...remedy.scenes, ...ownPractices].map(
      (line) => advise(person, line),
    ),
    practices: fresh,
    pacing: [...note, stretch.say(PACES[stretch.tone])],
    classics: [
      ...troubles.flatMap(({ classics }) => person.ownOrder(classics)),
      ...onlyIf(isTimely && stretch.tone === 'testing', ...person.ownOrder(FOR_HARD_TIMES)),
      ...person.ownOrder(remedy.classics),
      ...FOR_ANYONE,
    ],
    questions: person.sayEach([
      ...troubles.flatMap(({ question }) => person.ownOrder([question, ...remedy.questions.slice(0, 1)])),
      ...onlyIf(isTimely, period.question),
      ...person.ownOrder(remedy.questions),
      gods.lead.voice.question,
    ]),
    followUps: ['example', 'why', 'classics', 'lesson', 'bestTime'],
  };
}
