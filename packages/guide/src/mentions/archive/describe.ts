import type { KnownPerson } from '@astrology/contract/person';
import type { Bilingual } from '@astrology/contract/primitives';
import { labelAt } from '../kinship/labels';
import { generationsUp, isFamily } from '../kinship/path';
import { spellingsIn } from '../lexicon/entry';
import type { Gender } from '../types';
import { placesOf } from './places';

/** 2 for grandparents, 0 for the user's own generation, -1 for children. Null for those who are not kin. */
export function generationOf(person: KnownPerson, user?: KnownPerson): number | null {
  const place = placesOf(person, user).find((path) => isFamily(path) && path.at(-1)?.bond !== 'ex');
  return place ? generationsUp(place) : null;
}

/** What the user would call someone. Older and younger need the user's own birth date. */
export function kinLabel(person: KnownPerson, user?: KnownPerson): Bilingual {
  if (person.relationship === 'self') return { en: 'You', zh: '本人' };
  const places = placesOf(person, user);
  return labelAt(places) ?? labelAt(places.slice(0, 1)) ?? { en: 'Other', zh: '其他' };
}

interface SuggestedAlias {
  alias: string;
  gender?: Gender;
}

/** Women and men alternate in `paired`. */
const suggestions = (paired: string, ungendered: string): SuggestedAlias[] => [
  ...spellingsIn(paired).map((alias, at): SuggestedAlias => ({
    alias,
    gender: at % 2 === 0 ? 'female' : 'male',
  })),
  ...spellingsIn(ungendered).map((alias) => ({ alias })),
];

export const SUGGESTED_KIN_ALIASES: Bilingual<SuggestedAlias[]> = {
  en: suggestions(
    `maternal grandmother, maternal grandfather, paternal grandmother, paternal grandfather, mother-in-law, father-in-law
     sister-in-law, brother-in-law, daughter-in-law, son-in-law, aunt, uncle, niece, nephew, granddaughter, grandson, stepmother, stepfather`,
    'cousin, ex',
  ),
  zh: suggestions(
    '奶奶,爷爷,外婆,外公,婆婆,公公,岳母,岳父,儿媳,女婿,嫂子,姐夫,姑姑,叔叔,姨妈,舅舅,表姐,表哥,侄女,侄子,孙女,孙子,外孙女,外孙',
    '前任',
  ),
};
