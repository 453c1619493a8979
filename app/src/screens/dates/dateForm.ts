import { DATE_LIMITS, datePickSchema } from '@astrology/contract/dates';
import { placeSchema, type Person, type Relationship } from '@astrology/contract/person';
import { MAX_RANGE_DAYS, PURPOSES, daysIn, rangeProblem } from '@astrology/engine/dates';
import { z } from 'zod';
import { i18n } from '../../helpers/i18n';
import { calendarDateSchema } from '../../helpers/typed/calendarDate';

const t = i18n.getFixedT(null, 'calendar');

export const dateFormSchema = datePickSchema
  .pick({ personId: true, otherPersonIds: true })
  .extend({
    purpose: z
      .string()
      .nullable()
      .pipe(z.enum(PURPOSES, { error: () => t('form.choosePurpose') })),
    from: calendarDateSchema,
    to: calendarDateSchema,
    place: placeSchema.nullable(),
  })
  .superRefine((range, context) => {
    const problem = rangeProblem(range);
    if (problem !== 'reversed' && problem !== 'tooLong') return;
    const message = t(`range.${problem}`, { days: daysIn(range), max: MAX_RANGE_DAYS });
    context.addIssue({ code: 'custom', path: ['to'], message });
  });

export type DateForm = z.input<typeof dateFormSchema>;

const COUPLE: readonly Relationship[] = ['self', 'partner', 'spouse'];
const PARENTS: readonly Relationship[] = ['mother', 'father'];

const CIRCLES: Partial<Record<string, readonly (readonly Relationship[])[]>> = {
  wedding: [COUPLE],
  moving: [[...COUPLE, 'child'], PARENTS],
};

export const hasRoom = ({ otherPersonIds }: DateForm): boolean =>
  otherPersonIds.length + 1 < DATE_LIMITS.people;

/** A wedding suggests the partner, and a move the household. */
export function suggestedPeople(
  { purpose, personId, otherPersonIds }: DateForm,
  people: readonly Person[],
): Person[] {
  const person = people.find(({ id }) => id === personId);
  const circle = person && CIRCLES[purpose ?? '']?.find((each) => each.includes(person.relationship));
  return people.filter(
    ({ id, relationship }) =>
      circle?.includes(relationship) && id !== personId && !otherPersonIds.includes(id),
  );
}
