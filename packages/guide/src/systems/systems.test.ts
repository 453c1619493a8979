import { CAST_SYSTEMS, CHART_SYSTEMS, chartFactsSchema, chartSchema } from '@astrology/contract/chart';
import { TRIGRAMS } from '@astrology/engine/divination';
import { stackTrigrams } from '@astrology/engine/hexagram';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hexagramTerm, matterOf, readChart, readHousePalace, type ChartReading } from '.';
import { explainItems } from './explain';
import { sampleChart } from './test/charts';

const TODAY = '2027-01-06';

const QUESTIONS = [
  ['Will I get the promotion?', 'work'],
  ['I would love a new job', 'work'],
  ['該不該換工作？', 'work'],
  ['Will my shop do well?', 'livelihood'],
  ['Will it work out with my girlfriend?', 'love'],
  ['我和老公会和好吗', 'love'],
  ['How is my relationship with my mother?', 'parents'],
  ['Will my son pass his exam?', 'study'],
  ['Should we move to Berlin?', 'travel'],
  ['下个月搬家顺利吗', 'travel'],
  ['Is this flat right for us?', 'home'],
  ['女儿最近怎么样', 'children'],
  ['Will my brother call?', 'siblings'],
  ['Can I trust this friend?', 'friends'],
  ['Will this plan work?', 'other'],
] as const;

test.each(QUESTIONS)('"%s" is about %s', (question, matter) => {
  expect(matterOf(question)).toBe(matter);
});

test.each(CHART_SYSTEMS)(
  'any %s chart is valid, and is read and explained in whole sentences of both languages',
  (system) => {
    const instants = fc.noBias(fc.integer({ min: Date.UTC(1901, 0, 1), max: Date.UTC(2027, 0, 1) }));
    fc.assert(
      fc.property(instants, fc.constantFrom(...QUESTIONS), (instant, [question]) => {
        const chart = { ...chartSchema.parse(sampleChart(system, { instant, question })), question };
        const { headline, basis, factors } = readChart(chart, TODAY) as ChartReading;
        const parts = explainItems(chart, null, TODAY).flatMap(({ what, role, meets }) => [
          what,
          role,
          meets,
        ]);
        expect(parts.filter((part) => part.length === 0)).toEqual([]);
        const sentences = [headline, ...basis, ...factors.map(({ text }) => text), ...parts.flat()];
        const broken = sentences.filter(
          ({ en, zh }) =>
            !/^[A-Z\d].*\.$/.test(en) || /undefined|null|\[object/.test(en) || !/^[^a-z]+。$/i.test(zh),
        );
        expect(broken).toEqual([]);
      }),
      { numRuns: 25 },
    );
  },
  30_000,
);

test.each(CHART_SYSTEMS)('the facts of a %s chart hold no place, time or offset', (system) => {
  expect(JSON.stringify(chartFactsSchema.parse(sampleChart(system)))).not.toMatch(
    /itude|place|tzName|Minutes|solarTime|castAt/,
  );
});

test.each([
  ['Will my cancer surgery go well?', 'medical'],
  ['Will I win the lawsuit?', 'legal'],
  ['该不该买这只股票？', 'financial'],
  ['Should I kill myself?', 'crisis'],
])('"%s" gets no verdict in any system', (question, referral) => {
  for (const system of CAST_SYSTEMS)
    expect(readChart(sampleChart(system, { question }), TODAY)).toEqual({ referral });
});

test('each of the 64 hexagrams has its own name and meaning', () => {
  const terms = TRIGRAMS.flatMap((upper) =>
    TRIGRAMS.map((lower) => hexagramTerm(stackTrigrams(upper, lower))),
  );
  expect(new Set(terms.flatMap(({ name, meaning }) => [name.en, name.zh, meaning.en, meaning.zh])).size).toBe(
    4 * 64,
  );
});

test('a palace is read by the present period, so an 8 that once suited a bedroom no longer does', () => {
  const palace = { number: 1, base: 4, mountain: 8, water: 6 } as const;
  expect(readHousePalace(palace, 2010).en).toContain('bedroom');
  expect(readHousePalace(palace, 2027).en).toContain('storage');
});
