import { elementOf, type Branch } from '@astrology/engine/ganzhi';
import { JINKOU_POSITIONS, castJinkou } from '@astrology/engine/jinkou';
import { ELEMENT_NAMES } from '@astrology/guide/terms';
import { boardSuite, momentOf, type MomentInput } from '../boards';

export default boardSuite('jinkou.json', (input: MomentInput & { diFen: Branch }) => {
  const { signs, general, spirit, ...board } = castJinkou(momentOf(input), input.diFen);
  return {
    ...board,
    renYuan: signs.人元,
    guiShen: general.name,
    guiShenPillar: general.pillar,
    jiangShen: spirit.name,
    jiangShenPillar: spirit.pillar,
    elements: JINKOU_POSITIONS.map((position) => ELEMENT_NAMES[elementOf(signs[position])].zh).join(''),
  };
});
