import type { Bilingual } from '@astrology/contract/primitives';
import type { General, LuoshuNumber, Relative, Trigram } from '@astrology/engine/divination';
import { lexicon } from './term';

// prettier-ignore
export const generalTerm = lexicon<General>({
  贵人: ['Noble', 'help from someone with standing', '尊长扶助'],
  螣蛇: ['Serpent', 'worry, entanglement and false alarms', '忧疑缠绕、虚惊'],
  朱雀: ['Red Bird', 'messages, documents and sharp words', '消息文书、口舌'],
  六合: ['Harmony', 'agreement and go-betweens', '和合与牵线'],
  勾陈: ['Hook', 'delay and old business', '迟滞与旧事牵连'],
  青龙: ['Azure Dragon', 'good news and growth', '喜庆与进益'],
  天空: ['Empty Sky', 'promises with little behind them', '虚而不实'],
  白虎: ['White Tiger', 'force, haste and hard knocks', '刚猛急迫、冲撞'],
  太常: ['Steward', 'hospitality and steady provision', '宴饮衣食、安稳'],
  玄武: ['Tortoise', 'what is unclear or mislaid', '暗昧与遗失'],
  太阴: ['Great Yin', 'quiet planning and discreet help', '暗中筹划与庇护'],
  天后: ['Empress', 'kindness and gentle influence', '恩泽与柔和的助力'],
});

// prettier-ignore
export const relativeTerm = lexicon<Relative>({
  父母: ['Parent', 'elders, shelter, learning and papers', '长辈、房舍、学业与文书'],
  兄弟: ['Sibling', 'peers, rivals and shared costs', '同辈、竞争与分耗'],
  子孙: ['Child', 'the young, ease and relief from worry', '晚辈、安乐与解忧'],
  妻财: ['Wealth', 'income, goods and a man’s partner', '收入财物，男问感情时也指伴侣'],
  官鬼: ['Officer', 'position, pressure and a woman’s partner', '职位与压力，女问感情时也指伴侣'],
});

// prettier-ignore
export const trigramTerm = lexicon<Trigram>({
  乾: ['Heaven', 'strength and initiative', '刚健主动'],
  兑: ['Lake', 'pleasure and open talk', '喜悦与言谈'],
  离: ['Flame', 'clarity and attachment', '光明与依附'],
  震: ['Thunder', 'a sudden start', '奋起与发动'],
  巽: ['Wind', 'gentle, persistent influence', '柔顺渗透'],
  坎: ['Stream', 'depth and risk', '深陷与险阻'],
  艮: ['Mountain', 'stopping and holding firm', '静止与坚守'],
  坤: ['Land', 'patience and support', '包容承载'],
});

export const DIRECTION_NAMES: Record<LuoshuNumber, Bilingual> = {
  1: { en: 'North', zh: '正北' },
  2: { en: 'Southwest', zh: '西南' },
  3: { en: 'East', zh: '正东' },
  4: { en: 'Southeast', zh: '东南' },
  5: { en: 'Centre', zh: '中央' },
  6: { en: 'Northwest', zh: '西北' },
  7: { en: 'West', zh: '正西' },
  8: { en: 'Northeast', zh: '东北' },
  9: { en: 'South', zh: '正南' },
};
