import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyChart, anyDate } from '../../test/births';
import { addDays } from '../civil';
import { branchOf, branchesClash } from '../ganzhi';
import { PURPOSES, TIERS, judgeRange, participantOf, rangeFrom, rangeProblem, rankDays } from '.';

const anyParticipant = anyChart.map((chart) => participantOf(chart.pillars.day, chart));
const anyRange = anyDate('1900-02-01', '2100-12-31').map((from) => rangeFrom(from, 60));

const forAnySearch = (check) =>
  fc.assert(
    fc.property(
      anyRange,
      fc.constantFrom(...PURPOSES),
      fc.array(anyParticipant, { minLength: 1, maxLength: 3 }),
      (range, purpose, people) => void check(judgeRange(range, purpose, people), { range, purpose, people }),
    ),
  );

describe('in any search', () => {
  test('no vetoed day, and none that clashes with the month, the year or a person, is recommended', () => {
    forAnySearch((days, { people }) => {
      for (const { pillar, monthPillar, yearPillar, reasons } of rankDays(days)) {
        const met = [monthPillar, yearPillar, ...people.map(({ year }) => year)];
        expect(met.filter((other) => branchesClash(branchOf(pillar), branchOf(other)))).toEqual([]);
        expect(reasons.filter(({ kind, allows }) => kind === 'veto' || allows !== 'recommended')).toEqual([]);
      }
    });
  });

  test('adding a person never lifts a day to a better tier', () => {
    forAnySearch((days, { range, purpose, people }) => {
      const without = judgeRange(range, purpose, people.slice(1));
      expect(
        days.filter(({ tier }, index) => TIERS.indexOf(tier) < TIERS.indexOf(without[index].tier)),
      ).toEqual([]);
    });
  });

  test('a day’s verdict does not depend on the range', () => {
    forAnySearch((days, { range, purpose, people }) => {
      expect(judgeRange({ from: addDays(range.from, -9), to: range.from }, purpose, people).at(-1)).toEqual(
        days[0],
      );
    });
  });

  test('the listed reasons add up to the score', () => {
    forAnySearch((days) => {
      expect(
        days.filter(({ score, reasons }) => score !== reasons.reduce((sum, { points }) => sum + points, 0)),
      ).toEqual([]);
    });
  });

  test('filters only take days away', () => {
    forAnySearch((days) => {
      const [best, ...others] = rankDays(days);
      const weekends = rankDays(days, { weekdays: [0, 6], excludedDates: [best?.date], excludedTaboos: [] });
      expect(weekends).toEqual(others.filter(({ date }) => new Date(date).getUTCDay() % 6 === 0));
    });
  });
});

test.each([
  ['2027-03-02', '2027-03-01', 'reversed'],
  ['2027-01-01', '2027-04-01', 'tooLong'],
  ['2027-01-01', '2027-03-31', null],
  ['2100-12-30', '2101-01-02', 'outside'],
])('%s to %s is %s', (from, to, problem) => {
  expect(rangeProblem({ from, to })).toBe(problem);
});
