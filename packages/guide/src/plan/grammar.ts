import type { Bilingual, Language } from '@astrology/contract/primitives';
import { phraseIn, type Phrase, type Subject } from './phrase';

type Voice = 'first' | 'second' | 'male' | 'female';

// prettier-ignore
const PRONOUNS: Record<string, Record<Voice, string>> = {
  you: { first: 'I', second: 'you', male: 'he', female: 'she' },
  'you^': { first: 'me', second: 'you', male: 'him', female: 'her' },
  your: { first: 'my', second: 'your', male: 'his', female: 'her' },
  yours: { first: 'mine', second: 'yours', male: 'his', female: 'hers' },
  yourself: { first: 'myself', second: 'yourself', male: 'himself', female: 'herself' },
  你: { first: '我', second: '你', male: '他', female: '她' },
};
const NAME_ENDINGS: Record<string, string> = { you: '', 'you^': '', your: '’s', yours: '’s', 你: '' };
const FIRST_PERSON: Record<string, string> = { are: 'am', were: 'was' };
const THIRD_PERSON: Record<string, string> = { are: 'is', were: 'was', have: 'has' };

const MARKS = /\{(\w+)\}|\[([^\]]+)\]|([a-z]+)~|(\byou(?:rself|rs|r)?\b\^?|你)/g;
const PROPER_WORD = /^(I|Wood|Fire|Earth|Metal|Water|BaZi|Chinese|Liu|Zi|Qi)\b/;

function conjugate(verb: string, voice: Voice): string {
  if (voice === 'second') return verb;
  if (voice === 'first') return FIRST_PERSON[verb] ?? verb;
  return THIRD_PERSON[verb] ?? `${verb.replace(/(?<![aeiou])y$/, 'ie').replace(/(s|sh|ch|x|o)$/, '$1e')}s`;
}

/** Words the phrases of one reply in order, naming a person when the subject changes and using pronouns after. */
export class Narrator {
  private lastNamed: string | null = null;

  constructor(
    private readonly style: { asUser?: boolean; pronounsOnly?: boolean; namesEachTime?: boolean } = {},
  ) {}

  sentence(spoken: Phrase): Bilingual {
    if (this.style.namesEachTime) this.lastNamed = null;
    const { en, zh } = this.fragment(spoken);
    return { en: en.charAt(0).toUpperCase() + en.slice(1), zh };
  }

  fragment(spoken: Phrase): Bilingual {
    const before = this.lastNamed;
    const zh = this.word(spoken, 'zh');
    const namedInChinese = this.lastNamed;
    this.lastNamed = before;
    const en = this.word(spoken, 'en');
    // One language may leave the person out of a line, and must then still name them in the next.
    if (namedInChinese !== this.lastNamed) this.lastNamed = null;
    return { en, zh };
  }

  private word(spoken: Phrase, language: Language): string {
    const [en, zh] = spoken.line;
    const uncapitalised = PROPER_WORD.test(en) ? en : en.charAt(0).toLowerCase() + en.slice(1);
    return (language === 'en' ? uncapitalised : zh).replace(
      MARKS,
      (pronoun, slot?: string, literal?: string, verb?: string) => {
        if (slot) return this.fill(spoken, slot, language);
        return (
          literal ?? (verb ? conjugate(verb, this.voiceOf(spoken.about)) : this.refer(pronoun, spoken.about))
        );
      },
    );
  }

  private fill(spoken: Phrase, slot: string, language: Language): string {
    const inner = phraseIn(spoken, slot);
    if (inner) return this.word(inner, language);
    const value = spoken.slots[slot];
    if (typeof value === 'number') return String(value);
    if (value && 'en' in value) return value[language];
    throw new Error(`No value for {${slot}} in “${spoken.line[0]}”`);
  }

  private voiceOf(subject: Subject | null): Voice {
    if (subject && !subject.isReader) return subject.gender;
    return this.style.asUser ? 'first' : 'second';
  }

  private refer(pronoun: string, subject: Subject | null): string {
    const ending = NAME_ENDINGS[pronoun];
    const isNew = subject && !subject.isReader && subject.id !== this.lastNamed;
    if (isNew && ending !== undefined && !this.style.pronounsOnly) {
      this.lastNamed = subject.id;
      return subject.name + ending;
    }
    return PRONOUNS[pronoun]?.[this.voiceOf(subject)] ?? pronoun;
  }
}
