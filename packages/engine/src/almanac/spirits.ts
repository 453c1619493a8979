import { monthOpener, monthPillarOf, solarTerm, type LunarMonth, type SolarTerm } from '../calendar';
import type { EpochDay } from '../civil';
import { branchOf, branchesClash, cyclic, indexOfPillar, indexOfSign, stemOf } from '../ganzhi';
import type { Branch, Pillar } from '../ganzhi';
import { OFFICERS, monthColumn, officerOf, type Officer } from './cycles';
import * as tables from './spiritTables';

const keysOf = <Key extends string>(table: Record<Key, unknown>): Key[] => Object.keys(table) as Key[];

/** Everything that can be said to fall on a day: its officer, the book's spirits and the folk taboos. */
export const SPIRITS = [
  ...OFFICERS,
  ...keysOf(tables.MONTHLY_SPIRITS),
  ...keysOf(tables.SEASONAL_SPIRITS),
  ...keysOf(tables.STANDING_SPIRITS),
  ...keysOf(tables.LISTED_SPIRITS),
  ...(['月破', '小耗', '天喜', '三合'] as const),
  ...(['岁破', '上朔', '四离', '四绝', '分至', '气往亡'] as const),
  ...(['晦日', '月忌', '杨公忌', '三娘煞', '鬼月'] as const),
];
export type Spirit = (typeof SPIRITS)[number];

const WITH_OFFICER: Partial<Record<Officer, Spirit[]>> = {
  定: ['三合'],
  执: ['小耗'],
  破: ['月破'],
  成: ['三合', '天喜'],
};

function lookUpSpirits(month: Branch, pillar: Pillar): Spirit[] {
  const column = monthColumn(month);
  const officer = officerOf(month, branchOf(pillar));
  const falls = (marks: string): boolean => marks.split(' ').some((mark) => pillar.includes(mark));
  const among = <Key extends string, Row>(table: Record<Key, Row>, marksOf: (row: Row) => string): Key[] =>
    keysOf(table).filter((spirit) => falls(marksOf(table[spirit])));
  return [
    officer,
    ...among(tables.MONTHLY_SPIRITS, (row) => cyclic(row.split(' '), column)),
    ...among(tables.SEASONAL_SPIRITS, (row) => cyclic<string>(row, Math.floor(column / 3))),
    ...(WITH_OFFICER[officer] ?? []),
    ...among(tables.LISTED_SPIRITS, (row) => cyclic<string>(row, column)),
    ...among(tables.STANDING_SPIRITS, (row) => row),
  ];
}

const monthTable = new Map<number, readonly Spirit[]>();

/** The book's 月表: twelve months by sixty days, filled in as they are met. */
export function spiritsOfMonth(month: Branch, pillar: Pillar): readonly Spirit[] {
  const cell = indexOfSign(month) * 60 + indexOfPillar(pillar);
  const spirits = monthTable.get(cell) ?? lookUpSpirits(month, pillar);
  monthTable.set(cell, spirits);
  return spirits;
}

export function spiritsOfYear(year: Pillar, pillar: Pillar): Spirit[] {
  const spirits: Spirit[] = [];
  if (branchesClash(branchOf(year), branchOf(pillar))) spirits.push('岁破');
  if (cyclic(tables.YEAR_EXHAUSTED_DAYS, indexOfSign(stemOf(year))) === pillar) spirits.push('上朔');
  return spirits;
}

/** Among each six terms, the one that starts a season and the equinox or solstice. */
const SEASON_START = 2;
const MID_SEASON = 5;

/** 卷六: 四离 is the eve of an equinox or solstice, and 四绝 the eve of a season. */
export function spiritsOfTerm(term: SolarTerm, day: EpochDay): Spirit[] {
  const spirits: Spirit[] = [];
  const next = solarTerm(term.year, term.index + 1);
  if (next.day === day + 1 && next.index % 6 === MID_SEASON) spirits.push('四离');
  if (next.day === day + 1 && next.index % 6 === SEASON_START) spirits.push('四绝');
  if (term.day === day && term.index % 6 === MID_SEASON) spirits.push('分至');
  // The 丑 month's thirtieth day can be the date of 立春, so a 节 day is still counted from the one before.
  const opener = monthOpener(term, monthOpener(term).day === day ? -1 : 0);
  if (day - opener.day + 1 === tables.TERM_NO_RETURN_DAYS[monthColumn(branchOf(monthPillarOf(opener)))])
    spirits.push('气往亡');
  return spirits;
}

/** A leap month counts as the month it repeats. */
export function spiritsOfMoon({ month, days }: LunarMonth, lunarDay: number): Spirit[] {
  const spirits: Spirit[] = [];
  if (lunarDay === days) spirits.push('晦日');
  if (tables.MONTH_TABOO_DAYS.includes(lunarDay)) spirits.push('月忌');
  if (tables.YANG_GONG_DAYS.has(`${month}/${lunarDay}`)) spirits.push('杨公忌');
  if (tables.THIRD_LADY_DAYS.includes(lunarDay)) spirits.push('三娘煞');
  if (month === 7) spirits.push('鬼月');
  return spirits;
}
