export interface Slip {
  word: string;
  kind: 'swapped' | 'dropped' | 'added' | 'changed';
  isAtEnd: boolean;
}

function slipBetween(typed: string, word: string): Slip | undefined {
  if (Math.abs(typed.length - word.length) > 1) return undefined;
  let at = 0;
  while (at < word.length && typed[at] === word[at]) at += 1;
  const isAtEnd = at >= Math.max(typed.length, word.length) - 1;
  const restsMatch = (inTyped: number, inWord: number): boolean =>
    typed.slice(at + inTyped) === word.slice(at + inWord);
  if (typed.length < word.length) return restsMatch(0, 1) ? { word, kind: 'dropped', isAtEnd } : undefined;
  if (typed.length > word.length) return restsMatch(1, 0) ? { word, kind: 'added', isAtEnd } : undefined;
  if (restsMatch(1, 1)) return { word, kind: 'changed', isAtEnd };
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at] && restsMatch(2, 2);
  return isSwap ? { word, kind: 'swapped', isAtEnd } : undefined;
}

export type SlipFinder = (typed: string) => Slip | undefined;

/** Finds the word one slip of the finger away. First letters are trusted, and four-letter words may only swap. */
export function slipFinder(words: Iterable<string>): SlipFinder {
  const byInitial = new Map<string, Set<string>>();
  for (const word of words) {
    if (/^[a-z]{4,}$/.test(word))
      byInitial.set(word.charAt(0), (byInitial.get(word.charAt(0)) ?? new Set<string>()).add(word));
  }
  return (typed) => {
    if (typed.length < 4) return undefined;
    for (const word of byInitial.get(typed.charAt(0)) ?? []) {
      const slip = slipBetween(typed, word);
      if (slip && (word.length > 4 || slip.kind === 'swapped')) return slip;
    }
    return undefined;
  };
}
