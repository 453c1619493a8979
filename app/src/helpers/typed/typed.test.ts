import { readDegrees, readZone } from './coordinates';
import { readTypedDate } from './date';
import { readTypedTime } from './time';

// prettier-ignore
test.each([
  '1990-06-15', ' 1990/6/15 ', '1990.6.15', '19900615', '１９９０－０６－１５', '1990年6月15日', '一九九〇年六月十五號',
  '15/06/1990', '6/15/1990', '15th June 1990', 'JUN 15, 1990',
])('the date %s is read', (typed) => {
  expect(readTypedDate(typed)).toEqual({ date: '1990-06-15' });
});

test.each([
  ['  ', 'empty'],
  ['03/04/1990', 'ambiguous'],
  ['1990-02-30', 'impossible'],
  ['1900-02-29', 'impossible'],
  ['15/6/90', 'unreadable'],
  ['June 1990', 'unreadable'],
])('the date "%s" is %s', (typed, problem) => {
  expect(readTypedDate(typed)).toEqual({ problem });
});

// prettier-ignore
test.each([
  ['9:05', '09:05'], ['0905', '09:05'], ['905', '09:05'], ['１４：３０', '14:30'], ['14h30', '14:30'], ['14:30:59', '14:30'],
  ['2.30 PM', '14:30'], ['12 a.m.', '00:00'], ['12:10pm', '12:10'], ['下午兩點半', '14:30'], ['晚上十一点零五分', '23:05'],
  ['中午1点', '13:00'], ['凌晨12点10分', '00:10'],
  ['24:00', undefined], ['9:60', undefined], ['9.5', undefined], ['14:00 am', undefined], ['晚上12点', undefined], ['', undefined],
])('the time "%s" is %s', (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

// prettier-ignore
test.each([
  ['87.6', 87.6], ['74,5 W', -74.5], ['−74.5', -74.5], ['東經８７．６', 87.6], ['西经74度30分', -74.5], ['87°30′E', 87.5], ['0', 0],
  ['181', undefined], ['-74 E', undefined], ['43.8 N', undefined], ['', undefined],
])('the longitude "%s" is %s', (typed, degrees) => {
  expect(readDegrees(typed, 'longitude')).toBe(degrees);
});

// prettier-ignore
test.each([
  ['america/new york', 'America/New_York'], ['+8', 'UTC+08:00'], ['GMT -3:30', 'UTC-03:30'], ['+0730', 'UTC+07:30'],
  ['utc', 'UTC+00:00'], ['+15', undefined], ['', undefined],
])('the zone "%s" is %s', (typed, zone) => {
  expect(readZone(typed)).toBe(zone);
});
