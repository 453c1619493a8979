/**
 * One sentence or fragment in both languages. It is written to the person read, and `plan/grammar.ts` turns
 * it into the third person: `spot~` is a verb that agrees with them, `you^` is "you" as an object, `[you]`
 * and `[你]` always mean the one spoken to, and `{name}` is a slot.
 */
export type Line = readonly [en: string, zh: string];
