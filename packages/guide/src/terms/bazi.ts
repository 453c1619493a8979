import type { Bilingual } from '@astrology/contract/primitives';
import type { InteractionKind, LifeStage, Nayin } from '@astrology/engine/bazi';
import type { ElementRole, PillarPosition, TenGod } from '@astrology/engine/ganzhi';

export type BaziTerm = TenGod | LifeStage | InteractionKind | Nayin;

// prettier-ignore
const MEANINGS: Record<BaziTerm, string> = {
  比肩: 'Friend', 劫财: 'Rob Wealth', 食神: 'Eating God', 伤官: 'Hurting Officer',
  偏财: 'Indirect Wealth', 正财: 'Direct Wealth', 七杀: 'Seven Killings', 正官: 'Direct Officer',
  偏印: 'Indirect Resource', 正印: 'Direct Resource',

  长生: 'Birth', 沐浴: 'Bath', 冠带: 'Youth', 临官: 'Office', 帝旺: 'Peak', 衰: 'Waning',
  病: 'Ebb', 死: 'Stillness', 墓: 'Store', 绝: 'Ending', 胎: 'Seed', 养: 'Nurture',

  天干五合: 'Stem pair', 天干相冲: 'Stem clash', 三会: 'Seasonal trio', 三合: 'Frame', 半合: 'Half frame',
  六合: 'Combination', 六冲: 'Clash', 相刑: 'Punishment', 六害: 'Harm',

  海中金: 'Sea Gold', 炉中火: 'Furnace Fire', 大林木: 'Forest Wood', 路旁土: 'Roadside Earth',
  剑锋金: 'Sword Metal', 山头火: 'Hilltop Fire', 涧下水: 'Ravine Water', 城头土: 'Rampart Earth',
  白蜡金: 'Pewter Metal', 杨柳木: 'Willow Wood', 泉中水: 'Spring Water', 屋上土: 'Roof Earth',
  霹雳火: 'Thunder Fire', 松柏木: 'Pine Wood', 长流水: 'River Water', 沙中金: 'Sand Gold',
  山下火: 'Foothill Fire', 平地木: 'Plains Wood', 壁上土: 'Wall Earth', 金箔金: 'Gold Leaf',
  覆灯火: 'Lamp Fire', 天河水: 'Sky River Water', 大驿土: 'Highway Earth', 钗钏金: 'Hairpin Gold',
  桑柘木: 'Mulberry Wood', 大溪水: 'Stream Water', 沙中土: 'Sand Earth', 天上火: 'Sky Fire',
  石榴木: 'Pomegranate Wood', 大海水: 'Ocean Water',
};

export const baziTermName = (term: BaziTerm): Bilingual => ({ en: MEANINGS[term], zh: term });

export const ROLE_NAMES: Record<ElementRole, Bilingual> = {
  companion: { en: 'Companions', zh: '比劫' },
  output: { en: 'Output', zh: '食伤' },
  wealth: { en: 'Wealth', zh: '财星' },
  officer: { en: 'Officer', zh: '官杀' },
  resource: { en: 'Resource', zh: '印星' },
};

export const POSITION_NAMES: Record<PillarPosition, Bilingual> = {
  year: { en: 'Year', zh: '年柱' },
  month: { en: 'Month', zh: '月柱' },
  day: { en: 'Day', zh: '日柱' },
  hour: { en: 'Hour', zh: '时柱' },
};
