import { placedPillars } from '../bazi';
import { branchOf, type Branch, type Element, type PillarPosition } from '../ganzhi';
import { areNeighbours, sustains } from './forces';
import { carriersOf, type Survey } from './survey';
import type { Root } from './types';

/**
 * 衰旺: 长生, 禄 and 旺 are heavy roots; the store and the leftover qi are light. Yin stems share the yang
 * stem's roots. Earth stands firm when dry, is soft when wet, and only lodges in 寅 and 申.
 */
const ROOTS: Record<Element, Record<Root['weight'], readonly Branch[]>> = {
  wood: { heavy: ['亥', '寅', '卯'], light: ['未', '辰'] },
  fire: { heavy: ['寅', '巳', '午'], light: ['戌', '未'] },
  earth: { heavy: ['巳', '午', '未', '戌'], light: ['辰', '丑'] },
  // Metal is born in 巳, but under the fire that rules there.
  metal: { heavy: ['申', '酉'], light: ['巳', '丑', '戌'] },
  water: { heavy: ['申', '亥', '子'], light: ['辰', '丑'] },
};

/** A neighbour's clash can pull a root out. A whole frame turns any root away, and half a frame a light one. */
function isShaken(survey: Survey, place: PillarPosition, weight: Root['weight']): boolean {
  const turned = survey.interactions.some(({ kind, places, element }) => {
    if (!element || !places.includes(place) || sustains(element, survey.self)) return false;
    return places.length > 2 || (kind === '半合' && weight === 'light' && areNeighbours(places));
  });
  return turned || carriersOf(survey, survey.self).some((force) => force.place === place && force.shaken);
}

export function findRoots(survey: Survey): Root[] {
  return placedPillars(survey.pillars).flatMap(({ place, pillar }) => {
    const branch = branchOf(pillar);
    const weight = (['heavy', 'light'] as const).find((each) => ROOTS[survey.self][each].includes(branch));
    return weight ? [{ place, branch, weight, shaken: isShaken(survey, place, weight) }] : [];
  });
}
