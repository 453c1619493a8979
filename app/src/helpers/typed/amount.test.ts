import { readAmount, readWholeAmount } from './amount';

test.each([
  [' 42 ', 42],
  ['４２', 42],
  ['四十二', 42],
  ['1,000', 1000],
  ['1 000', 1000],
  ['二〇〇四年', 2004],
  ['172.5°', 172.5],
  ['172,5', 172.5],
  ['90 Degrees', 90],
  ['180度', 180],
])('reads %s as %s', (typed, amount) => {
  expect(readAmount(typed, 1, 9999)).toBe(amount);
});

test.each(['', '0', '-3', 'abc', '1e3', '0x10', '2.5', '3 8', '10000'])(
  'refuses "%s" as a whole number from 1 to 9999',
  (typed) => {
    expect(readWholeAmount(typed, 1, 9999)).toBeUndefined();
  },
);
