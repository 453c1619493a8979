import { expect, test } from 'vitest';
import { LUOSHU_NUMBERS } from '../divination';
import { tally } from '../divination/test/moments';
import { MOUNTAINS, bearingOfMountain, castFlyingStar, mountainAt, mountainNear, timelinessOf } from '.';

test('the 216 charts divide among the four patterns as tradition counts them', () => {
  const patterns = LUOSHU_NUMBERS.flatMap((period) =>
    MOUNTAINS.map((mountain) => castFlyingStar(1844 + 20 * period, bearingOfMountain(mountain)).pattern),
  );
  expect(tally(patterns)).toEqual({ 旺山旺向: 48, 上山下水: 48, 双星到向: 60, 双星到坐: 60 });
});

test('a south-facing house changes pattern as period 8 ends', () => {
  expect(castFlyingStar(2023, 180)).toMatchObject({
    period: 8,
    facing: '午',
    sitting: '子',
    pattern: '双星到向',
  });
  expect(castFlyingStar(2024, 180)).toMatchObject({ period: 9, pattern: '双星到坐' });
});

test.each([
  [0, '子', null],
  [360, '子', null],
  [4.5, '子', null],
  [4.6, '子', '癸'],
  [7.5, '癸', '子'],
  [352.5, '子', '壬'],
  [352.4, '壬', '子'],
])('%s° lies in %s, near %s', (degrees, mountain, near) => {
  expect([mountainAt(degrees), mountainNear(degrees)]).toEqual([mountain, near]);
});

test('stars rise and fade round the present period', () => {
  expect(([9, 1, 8, 5] as const).map((star) => timelinessOf(star, 2027))).toEqual([
    'ruling',
    'rising',
    'fading',
    'spent',
  ]);
});
