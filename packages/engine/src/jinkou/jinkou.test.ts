import { expect, test } from 'vitest';
import { momentOf } from '../divination/test/moments';
import { castJinkou, groundOfNumber } from '.';

test('lays the four positions, the use and the movements', () => {
  expect(castJinkou(momentOf('立夏', '癸亥', '乙卯'), '子')).toMatchObject({
    signs: { 人元: '壬', 地分: '子' },
    general: { name: '青龙', pillar: '甲寅' },
    spirit: { name: '胜光', pillar: '戊午' },
    use: '贵神',
    movements: ['兄弟动'],
  });
});

test('numbers run round the branches from 子', () => {
  expect([1, 12, 13].map(groundOfNumber)).toEqual(['子', '亥', '子']);
});
