import type { JinkouPosition, MonthSpirit, Movement } from '@astrology/engine/jinkou';
import { lexicon } from './term';

// prettier-ignore
export const jinkouTerm = lexicon<JinkouPosition | MonthSpirit | Movement>({
  人元: ['Outer stem', 'the other party and the outward face of the matter', '对方与事情的外在'],
  贵神: ['Noble spirit', 'authority, work and outside help', '尊长、公事与外援'],
  将神: ['Month spirit', 'yourself, your household and your means', '自身、家人与财物'],
  地分: ['Ground branch', 'home, foundations and what lies beneath', '田宅、根基与内情'],
  神后: ['Sovereign', 'private matters and deep feeling', '私事与深情'],
  大吉: ['Great Fortune', 'land and patient saving', '田土与积蓄'],
  功曹: ['Clerk', 'documents and recognition', '文书与功绩'],
  太冲: ['Great Rush', 'doors, vehicles and setting out', '门户舟车、出动'],
  天罡: ['Dipper', 'contest and firmness', '争竞与强硬'],
  太乙: ['Great One', 'ideas and unease', '心思与不安'],
  胜光: ['Radiance', 'news and being seen', '消息与显露'],
  小吉: ['Small Fortune', 'meals and gatherings', '饮食聚会'],
  传送: ['Courier', 'roads and deliveries', '道路与传递'],
  从魁: ['Follower', 'valuables and confidences', '细软与私密'],
  河魁: ['River Chief', 'crowds and doubtful claims', '聚众与虚言'],
  登明: ['Dawn', 'requests and invitations', '求取与征召'],
  妻动: ['Spouse movement', 'pressure from outside on home or partner', '外来压力及于家室'],
  官动: ['Office movement', 'an opening for position and official business', '利于求职与公事'],
  贼动: ['Thief movement', 'leaks and losses from within', '内耗与损失'],
  财动: ['Wealth movement', 'effort that is repaid', '付出有所得'],
  鬼动: ['Ghost movement', 'unrest that spills outward', '内生不安，牵动于外'],
  父母动: ['Parent movement', 'support from elders and papers', '长辈与文书之助'],
  子孙动: ['Child movement', 'additions and small joys', '添益与小喜'],
  兄弟动: ['Sibling movement', 'rivalry among equals', '同辈相争'],
});
