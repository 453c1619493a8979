import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyChart, chartWith } from '../../test/births';
import { DIMENSIONS, compareCharts, overallFit } from '.';

const TODAY = '2027-01-06';
const scoresOf = (a, b) => compareCharts(a, b, TODAY).map(({ score }) => score);

function correlation(xs, ys) {
  const centred = (values) =>
    values.map((value) => value - values.reduce((sum, each) => sum + each) / values.length);
  const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);
  const [x, y] = [centred(xs), centred(ys)];
  return dot(x, y) / Math.sqrt(dot(x, x) * dot(y, y));
}

describe('over 1,000 random pairs', () => {
  const pairs = fc.sample(fc.tuple(anyChart, anyChart), 1000);
  const results = pairs.map(([a, b]) => compareCharts(a, b, TODAY));
  const columns = DIMENSIONS.map((_, index) => results.map((dimensions) => dimensions[index].score));

  test('each dimension spans 35 points from p5 to p95', async ({ annotate }) => {
    const spans = columns
      .map((column) => column.toSorted((a, b) => a - b))
      .map((sorted) => sorted[949] - sorted[49]);
    await annotate(spans.join(' '));
    expect(Math.min(...spans)).toBeGreaterThanOrEqual(35);
  });

  test('no two dimensions correlate above 0.9', async ({ annotate }) => {
    const highest = Math.max(
      ...columns.flatMap((a, index) => columns.slice(0, index).map((b) => correlation(a, b))),
    );
    await annotate(highest.toFixed(2));
    expect(highest).toBeLessThan(0.9);
  });

  test('the order of the two changes no score', () => {
    for (const [a, b] of pairs.slice(0, 200)) expect(scoresOf(b, a)).toEqual(scoresOf(a, b));
  });

  test('most pairs score 50 to 65 overall, and fewer than half are called easy', () => {
    const fits = results.map(overallFit);
    expect(fits.filter(({ score }) => score >= 50 && score <= 65).length).toBeGreaterThan(500);
    expect(fits.filter(({ fit }) => fit === 'easy').length).toBeLessThan(400);
    expect(fits.filter(({ fit }) => fit === 'effortful').length).toBeGreaterThan(100);
  });

  const RISING_STEMS = ['clash', 'overcome', 'same', 'feed', 'pair'];
  const RISING_BRANCHES = ['clash', 'punish', 'harm', 'overcome', 'same', 'feed', 'frame', 'combine'];
  const TONES = ['testing', 'mixed', 'helpful'];
  const ofKind = (kind) =>
    results.flat().flatMap(({ factors }) => factors.filter((factor) => factor.kind === kind));

  test.each(['peachBlossom', 'supplies', 'keepsCompany', 'sharedElement', 'heard'])('%s adds', (kind) => {
    expect(new Set(ofKind(kind).map(({ points }) => Math.sign(points)))).toEqual(new Set([1]));
  });

  test.each(['burdens', 'opposedElement', 'unheard', 'voices'])('%s subtracts', (kind) => {
    expect(new Set(ofKind(kind).map(({ points }) => Math.sign(points)))).toEqual(new Set([-1]));
  });

  test.each([
    ['stems', ({ meeting }) => RISING_STEMS.indexOf(meeting)],
    ['branches', ({ meeting }) => RISING_BRANCHES.indexOf(meeting)],
    ['polarity', (subject) => Number(subject === 'opposite')],
    ['strength', (subject) => Number(subject === 'unlike')],
    ['gods', (gods) => Number(gods.includes('正官')) - Number(gods.includes('七杀'))],
    ['structures', ([a, b]) => Number(a === b)],
    ['sharedGods', (gods) => gods.length],
    ['period', ({ verdicts: [a, b] }) => Math.sign(TONES.indexOf(a) + TONES.indexOf(b) - 2)],
  ])('%s scores higher the better the two meet', (kind, rankOf) => {
    const ranks = ofKind(kind)
      .map(({ subject, points }) => ({ rank: rankOf(subject), points }))
      .sort((a, b) => a.points - b.points || b.rank - a.rank)
      .map(({ rank }) => rank);
    expect(new Set(ranks).size).toBeGreaterThan(1);
    expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
  });
});

test.each([
  ['love', '壬辰 丙午 己丑 甲戌', '壬辰 丙午 庚寅 丙戌'],
  ['marriage', '壬辰 丙午 己丑 甲戌', '壬辰 丙午 戊午 壬戌'],
  ['family', '辛未 己亥 己丑 甲戌', '丙子 丙申 己丑 甲戌'],
])('%s is higher where its pillars combine than where they clash', (dimension, combining, clashing) => {
  const [better, worse] = [combining, clashing].map((other) =>
    scoresOf(chartWith('庚午 戊寅 甲子 丙寅'), chartWith(other)),
  );
  expect(better[DIMENSIONS.indexOf(dimension)]).toBeGreaterThan(worse[DIMENSIONS.indexOf(dimension)] + 20);
});
