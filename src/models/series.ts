import { z } from 'zod';

import { BUILT_IN_SERIES } from './builtInSeries';
import { cleanText, countCharacters, normalizeText } from './text';

export const MAX_VIEW_COUNT = 20;

const MAX_NAME_LENGTH = 40;

export interface Series {
  id: string;
  name: string;
  viewNames: string[];
}

export interface SeriesFields {
  name: string;
  views: { name: string }[];
}

export const STANDARD_SERIES: Series[] = BUILT_IN_SERIES.map(({ id, name, views }) => ({
  id,
  name,
  viewNames: views.map((view) => view.name),
}));

const nameSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, 'Enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  );

const viewsSchema = z
  .array(z.object({ name: nameSchema }))
  .min(1, 'Add at least one view.')
  .max(MAX_VIEW_COUNT, `Use at most ${MAX_VIEW_COUNT} views.`)
  .superRefine((views, context) => {
    const names = views.map((view) => normalizeText(view.name));
    for (const [index, name] of names.entries()) {
      if (names.indexOf(name) === index) continue;
      const message = 'This view is already in the series.';
      context.addIssue({ code: 'custom', path: [index, 'name'], message });
    }
  });

/** The name must differ from that of every series but `editedId`. */
export function createSeriesSchema(
  customSeries: Series[],
  editedId?: string,
): z.ZodType<SeriesFields, SeriesFields> {
  const usedNames = [...STANDARD_SERIES, ...customSeries]
    .filter((series) => series.id !== editedId)
    .map((series) => normalizeText(series.name));
  return z.object({
    name: nameSchema.refine(
      (name) => !usedNames.includes(normalizeText(name)),
      'Another series has this name.',
    ),
    views: viewsSchema,
  });
}
