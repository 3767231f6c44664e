export type MediaKind = 'photo' | 'video';

export type CameraFacing = 'back' | 'front';

export type FlashMode = 'off' | 'on' | 'auto';

export const GUIDES = ['none', 'grid', 'cross', 'face', 'silhouette'] as const;

export type Guide = (typeof GUIDES)[number];

export type SyncState = 'local' | 'uploading' | 'synced' | 'error';

export const MIME_TYPES_BY_EXTENSION = {
  jpg: 'image/jpeg',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
} as const;

export type FileExtension = keyof typeof MIME_TYPES_BY_EXTENSION;

/** The longer edge of a thumbnail, in pixels. */
export const THUMBNAIL_EDGE_LENGTH = 512;
