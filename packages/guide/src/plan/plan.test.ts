import { factsOf } from '@astrology/contract/chat';
import { LANGUAGES } from '@astrology/contract/primitives';
import { replyDetailsSchema } from '@astrology/contract/reply';
import { AREAS, FACETS, MOVES, TOPICS, TRAITS, TROUBLES } from '@astrology/contract/turn';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyPerson } from '../../../contract/test/randomPeople';
import { claimChecker } from '../claims';
import { GLOSSARY } from '../glossary/entries';
import { writeReply } from '../wording';
import { planReply, type ReplyPlan } from '.';

const TODAY = '2027-01-06';
const maybe = (values) => fc.option(fc.constantFrom(...values), { freq: 2 });

const anyPeriod = fc.oneof(
  fc.record({ kind: fc.constant('year'), year: fc.integer({ min: 1890, max: 2110 }) }),
  fc.record({
    kind: fc.constant('month'),
    year: fc.constantFrom(1900, 2027, 2099, 2101),
    month: fc.integer({ min: 1, max: 12 }),
  }),
  fc.record({ kind: fc.constant('decade'), offset: fc.integer({ min: -9, max: 14 }) }),
  fc.constantFrom(
    ...['2027-01-06', '2027-01-12', '2027-05-01', '2999-01-01'].map((to) => ({
      kind: 'days',
      from: TODAY,
      to,
    })),
  ),
);

const anyFamily = fc.tuple(
  anyPerson({ id: 'self', name: 'Mei', relationship: 'self' }),
  anyPerson({ id: 'mother', name: 'Lan', relationship: 'mother', gender: 'female', birthTime: null }),
  anyPerson({ id: 'child', name: 'Bo', relationship: 'child' }, ['2009-06-01', '2027-01-05']),
);

const anyTurn = fc.constantFrom(...TOPICS).chain((topic) =>
  fc.record({
    topic: fc.constant(topic),
    facet: fc.constantFrom(...FACETS[topic]),
    trait: maybe(TRAITS),
    trouble: maybe(TROUBLES),
    area: maybe(AREAS),
    move: maybe(MOVES),
    followsUp: fc.boolean(),
    subjects: fc.subarray(['self', 'mother', 'child']),
    periods: fc.array(anyPeriod, { maxLength: 2 }),
    terms: fc.array(fc.constantFrom(...GLOSSARY.map(({ name }) => name.zh), 'nonsense'), { maxLength: 2 }),
    options: fc.constantFrom([], ['stay', 'go']),
    language: fc.constantFrom(...LANGUAGES),
  }),
);

const sentencesOf = ({ verdict, claims, advice, classic, question }: ReplyPlan) =>
  [verdict.text, ...claims.map(({ text }) => text), ...advice, classic, question].filter(Boolean);

const forAnyQuestion = (check, fixed = {}) =>
  fc.assert(
    fc.property(anyFamily, anyTurn, (family, drawn) => {
      const turn = { ...drawn, ...fixed };
      const people = family.filter(({ id, isSelf }) => isSelf || turn.subjects.includes(id)).map(factsOf);
      check(planReply({ turn, people, today: TODAY, history: [], memory: [] }), people);
    }),
    { numRuns: Number(process.env.RUNS ?? 300) },
  );

describe('any question about any family', () => {
  test('gets a finished reply in both languages', () => {
    forAnyQuestion((plan) => {
      replyDetailsSchema.parse(writeReply(plan).details);
      for (const { en, zh } of sentencesOf(plan)) {
        expect(en).toMatch(/^[^a-z{}~^[\]][^{}~^[\]你]*[.?”]$/);
        expect(zh).toMatch(/^[^{}~^[\]]*[。？”]$/);
        expect(en + zh).not.toMatch(/undefined|NaN| {2}| [,.]/);
      }
    });
  });

  test('gets a reply that passes the claim check', () => {
    forAnyQuestion((plan, people) => {
      const subjects = people.map(({ chart, ...rest }) => ({
        ...rest,
        ...chart,
        isSelf: rest.id === 'self',
      }));
      const faultIn = claimChecker({ today: TODAY, people: subjects, quotations: [writeReply(plan).text] });
      for (const sentence of sentencesOf(plan))
        expect(faultIn(sentence[plan.language]), sentence[plan.language]).toBeNull();
    });
  });

  test('says nothing of romance or bosses about a child', () => {
    const isSuitable = (plan) =>
      expect(writeReply(plan).text).not.toMatch(
        /\b(in love|partner|fiancé|boss|colleagues?|(?<!hard )at work)\b/i,
      );
    forAnyQuestion(isSuitable, { subjects: ['child'], language: 'en', terms: [] });
  });
});
