import type { Household, Member } from '../archive/Household';
import type { Path } from '../kinship/path';
import type { Passage } from '../reading/Passage';
import type { Phrase } from '../reading/phrases';
import type { Gender } from '../types';

/** The people meant or, when unsure, those to choose from. */
export interface Selection {
  members: readonly Member[];
  isSure: boolean;
}

/** Who a phrase speaks of. With no members and nobody missing, it is someone outside the archive. */
export interface Referent extends Selection {
  phrase: Phrase;
  /** The paths that the words describe. */
  paths?: readonly Path[];
  /** One path for each person to offer. */
  missing?: readonly Path[];
  /** The name given to a missing person: "my friend Sarah". */
  name?: string;
  /** For a pronoun, the earlier phrase of this message that it stands for. */
  repeats?: Referent;
  gender?: Gender;
  isPlural?: boolean;
}

/** All that is known when a phrase is reached. */
export interface Scene {
  passage: Passage;
  household: Household;
  previous: readonly Member[];
  earlier: readonly Referent[];
  today?: string;
}

export const oneOf = (members: readonly Member[]): Selection => ({ members, isSure: members.length <= 1 });
export const outsider = (phrase: Phrase): Referent => ({ phrase, members: [], isSure: true });

/** Narrows a list, unless that would leave nobody. */
export function preferring<Item>(items: readonly Item[], test: (item: Item) => boolean): readonly Item[] {
  const kept = items.filter(test);
  return kept.length > 0 ? kept : items;
}

const RECENT = 8;

/** The last few referents of this message, nearest first. */
export const recent = ({ earlier }: Scene): Referent[] => earlier.slice(-RECENT).reverse();
