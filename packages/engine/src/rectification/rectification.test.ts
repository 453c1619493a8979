import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HANGZHOU, anyBirth, anyDate } from '../../test/births';
import { castBazi } from '../bazi';
import { wallTimeOf, yearOf } from '../civil';
import { BRANCHES, branchOf } from '../ganzhi';
import { readClock } from '../time';
import { castZiwei } from '../ziwei/cast';
import { palaceNamed } from '../ziwei';
import { LIFE_EVENT_TYPES, chartsOfHours, clockTimesOfHours, frontRunners, rankHours, tiesOf } from '.';

// prettier-ignore
const PLACES = Object.entries({
  'Asia/Shanghai': 75.99, 'Europe/London': -0.13, 'Europe/Madrid': -8.54, 'America/New_York': -74.01,
  'Australia/Lord_Howe': 159.08, 'Pacific/Apia': -171.77, 'Asia/Kathmandu': 85.32, 'America/Sao_Paulo': -46.63,
}).map(([tzName, longitude]) => ({ tzName, longitude }));

test('each applied clock time gives its hour, in any zone and on days when the clocks change', () => {
  const changeDays = [
    '1988-04-17',
    '1988-09-11',
    '1990-03-25',
    '1990-10-28',
    '1990-04-01',
    '2017-10-15',
    '2018-02-17',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...PLACES), anyDate('1900-01-01', '2026-12-31'), (place, birthDate) => {
      const birth = { ...place, birthDate, birthTime: null, gender: 'female' };
      const times = clockTimesOfHours(birth).map(({ birthTime }) => birthTime);
      expect(times.map((birthTime) => branchOf(castBazi({ ...birth, birthTime }).pillars.hour))).toEqual(
        BRANCHES,
      );
      for (const time of times)
        expect(readClock(place.tzName, wallTimeOf(birthDate, time)).kind).toBe('unique');
    }),
    { numRuns: 150, examples: PLACES.flatMap((place) => changeDays.map((date) => [place, date])) },
  );
});

test('six events tied to a planted hour put it in the top three at least 80% of the time', async ({
  annotate,
}) => {
  const anyEvents = fc.array(
    fc.noBias(
      fc.record({ age: fc.integer({ min: 16, max: 60 }), type: fc.constantFrom(...LIFE_EVENT_TYPES) }),
    ),
    { minLength: 40, maxLength: 40 },
  );
  const trials = fc.sample(
    fc.tuple(anyBirth(['1930-01-01', '1965-12-31']), anyEvents),
    Number(process.env.RUNS ?? 20),
  );
  const ranks = trials.flatMap(([birth, drawn]) => {
    const hours = chartsOfHours(birth, castZiwei);
    const events = drawn.map(({ age, type }) => ({ type, year: yearOf(birth.birthDate) + age }));
    return hours.map((planted) => {
      const tied = events.filter((event) => tiesOf(planted, event).length > 0).slice(0, 6);
      return rankHours(hours, tied).findIndex(({ hour }) => hour === branchOf(planted.pillars.hour));
    });
  });
  const share = ranks.filter((rank) => rank < 3).length / ranks.length;
  await annotate(`${share.toFixed(3)} of ${ranks.length}`);
  expect(share).toBeGreaterThanOrEqual(0.8);
});

test('a marriage is tied to the hours whose Spouse palace the year stands on or faces', () => {
  const hours = chartsOfHours(
    { ...HANGZHOU, birthDate: '1962-03-08', birthTime: null, gender: 'female' },
    castZiwei,
  );
  const tied = hours.filter((charts) =>
    tiesOf(charts, { type: 'marriage', year: 1984 }).some(({ kind }) => kind === 'year'),
  );
  expect(tied.map(({ ziwei }) => palaceNamed(ziwei, '夫妻').branch).sort()).toEqual(['午', '子']);
});

test('hours within five points of the leader are too close to call', () => {
  expect(frontRunners([90, 85, 84].map((fit) => ({ fit })))).toHaveLength(2);
});
