import type { z } from 'zod';

import { AppError } from './errors';

/** Parses `input`, or throws `invalid-input` with the schema's first message as the user's text. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new AppError('invalid-input', `Input failed validation: ${result.error.message}`, {
    userMessage: result.error.issues[0]?.message,
  });
}
