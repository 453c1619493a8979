import type { Cast, CastMethod } from '@astrology/contract/boards';
import type { CastSystem, Chart, ChartFacts } from '@astrology/contract/chart';
import type { Gender } from '@astrology/engine/bazi';
import { formatWallTime } from '@astrology/engine/civil';
import { castMomentAt } from '@astrology/engine/divination';
import { branchOf, cyclic, type Branch } from '@astrology/engine/ganzhi';
import { linesOfNumbers, linesOfSolarTime, linesOfYarrow, type LineValue } from '@astrology/engine/hexagram';
import { groundOfNumber } from '@astrology/engine/jinkou';
import type { SolarMoment } from '@astrology/engine/time';
import { matterOf } from './matter';

/** The ways each system can be cast, its usual one first. */
export const METHODS_OF: Record<CastSystem, readonly [CastMethod, ...CastMethod[]]> = {
  qimen: ['time'],
  liuren: ['time'],
  liuyao: ['time', 'numbers', 'yarrow'],
  meihua: ['time', 'numbers'],
  yarrow: ['yarrow'],
  jinkou: ['numbers'],
};

/** A hexagram takes two numbers, and Jin Kou Jue one. */
export type CastSource =
  | { method: 'time' }
  | { method: 'numbers'; numbers: number[] }
  | { method: 'yarrow'; randomBytes: Uint8Array };

export interface CastRequest {
  system: CastSystem;
  question: string;
  /** The asker's. */
  gender: Gender;
  moment: SolarMoment;
  source: CastSource;
}

function linesFrom({ source, moment }: CastRequest, hour: Branch): LineValue[] {
  switch (source.method) {
    case 'time':
      return linesOfSolarTime(moment.solar, hour);
    case 'numbers':
      return linesOfNumbers(cyclic(source.numbers, 0), cyclic(source.numbers, 1));
    case 'yarrow':
      return linesOfYarrow(source.randomBytes);
  }
}

/** The question's matter is settled here and saved with the cast, so its verdict never changes. */
export function castQuestion(request: CastRequest): ChartFacts {
  const { system, question, gender, moment, source } = request;
  const cast: Cast = {
    ...castMomentAt(moment),
    method: source.method,
    inquiry: { matter: matterOf(question), gender },
  };
  const hour = branchOf(cast.pillars.hour);
  if (system === 'qimen' || system === 'liuren') return { system, question, payload: cast };
  if (system !== 'jinkou') return { system, question, payload: { ...cast, lines: linesFrom(request, hour) } };
  if (source.method !== 'numbers') throw new RangeError('Jin Kou Jue is cast from a number');
  return { system, question, payload: { ...cast, ground: groundOfNumber(cyclic(source.numbers, 0)) } };
}

export type SolarStamp = Pick<Chart, 'solarTime' | 'offsetMinutes' | 'summerMinutes'>;

export const solarStampOf = ({ solar, offsetMinutes, summerMinutes }: SolarMoment): SolarStamp => ({
  solarTime: formatWallTime(solar),
  offsetMinutes,
  summerMinutes,
});
