import { strToU8 } from 'fflate';

import { getLocalDate } from '../../models/dates';
import { AppError, throwIfCancelled } from '../../models/errors';
import type { ExportFile, ExportTask } from '../../models/export';
import { getTemporaryPath } from '../../models/filePaths';
import { THUMBNAIL_EDGE_LENGTH } from '../../models/media';
import { formatByteCount } from '../../models/text';
import type { ServiceContext } from '../context';
import {
  getOriginalUri,
  moveToExports,
  readJpegDataUri,
  renderDataUri,
} from '../export/exportFiles';
import { PORTRAIT_PAGE } from '../export/letterhead';
import { ensureOriginals } from '../media/ensureOriginals';
import { createManifest } from './manifest';
import {
  getPatientRecord,
  getRecordItems,
  sumByteCounts,
  type PatientRecord,
  type RecordItem,
} from './patientRecord';
import { createRecordDocument, splitIntoVolumes } from './recordDocument';
import { createZipWriter, type ZipWriter } from './zipWriter';

/** An upper estimate of an item's share of the PDF and the manifest. */
const DOCUMENT_BYTES_PER_ITEM = 200_000;

/** The part of the progress bar that the PDF fills. The originals fill the rest. */
const DOCUMENT_PROGRESS_SHARE = 0.25;

async function assertFreeSpace(context: ServiceContext, items: RecordItem[]): Promise<void> {
  const downloadByteCount = sumByteCounts(items.filter((item) => !item.fileUri));
  const requiredByteCount =
    downloadByteCount + sumByteCounts(items) + items.length * DOCUMENT_BYTES_PER_ITEM;
  const freeByteCount = (await context.platform.files.getFreeByteCount()) ?? Infinity;
  if (requiredByteCount > freeByteCount) {
    throw new AppError(
      'storage-full',
      `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
      {
        userMessage: `This record needs ${formatByteCount(requiredByteCount)}, and this device has ${formatByteCount(freeByteCount)} free. Free some space and try again.`,
      },
    );
  }
}

/** Returns null for a video that has no thumbnail. */
async function createPictureUri(
  context: ServiceContext,
  item: RecordItem,
  task: ExportTask,
): Promise<string | null> {
  // A thumbnail has neither rotation nor layers, so it would show what a redaction hides.
  const isThumbnailExact = !item.annotation?.layers.length && item.rotationDegrees === 0;
  if (item.thumbUri && (isThumbnailExact || item.kind === 'video'))
    return readJpegDataUri(context, item.thumbUri);
  if (item.kind === 'video') return null;
  return renderDataUri(context, task, {
    pixelWidth: THUMBNAIL_EDGE_LENGTH,
    drawing: {
      content: { kind: 'photo', photo: item, showsAnnotations: true },
      header: null,
      captions: [],
      scaleNote: null,
      hasWatermark: false,
    },
  });
}

async function addDocuments(
  context: ServiceContext,
  record: PatientRecord,
  zip: ZipWriter,
  task: ExportTask,
): Promise<void> {
  const { clock, files, printer } = context.platform;
  const itemCount = getRecordItems(record.visits).length;
  const volumes = splitIntoVolumes(record.visits);
  const date = getLocalDate(clock.getTime());

  for (const [index, volume] of volumes.entries()) {
    const pictureUris = new Map<string, string>();
    for (const item of getRecordItems(volume)) {
      const pictureUri = await createPictureUri(context, item, task);
      if (pictureUri) pictureUris.set(item.id, pictureUri);
      throwIfCancelled(task.signal);
      task.onProgress((DOCUMENT_PROGRESS_SHARE * item.number) / itemCount);
    }
    const isOnlyVolume = volumes.length === 1;
    const partLabel = isOnlyVolume ? null : `Part ${index + 1} of ${volumes.length}`;
    const markup = createRecordDocument({ record, volume, partLabel, pictureUris, date });
    const pdfPath = await printer.renderPdf(markup, PORTRAIT_PAGE);
    try {
      await zip.addFile(isOnlyVolume ? 'visits.pdf' : `visits-${index + 1}.pdf`, pdfPath);
    } finally {
      await files.deleteFile(pdfPath);
    }
  }
}

async function addOriginals(items: RecordItem[], zip: ZipWriter, task: ExportTask): Promise<void> {
  const totalByteCount = sumByteCounts(items);
  let copiedByteCount = 0;
  for (const item of items) {
    await zip.addFile(item.archivePath, getOriginalUri(item), (chunkByteCount) => {
      copiedByteCount += chunkByteCount;
      task.onProgress(
        DOCUMENT_PROGRESS_SHARE +
          ((1 - DOCUMENT_PROGRESS_SHARE) * copiedByteCount) / totalByteCount,
      );
    });
  }
}

/** Writes a ZIP of the patient's originals, a PDF of the visits and a manifest. It is always free. */
export async function exportPatientRecord(
  context: ServiceContext,
  patientId: string,
  task: ExportTask,
): Promise<ExportFile> {
  const { clock, crypto, files } = context.platform;
  const items = getRecordItems((await getPatientRecord(context, patientId)).visits);
  await assertFreeSpace(context, items);
  await ensureOriginals(
    context,
    items.map((item) => item.id),
    task.signal,
  );
  // Read again, for the paths of the originals that were just downloaded.
  const record = await getPatientRecord(context, patientId);

  const temporaryPath = getTemporaryPath(`${crypto.createUuid()}.zip`);
  try {
    const zip = createZipWriter(files, temporaryPath, task.signal);
    await zip.addBytes('manifest.json', strToU8(createManifest(record, clock.getTime())));
    await addDocuments(context, record, zip, task);
    await addOriginals(getRecordItems(record.visits), zip, task);
    await zip.finish();
    const path = await moveToExports(context, temporaryPath, { noun: 'record', extension: 'zip' });
    return { path, mimeType: 'application/zip' };
  } finally {
    await files.deleteFile(temporaryPath);
  }
}
