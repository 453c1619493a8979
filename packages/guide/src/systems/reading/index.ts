import type { ChartFacts } from '@astrology/contract/chart';
import type { Referral } from '@astrology/contract/turn';
import type { CivilDate } from '@astrology/engine/civil';
import { referralFor } from '../../safety';
import { matterOf } from '../matter';
import { readBazi } from './bazi';
import { readMeihua, readYarrow } from './hexagram';
import { readJinkou } from './jinkou';
import { readLiuren } from './liuren';
import { readLiuyao } from './liuyao';
import { readQimen } from './qimen';
import type { ChartReading } from './verdict';
import { readZiwei } from './ziwei';

export { withSign, type ChartReading } from './verdict';

/**
 * A chart's overall reading by its own system's rule. A birth chart is read for the year of `date`.
 * A question for a doctor, lawyer, adviser or helpline gets no verdict.
 */
export function readChart(chart: ChartFacts, date: CivilDate): ChartReading | { referral: Referral } {
  const question = chart.question ?? '';
  const referral = question && referralFor(question);
  if (referral) return { referral };
  switch (chart.system) {
    case 'bazi':
      return readBazi(chart.payload, matterOf(question), date);
    case 'ziwei':
      return readZiwei(chart.payload, matterOf(question), date);
    case 'qimen':
      return readQimen(chart.payload);
    case 'liuren':
      return readLiuren(chart.payload);
    case 'liuyao':
      return readLiuyao(chart.payload);
    case 'meihua':
      return readMeihua(chart.payload);
    case 'yarrow':
      return readYarrow(chart.payload);
    case 'jinkou':
      return readJinkou(chart.payload);
  }
}
