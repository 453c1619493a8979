import { cyclic, elementOf, indexOfSign, roleOf, type Element, type Stem } from '../ganzhi';
import { sustains } from './forces';
import { isRooted, isShown, type Survey } from './survey';
import type { Climate, Season, SeasonName } from './types';

const SEASONS: readonly SeasonName[] = ['winter', 'spring', 'summer', 'autumn'];
const EXTREMES: Partial<Record<SeasonName, { kind: Climate['kind']; remedy: Element }>> = {
  winter: { kind: 'cold', remedy: 'fire' },
  summer: { kind: 'hot', remedy: 'water' },
};

/** 月令: the month branch, the stem in command, and whether its element shows above. */
export function readSeason(survey: Survey, commandingStem: Stem): Season {
  const { month, self } = survey;
  return {
    name: cyclic(SEASONS, Math.floor((indexOfSign(month) + 1) / 3)),
    month,
    role: roleOf(self, elementOf(month)),
    inSeason: sustains(elementOf(month), self),
    commandingStem,
    commandShows: isShown(survey, elementOf(commandingStem)),
  };
}

/** 寒暖: winter wants warmth and summer moisture, and the remedy needs a root. */
export function readClimate(survey: Survey, season: SeasonName): Climate {
  const extreme = EXTREMES[season];
  return extreme
    ? { ...extreme, remedied: isRooted(survey, extreme.remedy) }
    : { kind: 'mild', remedy: null, remedied: true };
}
