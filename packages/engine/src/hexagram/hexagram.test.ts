import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { wallTimeOf } from '../civil';
import { TRIGRAMS } from '../divination';
import { tally } from '../divination/test/moments';
import { YARROW_BYTES, castLiuyao, castMeihua, figureOf, rulingLineOf, stackTrigrams } from '.';
import { linesOfLunarTime, linesOfNumbers, linesOfSolarTime, linesOfYarrow } from '.';

test('King Wen pairs each hexagram with its upside-down or its opposite', () => {
  const all = TRIGRAMS.flatMap((upper) => TRIGRAMS.map((lower) => stackTrigrams(upper, lower)));
  expect(new Set(all.map(({ name }) => name)).size).toBe(64);
  for (const { number, lines } of all.filter((each) => each.number % 2 === 1)) {
    const turned = [...lines].reverse();
    const partner = String(turned) === String(lines) ? lines.map((yang) => !yang) : turned;
    expect(all.find((each) => each.number === number + 1)?.lines).toEqual(partner);
  }
});

describe('Liu Yao', () => {
  test('judges the changed hexagram’s relatives from the original palace', () => {
    const { lines } = castLiuyao([8, 9, 8, 6, 8, 7], '甲子');
    expect(lines.map(({ changed }) => changed?.relative).join(' ')).toBe('子孙 兄弟 父母 妻财 子孙 兄弟');
  });

  test('finds both hidden spirits', () => {
    const { lines } = castLiuyao([8, 7, 8, 8, 7, 7], '甲子');
    expect(lines.filter(({ hidden }) => hidden)).toMatchObject([
      { number: 3, hidden: { pillar: '己亥', relative: '官鬼' } },
      { number: 4, hidden: { pillar: '己酉', relative: '妻财' } },
    ]);
  });
});

describe('Mei Hua', () => {
  test('reads trigrams from the bottom up', () => {
    const { primary, mutual, changed } = castMeihua(
      linesOfLunarTime({ yearBranch: '午', month: 6, day: 12 }, '子'),
    );
    expect([primary, mutual, changed].map(({ fullName }) => fullName)).toEqual([
      '天泽履',
      '风火家人',
      '天雷无妄',
    ]);
  });

  test.each([
    [
      'the year at the lunar New Year, before 立春',
      '2025-01-30',
      '12:00',
      '午',
      { yearBranch: '巳', month: 1, day: 2 },
    ],
    [
      'a leap month as the month it repeats',
      '2020-05-23',
      '12:00',
      '午',
      { yearBranch: '子', month: 4, day: 1 },
    ],
    ['the day from 23:00', '2025-01-28', '23:30', '子', { yearBranch: '巳', month: 1, day: 1 }],
  ] as const)('counts %s', (_, date, time, hour, lunar) => {
    expect(linesOfSolarTime(wallTimeOf(date, time), hour)).toEqual(linesOfLunarTime(lunar, hour));
  });

  test('乾 takes the mutual of its changed hexagram', () => {
    expect(castMeihua(linesOfNumbers(1, 1)).mutual.fullName).toBe('天风姤');
  });

  test('refuses a figure without exactly one moving line', () => {
    expect(() => castMeihua([9, 9, 7, 7, 7, 7])).toThrow('exactly one');
  });
});

describe('yarrow', () => {
  const ODDS = { 6: 1, 7: 5, 8: 7, 9: 3 };

  test('every way of parting the stalks gives exactly 1, 5, 7 and 3 in 16', () => {
    const firstLines = Array.from({ length: 16 ** 3 }, (_, way) => {
      const bytes = new Uint8Array(YARROW_BYTES);
      bytes.set([way % 16, (way >> 4) % 16, way >> 8]);
      return linesOfYarrow(bytes)[0]!;
    });
    expect(tally(firstLines)).toEqual({ 6: 256, 7: 1280, 8: 1792, 9: 768 });
  });

  test('seeded casts come out at those odds', () => {
    const draws = fc.noBias(fc.uint8Array({ minLength: YARROW_BYTES, maxLength: YARROW_BYTES }));
    const lines = fc.sample(draws, { seed: 49, numRuns: 5000 }).flatMap(linesOfYarrow);
    const counts = tally(lines);
    for (const [value, sixteenths] of Object.entries(ODDS)) {
      expect(Math.abs(counts[value]! / lines.length - sixteenths / 16)).toBeLessThan(0.01);
    }
  });

  test.each([
    [[7, 7, 8, 8, 7, 7], null],
    [[9, 7, 8, 6, 7, 7], 4],
    [[9, 9, 6, 8, 7, 7], null],
    [[9, 7, 6, 6, 7, 9], 2],
  ] as const)('the ruling line of %j is %s', (lines, ruling) => {
    expect(rulingLineOf(figureOf(lines))).toBe(ruling);
  });
});
