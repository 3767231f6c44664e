import { z } from 'zod';

import { formatLongDate, type CalendarDate } from './dates';
import { createEntryDateSchema, noteSchema } from './fieldSchemas';
import type { Visit } from './records';

export type VisitFields = Pick<Visit, 'date' | 'note'>;
export type VisitInput = Pick<VisitFields, 'date'> & Partial<VisitFields>;

export function createVisitSchema(
  today: CalendarDate,
  savedDate?: CalendarDate,
): z.ZodType<VisitFields, VisitInput> {
  return z.object({ date: createEntryDateSchema(today, savedDate), note: noteSchema });
}

/** Returns "Today" or, for example, "2 November 2026". */
export function formatVisitTitle(date: CalendarDate, today: CalendarDate): string {
  return date === today ? 'Today' : formatLongDate(date);
}
