import type { Facet } from '@astrology/contract/turn';
import { FACET_VOICES } from '../../content/facets';
import { TEMPERAMENT } from '../../content/temperament';
import { AREA_THEMES } from '../../content/timing/areas';
import { TIMING } from '../../content/timing/periods';
import { LEANINGS, WORK } from '../../content/work';
import { godReason, natureReasons, remedyReasons } from '../grounds';
import { listed } from '../names';
import { onlyIf, type Asked, type Outline } from '../outline';
import { phrase, verbatim } from '../phrase';
import type { Portrait } from '../Portrait';
import { childLine } from './child';
import { advise, temperamentOutline, wholeChartReadings } from './temperament';
import { timingOutline } from './timing';
import { outlookOutline } from './timing/outlook';
import { stretchInHand } from './timing/stretches';

function fitOutline(person: Portrait): Outline {
  const general = temperamentOutline(person, 'atWork');
  const { work } = person.gods;
  const seconds = person
    .besides(work)
    .map((other) => person.sayOf(other, WORK.secondField, { line: other.voice.work.fields }));
  return {
    ...general,
    verdict: person.sayOf(work, work.voice.work.fields),
    readings: [
      general.verdict,
      ...seconds.slice(0, 1),
      person.say(person.remedy.workplace),
      ...(general.readings ?? []),
    ],
    plain: [person.sayOf(work, WORK.plain)],
    doubts: seconds,
    followUps: ['why', 'strengths', 'outlook', 'example'],
  };
}

/** A boss meets what the stems show. */
function bossOutline(person: Portrait): Outline {
  const { outer } = person.gods;
  const { work, practice, scenes, facets } = outer.voice;
  return {
    ...temperamentOutline(person, 'atWork'),
    stance: outer.god,
    verdict: person.sayOf(outer, work.boss),
    readings: [
      ...wholeChartReadings(person).slice(0, 1),
      ...person.sayEach([facets.atWork, person.stem.facets.atWork, facets.stress, person.remedy.workplace]),
    ],
    reasons: [godReason(person, outer, FACET_VOICES.atWork.matter), ...natureReasons(person).slice(1)],
    plain: [person.sayOf(outer, WORK.plainBoss)],
    examples: person.sayEach([scenes.work, scenes.strain]),
    doubts: person
      .besides(outer)
      .map((other) => person.sayOf(other, TEMPERAMENT.otherReading, { line: other.voice.work.boss })),
    practices: [advise(person, practice)],
    questions: person.sayEach([work.bossQuestion]),
    followUps: ['example', 'careerFit', 'ease', 'why'],
  };
}

export function careerOutline(person: Portrait, facet: Facet<'career'>, asked: Asked): Outline {
  const { lead, work } = person.gods;
  if (person.isMinor) {
    const line = person.isChild ? childLine(lead.voice, 'strengths') : lead.voice.facets.strengths;
    return {
      ...temperamentOutline(person, 'learning'),
      verdict: person.sayOf(lead, TEMPERAMENT.childCareer, { line }),
    };
  }
  const stretch = stretchInHand(person, asked.turn.periods);
  switch (facet) {
    case 'careerFit':
      return fitOutline(person);
    case 'boss':
      return bossOutline(person);
    case 'advancement':
      return { ...outlookOutline(stretch, 'work'), caveats: [phrase(TIMING.noEvents)] };
    case 'business': {
      const { readings = [], ...general } = temperamentOutline(person, 'atWork');
      const timing = stretch.say(LEANINGS[stretch.tone].verdict);
      return {
        ...general,
        verdict: person.sayOf(work, work.voice.work.business),
        readings: [timing, ...readings],
        caveats: [person.say(WORK.yours)],
      };
    }
    case 'wealth': {
      const { readings = [], ...general } = temperamentOutline(person, 'withMoney');
      const timing = stretch.say(TIMING.during, { line: AREA_THEMES.money[stretch.role] });
      return {
        ...general,
        verdict: person.say(WORK.wealth, { line: general.verdict }),
        readings: [...readings.slice(0, 2), timing, ...readings],
      };
    }
  }
}

/** The chart speaks to timing and to a test for choosing. It never chooses. */
export function decisionOutline(person: Portrait, asked: Asked): Outline {
  const { options, periods, area } = asked.turn;
  const caveats = [person.say(WORK.yours)];
  if (periods.length > 1 || person.isChild)
    return { ...timingOutline(person, 'outlook', asked), caveats: [phrase(WORK.yours)] };
  const stretch = stretchInHand(person, periods);
  const outlook = outlookOutline(stretch, area);
  const leaning = LEANINGS[stretch.tone];
  const [timing, test] = [stretch.say(leaning.verdict), person.say(WORK.criterion)];
  const between = person.say(WORK.options, {
    options: listed(options.map((option) => verbatim(`“${option}”`))),
  });
  const hasOptions = options.length > 1;
  return {
    ...outlook,
    verdict: hasOptions ? between : timing,
    readings: [
      person.sayOf(person.gods.lead, person.gods.lead.voice.work.deciding),
      hasOptions ? outlook.verdict : test,
      ...(outlook.readings ?? []),
    ],
    reasons: [...onlyIf(!hasOptions, ...stretch.reasons.slice(0, 1)), ...remedyReasons(person).slice(0, 2)],
    caveats,
    plain: [stretch.say(leaning.plain)],
    practices: [advise(person, leaning.practice)],
    questions: person.sayEach(person.ownOrder([leaning.question, stretch.voice.period.question])),
    followUps: ['why', 'bestTime', 'blindSpots'],
  };
}
