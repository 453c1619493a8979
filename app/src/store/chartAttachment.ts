import {
  chartFactsSchema,
  type ChartAttachment,
  type ChartFacts,
  type ChartFocus,
} from '@astrology/contract/chart';
import { castBazi } from '@astrology/engine/bazi';
import type { Account } from './account';

async function chartInFocus(
  { chartId, personId }: ChartFocus,
  { records }: Account,
): Promise<ChartFacts | undefined> {
  if (chartId) return records.charts.read(chartId);
  const person = personId ? records.people.get(personId) : undefined;
  return person && { system: 'bazi', question: null, payload: castBazi(person) };
}

/** What the guide is sent about the chart in focus. Null once the chart or its person is gone. */
export async function chartAttachment(focus: ChartFocus, account: Account): Promise<ChartAttachment | null> {
  const chart = await chartInFocus(focus, account);
  return chart ? { kind: 'chart', focus, chart: chartFactsSchema.parse(chart) } : null;
}
