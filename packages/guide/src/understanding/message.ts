import type { Language } from '@astrology/contract/primitives';
import type { MentionSpan } from '../mentions';
import { plainWords } from '../phrases';
import { hasHan } from '../text';
import { SIGNALS } from './vocabulary';

export type Signal = keyof typeof SIGNALS;
const PRONOUNS = ['he', 'she', 'anyone'] as const;
export type Pronoun = (typeof PRONOUNS)[number];

export interface Message {
  /** Plain words in which every other person reads "sb" or "某人", so that May is no month. */
  words: string;
  language: Language;
  pronouns: Pronoun[];
  says: (signal: Signal) => boolean;
}

const SOMEBODY = { en: 'sb', zh: '某人' };
const LANGUAGE_NEUTRAL = /\b(ok|okay|lol|ha(ha)+)\b/gi;

function replaceSpans(text: string, spans: readonly MentionSpan[], replacement: string): string {
  return [...spans]
    .sort((a, b) => b.start - a.start)
    .reduce((rest, { start, end }) => rest.slice(0, start) + replacement + rest.slice(end), text);
}

/** Either language borrows nouns from the other, so the small words of grammar decide. */
export function languageOf(text: string): Language | null {
  const count = (pattern: RegExp): number => text.replace(LANGUAGE_NEUTRAL, '').match(pattern)?.length ?? 0;
  if (!hasHan(text)) return count(/[a-z]/gi) > 0 ? 'en' : null;
  const english = count(
    /\b(i|my|me|is|am|are|do|does|what|whats|how|why|and|the|a|about|mean|meaning|explain|in|of)\b/gi,
  );
  return english > count(/[我你他她佢的是吗嗎呢么麼了不有咩]/g) ? 'en' : 'zh';
}

export function readMessage(text: string, spans: readonly MentionSpan[], usual: Language): Message {
  const people = spans.filter(({ kind }) => kind !== 'pronoun');
  const nameless = replaceSpans(
    text,
    people.filter(({ kind }) => kind === 'name'),
    ' ',
  );
  const language = languageOf(nameless.normalize('NFKC')) ?? usual;
  const whole = plainWords(replaceSpans(text, people, SOMEBODY[language]));
  const kept = SIGNALS.setAside.replaceIn(whole, '');
  const words = kept
    .replace(/\b(he|him|his|she|her|hers|himself|herself)\b/g, 'sb')
    .replace(/\b((my|our|the|sb) )+sb\b/g, 'sb')
    .replace(/(?<!其)[他她佢](?!们)/g, '某人')
    .replace(/((我们?家?|某人)的?)+某人/g, '某人');
  const singular = kept.replace(/其他|他们/g, '');
  return {
    words,
    language,
    pronouns: PRONOUNS.filter((pronoun) => SIGNALS[pronoun].foundIn(singular)),
    says: (signal) => SIGNALS[signal].foundIn(signal === 'setAside' ? whole : words),
  };
}

/** Whether the user is spoken of, beyond "tell me" and "I mean". */
export const speaksOfSelf = ({ words }: Message): boolean =>
  SIGNALS.self.foundIn(SIGNALS.asker.replaceIn(words, '_'));
