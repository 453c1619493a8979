import { almanacDay } from '@astrology/engine/almanac';
import { TERM_NAMES } from '@astrology/engine/calendar';
import { epochDayOf } from '@astrology/engine/civil';
import { branchOf } from '@astrology/engine/ganzhi';
import { compareFields, csvRows, type Suite } from '../suite';

/** The spirits that the file records. */
const RECORDED = [
  '天德 月德 天德合 月德合 天赦 天愿 三合 六合 天喜 不将 驿马 天马 五富 月恩 四相 时德 王日 民日 五合',
  '岁破 月破 四离 四绝 上朔 四废 往亡 劫煞 灾煞 月煞 月刑 月害 月厌 厌对 大时 天吏 天贼 归忌 五墓',
  '四忌 四穷 四耗 小耗 九空 五离 八专 受死 月忌 杨公忌',
].flatMap((line) => line.split(' '));

// prettier-ignore
const FIELDS = [
  'day_pillar', 'month_branch', 'year_pillar', 'lunar_month', 'lunar_day', 'jie', 'officer', 'path_god', 'mansion',
] as const;

export default {
  file: 'almanac.csv',
  floor: 1,
  score: (text) =>
    csvRows<(typeof FIELDS)[number] | 'date' | 'spirits' | 'spirits_unsettled'>(text).map((row) => {
      const day = almanacDay(epochDayOf(row.date));
      const unsettled = row.spirits_unsettled.split(' ');
      const settledAmong = (spirits: readonly string[]): string[] =>
        RECORDED.filter((spirit) => spirits.includes(spirit) && !unsettled.includes(spirit));
      const expected = {
        ...Object.fromEntries(FIELDS.map((field) => [field, row[field]])),
        spirits: settledAmong(row.spirits.split(' ')),
      };
      const misses = compareFields(expected, {
        day_pillar: day.pillar,
        month_branch: branchOf(day.monthPillar),
        year_pillar: day.yearPillar,
        lunar_month: String(day.lunar.leap ? -day.lunar.month : day.lunar.month),
        lunar_day: String(day.lunar.day),
        jie: day.term && TERM_NAMES.indexOf(day.term) % 2 === 0 ? day.term : '',
        officer: day.officer,
        path_god: day.pathGod,
        mansion: day.mansion,
        spirits: settledAmong(day.spirits),
      });
      return { id: row.date, misses };
    }),
} satisfies Suite;
