import type { Gender } from '@astrology/engine/bazi';
import { HOUR_MS, wallTimeOf } from '@astrology/engine/civil';
import { tabulate } from '@astrology/engine/ganzhi';
import { LUCKY_STARS, MAJOR_STARS, MALEFIC_STARS, transformedStars } from '@astrology/engine/ziwei';
import { castZiwei } from '@astrology/engine/ziwei/cast';
import { boardSuite } from '../boards';

export default boardSuite('ziwei.json', (input: { date: string; hourIndex: number; gender: Gender }) => {
  const chart = castZiwei(wallTimeOf(input.date, '00:00') + 2 * input.hourIndex * HOUR_MS, input.gender);
  const branchOfStar = (star: string): string | undefined =>
    chart.palaces.find(({ stars }) => stars.some(({ name }) => name === star))?.branch;
  return {
    lifePalace: chart.lifeBranch,
    bodyPalace: chart.bodyBranch,
    bureau: chart.bureau,
    majorStars: tabulate(MAJOR_STARS, branchOfStar),
    luckyStars: tabulate(LUCKY_STARS, branchOfStar),
    maleficStars: tabulate(MALEFIC_STARS, branchOfStar),
    transformations: transformedStars(chart.lunarYear),
  };
});
