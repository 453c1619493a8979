import type { Interaction } from '../bazi';
import { elementOf, type Element } from '../ganzhi';
import { areNeighbours, losesClash } from './forces';
import type { Survey } from './survey';
import type { Effect, JudgedInteraction, Stance, UsefulGod } from './types';
import { stanceOf } from './useful';

const WHEN_STRENGTHENED: Record<Stance, Effect> = {
  useful: 'helps',
  favourable: 'helps',
  idle: 'neutral',
  unfavourable: 'harms',
};
const WHEN_WEAKENED: Record<Stance, Effect> = {
  useful: 'harms',
  favourable: 'harms',
  idle: 'neutral',
  unfavourable: 'helps',
};

/** 地支, 闲神: between neighbours, a clash uproots the loser and a combination ties up both parties. */
function weakenedBy(
  { kind, signs, places }: Interaction,
  { month }: Survey,
  useful: UsefulGod,
): Element | null {
  if (!areNeighbours(places) || kind === '相刑' || kind === '六害') return null;
  const isClash = kind === '六冲' || kind === '天干相冲';
  // The day master's own pairing draws its partner close and ties up nothing.
  if (kind === '天干五合' && places.includes('day')) return null;
  const elements = signs
    .filter((sign) => !isClash || signs.some((rival) => losesClash(sign, rival, month)))
    .map(elementOf);
  const byConcern = [useful.element, ...useful.unfavourable, ...useful.favourable, ...elements];
  return byConcern.find((element) => elements.includes(element)) ?? null;
}

/** Each interaction is judged by what it does to the useful god. */
export function judgeInteractions(survey: Survey, useful: UsefulGod): JudgedInteraction[] {
  return survey.interactions.map((interaction) => {
    const { kind, element } = interaction;
    const transforms = kind !== '天干五合' || element === elementOf(survey.month);
    if (element && transforms)
      return { ...interaction, touches: element, effect: WHEN_STRENGTHENED[stanceOf(useful, element)] };
    const touches = weakenedBy(interaction, survey, useful);
    return {
      ...interaction,
      touches,
      effect: touches ? WHEN_WEAKENED[stanceOf(useful, touches)] : 'neutral',
    };
  });
}
