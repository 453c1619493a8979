import { branchOf, branchesClash, branchesCombine, elementOf, pillarOfYear } from '../ganzhi';
import { roleOf, stemOf, stemsCombine, type ElementRole, type FourPillars, type Pillar } from '../ganzhi';
import { decadePalace, oppositePalace, palaceNamed, transformedStars, yearPalace } from '../ziwei';
import type { Transformation, ZiweiChart, ZiweiPalace, ZiweiPalaceName } from '../ziwei';

// prettier-ignore
export const LIFE_EVENT_TYPES = ['marriage', 'child', 'move', 'job', 'loss', 'illness', 'award', 'other'] as const;
export type LifeEventType = (typeof LIFE_EVENT_TYPES)[number];

// prettier-ignore
export const TIE_KINDS = ['decade', 'year', '禄', '权', '科', '忌', 'combines', 'clashes', 'god'] as const;
export type TieKind = (typeof TIE_KINDS)[number];

export interface DatedEvent {
  year: number;
  type: LifeEventType;
}

/** Both charts as they would be under one birth hour. */
export interface HourCharts {
  pillars: FourPillars;
  ziwei: ZiweiChart;
}

/** One way in which an event's year stirs the matching place of an hour's charts. */
export interface Tie {
  kind: TieKind;
  /** Null for a tie in BaZi. */
  palace: ZiweiPalaceName | null;
  isOpposite: boolean;
  points: number;
}

interface Matching {
  palaces: ZiweiPalaceName[];
  turns: Transformation[];
  role?: ElementRole;
}

const MATCHING: Record<LifeEventType, Matching> = {
  marriage: { palaces: ['夫妻'], turns: ['禄'], role: 'wealth' },
  child: { palaces: ['子女'], turns: ['禄'], role: 'output' },
  move: { palaces: ['迁移', '田宅'], turns: ['禄'], role: 'resource' },
  job: { palaces: ['官禄'], turns: ['禄'], role: 'officer' },
  loss: { palaces: ['父母', '财帛'], turns: ['忌'], role: 'companion' },
  illness: { palaces: ['疾厄'], turns: ['忌'], role: 'officer' },
  award: { palaces: ['官禄'], turns: ['科', '禄'], role: 'resource' },
  other: { palaces: ['命宫'], turns: ['禄'] },
};

/** The decade's or year's life palace, or the year's transformation, on or opposite the event's palace. */
function ziweiTies(chart: ZiweiChart, { year, type }: DatedEvent): Tie[] {
  const { palaces, turns } = MATCHING[type];
  const turned = transformedStars(year);
  const visitors: [TieKind, ZiweiPalace | null | undefined][] = [
    ['decade', decadePalace(chart, year)],
    ['year', yearPalace(chart, year)],
    ...turns.map((turn): (typeof visitors)[number] => [
      turn,
      chart.palaces.find(({ stars }) => stars.some(({ name }) => name === turned[turn])),
    ]),
  ];
  return palaces.flatMap((palace) => {
    const target = palaceNamed(chart, palace);
    return visitors.flatMap(([kind, visited]) => {
      const isOpposite = visited === oppositePalace(chart, target);
      const points = (kind === 'decade' ? 2 : 3) - Number(isOpposite);
      return visited === target || isOpposite ? { kind, palace, isOpposite, points } : [];
    });
  });
}

/** The year combines with or clashes the hour pillar, or brings the event's god where the hour stem is that god too. */
function baziTies({ pillars: { day, hour }, ziwei }: HourCharts, { year, type }: DatedEvent): Tie[] {
  const passing = pillarOfYear(year);
  const role = type === 'marriage' && ziwei.gender === 'female' ? 'officer' : MATCHING[type].role;
  const hasRole = (pillar: Pillar): boolean =>
    roleOf(elementOf(stemOf(day)), elementOf(stemOf(pillar))) === role;
  const holds = {
    combines:
      branchesCombine(branchOf(passing), branchOf(hour)) || stemsCombine(stemOf(passing), stemOf(hour)),
    clashes: branchesClash(branchOf(passing), branchOf(hour)),
    god: hasRole(passing) && hasRole(hour),
  };
  // The hour pillar is the children's own place.
  const points = type === 'child' ? 3 : 1;
  return (['combines', 'clashes', 'god'] as const)
    .filter((kind) => holds[kind])
    .map((kind) => ({ kind, palace: null, isOpposite: false, points }));
}

/** The weightiest first. */
export const tiesOf = (charts: HourCharts, event: DatedEvent): Tie[] =>
  [...ziweiTies(charts.ziwei, event), ...baziTies(charts, event)].sort((a, b) => b.points - a.points);
