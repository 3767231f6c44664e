import type { Shot } from '../../models/capture';
import { getCaptureDate } from '../../models/dates';
import type { ServiceContext } from '../context';
import { storeMediaItem } from '../media/storeMediaItem';
import { readVideoMetadata } from '../media/videoMetadata';

/**
 * Files a shot and returns its media id. `replacedMediaId` moves to the trash in the same
 * transaction. After a failure the camera's file is unchanged, so the call can be repeated.
 */
export async function saveShot(
  context: ServiceContext,
  { file, details: { visitId, ...details } }: Shot,
  replacedMediaId?: string,
): Promise<string> {
  const { platform } = context;
  const visit = visitId ? { id: visitId } : { date: getCaptureDate(details) };
  const fields = { ...details, visit, replacedMediaId, kind: file.kind };

  if (file.kind === 'video') {
    const { width, height, durationSec } = await readVideoMetadata(platform, file.path).catch(
      () => file.estimate,
    );
    const { id } = await storeMediaItem(context, {
      ...fields,
      width,
      height,
      durationSec,
      temporaryPath: file.path,
      fileExtension: file.path.endsWith('.mov') ? 'mov' : 'mp4',
      isExemptFromCap: true,
    });
    return id;
  }

  const { path, ...size } = await platform.images.normalizeImage(file.path);
  try {
    const { id } = await storeMediaItem(context, {
      ...fields,
      ...size,
      temporaryPath: path,
      fileExtension: 'jpg',
    });
    return id;
  } catch (error) {
    await platform.files.deleteFile(path);
    throw error;
  }
}
