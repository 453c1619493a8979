import { castFlyingStar } from '@astrology/engine/fengshui';
import { boardSuite } from '../boards';

export default boardSuite('flying-star.json', (input: { year: number; facingDegrees: number }) => {
  const { palaces, pattern } = castFlyingStar(input.year, input.facingDegrees);
  return {
    base: palaces.map(({ base }) => base),
    mountain: palaces.map(({ mountain }) => mountain),
    water: palaces.map(({ water }) => water),
    pattern,
  };
});
