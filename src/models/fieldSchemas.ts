import { z } from 'zod';

import type { CalendarDate } from './dates';
import { countCharacters, formatCount } from './text';

/** Blank text becomes null. `maxLength` applies after `formatText`. */
export function createOptionalTextSchema(
  maxLength: number,
  formatText: (text: string) => string,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .overwrite(formatText)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use at most ${formatCount(maxLength, 'character')}.`,
    )
    .nullish()
    .transform((text) => text || null);
}

export const noteSchema = createOptionalTextSchema(1000, (text) => text.trim());

/** Refuses a future date, except `savedDate`, which may have been entered in a later time zone. */
export function createEntryDateSchema(
  today: CalendarDate,
  savedDate?: CalendarDate | null,
): z.ZodType<CalendarDate, CalendarDate> {
  return z.iso
    .date('Choose a date.')
    .refine((date) => date <= today || date === savedDate, 'Choose today or an earlier date.');
}
