import { BRANCHES, ELEMENTS, PILLARS, STEMS } from '@astrology/engine/ganzhi';
import { z } from 'zod';

export const LANGUAGES = ['en', 'zh'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export type Bilingual<Value = string> = Record<Language, Value>;

/** Devices make their own ids, so that a record can be written offline. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const civilDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso.datetime();

export const stemSchema = z.enum(STEMS);
export const branchSchema = z.enum(BRANCHES);
export const pillarSchema = z.enum(PILLARS);
export const elementSchema = z.enum(ELEMENTS);
