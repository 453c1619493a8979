import { z } from 'zod';
import { userSchema } from './account';
import { timestampSchema } from './primitives';
import { COLLECTION_NAMES, schemaOf } from './records';

export const EXPORT_HEADER = { format: 'chinese-astrology-ai', version: 1 } as const;

/** The file that Settings exports. */
export const accountExportSchema = z.object({
  format: z.literal(EXPORT_HEADER.format),
  version: z.literal(EXPORT_HEADER.version),
  exportedAt: timestampSchema,
  user: userSchema,
  records: z.object(
    Object.fromEntries(
      COLLECTION_NAMES.map((name): [string, z.ZodType] => [name, z.array(schemaOf(name)).default([])]),
    ),
  ),
});
export type AccountExport = z.infer<typeof accountExportSchema>;
