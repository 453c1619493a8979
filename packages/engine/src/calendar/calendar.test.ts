import fc from 'fast-check';
import { Solar } from 'lunar-typescript';
import { expect, test } from 'vitest';
import { CHINA_OFFSET_MS, dateOfEpochDay, epochDayOf, wallTimeOf } from '../civil';
import { FIRST_DATE, LAST_DATE, epochDayOfLunar, fourPillarsAt, lunarDateOf, monthGrid, termAt } from '.';

const pillarsAt = (clock) =>
  Object.values(fourPillarsAt({ instant: clock - CHINA_OFFSET_MS, solar: clock })).join(' ');
const days = fc.integer({ min: epochDayOf(FIRST_DATE), max: epochDayOf(LAST_DATE) });

test.each([
  ['1988-02-15', '23:30', '戊辰 甲寅 辛丑 戊子'],
  ['1988-08-02', '23:30', '戊辰 己未 庚寅 丙子'],
  ['2026-01-05', '16:23', '乙巳 戊子 己卯 壬申'],
  ['1992-01-06', '13:30', '辛未 辛丑 辛巳 乙未'],
  ['2025-01-30', '12:00', '甲辰 丁丑 己亥 庚午'],
])('%s %s in UTC+8 is %s', (date, time, pillars) => {
  expect(pillarsAt(wallTimeOf(date, time))).toBe(pillars);
});

test.each([
  ['2033-12-22', 11, 1],
  ['2034-01-01', 11, 11],
  ['1933-07-22', 5, 30],
  ['2020-05-23', 4, 1],
])('%s is in leap month %i, day %i', (date, month, day) => {
  expect(lunarDateOf(epochDayOf(date))).toMatchObject({ month, day, leap: true });
});

test('pillars agree with lunar-typescript', () => {
  fc.assert(
    fc.property(days, fc.nat(23), (day, hour) => {
      const [year, month, date] = dateOfEpochDay(day).split('-').map(Number);
      const peer = Solar.fromYmdHms(year, month, date, hour, 30, 0).getLunar().getEightChar();
      peer.setSect(1);
      expect(pillarsAt(Date.UTC(year, month - 1, date, hour, 30))).toBe(peer.toString());
    }),
  );
});

test('a lunar date converts back to its day', () => {
  fc.assert(fc.property(days, (day) => epochDayOfLunar(lunarDateOf(day)) === day));
  expect(epochDayOfLunar({ year: 2021, month: 4, leap: true, day: 1 })).toBeNull();
  expect(epochDayOfLunar({ year: 2020, month: 4, leap: true, day: 30 })).toBeNull();
});

test('a month grid starts on the chosen weekday and marks its terms', () => {
  const grid = monthGrid(2027, 1, 1);
  expect(grid[0].date).toBe('2026-12-28');
  expect(grid.filter(({ term }) => term).map(({ date, term }) => `${date} ${term}`)).toEqual([
    '2027-01-05 小寒',
    '2027-01-20 大寒',
    '2027-02-04 立春',
  ]);
});

test('the first and last months are whole, and beyond the tables is an error', () => {
  expect(monthGrid(1900, 1, 0)[0].date).toBe('1899-12-31');
  expect(monthGrid(2100, 12, 0)).toHaveLength(42);
  expect(() => termAt(Date.UTC(2200, 0))).toThrow('1900 to 2100');
});
