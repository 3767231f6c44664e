import { eq } from 'drizzle-orm';

import { selectAnnotation } from '../../db/queries/annotations';
import { selectMediaItem } from '../../db/queries/mediaItems';
import { insertRecord, updateRecords } from '../../db/records';
import { annotations } from '../../db/schema/library';
import { annotationSchema, type AnnotationContent } from '../../models/annotation';
import { getAnnotationId } from '../../models/derivedIds';
import { AppError } from '../../models/errors';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

/** Returns null for a photo that was never annotated. */
export async function getAnnotation(
  context: ServiceContext,
  mediaId: string,
): Promise<AnnotationContent | null> {
  return (await selectAnnotation(context.database.reader, mediaId)) ?? null;
}

/** Replaces a photo's layers and calibration. The id is derived, so all devices edit one record. */
export async function saveAnnotation(
  context: ServiceContext,
  mediaId: string,
  input: AnnotationContent,
): Promise<void> {
  const content = parseInput(annotationSchema, input);
  const id = getAnnotationId(mediaId);
  await context.database.runTransaction(async (transaction) => {
    const item = await selectMediaItem(transaction, mediaId);
    if (!item) throw new AppError('not-found', `Media item ${mediaId} does not exist`);
    if (item.kind !== 'photo') {
      throw new AppError('invalid-input', `Media item ${mediaId} is a ${item.kind}`, {
        userMessage: 'Only photos can be annotated.',
      });
    }
    const updatedIds = await updateRecords(
      transaction,
      'annotation',
      eq(annotations.id, id),
      content,
    );
    if (updatedIds.length === 0)
      await insertRecord(transaction, 'annotation', { ...content, id, mediaId });
  });
}
