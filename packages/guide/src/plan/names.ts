import type { Bilingual } from '@astrology/contract/primitives';
import { elementOf, isStem, type PillarPosition, type Sign, type TenGod } from '@astrology/engine/ganzhi';
import { PLACES, SEATS } from '../content/reasons';
import { ELEMENT_NAMES, baziTermName, labelOf, listOf, signName } from '../terms';
import { Narrator } from './grammar';
import { phrase, type Subject } from './phrase';

export interface Seat {
  place: PillarPosition | 'decade';
  sign: Sign;
}

export const labelled = (name: Bilingual): Bilingual => ({ en: labelOf(name, 'en'), zh: name.zh });
export const godLabel = (god: TenGod): Bilingual => labelled(baziTermName(god));

/** Chinese names a sign with its element, as in 辛金. */
export const signLabel = (sign: Sign): Bilingual => ({
  en: labelOf(signName(sign), 'en'),
  zh: sign + ELEMENT_NAMES[elementOf(sign)].zh,
});

export const seatName = ({ place, sign }: Seat): Bilingual =>
  new Narrator().fragment(
    phrase(SEATS[isStem(sign) ? 'stem' : 'branch'], { place: PLACES[place], sign: { en: sign, zh: sign } }),
  );

export const listed = (items: readonly Bilingual[]): Bilingual => ({
  en: listOf(
    items.map(({ en }) => en),
    'en',
  ),
  zh: listOf(
    items.map(({ zh }) => zh),
    'zh',
  ),
});

/** "You and Lan", or in the user's own voice "Lan and I". */
export function together(subjects: readonly Subject[], asUser = false): Bilingual {
  const names = subjects.filter(({ isReader }) => !isReader).map(({ name }) => name);
  const reader = (word: string): string[] => (names.length < subjects.length ? [word] : []);
  return {
    en: listOf(asUser ? [...names, ...reader('I')] : [...reader('you'), ...names], 'en'),
    zh: listOf([...reader(asUser ? '我' : '你'), ...names], 'zh'),
  };
}
