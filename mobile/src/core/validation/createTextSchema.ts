import type { ParseKeys } from 'i18next';
import { z, type ZodType } from 'zod';

/**
 * Returns a schema that converts typed text with `parse`, which returns null for invalid text.
 * The issue's message is `errorKey`, so that a displayed error follows a change of language.
 */
export function createTextSchema<Value>(
  parse: (text: string) => Value | null,
  errorKey: ParseKeys,
): ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue(errorKey);
    return z.NEVER;
  });
}
