import type { Bilingual } from '@astrology/contract/primitives';
import { basisOf, type Spirit } from '@astrology/engine/almanac';
import { lunarDateOf, monthOpener, termOfDay } from '@astrology/engine/calendar';
import { epochDayOf } from '@astrology/engine/civil';
import type { JudgedDay } from '@astrology/engine/dates';
import { branchOf, stemOf } from '@astrology/engine/ganzhi';
import { lunarDateName, pillarName, signName, solarTermName } from '../terms';

function tabledPlacement(spirit: Spirit, { pillar, monthPillar }: JudgedDay): Bilingual {
  const { period, part } = basisOf(spirit);
  const mark = {
    stem: signName(stemOf(pillar)),
    branch: signName(branchOf(pillar)),
    pillar: pillarName(pillar),
  }[part];
  const month = signName(branchOf(monthPillar));
  const during = {
    month: { en: `in the ${month.en} month`, zh: `${month.zh}月` },
    season: { en: 'in this season', zh: '本季' },
    always: { en: 'in every month', zh: '凡' },
  }[period];
  return {
    en: `on ${mark.en} days ${during.en}`,
    zh: `${during.zh}逢${mark.zh}日`,
  };
}

/** Why a spirit falls on this day: "on Yin Fire days in the Tiger month". */
export function placementOf(spirit: Spirit, day: JudgedDay): Bilingual {
  const epochDay = epochDayOf(day.date);
  switch (spirit) {
    case '岁破':
    case '上朔': {
      const year = pillarName(day.yearPillar);
      const mark = spirit === '岁破' ? signName(branchOf(day.pillar)) : pillarName(day.pillar);
      return { en: `on ${mark.en} days in the ${year.en} year`, zh: `${year.zh}年逢${mark.zh}日` };
    }
    case '四离':
    case '四绝': {
      const term = solarTermName(termOfDay(epochDay + 1).name);
      return { en: `on the eve of the ${term.en}`, zh: `${term.zh}前一日` };
    }
    case '分至': {
      const term = solarTermName(termOfDay(epochDay).name);
      return { en: `on the ${term.en}`, zh: `${term.zh}当日` };
    }
    case '气往亡': {
      const opener = monthOpener(termOfDay(epochDay - 1));
      const count = epochDay - opener.day + 1;
      return {
        en: `on day ${count} from ${solarTermName(opener.name).en}`,
        zh: `${opener.name}起第${count}日`,
      };
    }
    case '晦日':
      return { en: 'on a lunar month’s last day', zh: '农历月末' };
    case '鬼月':
      return { en: 'across the seventh lunar month', zh: '农历七月' };
    case '月忌':
    case '杨公忌':
    case '三娘煞': {
      const lunar = lunarDateName(lunarDateOf(epochDay));
      return { en: `on lunar ${lunar.en.toLowerCase()}`, zh: `农历${lunar.zh}` };
    }
    default:
      return tabledPlacement(spirit, day);
  }
}
