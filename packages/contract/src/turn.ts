import { z } from 'zod';
import { datePickSchema } from './dates';
import { civilDateSchema, idSchema, languageSchema } from './primitives';

// prettier-ignore
export const TOPICS = [
  'temperament', 'timing', 'growth', 'relationship', 'career', 'decision', 'dates', 'explain', 'smalltalk', 'unclear',
] as const;
export type Topic = (typeof TOPICS)[number];

/** The question actually asked. Each facet belongs to one topic. */
// prettier-ignore
export const FACETS = {
  temperament: ['core', 'outer', 'inner', 'strengths', 'blindSpots', 'stress', 'atWork', 'inLove', 'asParent', 'asChild', 'asFriend', 'withMoney', 'values', 'learning'],
  timing: ['outlook', 'ease', 'bestTime', 'hardTime', 'worry'],
  growth: ['cultivate', 'practice', 'lesson', 'meantime', 'classics', 'fate'],
  relationship: ['match', 'friction', 'getAlong', 'support', 'idealPartner'],
  career: ['careerFit', 'boss', 'advancement', 'business', 'wealth'],
  decision: ['choice'],
  dates: ['pickDay', 'checkDay', 'pickHour'],
  explain: ['define', 'yearStart', 'method', 'chart', 'dayMaster', 'elements', 'missingElement', 'usefulGod', 'strength', 'structure', 'animal', 'hasTerm', 'birthHour'],
  smalltalk: ['greeting', 'thanks', 'farewell', 'acknowledge', 'identity', 'abilities', 'doubt', 'recall'],
  unclear: ['unknown'],
} as const satisfies Record<Topic, readonly string[]>;
export type Facet<Of extends Topic = Topic> = (typeof FACETS)[Of][number];

// prettier-ignore
export const TRAITS = [
  'introvert', 'extrovert', 'stubborn', 'overthinking', 'sensitive', 'impatient', 'perfectionist', 'indecisive',
  'leader', 'creative', 'ambitious', 'cautious', 'independent', 'controlling', 'reserved', 'kind', 'lazy', 'loyal',
] as const;
export type Trait = (typeof TRAITS)[number];

// prettier-ignore
export const TROUBLES = [
  'temper', 'procrastination', 'burnout', 'loneliness', 'worry', 'peoplePleasing', 'selfDoubt', 'comparison',
  'perfectionism', 'indecision', 'lost', 'focus', 'bluntness', 'lettingGo',
] as const;
export type Trouble = (typeof TROUBLES)[number];

export const AREAS = ['work', 'love', 'money', 'study', 'family', 'home'] as const;
export type Area = (typeof AREAS)[number];

export const MOVES = ['why', 'elaborate', 'simplify', 'example', 'compare', 'disagree'] as const;
export type Move = (typeof MOVES)[number];

export const referralSchema = z.enum(['medical', 'legal', 'financial', 'crisis']);
export type Referral = z.infer<typeof referralSchema>;

export const TURN_LIMITS = { subjects: 20, periods: 24, terms: 8, options: 4, phrase: 80 } as const;

const periodSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('year'),
    year: z.int(),
    /** Set when the year was named as an age. */
    age: z.int().optional(),
    /** Set when it was named as the subject's own animal year, 本命年. */
    ownAnimal: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('month'), year: z.int(), month: z.int().min(1).max(12) }),
  z.object({ kind: z.literal('days'), from: civilDateSchema, to: civilDateSchema }),
  /** A luck decade, counted from the one the subject is in today. */
  z.object({ kind: z.literal('decade'), offset: z.int() }),
]);
export type Period = z.infer<typeof periodSchema>;

const dateSlotsSchema = z.object({
  /** Null when none was named: the guide asks, and never guesses. */
  purpose: datePickSchema.shape.purpose.nullable(),
  range: z.object({ from: civilDateSchema, to: civilDateSchema }).nullable(),
  /** The days of the week allowed, 0 being Sunday. Null allows all. */
  weekdays: z.array(z.int().min(0).max(6)).max(7).nullable(),
  /** The days asked about, as in "why the 12th?". */
  days: z.array(civilDateSchema).max(TURN_LIMITS.periods),
});
export type DateSlots = z.infer<typeof dateSlotsSchema>;

const phraseSchema = z.string().max(TURN_LIMITS.phrase);
const peopleSchema = z.array(idSchema).max(TURN_LIMITS.subjects);

const questionSchema = z.object({
  topic: z.enum(TOPICS),
  facet: z.enum(Object.values(FACETS).flat()),
  trait: z.enum(TRAITS).nullable(),
  trouble: z.enum(TROUBLES).nullable(),
  /** The part of life that a period or a decision is asked about. */
  area: z.enum(AREAS).nullable(),
  /** Whose charts the answer needs, the user first. Empty for small talk and definitions. */
  subjects: peopleSchema,
  periods: z.array(periodSchema).max(TURN_LIMITS.periods),
  /** Terms named, by their Chinese names. */
  terms: z.array(phraseSchema).max(TURN_LIMITS.terms),
  /** What a decision is between, in the user's words. */
  options: z.array(phraseSchema).max(TURN_LIMITS.options),
  dates: dateSlotsSchema.nullable(),
});
export type Question = z.infer<typeof questionSchema>;

/** An understood message. It is stored with the message, and is all that the next turn inherits. */
export const turnSchema = questionSchema.extend({
  language: languageSchema,
  move: z.enum(MOVES).nullable(),
  referral: referralSchema.nullable(),
  /** Whether the message may be a crisis, though too faintly to stop the reading. */
  isWorrying: z.boolean().optional(),
  /** Whether the question was taken over from the turn before. */
  followsUp: z.boolean(),
  /** The last question about someone, kept while small talk or a definition interrupts it. */
  thread: questionSchema.nullable(),
  /** Other people spoken of so far, the latest first, for "back to her". */
  recentPeople: peopleSchema,
  /** The period asked about before this one, for "which of the two?". */
  periodBefore: periodSchema.optional(),
});
export type Turn = z.infer<typeof turnSchema>;
