import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyseChart, judgePeriod } from '../analysis';
import { castBazi } from '../bazi';
import { wallTimeOf } from '../civil';
import { MATTERS, type Inquiry } from '../divination';
import { anyMoment, momentOf } from '../divination/test/moments';
import { BRANCHES, pillarOfYear, type Pillar } from '../ganzhi';
import { LINE_VALUES, linesOfNumbers } from '../hexagram';
import { castZiwei } from '../ziwei/cast';
import {
  judgeBazi,
  judgeJinkou,
  judgeLiuren,
  judgeLiuyao,
  judgeMeihua,
  judgeQimen,
  judgeYarrow,
  judgeZiwei,
} from '.';
import type { Judgement } from '.';

const WORK: Inquiry = { matter: 'work', gender: 'male' };
const pointsFor = ({ factors }: Judgement, kind: string, subject?: string) =>
  factors.find((factor) => factor.kind === kind && (!subject || factor.subject === subject))?.points;

describe('every cast', () => {
  const casts = fc.sample(
    fc.noBias(
      fc.record({
        moment: anyMoment,
        inquiry: fc.record({
          matter: fc.constantFrom(...MATTERS),
          gender: fc.constantFrom('male', 'female'),
        }),
        lines: fc.array(fc.constantFrom(...LINE_VALUES), { minLength: 6, maxLength: 6 }),
        numbers: fc.tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 999 })),
        ground: fc.constantFrom(...BRANCHES),
      }),
    ),
    600,
  );
  const judges: Record<string, (cast: (typeof casts)[number]) => Judgement> = {
    qimen: ({ moment, inquiry }) => judgeQimen(moment, inquiry),
    liuren: ({ moment, inquiry }) => judgeLiuren(moment, inquiry),
    liuyao: ({ moment, inquiry, lines }) => judgeLiuyao(lines, moment.pillars, inquiry),
    meihua: ({ numbers }) => judgeMeihua(linesOfNumbers(...numbers)),
    yarrow: ({ lines }) => judgeYarrow(lines),
    jinkou: ({ moment, ground, inquiry }) => judgeJinkou(moment, ground, inquiry),
  };

  test.each(Object.entries(judges))('%s sums its factors, and no verdict is rare', (_, judge) => {
    const judgements = casts.map(judge);
    for (const { score, factors } of judgements)
      expect(factors.reduce((sum, { points }) => sum + points, 0)).toBe(score);
    for (const verdict of ['favourable', 'mixed', 'unfavourable']) {
      expect(judgements.filter((each) => each.verdict === verdict).length).toBeGreaterThan(casts.length / 12);
    }
  });
});

test('Qi Men: a matter whose palace feeds the asker’s gains, and one that overcomes it loses', () => {
  const all = fc.sample(fc.noBias(anyMoment), 600).map((moment) => judgeQimen(moment, WORK));
  const withFireAsker = (matter: number) =>
    all.find(({ askerPalace, matterPalace }) => askerPalace.number === 9 && matterPalace.number === matter)!;
  expect(pointsFor(withFireAsker(3), 'bearing')).toBe(2);
  expect(pointsFor(withFireAsker(1), 'bearing')).toBe(-2);
  expect(
    pointsFor(
      all.find(({ matterPalace }) => matterPalace.isVoid)!,
      'void',
    ),
  ).toBe(-2);
});

test('Da Liu Ren: the last general counts double, and the matter’s relative helps by appearing', () => {
  const moment = momentOf('芒种', '丁未', '丙午');
  const work = judgeLiuren(moment, WORK);
  expect([pointsFor(work, '初传', '朱雀'), pointsFor(work, '末传', '太阴')]).toEqual([-1, 2]);
  expect(work.score).toBeGreaterThan(judgeLiuren(moment, { ...WORK, matter: 'study' }).score);
});

describe('Liu Yao', () => {
  const judge = (month: Pillar, day: Pillar, inquiry = WORK) =>
    judgeLiuyao([7, 7, 7, 7, 7, 7], momentOf('立春', day, '甲子', month).pillars, inquiry);

  test('a fire officer thrives in a wood month and breaks in the month that clashes it', () => {
    expect(judge('丙寅', '丁卯').verdict).toBe('favourable');
    expect(judge('丙子', '乙亥').verdict).toBe('unfavourable');
    expect(pointsFor(judge('丙寅', '甲申'), 'void')).toBe(-2);
  });

  test('love is read from wealth for a man and from the officer for a woman', () => {
    expect(judge('丙寅', '丁卯', { matter: 'love', gender: 'male' }).useLine.relative).toBe('妻财');
    expect(judge('丙寅', '丁卯', { matter: 'love', gender: 'female' }).useLine.relative).toBe('官鬼');
  });

  test('a missing relative is read from its hidden spirit', () => {
    const { useLine } = judgeLiuyao([8, 7, 8, 8, 7, 7], momentOf('立春', '甲子', '甲子').pillars, WORK);
    expect(useLine).toEqual({ pillar: '己亥', relative: '官鬼', number: 3, isHidden: true });
  });
});

test('Mei Hua: earth feeding a metal body is favourable, and fire overcoming it is not', () => {
  expect(judgeMeihua([6, 8, 8, 7, 7, 7]).verdict).toBe('favourable');
  expect(judgeMeihua([7, 8, 9, 7, 7, 8]).verdict).toBe('unfavourable');
});

test('yarrow: the changed hexagram takes over once most lines move', () => {
  expect(judgeYarrow([7, 7, 7, 8, 8, 8]).verdict).toBe('favourable');
  expect(judgeYarrow([9, 9, 9, 6, 6, 6]).verdict).toBe('unfavourable');
});

test('Jin Kou Jue: rivalry among equals weighs more on a question about friends', () => {
  const judge = (inquiry: Inquiry) => judgeJinkou(momentOf('立夏', '癸亥', '乙卯'), '子', inquiry).score;
  expect(judge({ ...WORK, matter: 'friends' })).toBeLessThan(judge(WORK));
});

test('Zi Wei: a year that turns the palace’s star to 禄 beats one that turns it to 忌', () => {
  const chart = castZiwei(wallTimeOf('1968-09-30', '06:00'), 'female');
  const [plenty, snag] = [judgeZiwei(chart, 'other', '2028-07-01'), judgeZiwei(chart, 'other', '2033-07-01')];
  expect([pointsFor(plenty, 'yearly', '贪狼'), pointsFor(snag, 'yearly', '贪狼')]).toEqual([1, -3]);
  expect(plenty.score).toBeGreaterThan(snag.score);
});

describe('BaZi', () => {
  const chart = castBazi({
    birthDate: '1990-06-15',
    birthTime: '12:00',
    gender: 'male',
    tzName: 'Asia/Shanghai',
    longitude: 120,
  });

  test('the year that most helps the useful god beats the one that most harms it', () => {
    const help = (year: number) => judgePeriod(analyseChart(chart), pillarOfYear(year), 'year').score;
    const years = Array.from({ length: 60 }, (_, index) => 2000 + index).sort((a, b) => help(b) - help(a));
    const score = (year?: number) => judgeBazi(chart, 'other', `${year}-07-01`).score;
    expect(score(years[0])).toBeGreaterThan(score(years.at(-1)));
  });

  test('love gains when the year combines with the day branch 亥, and loses when it clashes', () => {
    expect(pointsFor(judgeBazi(chart, 'love', '2022-07-01'), 'seat')).toBe(1);
    expect(pointsFor(judgeBazi(chart, 'love', '2025-07-01'), 'seat')).toBe(-1);
  });
});
