import type { ChartItem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { glossaryEntry } from '../../glossary';
import { en, say, zh } from '../../sentence';

export interface Explanation {
  item: ChartItem;
  /** Other names that a follow-up may call the item by, such as a star in a palace. */
  aliases?: Bilingual[];
  /** What it is, in any chart. */
  what: Bilingual[];
  /** Its role in this one. */
  role: Bilingual[];
  meets: Bilingual[];
}

export const fromGlossary = (...terms: string[]): Bilingual[] =>
  [...new Set(terms)].flatMap((term) => {
    const entry = glossaryEntry(term);
    return entry ? [say(en`${entry}: ${entry.definition}`, zh`${entry}：${entry.definition}`)] : [];
  });

export const IS_VOID = say(
  'It is void, so what it promises has not taken shape yet.',
  '此处逢空亡，所主之事尚未落实。',
);
