import { analyseChart, type ChartAnalysis } from '@astrology/engine/analysis';
import type { Pillar } from '@astrology/engine/ganzhi';
import { compareFields, type Suite } from './suite';

interface WorkedChart {
  pillars: [Pillar, Pillar, Pillar, Pillar];
  strength: string;
  useful: string | null;
}

/** Scores one label of Ren Tieqiao's worked charts, wherever it is given. */
export const workedChartSuite = (
  label: 'strength' | 'useful',
  floor: number,
  answerOf: (analysis: ChartAnalysis) => string,
): Suite => ({
  file: 'ditiansui-cases.json',
  floor,
  score: (text) =>
    (JSON.parse(text) as WorkedChart[])
      .filter((chart) => chart[label] !== null)
      .map((chart) => {
        const [year, month, day, hour] = chart.pillars;
        const answer = answerOf(analyseChart({ pillars: { year, month, day, hour } }));
        return {
          id: chart.pillars.join(' '),
          misses: compareFields({ [label]: chart[label] }, { [label]: answer }),
        };
      }),
});
