import type { Bilingual } from '@astrology/contract/primitives';
import type { LuoshuNumber } from '@astrology/engine/divination';
import { MOUNTAINS, palaceOfMountain, timelinessOf } from '@astrology/engine/fengshui';
import type { HousePalace, HousePattern, Mountain, Timeliness } from '@astrology/engine/fengshui';
import { DIRECTION_NAMES, flyingStarTerm, housePatternTerm } from './lexicon';
import { en, say, zh } from '../sentence';

const TIMELINESS: Record<Timeliness, Bilingual> = {
  ruling: { en: 'at its height', zh: '当旺' },
  rising: { en: 'rising', zh: '生气' },
  fading: { en: 'fading', zh: '退气' },
  spent: { en: 'out of season', zh: '失令' },
};

/** In English a mountain goes by its direction and its place there: 午 is South 2. */
export const mountainName = (mountain: Mountain): Bilingual => ({
  en: en`${DIRECTION_NAMES[palaceOfMountain(mountain)]} ${(MOUNTAINS.indexOf(mountain) % 3) + 1}`,
  zh: mountain,
});

export function readHousePattern(pattern: HousePattern): Bilingual {
  const { meaning } = housePatternTerm(pattern);
  return say(en`${meaning}.`, zh`${meaning}。`);
}

/** A timely mountain star wants stillness, and a timely water star wants movement. */
function bestUseOf({ mountain, water }: HousePalace, year: number): Bilingual {
  const isTimely = (star: LuoshuNumber): boolean => ['ruling', 'rising'].includes(timelinessOf(star, year));
  if ([mountain, water].includes(5) && !isTimely(5))
    return say('Tradition keeps this part quiet and undisturbed.', '此方传统上宜静不宜动。');
  if (isTimely(mountain) && isTimely(water)) return say('It suits both rest and activity.', '此方动静皆宜。');
  if (isTimely(mountain)) return say('It suits a bedroom or a study.', '此方宜作卧室或书房。');
  if (isTimely(water)) return say('It suits a door, a window or a living room.', '此方宜开门窗或作客厅。');
  return say('It suits storage or light use.', '此方宜作储物或少用的空间。');
}

/** One line on a palace, as its stars stand in `year`. */
export function readHousePalace(palace: HousePalace, year: number): Bilingual {
  const describe = (star: LuoshuNumber): Bilingual => {
    const [term, state] = [flyingStarTerm(star), TIMELINESS[timelinessOf(star, year)]];
    return say(en`${term} (${term.meaning}) is ${state}`, zh`${term}${state}，主${term.meaning}`);
  };
  const [mountain, water, use] = [describe(palace.mountain), describe(palace.water), bestUseOf(palace, year)];
  return say(
    en`Mountain star ${mountain}; water star ${water}. ${use}`,
    zh`山星${mountain}；向星${water}。${use}`,
  );
}
