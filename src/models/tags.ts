import { z } from 'zod';

import { cleanText, countCharacters, normalizeText } from './text';

export type TagKind = 'location' | 'procedure';

interface TagRow {
  id: string;
  name: string;
  archived: boolean;
  sortOrder: number;
}

/** A location or procedure as the user sees it: every row with one normalized name. */
export interface Tag extends TagRow {
  /** The ids of all rows with this name. `id` is the one that new items get. */
  ids: string[];
}

const MAX_NAME_LENGTHS: Record<TagKind, number> = { location: 40, procedure: 60 };

export function createTagNameSchema(kind: TagKind): z.ZodType<string, string> {
  const maxLength = MAX_NAME_LENGTHS[kind];
  return z
    .string()
    .overwrite(cleanText)
    .min(1, 'Enter a name.')
    .refine((name) => countCharacters(name) <= maxLength, `Use at most ${maxLength} characters.`);
}

/** Merges rows with one normalized name, which two devices can create, and keeps their order. */
export function groupTagRows(rows: TagRow[]): Tag[] {
  const tagsByName = new Map<string, Tag>();
  for (const row of rows) {
    const normalizedName = normalizeText(row.name);
    const tag = tagsByName.get(normalizedName);
    if (tag) {
      tag.ids.push(row.id);
      tag.archived &&= row.archived;
    } else {
      tagsByName.set(normalizedName, { ...row, ids: [row.id] });
    }
  }
  return [...tagsByName.values()];
}

export function findTagById(tags: Tag[], id: string): Tag | undefined {
  return tags.find((tag) => tag.ids.includes(id));
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  const normalizedName = normalizeText(name);
  return tags.find((tag) => normalizeText(tag.name) === normalizedName);
}

/** Maps every id of every tag to the tag's name. */
export function mapTagNames(tags: Tag[]): ReadonlyMap<string, string> {
  return new Map(tags.flatMap((tag) => tag.ids.map((id) => [id, tag.name])));
}
