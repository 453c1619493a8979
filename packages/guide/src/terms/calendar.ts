import type { Bilingual } from '@astrology/contract/primitives';
import type { LunarDate, TermName } from '@astrology/engine/calendar';

// prettier-ignore
const TERM_MEANINGS: Record<TermName, string> = {
  小寒: 'Minor Cold', 大寒: 'Major Cold', 立春: 'Start of Spring', 雨水: 'Rain Water',
  惊蛰: 'Insects Awaken', 春分: 'Spring Equinox', 清明: 'Clear and Bright', 谷雨: 'Grain Rain',
  立夏: 'Start of Summer', 小满: 'Grain Buds', 芒种: 'Grain in Ear', 夏至: 'Summer Solstice',
  小暑: 'Minor Heat', 大暑: 'Major Heat', 立秋: 'Start of Autumn', 处暑: 'End of Heat',
  白露: 'White Dew', 秋分: 'Autumn Equinox', 寒露: 'Cold Dew', 霜降: 'First Frost',
  立冬: 'Start of Winter', 小雪: 'Minor Snow', 大雪: 'Major Snow', 冬至: 'Winter Solstice',
};

const NUMERALS = '一二三四五六七八九十';
const MONTH_NUMERALS = '正二三四五六七八九十冬腊';

export const solarTermName = (term: TermName): Bilingual => ({ en: TERM_MEANINGS[term], zh: term });

export const lunarMonthName = ({ month, leap }: Pick<LunarDate, 'month' | 'leap'>): Bilingual => ({
  en: `${leap ? 'Leap month' : 'Month'} ${month}`,
  zh: `${leap ? '闰' : ''}${MONTH_NUMERALS.charAt(month - 1)}月`,
});

export function lunarDayName(day: number): Bilingual {
  const tens = day % 10 === 0 ? '初二三'.charAt(day / 10 - 1) : '初十廿'.charAt(Math.floor(day / 10));
  return { en: `day ${day}`, zh: tens + NUMERALS.charAt((day - 1) % 10) };
}

export function lunarDateName(date: LunarDate): Bilingual {
  const [month, day] = [lunarMonthName(date), lunarDayName(date.day)];
  return { en: `${month.en}, ${day.en}`, zh: month.zh + day.zh };
}
