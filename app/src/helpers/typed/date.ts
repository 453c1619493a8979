import { civilDateSchema } from '@astrology/contract/primitives';
import { civilDate, type CivilDate } from '@astrology/engine/civil';
import { foldText, withDigits } from '@astrology/guide/text';
import english from 'dayjs/locale/en';
import { z } from 'zod';
import { i18n } from '../i18n';

export type DateProblem = 'empty' | 'unreadable' | 'ambiguous' | 'impossible';
export type TypedDate = { date: CivilDate; problem?: never } | { date?: never; problem: DateProblem };

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

/** Finds year, month and day without judging them, since a lunar month 2 may have a day 30. */
export function readDateParts(typed: string): DateParts | DateProblem {
  const text = withDigits(foldText(typed)).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  if (!text) return 'empty';
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const yearAt = numbers.findIndex((number) => number.length === 4);
  const year = Number(numbers[yearAt]);
  const [first, second, extra] = numbers.filter((_, index) => index !== yearAt).map(Number);
  if (yearAt < 0 || first === undefined || extra !== undefined) return 'unreadable';

  if (second === undefined) {
    const month =
      (english.months ?? []).findIndex((name) => text.includes(name.slice(0, 3).toLowerCase())) + 1;
    return month > 0 ? { year, month, day: first } : 'unreadable';
  }
  if (yearAt === 1) return 'unreadable';
  if (yearAt === 0 || second > 12 || first === second) return { year, month: first, day: second };
  return first > 12 ? { year, month: second, day: first } : 'ambiguous';
}

export function readTypedDate(typed: string): TypedDate {
  const parts = readDateParts(typed);
  if (typeof parts === 'string') return { problem: parts };
  const date = civilDate(parts.year, parts.month, parts.day);
  return civilDateSchema.safeParse(date).success ? { date } : { problem: 'impossible' };
}

/** A date field's text as a date, or a message in the user's language that names what is wrong. */
export const typedDateSchema = z.string().transform((typed, context): CivilDate => {
  const { date, problem } = readTypedDate(typed);
  if (problem) context.addIssue(i18n.t(`typedDate.${problem}`));
  return date ?? z.NEVER;
});
