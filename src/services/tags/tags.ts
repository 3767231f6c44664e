import { selectPatientTagIds, selectTags, updateTag } from '../../db/queries/tags';
import { insertRecord } from '../../db/records';
import {
  createTagNameSchema,
  findTagById,
  findTagByName,
  type Tag,
  type TagKind,
} from '../../models/tags';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

/** Returns every tag of `kind` in the user's order, archived ones included. */
export function listTags(context: ServiceContext, kind: TagKind): Promise<Tag[]> {
  return selectTags(context.database.reader, kind);
}

/** Returns the tags on a patient's items, most recently used first, archived ones included. */
export async function listPatientTags(
  context: ServiceContext,
  kind: TagKind,
  patientId: string,
): Promise<Tag[]> {
  const tags = await listTags(context, kind);
  const tagIds = await selectPatientTagIds(context.database.reader, kind, patientId);
  return [...new Set(tagIds.flatMap((id) => findTagById(tags, id) ?? []))];
}

/** Returns the id of the tag with this name, after adding or unarchiving it when necessary. */
export async function addTag(
  context: ServiceContext,
  kind: TagKind,
  input: string,
): Promise<string> {
  const name = parseInput(createTagNameSchema(kind), input);
  return context.database.runTransaction(async (transaction) => {
    const tags = await selectTags(transaction, kind);
    const existingTag = findTagByName(tags, name);
    if (existingTag?.archived) await updateTag(transaction, kind, existingTag, { archived: false });
    if (existingTag) return existingTag.id;
    const id = context.platform.crypto.createUuid();
    const sortOrder = Math.max(0, ...tags.map((tag) => tag.sortOrder)) + 1;
    await insertRecord(transaction, kind, { id, name, sortOrder });
    return id;
  });
}
