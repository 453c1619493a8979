import fc from 'fast-check';
import { SixtyCycle } from 'tyme4ts';
import { expect, test } from 'vitest';
import { PILLARS } from '../ganzhi';
import { castBazi, describePillar, findInteractions, luckCycleOn, placedPillars, solarMonthsOf } from '.';

const URUMQI = {
  birthDate: '1990-06-15',
  birthTime: '12:00',
  tzName: 'Asia/Shanghai',
  longitude: 87.6,
  gender: 'male',
};

test('the hour pillar follows true solar time, and a near boundary gives the other one', () => {
  const chart = castBazi(URUMQI);
  expect(chart.pillars).toEqual({ year: '庚午', month: '壬午', day: '辛亥', hour: '壬辰' });
  expect(chart.boundaries).toEqual([{ term: null, otherwise: { ...chart.pillars, hour: '癸巳' } }]);
  expect(chart.commandingStem).toBe('丙');
  expect(castBazi({ ...URUMQI, clockRule: 'standard' })).toMatchObject({
    pillars: { hour: '癸巳' },
    boundaries: [],
  });
});

test('a birth seconds before a term names the other month', () => {
  const chart = castBazi({ ...URUMQI, birthDate: '2026-01-05', birthTime: '16:23', longitude: 120 });
  expect(chart).toMatchObject({
    pillars: { month: '戊子' },
    boundaries: [{ term: '小寒', otherwise: { month: '己丑' } }],
  });
});

test('an unknown hour gives three pillars, and says so when a term falls on that date', () => {
  expect(castBazi({ ...URUMQI, birthTime: null })).toMatchObject({
    pillars: { day: '辛亥', hour: null },
    boundaries: [],
  });
  expect(castBazi({ ...URUMQI, birthDate: '2024-02-04', birthTime: null })).toMatchObject({
    pillars: { year: '癸卯', month: '乙丑' },
    boundaries: [{ term: '立春', otherwise: { year: '甲辰', month: '丙寅', hour: null } }],
  });
});

test('luck runs forward for a man of a yang year and backward for a woman', () => {
  const { luck } = castBazi(URUMQI);
  expect(luck.cycles.slice(0, 2).map(({ pillar }) => pillar)).toEqual(['癸未', '甲申']);
  expect(luck.cycles[0].startAge).toBeCloseTo(7.42, 1);
  expect([luckCycleOn(luck, '1995-01-01'), luckCycleOn(luck, '2027-01-06').pillar]).toEqual([null, '乙酉']);
  expect(castBazi({ ...URUMQI, gender: 'female' }).luck.cycles[0].pillar).toBe('辛巳');
});

test('a year has twelve months from one 立春 to the next', () => {
  const months = solarMonthsOf(2027);
  expect(months[0]).toMatchObject({ pillar: '壬寅', opens: { name: '立春', year: 2027 } });
  expect(months[11]).toMatchObject({ pillar: '癸丑', closes: { name: '立春', year: 2028 } });
});

test('gods, hidden stems, stage, nayin and void agree with tyme4ts', () => {
  const pillars = fc.constantFrom(...PILLARS);
  fc.assert(
    fc.property(pillars, pillars, (pillar, day) => {
      const [peer, peerDay] = [SixtyCycle.fromName(pillar), SixtyCycle.fromName(day)];
      expect(describePillar(pillar, day)).toMatchObject({
        stemGod: peerDay.getHeavenStem().getTenStar(peer.getHeavenStem()).getName(),
        hidden: peer
          .getEarthBranch()
          .getHideHeavenStems()
          .map((stem) => ({ stem: stem.getName() })),
        stage: peerDay.getHeavenStem().getTerrain(peer.getEarthBranch()).getName(),
        nayin: peer.getSound().getName(),
        isVoid: peerDay.getExtraEarthBranches().some((branch) => branch.equals(peer.getEarthBranch())),
      });
    }),
    { numRuns: 400 },
  );
});

test.each([
  ['甲申 丙子 戊辰', ['三合 申子辰']],
  ['甲寅 丁卯 戊辰', ['三会 寅卯辰', '六害 卯辰']],
  ['甲子 己丑 庚午', ['天干五合 甲己', '六合 子丑', '天干相冲 甲庚', '六冲 子午', '六害 丑午']],
  ['戊午 戊午 甲寅', ['相刑 午午', '半合 午寅', '半合 午寅']],
])('%s holds %j', (text, found) => {
  const [year, month, day] = text.split(' ');
  const interactions = findInteractions(placedPillars({ year, month, day, hour: null }));
  expect(interactions.map(({ kind, signs }) => `${kind} ${signs.join('')}`)).toEqual(found);
});
