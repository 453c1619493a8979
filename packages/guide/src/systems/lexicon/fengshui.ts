import type { LuoshuNumber } from '@astrology/engine/divination';
import type { HousePattern } from '@astrology/engine/fengshui';
import { cyclic } from '@astrology/engine/ganzhi';
import { lexicon } from './term';

const STAR_NAMES = ['一白', '二黑', '三碧', '四绿', '五黄', '六白', '七赤', '八白', '九紫'];

// prettier-ignore
export const flyingStarTerm = lexicon<LuoshuNumber>({
  1: ['One White', 'insight and connections', '智慧与人缘'],
  2: ['Two Black', 'land, caretaking and weariness', '田土与劳倦'],
  3: ['Three Jade', 'drive and quarrels', '冲劲与口舌'],
  4: ['Four Green', 'study and romance', '文思与情缘'],
  5: ['Five Yellow', 'upheaval', '动荡'],
  6: ['Six White', 'authority and order', '权威与秩序'],
  7: ['Seven Red', 'talk and rivalry', '言谈与争夺'],
  8: ['Eight White', 'steady gain', '稳步积累'],
  9: ['Nine Purple', 'celebration and recognition', '喜庆与名声'],
}, (star) => cyclic(STAR_NAMES, star - 1));

// prettier-ignore
export const housePatternTerm = lexicon<HousePattern>({
  旺山旺向: ['Strong back, strong front', 'both of the period’s stars are where they belong, which suits solid ground behind and open space in front', '山星到坐、向星到向，宜后有靠、前开阔'],
  上山下水: ['Reversed house', 'the period’s stars have changed places, which suits open space behind and something solid in front', '山向二星颠倒，宜后方开阔、前方有靠'],
  双星到向: ['Both stars in front', 'the period’s stars meet at the facing, which suits open space in front with higher ground beyond it', '二星同到向首，宜前方先见开阔、远处有山'],
  双星到坐: ['Both stars behind', 'the period’s stars meet at the back, which suits open space behind with higher ground beyond it', '二星同到坐山，宜屋后先见开阔、远处有山'],
});
