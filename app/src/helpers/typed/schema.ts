import { z } from 'zod';

/** A text field's schema from its reader. The message is made late, so that it follows the language. */
export function typedSchema<Value>(
  read: (typed: string) => Value | undefined,
  message: () => string,
): z.ZodType<Value, string> {
  return z.string().transform((typed, context) => {
    const value = read(typed);
    if (value === undefined) context.addIssue(message());
    return value ?? z.NEVER;
  });
}
