import type { Unit } from './units';

interface Branching<Value> {
  value?: Value;
  next?: Map<string, Branching<Value>>;
}

export interface WordMatch<Value> {
  value: Value;
  to: number;
  /** The last word matched only without its final s: "sisters", "Toms". */
  hasAddedS: boolean;
}

/** Finds the longest known run of units at a place, however many are known. */
export class WordTree<Value> {
  private readonly root: Branching<Value> = {};

  update(words: readonly string[], change: (held: Value | undefined) => Value): void {
    let node = this.root;
    for (const word of words) {
      const child = node.next?.get(word) ?? {};
      (node.next ??= new Map()).set(word, child);
      node = child;
    }
    node.value = change(node.value);
  }

  get(...words: string[]): Value | undefined {
    return words.reduce<Branching<Value> | undefined>((node, word) => node?.next?.get(word), this.root)
      ?.value;
  }

  longestAt(units: readonly Unit[], from: number): WordMatch<Value> | undefined {
    let match: WordMatch<Value> | undefined;
    let node: Branching<Value> | undefined = this.root;
    for (let at = from; node?.next; at += 1) {
      const word = units[at]?.text ?? '';
      const stem = word.length > 3 && word.endsWith('s') ? node.next.get(word.slice(0, -1)) : undefined;
      node = node.next.get(word);
      const value = node?.value ?? stem?.value;
      if (value) match = { value, to: at + 1, hasAddedS: !node?.value };
    }
    return match;
  }
}
