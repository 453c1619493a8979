import { branchOf, type Branch } from '../ganzhi';
import { tiesOf, type DatedEvent, type HourCharts, type Tie } from './ties';

export interface HourCandidate {
  hour: Branch;
  /** From 0 to 100. */
  fit: number;
  /** The events that have a tie to this hour. */
  support: (DatedEvent & { ties: Tie[] })[];
}

/** That an event has any tie counts for most: an hour that explains every event beats one that explains a few well. */
const ANY_TIE = 70;
const PER_POINT = 5;
const CLOSE_MARGIN = 5;

const fitOf = (ties: readonly Tie[]): number =>
  Math.min(100, ANY_TIE + PER_POINT * ties.reduce((sum, { points }) => sum + points, 0));

/** The best fit first. */
export function rankHours(hours: readonly HourCharts[], events: readonly DatedEvent[]): HourCandidate[] {
  return hours
    .map((charts) => {
      const support = events
        .map((event) => ({ year: event.year, type: event.type, ties: tiesOf(charts, event) }))
        .filter(({ ties }) => ties.length > 0);
      const fit = Math.round(support.reduce((sum, { ties }) => sum + fitOf(ties), 0) / events.length);
      return { hour: branchOf(charts.pillars.hour), fit, support };
    })
    .sort((a, b) => b.fit - a.fit);
}

/** The leader, with any that are too close to it to call. */
export const frontRunners = (ranked: readonly HourCandidate[]): HourCandidate[] =>
  ranked.filter(({ fit }) => fit >= (ranked[0]?.fit ?? 0) - CLOSE_MARGIN);
