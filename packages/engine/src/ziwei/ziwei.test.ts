import fc from 'fast-check';
import { astro } from 'iztro';
import { expect, test } from 'vitest';
import { HOUR_MS, DAY_MS, dateOfEpochDay, epochDayOf, wallTimeOf } from '../civil';
import { pillarOfYear, type Branch } from '../ganzhi';
import { decadePalace, palaceNamed, palaceOn, transformationOf, transformedStars, yearPalace } from '.';
import { castZiwei } from './cast';

test('a late 子 birth at a month’s end belongs to the next month', () => {
  const chart = castZiwei(wallTimeOf('1987-12-20', '23:30'), 'female');
  expect(chart).toMatchObject({ lifeBranch: '子', bureau: '木三局' });
  expect(palaceOn(chart, '辰').stars.map(({ name }) => name)).toContain('紫微');
});

test('the year turns at the lunar New Year, not at 立春', () => {
  expect(pillarOfYear(castZiwei(wallTimeOf('2025-01-30', '12:00'), 'male').lunarYear)).toBe('乙巳');
});

test('agrees with iztro’s whole astrolabe and its horoscope', () => {
  const days = fc.integer({ min: epochDayOf('1900-01-01'), max: epochDayOf('2030-01-01') });
  const genders = fc.constantFrom('male', 'female');
  fc.assert(
    fc.property(days, fc.nat(11), genders, (day, hour, gender) => {
      const chart = castZiwei(day * DAY_MS + 2 * hour * HOUR_MS, gender);
      const whole = astro.bySolar(dateOfEpochDay(day), hour, gender);
      for (const theirs of whole.palaces) {
        const ours = palaceOn(chart, theirs.earthlyBranch as Branch);
        expect(ours).toMatchObject({ name: theirs.name.replace('仆役', '交友'), stem: theirs.heavenlyStem });
        expect(ours.decadeFrom).toBe(theirs.decadal.range[0]);
        expect(palaceNamed(chart, ours.name)).toBe(ours);
        expect(
          ours.stars.map(({ name, brightness }) => [
            name,
            brightness,
            transformationOf(name, chart.lunarYear),
          ]),
        ).toEqual(
          [...theirs.majorStars, ...theirs.minorStars].map(({ name, brightness, mutagen }) => [
            name,
            brightness || null,
            mutagen || null,
          ]),
        );
      }
      const year = chart.lunarYear + 33;
      const { decadal, yearly } = whole.horoscope(`${year}-07-01`);
      expect(decadePalace(chart, year)?.branch).toBe(decadal.earthlyBranch);
      expect(yearPalace(chart, year).branch).toBe(yearly.earthlyBranch);
      expect(Object.values(transformedStars(year))).toEqual(yearly.mutagen);
    }),
    { numRuns: 10 },
  );
}, 30_000);
