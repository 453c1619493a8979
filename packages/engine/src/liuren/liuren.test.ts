import { expect, test } from 'vitest';
import { monthGeneralOf } from '../divination';
import { momentOf, tally } from '../divination/test/moments';
import { BRANCHES, PILLARS } from '../ganzhi';
import { castLiuren, transmissionsOf } from '.';

test('lays the lessons, transmissions and generals', () => {
  const { lessons, transmissions } = castLiuren(momentOf('芒种', '丁未', '丙午'));
  expect(lessons.map(({ upper, lower }) => upper + lower)).toEqual(['酉丁', '亥酉', '酉未', '亥酉']);
  expect(transmissions.map(({ branch, general }) => branch + general)).toEqual([
    '酉朱雀',
    '亥贵人',
    '丑太阴',
  ]);
});

test('the 720 charts divide among the nine methods as tradition counts them', () => {
  const methods = PILLARS.flatMap((day) => BRANCHES.map((_, turn) => transmissionsOf(day, turn).method));
  expect(tally(methods)).toEqual({
    贼克: 337,
    比用: 81,
    涉害: 76,
    遥克: 65,
    伏吟: 60,
    返吟: 60,
    昴星: 16,
    八专: 16,
    别责: 9,
  });
});

test('wading goes by depth, not by seat', () => {
  expect(transmissionsOf('丁卯', 4)).toEqual({ method: '涉害', branches: ['亥', '卯', '未'] });
});

test('the month general changes at mid-month terms only', () => {
  expect((['大雪', '冬至', '小寒', '大寒', '立春'] as const).map(monthGeneralOf).join('')).toBe('寅丑丑子子');
});
