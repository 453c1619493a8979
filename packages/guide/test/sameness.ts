export const sentencesIn = (text: string) => text.split(/(?<=[.?]”?) (?=[^a-z])|\n+/).filter(Boolean);

const PARTICULARS =
  /\b(Lan|Mei|Yin|Yang|Wood|Fire|Earth|Metal|Water|Rat|Ox|Tiger|Rabbit|Dragon|Snake|Horse|Goat|Monkey|Rooster|Dog|Pig|January|February|March|April|May|June|July|August|September|October|November|December)\b|[\d甲乙丙丁戊己庚辛壬癸子丑寅卯辰巳午未申酉戌亥\s]/g;

/** The mean share of one reply's sentences found in another, with names, pillars, elements and dates masked. */
export function sharedSentences(replies: string[]): number {
  const sets = replies.map(
    (reply) => new Set(sentencesIn(reply).map((each) => each.replace(PARTICULARS, ''))),
  );
  const shares = sets.flatMap((own) =>
    sets
      .filter((other) => other !== own)
      .map((other) => [...own].filter((each) => other.has(each)).length / own.size),
  );
  return shares.reduce((sum, share) => sum + share) / shares.length;
}
