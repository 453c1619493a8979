import { factsOf } from '@astrology/contract/chat';
import type { CompatibilityRequest } from '@astrology/contract/compatibility';
import type { ChartFacts } from '@astrology/contract/chart';
import type { Person } from '@astrology/contract/person';
import type { ReadingRequest } from '@astrology/contract/readings';
import type { RectificationRequest } from '@astrology/contract/rectification';
import { birthMoment, castBazi } from '@astrology/engine/bazi';
import { yearOf } from '@astrology/engine/civil';
import { cyclic } from '@astrology/engine/ganzhi';
import { LIFE_EVENT_TYPES, chartsOfHours } from '@astrology/engine/rectification';
import { solarMomentAt } from '@astrology/engine/time';
import { castZiwei } from '@astrology/engine/ziwei/cast';
import { castQuestion } from '@astrology/guide/systems';
import { TODAY } from './chatClient';

export function readingRequest(
  person: Person,
  conversationId: string,
  instant = Date.parse(TODAY),
): ReadingRequest {
  const [question, { gender }] = ['How will my new job go?', person];
  const cast = {
    question,
    gender,
    moment: solarMomentAt(instant, person),
    source: { method: 'time' },
  } as const;
  const charts: ChartFacts[] = [
    { system: 'bazi', question, payload: castBazi(person) },
    { system: 'ziwei', question, payload: castZiwei(birthMoment(person).solar, gender) },
    ...(['qimen', 'liuren', 'liuyao'] as const).map((system) => castQuestion({ ...cast, system })),
  ];
  return {
    id: crypto.randomUUID(),
    conversationId,
    question,
    personId: person.id,
    askedOn: TODAY,
    language: 'en',
    charts: charts.map((chart) => ({ chartId: chart.system, chart })),
  };
}

export const compatibilityRequest = (a: Person, b: Person): CompatibilityRequest => ({
  id: crypto.randomUUID(),
  today: TODAY,
  language: 'en',
  people: [factsOf(a), factsOf(b)],
});

export const rectificationRequest = (person: Person, ages = [22, 25, 30]): RectificationRequest => ({
  id: crypto.randomUUID(),
  personId: person.id,
  birthDate: person.birthDate,
  today: TODAY,
  events: ages.map((age, index) => ({
    year: yearOf(person.birthDate) + age,
    type: cyclic(LIFE_EVENT_TYPES, index),
  })),
  hours: chartsOfHours(person, castZiwei),
});
