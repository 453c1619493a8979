import { GENDERS } from '@astrology/engine/bazi';
import { FIRST_DATE, LAST_DATE } from '@astrology/engine/calendar';
import { CLOCK_RULES, isZone } from '@astrology/engine/time';
import { z } from 'zod';
import { civilDateSchema, clockTimeSchema, idSchema, timestampSchema } from './primitives';

// prettier-ignore
export const RELATIONSHIPS = [
  'self', 'partner', 'spouse', 'mother', 'father', 'child', 'sibling', 'friend', 'colleague', 'other',
] as const;
export type Relationship = (typeof RELATIONSHIPS)[number];

export const NAME_LENGTH = 40;
export const ALIAS_COUNT = 20;
export const PLACE_NAME_LENGTH = 160;

export const nameSchema = z.string().trim().min(1).max(NAME_LENGTH);

export const placeSchema = z.object({
  placeName: z.string().trim().min(1).max(PLACE_NAME_LENGTH),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  tzName: z.string().refine((zone) => isZone(zone), 'Unknown time zone'),
});
export type Place = z.infer<typeof placeSchema>;

export const personSchema = placeSchema.extend({
  id: idSchema,
  isSelf: z.boolean(),
  name: nameSchema,
  /** Nicknames, and kin words such as 外婆 that `relationship` has no value for. */
  aliases: z.array(nameSchema).max(ALIAS_COUNT).default([]),
  relationship: z.enum(RELATIONSHIPS),
  gender: z.enum(GENDERS),
  birthDate: civilDateSchema.refine(
    (date) => date >= FIRST_DATE && date <= LAST_DATE,
    'Outside the calendar',
  ),
  birthTime: clockTimeSchema.nullable(),
  timeSource: z.enum(['known', 'unknown', 'rectified']),
  clockRule: z.enum(CLOCK_RULES).default('zone'),
  updatedAt: timestampSchema,
});
export type Person = z.infer<typeof personSchema>;

/** What it takes to recognise someone in a message. */
export type KnownPerson = Pick<Person, 'id' | 'name' | 'aliases' | 'relationship' | 'gender' | 'birthDate'>;
