import type { Transaction } from '../../db/database';
import { selectTags, updateTag } from '../../db/queries/tags';
import { AppError } from '../../models/errors';
import {
  createTagNameSchema,
  findTagById,
  findTagByName,
  type Tag,
  type TagKind,
} from '../../models/tags';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

function editTag(
  context: ServiceContext,
  kind: TagKind,
  id: string,
  applyEdit: (transaction: Transaction, tag: Tag, tags: Tag[]) => Promise<void>,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const tags = await selectTags(transaction, kind);
    const tag = findTagById(tags, id);
    if (!tag) throw new AppError('not-found', `No ${kind} has id ${id}`);
    await applyEdit(transaction, tag, tags);
  });
}

export function renameTag(
  context: ServiceContext,
  kind: TagKind,
  id: string,
  input: string,
): Promise<void> {
  return editTag(context, kind, id, async (transaction, tag, tags) => {
    const name = parseInput(createTagNameSchema(kind), input);
    const sameNameTag = findTagByName(tags, name);
    if (sameNameTag && sameNameTag !== tag) {
      throw new AppError('duplicate-name', `The ${kind} ${sameNameTag.id} has the same name`, {
        userMessage: `“${sameNameTag.name}” is already ${sameNameTag.archived ? 'archived' : 'in the list'}.`,
      });
    }
    await updateTag(transaction, kind, tag, { name });
  });
}

export function setTagArchived(
  context: ServiceContext,
  kind: TagKind,
  id: string,
  archived: boolean,
): Promise<void> {
  return editTag(context, kind, id, (transaction, tag) =>
    updateTag(transaction, kind, tag, { archived }),
  );
}

/** Moves a tag to the position that `targetId` has now. */
export function moveTag(
  context: ServiceContext,
  kind: TagKind,
  id: string,
  targetId: string,
): Promise<void> {
  return editTag(context, kind, id, async (transaction, movedTag, tags) => {
    const orderedTags = tags.filter((tag) => tag !== movedTag);
    orderedTags.splice(
      tags.findIndex((tag) => tag.ids.includes(targetId)),
      0,
      movedTag,
    );
    for (const [sortOrder, tag] of orderedTags.entries()) {
      if (tag.sortOrder !== sortOrder) await updateTag(transaction, kind, tag, { sortOrder });
    }
  });
}
