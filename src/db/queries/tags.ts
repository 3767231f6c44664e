import { and, desc, eq, isNull, max } from 'drizzle-orm';

import { DEFAULT_TAG_NAMES } from '../../models/defaultTags';
import { getDefaultTagId } from '../../models/derivedIds';
import { groupTagRows, type Tag, type TagKind } from '../../models/tags';
import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { ENTITY_TABLES } from '../entities';
import { updateRecords } from '../records';
import { mediaItems } from '../schema/library';

/** Defaults are identical on every device and older than any edit, so they are never queued. */
export async function seedDefaultTags(transaction: Transaction): Promise<void> {
  for (const kind of ['location', 'procedure'] as const) {
    const rows = DEFAULT_TAG_NAMES[kind].map((name, sortOrder) => ({
      id: getDefaultTagId(kind, name),
      name,
      sortOrder,
      updatedAt: 0,
      changeId: 'default',
    }));
    await transaction.insert(ENTITY_TABLES[kind]).values(rows);
  }
}

/** Returns every tag of `kind` in the user's order, archived ones included. */
export async function selectTags(queryable: Queryable, kind: TagKind): Promise<Tag[]> {
  const table = ENTITY_TABLES[kind];
  const { id, name, archived, sortOrder } = table;
  return groupTagRows(
    await queryable.select({ id, name, archived, sortOrder }).from(table).orderBy(sortOrder, id),
  );
}

/** Returns the tag ids on a patient's live items, most recently captured first. */
export async function selectPatientTagIds(
  queryable: Queryable,
  kind: TagKind,
  patientId: string,
): Promise<string[]> {
  const tagId = mediaItems[`${kind}Id`];
  const rows = await queryable
    .select({ tagId })
    .from(mediaItems)
    .where(and(eq(mediaItems.patientId, patientId), isNull(mediaItems.deletedAt)))
    .groupBy(tagId)
    .orderBy(desc(max(mediaItems.capturedAt)));
  return rows.map((row) => row.tagId);
}

/** Applies `changes` to every row of the tag, so rows with one name stay one entry. */
export async function updateTag(
  transaction: Transaction,
  kind: TagKind,
  tag: Tag,
  changes: Partial<Pick<Tag, 'name' | 'archived' | 'sortOrder'>>,
): Promise<void> {
  await updateRecords(transaction, kind, isInList(ENTITY_TABLES[kind].id, tag.ids), changes);
}
