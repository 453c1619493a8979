import type { ChartSystem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import type { Matter } from '@astrology/engine/divination';
import type { Outlook } from '@astrology/engine/judgement';

export const SYSTEM_NAMES: Record<ChartSystem, Bilingual> = {
  bazi: { en: 'BaZi', zh: '八字' },
  ziwei: { en: 'Zi Wei Dou Shu', zh: '紫微斗数' },
  qimen: { en: 'Qi Men Dun Jia', zh: '奇门遁甲' },
  liuren: { en: 'Da Liu Ren', zh: '大六壬' },
  liuyao: { en: 'Liu Yao', zh: '六爻' },
  meihua: { en: 'Mei Hua Yi Shu', zh: '梅花易数' },
  yarrow: { en: 'Yarrow stalks', zh: '大衍筮法' },
  jinkou: { en: 'Jin Kou Jue', zh: '金口诀' },
};

export const SCHOOLS: Record<ChartSystem, Bilingual> = {
  bazi: {
    en: 'Zi Ping, read by the Di Tian Sui. The year turns at the Start of Spring, and the day at 23:00 true solar time.',
    zh: '子平法，依《滴天髓》论命。立春换年，真太阳时23点换日。',
  },
  ziwei: {
    en: 'San He. The year turns at the lunar New Year, and a leap month counts as the next month from its 16th day.',
    zh: '三合派。正月初一换年，闰月自十六日起算作下月。',
  },
  qimen: {
    en: 'Hour chart on a rotating plate, set by the Chai Bu method. The centre lodges in palace 2.',
    zh: '时家转盘奇门，拆补法定局，中五宫寄坤二宫。',
  },
  liuren: {
    en: 'The month general is set on the hour and changes at the mid-month term. Wading is decided by counting depth.',
    zh: '月将加时，中气换将。涉害课按深浅取用。',
  },
  liuyao: { en: 'Jing Fang’s eight palaces, with a stem and branch for each line.', zh: '京房八宫纳甲法。' },
  meihua: {
    en: 'Body and use, with the Earlier Heaven numbers. A cast by numbers does not add the hour.',
    zh: '先天数起卦，以体用断。数字起卦不加时辰。',
  },
  yarrow: {
    en: 'Forty-nine stalks and three changes to a line, read by Zhu Xi’s rule for moving lines.',
    zh: '四十九策，三变成爻，依朱熹变占法取辞。',
  },
  jinkou: {
    en: 'The month general changes at the mid-month term, and the generals are counted on the earth plate.',
    zh: '中气换将，贵神依地盘顺逆排布。',
  },
};

export const MATTER_NAMES: Record<Matter, Bilingual> = {
  work: { en: 'work', zh: '事业' },
  livelihood: { en: 'livelihood', zh: '生计' },
  love: { en: 'love', zh: '感情' },
  parents: { en: 'parents and elders', zh: '父母长辈' },
  home: { en: 'home', zh: '家宅' },
  study: { en: 'study', zh: '学业' },
  children: { en: 'children', zh: '子女' },
  friends: { en: 'friends', zh: '朋友' },
  siblings: { en: 'siblings', zh: '兄弟姐妹' },
  travel: { en: 'a journey or move', zh: '出行迁动' },
  other: { en: 'things in general', zh: '一般事务' },
};

export const OUTLOOK_NAMES: Record<Outlook, Bilingual> = {
  favourable: { en: 'Favourable', zh: '偏顺' },
  mixed: { en: 'Mixed', zh: '顺逆参半' },
  unfavourable: { en: 'Unfavourable', zh: '偏阻' },
};
