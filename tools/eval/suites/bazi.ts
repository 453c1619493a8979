import { castBazi, type Gender } from '@astrology/engine/bazi';
import { compareFields, compareWithin, type Suite } from '../suite';

interface Case {
  id: string;
  input: { date: string; time: string; zone: string; longitude: number; gender: Gender };
  expected: { luckStartAge: number };
}

export default {
  file: 'bazi.json',
  floor: 1,
  score: (text) =>
    (JSON.parse(text) as Case[]).map(({ id, input, expected: { luckStartAge, ...exact } }) => {
      const { pillars, luck } = castBazi({
        ...input,
        birthDate: input.date,
        birthTime: input.time,
        tzName: input.zone,
      });
      const [first] = luck.cycles;
      const misses = [
        ...compareFields(exact, {
          ...pillars,
          luckDirection: luck.direction,
          firstLuckPillar: first?.pillar,
        }),
        ...compareWithin('luckStartAge', luckStartAge, first?.startAge ?? NaN, 0.01),
      ];
      return { id, misses };
    }),
} satisfies Suite;
