import type { Bilingual } from '@astrology/contract/primitives';

/** Names that people use besides the glossary's own: English, then Chinese. */
// prettier-ignore
export const OTHER_TERM_NAMES: Record<string, [en: string, zh: string]> = {
  八字: ['bazi, ba zi, four pillars, eight characters', '四柱'], 日主: ['daymaster, day stem', '日元, 日干'],
  七杀: ['7 killings, seven killing, qi sha', '偏官, 七煞'], 偏印: ['indirect seal', '枭神'], 正印: ['direct seal', ''], 官杀: ['', '官星'],
  用神: ['yong shen, useful element', ''], 喜神: ['favorable element, lucky element', ''], 忌神: ['unfavorable element', ''],
  大运: ['luck cycle*, da yun, (ten|10) year (luck|cycle), decade pillar', ''], 本命年: ['ben ming nian, benmingnian', ''],
  天干: ['(a|the|are) (stem|stems)$', ''], 地支: ['branch, branches', ''], 藏干: ['hidden stem', ''], 阴阳: ['yin yang', ''], 纳音: ['nayin', ''],
  六冲: ['', '相冲'], 六合: ['', '相合'], 相刑: ['', '三刑, 自刑'], 六害: ['', '相害'], 身强: ['', '身旺'], 生肖: ['chinese zodiac', '属相'],
  紫微斗数: ['zi wei, ziwei, purple star', '紫微, 紫薇'], 奇门遁甲: ['qi men, qimen', '奇门'], 大六壬: ['liu ren', '六壬'],
  易经: ['i ching, yi jing, yijing', '周易'], 真太阳时: ['solar time', ''], 立春: ['li chun, lichun', ''], 农历: ['', '阴历'],
};

/** A term that is also an everyday word (Friend, Clash, 子, 病) counts only in these settings; "_" is the word. */
export const TERM_SETTINGS: Bilingual = {
  en: `(what is|what are|what does|what do|what|define|explain|about|between|and|or|from|versus|by|have|got|much|missing|lack*) [a|an|the|any|enough] _( mean| is|$| in| and), _ (star|stars|stage|element|branch)`,
  zh: `(^|什么是|什么叫|的|那|和|跟|与|有|缺)_(是|指|字|代表|呢|和|跟|与|有什么|吗|$)`,
};
