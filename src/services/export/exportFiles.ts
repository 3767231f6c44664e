import { fromByteArray } from 'base64-js';

import { getLocalDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { ExportTask, RenderRequest } from '../../models/export';
import { EXPORT_DIRECTORY } from '../../models/filePaths';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';

export function getOriginalUri({ id, fileUri }: MediaItem): string {
  if (!fileUri) throw new AppError('not-downloaded', `Media item ${id} has no file`);
  return fileUri;
}

/**
 * Moves a finished temporary file to where it is shared from, and returns that path. The recipient
 * sees its name, such as `sameframe-comparison-2027-01-11.png`, which never identifies a patient.
 */
export async function moveToExports(
  { platform }: ServiceContext,
  temporaryPath: string,
  { noun, extension }: { noun: string; extension: string },
): Promise<string> {
  const fileName = `sameframe-${noun}-${getLocalDate(platform.clock.getTime())}.${extension}`;
  const path = `${EXPORT_DIRECTORY}/${platform.crypto.createUuid()}/${fileName}`;
  await platform.files.moveFile(temporaryPath, path);
  return path;
}

/** iOS cannot load a local file into a printed document, so pictures are inlined. */
export async function readJpegDataUri({ platform }: ServiceContext, path: string): Promise<string> {
  return `data:image/jpeg;base64,${fromByteArray(await platform.files.readBytes(path))}`;
}

/** The result is one flattened image, so it holds no pixel that a redaction hides. */
export async function renderDataUri(
  context: ServiceContext,
  task: ExportTask,
  request: Omit<RenderRequest, 'format'>,
): Promise<string> {
  const path = await task.renderDrawing({ ...request, format: 'jpg' });
  try {
    return await readJpegDataUri(context, path);
  } finally {
    await context.platform.files.deleteFile(path);
  }
}
