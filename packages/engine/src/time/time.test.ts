import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatWallTime, wallTimeOf } from '../civil';
import {
  dateIn,
  isZone,
  readClock,
  solarMomentAt,
  solarMomentOfClock,
  solarMomentOfSundial,
  summerMinutesAt,
  zoneNames,
} from '.';

const URUMQI = { tzName: 'Asia/Shanghai', longitude: 87.6 };

test('summer time counts in the offset unless the time was recorded as standard', () => {
  const noon = wallTimeOf('1990-06-15', '12:00');
  const asKept = solarMomentOfClock(noon, URUMQI);
  expect([
    formatWallTime(asKept.solar).slice(11, 16),
    Math.round(asKept.offsetMinutes),
    asKept.summerMinutes,
  ]).toEqual(['08:50', -190, 60]);
  const asStandard = solarMomentOfClock(noon, URUMQI, 'standard');
  expect([Math.round(asStandard.offsetMinutes), asStandard.summerMinutes]).toEqual([-130, 0]);
});

test.each([
  ['Asia/Shanghai', '1992-06-15', 0],
  ['America/New_York', '1943-01-10', 60],
  ['Europe/London', '1944-06-06', 120],
  ['Europe/London', '1970-01-10', 0],
  ['Europe/Dublin', '2000-01-10', 0],
  ['Australia/Lord_Howe', '2010-01-10', 30],
  ['Asia/Singapore', '1943-06-01', 0],
  ['UTC+07:30', '1960-06-01', 0],
])('%s on %s kept %i minutes of summer time', (zone, date, minutes) => {
  expect(summerMinutesAt(zone, Date.parse(date))).toBe(minutes);
});

test.each([
  ['2021-03-14', '02:30', { kind: 'gap', before: -300, after: -240 }],
  ['2021-11-07', '01:30', { kind: 'overlap', before: -240, after: -300 }],
  ['2021-03-14', '03:00', { kind: 'unique', before: -240, after: -240 }],
  ['2021-11-07', '00:59', { kind: 'unique', before: -240, after: -240 }],
])('New York clocks on %s at %s', (date, time, reading) => {
  expect(readClock('America/New_York', wallTimeOf(date, time))).toEqual(reading);
});

test('a place across the date line keeps its own date', () => {
  const { solar } = solarMomentOfClock(wallTimeOf('2015-06-01', '12:00'), {
    tzName: 'Pacific/Apia',
    longitude: -171.8,
  });
  expect(formatWallTime(solar)).toMatch(/^2015-06-01T11:3/);
});

test('zones are names or fixed offsets', () => {
  expect(['Asia/Urumqi', 'UTC-03:30', 'Mars/Olympus', 'UTC+25:00', 'constructor'].map(isZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(dateIn('UTC-03:30', Date.parse('2027-01-06T03:29Z'))).toBe('2027-01-05');
});

test('the moment of a sundial time shows that sundial time', () => {
  const instants = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) });
  fc.assert(
    fc.property(
      fc.constantFrom(...zoneNames()),
      instants,
      fc.integer({ min: -30, max: 30 }),
      (tzName, instant, degreesOff) => {
        const meridian = (solarMomentAt(instant, { tzName, longitude: 0 }).clock - instant) / 240_000;
        const place = { tzName, longitude: meridian + degreesOff };
        const { solar } = solarMomentAt(instant, place);
        expect(Math.abs(solarMomentOfSundial(solar, place).solar - solar)).toBeLessThan(1000);
      },
    ),
  );
});
