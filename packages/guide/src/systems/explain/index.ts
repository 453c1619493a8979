import type { ChartFacts, ChartItem } from '@astrology/contract/chart';
import type { CivilDate } from '@astrology/engine/civil';
import { explainBazi } from './bazi';
import { explainCastPillars } from './castPillars';
import type { Explanation } from './explanation';
import { explainMeihua, explainYarrow } from './hexagram';
import { explainJinkou } from './jinkou';
import { explainLiuren } from './liuren';
import { explainLiuyao } from './liuyao';
import { explainQimen } from './qimen';
import { explainZiwei } from './ziwei';

function explainBoard(chart: ChartFacts, tapped: ChartItem | null, today: CivilDate): Explanation[] {
  switch (chart.system) {
    case 'bazi':
      return explainBazi(chart.payload, tapped);
    case 'ziwei':
      return explainZiwei(chart.payload, today);
    case 'qimen':
      return explainQimen(chart.payload);
    case 'liuren':
      return explainLiuren(chart.payload);
    case 'liuyao':
      return explainLiuyao(chart.payload);
    case 'meihua':
      return explainMeihua(chart.payload);
    case 'yarrow':
      return explainYarrow(chart.payload);
    case 'jinkou':
      return explainJinkou(chart.payload);
  }
}

/** Every item on a chart's board. A BaZi period is not part of the chart, so it is included only when tapped. */
export function explainItems(chart: ChartFacts, tapped: ChartItem | null, today: CivilDate): Explanation[] {
  const board = explainBoard(chart, tapped, today);
  if (chart.system === 'bazi' || chart.system === 'ziwei') return board;
  return [...board, ...explainCastPillars(chart.system, chart.payload)];
}
