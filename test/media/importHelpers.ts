import { selectMediaItems } from '../../src/db/queries/mediaItems';
import { getTemporaryPath } from '../../src/models/filePaths';
import type { ImportResult } from '../../src/models/import';
import type { MediaItem } from '../../src/models/records';
import type { PickedFile } from '../../src/platform/types';
import type { ServiceContext } from '../../src/services/context';
import { importFiles, type ImportOptions } from '../../src/services/import/importFiles';
import { inspectFiles, type ImportControls } from '../../src/services/import/inspectFiles';
import { createTestPatient, EXCISION_ID, LEFT_FOREARM_ID } from '../factories';

export const CHOSEN_DATE = '2020-05-04';

/** Writes the temporary copies that the picker would return for these file names and contents. */
export async function writePickedFiles(
  { platform }: ServiceContext,
  contentsByName: Record<string, Uint8Array>,
): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const [fileName, bytes] of Object.entries(contentsByName)) {
    const path = getTemporaryPath(`${platform.crypto.createUuid()}-${fileName}`);
    await platform.files.writeBytes(path, bytes);
    pickedFiles.push({ path, fileName });
  }
  return pickedFiles;
}

/** Runs a whole import, for a new patient unless `overrides` names one. `items` is in file order. */
export async function runImport(
  context: ServiceContext,
  contentsByName: Record<string, Uint8Array>,
  overrides: Partial<ImportOptions> = {},
  controls?: ImportControls,
): Promise<ImportResult & { items: MediaItem[] }> {
  const patientId = overrides.patientId ?? (await createTestPatient(context));
  const pickedFiles = await writePickedFiles(context, contentsByName);
  const options = {
    patientId,
    locationId: LEFT_FOREARM_ID,
    procedureId: EXCISION_ID,
    visit: null,
    datesByPath: Object.fromEntries(pickedFiles.map(({ path }) => [path, CHOSEN_DATE])),
    ...overrides,
  };
  const selection = await inspectFiles(context, patientId, pickedFiles);
  const result = await importFiles(context, selection, options, controls);
  await context.thumbnailMutex.waitForUnlock();
  const ids = result.importedItems.map(({ id }) => id);
  const items = await selectMediaItems(context.database.reader, ids);
  return {
    ...result,
    items: items.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id)),
  };
}

export async function readStoredFile(
  { platform }: ServiceContext,
  path: string | null | undefined,
): Promise<Buffer> {
  if (!path) throw new Error(`path is ${path}`);
  return Buffer.from(await platform.files.readBytes(path));
}
