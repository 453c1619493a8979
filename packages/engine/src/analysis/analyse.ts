import { BRANCHES, ELEMENTS, HIDDEN_STEMS, pillarOfHour, stemOf, tabulate } from '../ganzhi';
import type { Element, NatalPillars, Stem } from '../ganzhi';
import { judgeInteractions } from './interactions';
import { findPatterns } from './patterns';
import { findRoots } from './roots';
import { readClimate, readSeason } from './season';
import { judgeStrength } from './strength';
import { findLeadingGods, findStructure } from './structure';
import { surveyChart } from './survey';
import type { ChartAnalysis, HourReading } from './types';
import { chooseUseful } from './useful';

export interface ChartToRead {
  pillars: NatalPillars;
  /** The month's main qi stands in when the birth date is not known. */
  commandingStem?: Stem;
}

/** The largest share takes up the rounding, and a trace never rounds away. */
function wholePercentages(shares: Record<Element, number>): Record<Element, number> {
  const whole = tabulate(ELEMENTS, (each) => (shares[each] > 0 ? Math.max(1, Math.round(shares[each])) : 0));
  const largest = ELEMENTS.reduce((best, each) => (shares[each] > shares[best] ? each : best));
  whole[largest] += ELEMENTS.reduce((left, each) => left - whole[each], 100);
  return whole;
}

/** Reads a chart in the order of 滴天髓阐微. */
export function analyseChart({ pillars, commandingStem }: ChartToRead): ChartAnalysis {
  const survey = surveyChart(pillars);
  const season = readSeason(survey, commandingStem ?? HIDDEN_STEMS[survey.month][0]);
  const roots = findRoots(survey);
  const strength = judgeStrength(survey, roots);
  const useful = chooseUseful(survey, strength);
  const leadingGods = findLeadingGods(survey);
  return {
    pillars,
    dayMaster: survey.dayMaster,
    element: survey.self,
    season,
    roots,
    balance: wholePercentages(survey.shares),
    strength,
    climate: readClimate(survey, season.name),
    structure: findStructure(survey, roots),
    leadingGods,
    useful,
    interactions: judgeInteractions(survey, useful),
    patterns: findPatterns(survey, { strength, useful, leadingGods }),
  };
}

/** The useful element alone, without the rest of the reading. */
export function usefulElementOf(pillars: NatalPillars): Element {
  const survey = surveyChart(pillars);
  return chooseUseful(survey, judgeStrength(survey, findRoots(survey))).element;
}

/** What an unknown or doubted hour would change. */
export function readingsByHour(chart: ChartToRead): HourReading[] {
  return BRANCHES.map((branch) => {
    const hour = pillarOfHour(stemOf(chart.pillars.day), branch);
    const { strength, useful } = analyseChart({ ...chart, pillars: { ...chart.pillars, hour } });
    return { hour, strength: strength.verdict, useful: useful.element };
  });
}
