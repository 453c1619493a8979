import type { Element, Sign } from '@astrology/engine/ganzhi';
import type { Line } from '../content/line';

export const SIGN_DEFINITIONS: Record<Sign, Line> = {
  甲: [
    'The first heavenly stem, pictured as a tall tree: upright, aspiring and slow to bend.',
    '十天干的第一位，属阳木，像参天大树，正直向上，不易低头。',
  ],
  乙: [
    'The second heavenly stem, pictured as a vine or grass: tactful, adaptable and hard to kill.',
    '十天干的第二位，属阴木，像藤蔓花草，柔和善变通，韧性很强。',
  ],
  丙: [
    'The third heavenly stem, pictured as the sun: open, generous and impossible to hide.',
    '十天干的第三位，属阳火，像太阳，坦荡热情，藏不住心事。',
  ],
  丁: [
    'The fourth heavenly stem, pictured as a lamp: attentive, devoted and hottest within.',
    '十天干的第四位，属阴火，像灯烛，细腻专注，外柔内热。',
  ],
  戊: [
    'The fifth heavenly stem, pictured as a mountain: steady, trustworthy and hard to move.',
    '十天干的第五位，属阳土，像高山，厚重守信，不轻易改变。',
  ],
  己: [
    'The sixth heavenly stem, pictured as garden soil: modest, accepting and good at raising things.',
    '十天干的第六位，属阴土，像田园，谦和包容，善于培育。',
  ],
  庚: [
    'The seventh heavenly stem, pictured as an axe: decisive, fair and improved by hard use.',
    '十天干的第七位，属阳金，像刀斧，果断讲义气，越磨越利。',
  ],
  辛: [
    'The eighth heavenly stem, pictured as a jewel: refined, exacting and easily scratched.',
    '十天干的第八位，属阴金，像珠玉，精致讲究，也敏感。',
  ],
  壬: [
    'The ninth heavenly stem, pictured as a great river: broad-minded, resourceful and restless.',
    '十天干的第九位，属阳水，像江河，开阔机敏，不愿受拘束。',
  ],
  癸: [
    'The tenth heavenly stem, pictured as rain and dew: gentle, intuitive and persistent.',
    '十天干的第十位，属阴水，像雨露，温柔善感，润物无声。',
  ],
  子: [
    'The first earthly branch, the pure Water of midwinter and of the hours from 23:00 to 01:00.',
    '十二地支的第一位，属水，对应仲冬和 23 点至 1 点，生肖为鼠。',
  ],
  丑: [
    'The second earthly branch, the cold, wet Earth of late winter and of the hours from 01:00 to 03:00.',
    '十二地支的第二位，是寒湿之土，对应冬末和 1 点至 3 点，生肖为牛。',
  ],
  寅: [
    'The third earthly branch, the rising Wood of early spring and of the hours from 03:00 to 05:00.',
    '十二地支的第三位，属木，对应初春和 3 点至 5 点，生肖为虎。',
  ],
  卯: [
    'The fourth earthly branch, the pure Wood of mid-spring and of the hours from 05:00 to 07:00.',
    '十二地支的第四位，属木，对应仲春和 5 点至 7 点，生肖为兔。',
  ],
  辰: [
    'The fifth earthly branch, the moist Earth of late spring and of the hours from 07:00 to 09:00.',
    '十二地支的第五位，是湿润之土，对应春末和 7 点至 9 点，生肖为龙。',
  ],
  巳: [
    'The sixth earthly branch, the rising Fire of early summer and of the hours from 09:00 to 11:00.',
    '十二地支的第六位，属火，对应初夏和 9 点至 11 点，生肖为蛇。',
  ],
  午: [
    'The seventh earthly branch, the full Fire of midsummer and of the hours from 11:00 to 13:00.',
    '十二地支的第七位，属火，对应仲夏和 11 点至 13 点，生肖为马。',
  ],
  未: [
    'The eighth earthly branch, the warm, dry Earth of late summer and of the hours from 13:00 to 15:00.',
    '十二地支的第八位，是温燥之土，对应夏末和 13 点至 15 点，生肖为羊。',
  ],
  申: [
    'The ninth earthly branch, the rising Metal of early autumn and of the hours from 15:00 to 17:00.',
    '十二地支的第九位，属金，对应初秋和 15 点至 17 点，生肖为猴。',
  ],
  酉: [
    'The tenth earthly branch, the pure Metal of mid-autumn and of the hours from 17:00 to 19:00.',
    '十二地支的第十位，属金，对应仲秋和 17 点至 19 点，生肖为鸡。',
  ],
  戌: [
    'The eleventh earthly branch, the dry Earth of late autumn and of the hours from 19:00 to 21:00.',
    '十二地支的第十一位，是干燥之土，对应秋末和 19 点至 21 点，生肖为狗。',
  ],
  亥: [
    'The twelfth earthly branch, the rising Water of early winter and of the hours from 21:00 to 23:00.',
    '十二地支的第十二位，属水，对应初冬和 21 点至 23 点，生肖为猪。',
  ],
};

export const ELEMENT_DEFINITIONS: Record<Element, Line> = {
  wood: [
    'The element of spring, growth and kindness, which feeds Fire and controls Earth.',
    '五行之一，主春天、生长和仁，能生火、克土。',
  ],
  fire: [
    'The element of summer, display and courtesy, which feeds Earth and controls Metal.',
    '五行之一，主夏天、光明和礼，能生土、克金。',
  ],
  earth: [
    'The element of the turning seasons, steadiness and good faith, which feeds Metal and controls Water.',
    '五行之一，主四季之交、承载和信，能生金、克水。',
  ],
  metal: [
    'The element of autumn, decision and justice, which feeds Water and controls Wood.',
    '五行之一，主秋天、决断和义，能生水、克木。',
  ],
  water: [
    'The element of winter, flow and wisdom, which feeds Wood and controls Fire.',
    '五行之一，主冬天、流动和智，能生木、克火。',
  ],
};
