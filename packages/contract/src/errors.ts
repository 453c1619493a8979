import { z } from 'zod';
import { PREMIUM_FEATURES } from './plans';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  premiumRequired: 402,
  notFound: 404,
  conflict: 409,
  secondSelf: 409,
  gone: 410,
  tooLarge: 413,
  missingParent: 422,
  accountFull: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;
export const ERROR_CODES = Object.keys(ERROR_STATUS) as ErrorCode[];

/** The body of every refusal. A route may add fields, such as the current record beside a conflict. */
export const errorBodySchema = z.looseObject({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  /** With `premiumRequired`: what the plan lacks. */
  feature: z.enum(PREMIUM_FEATURES).optional(),
  /** With `unauthorized`: the device should erase its copy. */
  accountDeleted: z.boolean().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
