import { OAUTH_CLIENT_ID } from '@astrology/contract/account';
import { languageSchema } from '@astrology/contract/primitives';
import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 200 };

export const lookSchema = z.object({
  language: languageSchema.catch('en'),
  theme: z.enum(['light', 'dark']).catch('light'),
});
export type Look = z.infer<typeof lookSchema>;

/** The query of the sign-in page: an OAuth request, and which form to show in which look. */
export const pageQuerySchema = lookSchema.extend({
  mode: z.enum(['signIn', 'create', 'recover']).catch('signIn'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  response_type: z.literal('code'),
  redirect_uri: z.string(),
  state: z.string().regex(/^[\x20-\x7e]{1,256}$/),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type Mode = PageQuery['mode'];

/** Chinese keyboards type full-width letters, and 。 for a dot. */
const typed = z
  .string()
  .default('')
  .transform((text) => text.normalize('NFKC').replaceAll('。', '.').trim());

export const formSchema = z.object({
  email: typed.transform((email) => email.toLowerCase()),
  password: z.string().default(''),
  recoveryCode: typed,
});
export type Form = z.infer<typeof formSchema>;

/** Each way the form can be refused, and the field that shows it. */
export const PROBLEM_FIELDS = {
  badEmail: 'email',
  emailTaken: 'email',
  noPassword: 'password',
  badPassword: 'password',
  wrongPassword: 'password',
  lockedOut: 'password',
  tooFast: 'password',
  wrongCode: 'recoveryCode',
} as const satisfies Record<string, keyof Form>;
export type Problem = keyof typeof PROBLEM_FIELDS;

const emailSchema = z.email({ pattern: /^[^\s@\p{C}]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u }).max(254);

export function problemWith({ email, password }: Form, mode: Mode): Problem | undefined {
  if (!emailSchema.safeParse(email).success) return 'badEmail';
  if (mode === 'signIn') return password ? undefined : 'noPassword';
  return password.length < PASSWORD_LENGTH.min || password.length > PASSWORD_LENGTH.max
    ? 'badPassword'
    : undefined;
}
