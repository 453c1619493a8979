import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyChart, chartWith } from '../../test/births';
import { PILLARS } from '../ganzhi';
import { analyseChart, judgePeriod, readingsByHour } from '.';

const analysed = (pillars) => analyseChart(chartWith(pillars));
const kindsOf = ({ factors }) => factors.map(({ kind }) => kind);
const SUMMER_JEWEL = analysed('庚午 壬午 辛亥 壬辰');

test('rootless metal in high summer is weak, wants earth, and is strained by more fire', () => {
  expect(SUMMER_JEWEL).toMatchObject({
    roots: [],
    season: { name: 'summer', inSeason: false },
    strength: { verdict: 'weak' },
    climate: { kind: 'hot', remedy: 'water', remedied: true },
    useful: { element: 'earth', role: 'resource', unfavourable: expect.arrayContaining(['fire']) },
  });
});

test('the reversed life cycle gives a yin stem no root, and a clash shakes a root', () => {
  expect(analysed('癸酉 辛酉 丁酉 己酉').roots).toEqual([]);
  expect(analysed('庚申 甲申 甲寅 壬申').roots).toMatchObject([
    { branch: '寅', weight: 'heavy', shaken: true },
  ]);
});

test('an extreme is followed, not corrected', () => {
  expect(analysed('辛酉 辛丑 丁酉 己酉').strength).toMatchObject({
    verdict: 'follow',
    following: { kind: 'yielding' },
  });
  expect(analysed('癸卯 乙卯 甲寅 乙亥').strength).toMatchObject({
    verdict: 'follow',
    following: { kind: 'dominant' },
  });
});

test('an unknown hour is read under each of the twelve', () => {
  expect(new Set(readingsByHour(chartWith('庚午 壬午 辛亥')).map(({ hour }) => hour)).size).toBe(12);
});

test('any chart’s elements sum to 100, and each has one stance', () => {
  fc.assert(
    fc.property(anyChart, (chart) => {
      const { balance, useful } = analyseChart(chart);
      const placed = [useful.element, ...useful.favourable, ...useful.unfavourable];
      expect(Object.values(balance).reduce((sum, share) => sum + share)).toBe(100);
      expect(new Set(placed).size).toBe(placed.length);
    }),
  );
});

describe('a period', () => {
  test('helps when it brings the useful god, and tests when it harms it', () => {
    expect(['戊辰', '甲寅'].map((pillar) => judgePeriod(SUMMER_JEWEL, pillar, 'year').verdict)).toEqual([
      'helpful',
      'testing',
    ]);
  });

  test('loses help that is capped or footless', () => {
    expect(kindsOf(judgePeriod(SUMMER_JEWEL, '甲辰', 'decade'))).toContain('capped');
    expect(kindsOf(judgePeriod(SUMMER_JEWEL, '戊寅', 'year'))).toContain('footless');
  });

  test('completes only a trio that it is part of', () => {
    const chart = analysed('丁卯 壬子 壬寅 辛亥');
    expect(kindsOf(judgePeriod(chart, '甲辰', 'year'))).toContain('completes-trio');
    expect(kindsOf(judgePeriod(chart, '丙午', 'year', '丙辰'))).not.toContain('completes-trio');
  });

  test('scores the sum of its factors', () => {
    fc.assert(
      fc.property(
        anyChart,
        fc.constantFrom(...PILLARS),
        fc.constantFrom(...PILLARS),
        (chart, year, decade) => {
          const { score, factors } = judgePeriod(analyseChart(chart), year, 'year', decade);
          expect(factors.reduce((sum, { points }) => sum + points, 0)).toBe(score);
        },
      ),
    );
  });
});
