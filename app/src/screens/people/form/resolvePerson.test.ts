import { draftOf } from './personDraft';
import { resolvePerson } from './resolvePerson';

const place = { placeName: 'Beijing', latitude: 39.9, longitude: 116.4, tzName: 'Asia/Shanghai' };
const draft = {
  ...draftOf({ name: ' Mei ', relationship: 'other', gender: 'female' }),
  date: '1990-06-15',
  time: '12:00',
  place,
};
const resolve = (changes, before = {}) => resolvePerson({ ...draft, ...changes }, { id: 'mei', ...before });

test('a draft becomes a clean record', () => {
  expect(resolve({ aliases: '外婆，姥姥 阿嬷,, Nana Mei、外婆' }).values).toMatchObject({
    name: 'Mei',
    aliases: ['外婆', '姥姥', '阿嬷', 'Nana Mei'],
    birthTime: '12:00',
    timeSource: 'known',
    isSelf: false,
  });
});

test('an empty draft gets every message at once', () => {
  expect(Object.keys(resolvePerson(draftOf({}), {}).errors)).toEqual([
    'name',
    'relationship',
    'gender',
    'date',
    'time',
    'place',
  ]);
});

test.each([
  [{ date: '1990-5-23' }, '1990-06-15'],
  [{ date: '1990-5-1', leapMonth: true }, '1990-06-23'],
  [{ date: '一九九〇年閏五月初一' }, '1990-06-23'],
  [{ date: '1989年腊月三十', leapMonth: true }, '1990-01-26'],
  [{ date: '1899-12-1' }, '1900-01-01'],
])('lunar %j is %s', (typed, birthDate) => {
  expect(resolve({ ...typed, calendar: 'lunar' }).values.birthDate).toBe(birthDate);
});

test.each([
  [{ date: '1899-12-31' }, /1900/],
  [{ date: '2999-01-01' }, /future/],
  [{ date: '1990年五月初三' }, /Choose Lunar/],
  [{ date: '1991年闰五月初一', calendar: 'lunar' }, /no leap month 5/],
  [{ date: '1990-1-30', calendar: 'lunar' }, /29 days/],
])('%j is refused by name', (typed, message) => {
  expect(resolve(typed).errors.date.message).toMatch(message);
});

test('a clock time that came twice must be settled, and a stale answer is dropped', () => {
  const twice = { date: '1990-09-16', time: '01:30' };
  expect(Object.keys(resolve(twice).errors)).toEqual(['clockRule']);
  expect(resolve({ ...twice, clockRule: 'after' }).values.clockRule).toBe('after');
  expect(resolve({ clockRule: 'standard' }).values.clockRule).toBe('standard');
  expect(resolve({ date: '1995-06-15', clockRule: 'standard' }).values.clockRule).toBe('zone');
});

test('a rectified hour stays rectified until the time is changed', () => {
  const before = { timeSource: 'rectified', birthTime: '12:00' };
  const sources = [{}, { time: '13:00' }, { timeUnknown: true }].map(
    (changes) => resolve(changes, before).values.timeSource,
  );
  expect(sources).toEqual(['rectified', 'known', 'unknown']);
});
