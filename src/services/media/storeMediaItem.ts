import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { selectMediaItem } from '../../db/queries/mediaItems';
import { trashRecords } from '../../db/queries/trash';
import { queueUploadJobs } from '../../db/queries/uploadJobs';
import { insertRecord } from '../../db/records';
import { mediaItems } from '../../db/schema/library';
import type { CaptureTime } from '../../models/dates';
import { getOriginalPath } from '../../models/filePaths';
import type { Size } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';
import { assertCapacity } from '../subscription/plan';
import { assertTagExists, resolveNewItemVisitId, type VisitChoice } from './assignment';
import { computeFingerprint, type FileFingerprint } from './contentHash';
import { adoptFile } from './orphanFiles';
import { queueThumbnail } from './thumbnails';

type RequiredField = 'patientId' | 'locationId' | 'procedureId' | 'kind' | 'fileExtension';
type OptionalField =
  'durationSec' | 'referenceMediaId' | 'guide' | 'cameraFacing' | 'flashMode' | 'viewName';

export interface NewMediaItem
  extends
    Pick<MediaItem, RequiredField>,
    Partial<Pick<MediaItem, OptionalField>>,
    CaptureTime,
    Size {
  /** The finished file. It is moved into the library, and stays here after a failure. */
  temporaryPath: string;
  visit: VisitChoice;
  /** Computed from the file when omitted. */
  fingerprint?: FileFingerprint;
  /** The `contentHash` of an imported file before it was converted. */
  sourceHash?: string;
  /** A recording that started under the free cap is saved even if the cap is reached meanwhile. */
  isExemptFromCap?: boolean;
  /** The item that a retake replaces. It moves to the trash, which frees its slot under the cap. */
  replacedMediaId?: string;
}

async function trashLiveItem(transaction: Transaction, id: string): Promise<void> {
  const item = await selectMediaItem(transaction, id);
  if (item?.deletedAt === null) await trashRecords(transaction, [{ type: 'mediaItem', id }]);
}

/** Saves a capture or an import. Resolves before the thumbnail exists. */
export async function storeMediaItem(
  context: ServiceContext,
  newItem: NewMediaItem,
): Promise<{ id: string; visitId: string }> {
  const { temporaryPath, visit, fingerprint, isExemptFromCap, replacedMediaId, ...fields } =
    newItem;
  const id = context.platform.crypto.createUuid();
  const path = getOriginalPath(id, fields.fileExtension);
  const fileFields = fingerprint ?? (await computeFingerprint(context.platform, temporaryPath));

  const visitId = await adoptFile(context, { temporaryPath, path }, async (transaction) => {
    if (replacedMediaId) await trashLiveItem(transaction, replacedMediaId);
    if (!isExemptFromCap) await assertCapacity(transaction, 1);
    await assertTagExists(transaction, 'location', fields.locationId);
    await assertTagExists(transaction, 'procedure', fields.procedureId);
    const resolvedVisitId = await resolveNewItemVisitId(
      context,
      transaction,
      fields.patientId,
      visit,
    );
    await insertRecord(transaction, 'mediaItem', {
      ...fields,
      ...fileFields,
      id,
      visitId: resolvedVisitId,
      fileUri: path,
      createdAt: transaction.now,
    });
    await queueUploadJobs(transaction, eq(mediaItems.id, id));
    return resolvedVisitId;
  });
  queueThumbnail(context, id);
  return { id, visitId };
}
