import type { FileExtension } from './media';

/** Emptied at launch. */
export const TEMPORARY_DIRECTORY = 'tmp';

/** Holds shared files, which a recipient may read after the share sheet closes. A purge empties it. */
export const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

/** Holds each incomplete download under its media id. */
export const DOWNLOAD_DIRECTORY = `${TEMPORARY_DIRECTORY}/downloads`;

export function getTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

/** The first two characters of the id spread the files over 256 directories. */
function getShardedPath(directory: string, mediaId: string, extension: FileExtension): string {
  return `${directory}/${mediaId.slice(0, 2)}/${mediaId}.${extension}`;
}

export function getOriginalPath(mediaId: string, extension: FileExtension): string {
  return getShardedPath('media', mediaId, extension);
}

export function getThumbnailPath(mediaId: string): string {
  return getShardedPath('thumbnails', mediaId, 'jpg');
}
