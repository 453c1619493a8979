import { LANGUAGES, type Bilingual, type Language } from '@astrology/contract/primitives';
import { hasHan } from '../text';
import { sourceOfList } from './notation';

const USES: Bilingual<(words: string) => boolean> = { en: (words) => /[a-z]/.test(words), zh: hasHan };

const loadedSets: PhraseSet[] = [];

/** Compiles the vocabulary loaded so far for the language of `words`, one list at each step. */
export function* compilePhrases(words: string): Generator {
  // V8 interprets a pattern once before it compiles it.
  for (const set of loadedSets) yield [set.foundIn(words), set.foundIn(words)];
}

/** Phrases of one meaning, to be looked for in `plainWords`. A language is compiled on first need. */
export class PhraseSet {
  private readonly compiled: Partial<Bilingual<RegExp>> = {};

  constructor(private readonly lists: Bilingual) {
    loadedSets.push(this);
  }

  foundIn(words: string): boolean {
    return this.patternsFor(words).some((pattern) => words.search(pattern) >= 0);
  }

  replaceIn(words: string, replacement: string): string {
    return this.patternsFor(words).reduce((rest, pattern) => rest.replace(pattern, replacement), words);
  }

  /** Hands over each phrase found and blanks it out, so that positions in the rest stay the same. */
  takeFrom(words: string, take: (phrase: string, position: number) => void): string {
    const blank = (phrase: string, position: number): string => {
      take(phrase, position);
      return '_'.repeat(phrase.length);
    };
    return this.patternsFor(words).reduce((rest, pattern) => rest.replace(pattern, blank), words);
  }

  private patternsFor(words: string): RegExp[] {
    const compile = (language: Language): RegExp =>
      (this.compiled[language] ??= new RegExp(sourceOfList(this.lists[language], language), 'g'));
    return LANGUAGES.filter((language) => USES[language](words)).map(compile);
  }
}

export type PhraseTable<Key extends string> = Record<Key, PhraseSet>;

/** Joins the two languages' vocabularies, meaning by meaning. */
export function phraseTable<Key extends string>(
  en: Record<Key, string>,
  zh: Record<NoInfer<Key>, string>,
): PhraseTable<Key> {
  const sets = (Object.keys(en) as Key[]).map((key) => [key, new PhraseSet({ en: en[key], zh: zh[key] })]);
  return Object.fromEntries(sets) as PhraseTable<Key>;
}

export const meaningsIn = <Key extends string>(table: Partial<PhraseTable<Key>>, words: string): Key[] =>
  (Object.keys(table) as Key[]).filter((key) => table[key]?.foundIn(words));

/** The first meaning, in the table's order, that the words hold. */
export const firstMeaning = <Key extends string>(
  table: Partial<PhraseTable<Key>>,
  words: string,
): Key | null => (Object.keys(table) as Key[]).find((key) => table[key]?.foundIn(words)) ?? null;
