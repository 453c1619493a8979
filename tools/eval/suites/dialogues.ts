import type { KnownPerson } from '@astrology/contract/person';
import type { Period, Turn } from '@astrology/contract/turn';
import { understandTurn } from '@astrology/guide/understanding';
import { compareFields, type CaseResult, type Suite } from '../suite';

interface Expected {
  topic: string | string[];
  subjects: string[];
  years?: number[];
  months?: string[];
  move?: string;
  referral?: string;
}

interface Dialogue {
  id: string;
  archive: string;
  today?: string;
  turns: { text: string; expect: Expected }[];
}

interface DialogueFile {
  today: string;
  archives: Record<string, (Omit<KnownPerson, 'aliases'> & { aliases?: string[] })[]>;
  cases: Dialogue[];
}

const sortedSet = <Item>(items: Item[]): Item[] => [...new Set(items)].sort();

function monthsOf(period: Period): string[] {
  if (period.kind === 'days') return [period.from.slice(0, 7), period.to.slice(0, 7)];
  return period.kind === 'month' ? [`${period.year}-${String(period.month).padStart(2, '0')}`] : [];
}

const yearsOf = (period: Period): number[] =>
  period.kind === 'year' ? [period.year] : monthsOf(period).map((month) => parseInt(month));

function missesOf({ topic, subjects, years, months, move, referral }: Expected, turn: Turn): string[] {
  const topicPasses = referral ?? [topic].flat().includes(turn.topic);
  return compareFields(
    {
      subjects: sortedSet(subjects),
      referral: referral ?? null,
      ...(!topicPasses && { topic }),
      ...(years && { years: sortedSet(years) }),
      ...(months && { months: sortedSet(months) }),
      ...(move && { move }),
    },
    {
      ...turn,
      subjects: sortedSet(turn.subjects),
      years: sortedSet(turn.periods.flatMap(yearsOf)),
      months: sortedSet(turn.periods.flatMap(monthsOf)),
    },
  );
}

function play({ id, archive, today, turns }: Dialogue, file: DialogueFile): CaseResult[] {
  const people = (file.archives[archive] ?? []).map((person) => ({ aliases: [], ...person }));
  let previous: Turn | null = null;
  return turns.map(({ text, expect }, index) => {
    previous = understandTurn({ text, today: today ?? file.today, people, previous });
    return { id: `${id}.${index + 1} ${text}`, misses: missesOf(expect, previous) };
  });
}

export default {
  file: 'dialogues.json',
  floor: 0.97,
  score(text) {
    const file = JSON.parse(text) as DialogueFile;
    return file.cases.flatMap((dialogue) => play(dialogue, file));
  },
} satisfies Suite;
