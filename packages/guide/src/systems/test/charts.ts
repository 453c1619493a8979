import type { Chart, ChartSystem } from '@astrology/contract/chart';
import { castBazi } from '@astrology/engine/bazi';
import { formatWallTime } from '@astrology/engine/civil';
import { YARROW_BYTES } from '@astrology/engine/hexagram';
import { solarMomentAt } from '@astrology/engine/time';
import { castZiwei } from '@astrology/engine/ziwei/cast';
import { METHODS_OF, castQuestion, solarStampOf } from '../casting';

const HANGZHOU = { tzName: 'Asia/Shanghai', longitude: 120.16 };

/** A saved chart of any system, for a birth or a cast at `instant`. */
export function sampleChart(
  system: ChartSystem,
  { instant = Date.UTC(1992, 10, 3, 1, 30), question = 'How will my new job go?' } = {},
): Chart {
  const moment = solarMomentAt(instant, HANGZHOU);
  const record = {
    id: system,
    personId: null,
    castAt: new Date(instant).toISOString(),
    ...solarStampOf(moment),
  };
  const natal = { ...record, title: 'Mei', question: null };
  const clock = formatWallTime(moment.clock);
  const birth = {
    ...HANGZHOU,
    birthDate: clock.slice(0, 10),
    birthTime: clock.slice(11, 16),
    gender: 'female',
  } as const;
  if (system === 'bazi') return { ...natal, system, payload: castBazi(birth) };
  if (system === 'ziwei') return { ...natal, system, payload: castZiwei(moment.solar, birth.gender) };

  const randomBytes = Uint8Array.from(
    { length: YARROW_BYTES },
    (_, index) => Math.abs(instant) % (251 + 2 * index),
  );
  const source = {
    method: METHODS_OF[system].at(-1)!,
    numbers: [1 + randomBytes[0]!, 1 + randomBytes[1]!],
    randomBytes,
  };
  return {
    ...record,
    title: question,
    ...castQuestion({ system, question, gender: birth.gender, moment, source }),
  };
}
