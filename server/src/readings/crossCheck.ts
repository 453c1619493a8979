import type { ChartFacts } from '@astrology/contract/chart';
import { QUORUM, READING_SYSTEMS, pendingCard } from '@astrology/contract/readings';
import type { MultiReading, ReadingRequest, SentChart, SystemCard } from '@astrology/contract/readings';
import type { CivilDate } from '@astrology/engine/civil';
import {
  SYSTEM_FAILURES,
  readSystem,
  summaryOf,
  synthesisOf,
  type SystemReading,
} from '@astrology/guide/readings';
import { markdownOf } from '@astrology/guide/sentence';

export type SystemReader = (chart: ChartFacts, date: CivilDate) => SystemReading | null;

interface Checking {
  read: SystemReader;
  onProgress: (reading: MultiReading) => void;
  onError: (error: unknown) => void;
}

/** A retry keeps each finished card, and holds the others to the charts that were first cast for them. */
export function openReading(
  { charts, ...asked }: ReadingRequest,
  stored: MultiReading | null | undefined,
  createdAt: string,
): MultiReading {
  const systems = READING_SYSTEMS.map((system) => {
    const earlier = stored?.systems.find((card) => card.system === system);
    const sent = charts.find(({ chart }) => chart.system === system);
    return earlier?.status === 'done' ? earlier : pendingCard(system, earlier?.chartId ?? sent?.chartId);
  });
  return { ...asked, createdAt, synthesis: null, ...stored, systems };
}

/** Reads each pending system, then draws the synthesis if enough have succeeded. */
export function crossCheck(
  opened: MultiReading,
  charts: readonly SentChart[],
  { read, onProgress, onError }: Checking,
): MultiReading {
  const { askedOn, language } = opened;
  const chartOf = (card: SystemCard): ChartFacts | undefined =>
    charts.find(({ chartId, chart }) => chartId === card.chartId && chart.system === card.system)?.chart;

  function settle(card: SystemCard): SystemCard {
    const chart = chartOf(card);
    try {
      const reading = chart && read(chart, askedOn);
      if (reading)
        return { ...card, status: 'done', verdict: reading.verdict, summary: summaryOf(reading)[language] };
    } catch (error) {
      onError(error);
    }
    const cause = card.system === 'ziwei' && !card.chartId ? 'noChart' : 'error';
    return { ...card, status: 'failed', summary: SYSTEM_FAILURES[cause][language] };
  }

  let { systems } = opened;
  for (const card of systems.filter(({ status }) => status === 'pending')) {
    systems = systems.map((each) => (each === card ? settle(card) : each));
    onProgress({ ...opened, systems });
  }
  const readings = systems
    .flatMap((card) => (card.status === 'done' && chartOf(card)) || [])
    .flatMap((chart) => readSystem(chart, askedOn) ?? []);
  const synthesis =
    readings.length >= QUORUM ? markdownOf(synthesisOf(readings), language) : opened.synthesis;
  return { ...opened, systems, synthesis };
}
