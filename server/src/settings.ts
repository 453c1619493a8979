import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// address' });
const count = z.coerce.number().int().min(0);
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  PORT: count.max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// address' }).optional(),
  PUBLIC_URL: httpUrl.optional(),
  TRUST_PROXY: list.default([]),
  EXTRA_REDIRECT_URIS: list.default([]),
  GUIDE_MODEL_URL: httpUrl.optional(),
  GUIDE_MODEL: z.string().optional(),
  GUIDE_MODEL_KEY: z.string().optional(),
  LIBRARY_SOURCE: z.string().optional(),
  LIBRARY_IMPORT: z.stringbool().default(true),
  LIBRARY_HIDDEN_RENDERINGS: list.default([]),
  REQUESTS_PER_MINUTE: count.min(1).default(6000),
  SIGN_INS_PER_MINUTE: count.min(1).default(30),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset, which is how compose files pass one that has no value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
