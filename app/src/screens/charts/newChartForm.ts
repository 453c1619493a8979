import type { CastMethod } from '@astrology/contract/boards';
import {
  QUESTION_LENGTH,
  isNatalSystem,
  type CastSystem,
  type ChartSystem,
  type NatalSystem,
} from '@astrology/contract/chart';
import type { Place } from '@astrology/contract/person';
import { z } from 'zod';
import { i18n } from '../../helpers/i18n';
import { readWholeAmount } from '../../helpers/typed/amount';
import { typedSchema } from '../../helpers/typed/schema';

const LARGEST_NUMBER = 999_999_999;

export interface NewChartForm {
  system: ChartSystem;
  personId: string | null;
  question: string;
  method: CastMethod;
  numbers: string[];
  place: Place | null;
}

export type ChartOrder =
  | { system: NatalSystem; personId: string }
  | { system: CastSystem; question: string; method: CastMethod; numbers: number[]; place: Place };

/** The labels of the numbers that this way of casting asks for. */
export function numberFieldsOf({
  system,
  method,
}: Pick<NewChartForm, 'system' | 'method'>): ('first' | 'second' | 'only')[] {
  if (method !== 'numbers') return [];
  return system === 'jinkou' ? ['only'] : ['first', 'second'];
}

const numberSchema = typedSchema(
  (typed) => readWholeAmount(typed, 1, LARGEST_NUMBER),
  () => i18n.t('charts:form.needsNumber'),
);

/** What every cast needs. */
export const castFields = (): { question: z.ZodString; place: z.ZodType<Place, Place | null> } => ({
  question: z
    .string()
    .trim()
    .min(1, i18n.t('charts:form.needsQuestion'))
    .max(QUESTION_LENGTH, i18n.t('charts:form.longQuestion', { limit: QUESTION_LENGTH })),
  place: z.custom<Place>(Boolean, i18n.t('charts:form.needsPlace')),
});

/** Only the fields that the chosen system shows are checked. */
export function orderSchemaFor({ system, method }: NewChartForm): z.ZodType<ChartOrder, NewChartForm> {
  const order = isNatalSystem(system)
    ? z.object({ system: z.literal(system), personId: z.string(i18n.t('charts:form.needsPerson')) })
    : z.object({
        system: z.literal(system),
        method: z.literal(method),
        numbers: z.array(numberSchema),
        ...castFields(),
      });
  return z
    .transform((form: NewChartForm): unknown => ({
      ...form,
      numbers: form.numbers.slice(0, numberFieldsOf(form).length),
    }))
    .pipe(order);
}
