import type { QimenDoor, QimenGod, QimenStar } from '@astrology/engine/qimen';
import { lexicon } from './term';

// prettier-ignore
export const qimenTerm = lexicon<QimenDoor | QimenStar | QimenGod | '驿马'>({
  开门: ['Open Door', 'openings, work and public beginnings', '开创、事业与公开之事'],
  休门: ['Rest Door', 'rest, goodwill and easy meetings', '休养、人和与会面'],
  生门: ['Life Door', 'growth and livelihood', '生发与生计'],
  伤门: ['Harm Door', 'competition and friction', '竞争与摩擦'],
  杜门: ['Shut Door', 'blocked ways and work done out of sight', '闭塞与隐藏'],
  景门: ['View Door', 'display, plans and documents', '展示、谋划与文书'],
  死门: ['End Door', 'standstill and things that have run their course', '停滞与了结'],
  惊门: ['Fright Door', 'alarms and disputes', '惊扰与争执'],
  天蓬: ['Rover', 'boldness and risk', '胆大冒险'],
  天芮: ['Seedling', 'weak points and things still to learn', '薄弱之处与待学之事'],
  天冲: ['Charger', 'speed and direct action', '迅捷直进'],
  天辅: ['Tutor', 'learning and good counsel', '文教与辅佐'],
  天禽: ['Bird', 'balance at the centre', '居中持正'],
  天心: ['Mind', 'planning and leadership', '谋略与统领'],
  天柱: ['Pillar', 'argument and breakage', '争辩与破损'],
  天任: ['Bearer', 'steady, dependable effort', '踏实承担'],
  天英: ['Hero', 'brilliance and a quick temper', '显耀而性急'],
  值符: ['Chief', 'protection and backing from above', '贵人护持'],
  螣蛇: ['Serpent', 'twists and second thoughts', '反复与多疑'],
  太阴: ['Great Yin', 'careful preparation in private', '周密的暗中准备'],
  六合: ['Harmony', 'partnership and agreement', '婚恋与合作'],
  白虎: ['White Tiger', 'hard opposition', '强硬的阻力'],
  玄武: ['Tortoise', 'things not being what they seem', '虚实难辨'],
  九地: ['Deep Earth', 'holding ground and slow gains', '稳守缓进'],
  九天: ['High Sky', 'ambition and going far', '高远与远行'],
  驿马: ['Post Horse', 'movement and quick change', '走动与速变'],
});
