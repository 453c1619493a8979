import type { General } from '../divination';
import type { Branch } from '../ganzhi';

/** From the top of the board down. */
export const JINKOU_POSITIONS = ['人元', '贵神', '将神', '地分'] as const;
export type JinkouPosition = (typeof JINKOU_POSITIONS)[number];

// prettier-ignore
export const GENERAL_BRANCHES: Record<General, Branch> = {
  贵人: '丑', 螣蛇: '巳', 朱雀: '午', 六合: '卯', 勾陈: '辰', 青龙: '寅',
  天空: '戌', 白虎: '申', 太常: '未', 玄武: '子', 太阴: '酉', 天后: '亥',
};

// prettier-ignore
export const MONTH_SPIRITS = {
  子: '神后', 丑: '大吉', 寅: '功曹', 卯: '太冲', 辰: '天罡', 巳: '太乙',
  午: '胜光', 未: '小吉', 申: '传送', 酉: '从魁', 戌: '河魁', 亥: '登明',
} as const;
export type MonthSpirit = (typeof MONTH_SPIRITS)[Branch];

/** 五动 and 三动: each holds when `to` has this role for `from`. */
export const MOVEMENTS = [
  { name: '妻动', from: '人元', to: '地分', role: 'wealth' },
  { name: '官动', from: '贵神', to: '人元', role: 'wealth' },
  { name: '贼动', from: '贵神', to: '将神', role: 'wealth' },
  { name: '财动', from: '将神', to: '贵神', role: 'wealth' },
  { name: '鬼动', from: '地分', to: '人元', role: 'wealth' },
  { name: '父母动', from: '地分', to: '人元', role: 'output' },
  { name: '子孙动', from: '人元', to: '地分', role: 'output' },
  { name: '兄弟动', from: '人元', to: '地分', role: 'companion' },
] as const;
export type Movement = (typeof MOVEMENTS)[number]['name'];
