import type { Person } from '@astrology/contract/person';
import { faultOfYear } from '@astrology/contract/rectification';
import { yearOf } from '@astrology/engine/civil';
import { LIFE_EVENT_TYPES, type DatedEvent } from '@astrology/engine/rectification';
import { z } from 'zod';
import { localToday } from '../../../helpers/dates';
import { i18n } from '../../../helpers/i18n';
import { readWholeAmount } from '../../../helpers/typed/amount';
import { typedSchema } from '../../../helpers/typed/schema';

export interface EventForm {
  year: string;
  type: DatedEvent['type'];
}

export const eventName = ({ type, year }: DatedEvent): string =>
  i18n.t('readings:hour.event', { type: i18n.t(`readings:hour.types.${type}`), year });

export function eventFault(event: DatedEvent, { name, birthDate }: Person): string | null {
  const fault = faultOfYear(event.year, birthDate, localToday());
  return (
    fault && i18n.t(`readings:hour.${fault}`, { event: eventName(event), name, born: yearOf(birthDate) })
  );
}

export const eventSchemaFor = (
  person: Person,
  listed: readonly DatedEvent[],
): z.ZodType<DatedEvent, EventForm> =>
  z
    .object({
      year: typedSchema(
        (typed) => readWholeAmount(typed, 1000, 9999),
        () => i18n.t('readings:hour.needsYear'),
      ),
      type: z.enum(LIFE_EVENT_TYPES),
    })
    .superRefine((event, context) => {
      const isListed = listed.some(({ year, type }) => year === event.year && type === event.type);
      const message = isListed
        ? i18n.t('readings:hour.listed', { event: eventName(event) })
        : eventFault(event, person);
      if (message) context.addIssue({ code: 'custom', path: ['year'], message });
    });
