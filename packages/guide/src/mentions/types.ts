import type { KnownPerson, Relationship } from '@astrology/contract/person';

export type Gender = KnownPerson['gender'];

/** A stretch of the text as it was typed. */
export interface Span {
  start: number;
  end: number;
}

/** Words that speak of a person, whether or not that person ends up attached. */
export interface MentionSpan extends Span {
  kind: 'name' | 'kin' | 'pronoun';
}

export interface MentionContext {
  /** Who was attached to the last turn. */
  previous?: readonly string[];
  /** The people chosen in this conversation, by the key of the question. */
  answers?: Readonly<Record<string, readonly string[]>>;
  /** The keys of the offers skipped in this conversation. */
  declined?: readonly string[];
  /** The user's date, for "my 7-year-old". Without it, ages do not narrow. */
  today?: string;
}

/** Words that fit several people, or one person only doubtfully. */
export interface WhichQuestion {
  key: string;
  words: string;
  candidates: string[];
  /** Whether the answer holds for later messages. Who "he" is does not. */
  isLasting: boolean;
}

/** Someone the archive lacks, with what the words tell of them. */
export interface PersonOffer {
  key: string;
  words: string;
  prefill: { relationship: Relationship; gender?: Gender; name?: string; aliases: string[] };
}

export interface Mentions {
  /** In order of mention; never the user. */
  attach: string[];
  ask: WhichQuestion[];
  offer: PersonOffer[];
  spans: MentionSpan[];
}
