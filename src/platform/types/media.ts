import type { ComponentType, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { Rectangle, Size } from '../../models/geometry';

/** A temporary JPEG with upright pixels and no metadata. */
export interface ImageFile extends Size {
  path: string;
}

/** Decodes by content, never by file name. Rejects with `AppError('unreadable-file')`. */
export interface ImageProcessor {
  /** Re-encodes at full size, applying the EXIF orientation. Transparency becomes opaque. */
  normalizeImage(path: string): Promise<ImageFile>;
  /** Scales down, never up, so that the longer edge is at most `maxEdgeLength` pixels. */
  resizeImage(path: string, maxEdgeLength: number): Promise<ImageFile>;
  /** Empties the memory and disk caches of the image views. */
  clearImageCaches(): Promise<void>;
}

export interface VideoProcessor {
  /** Returns the first frame, upright, with a longer edge of at most `maxEdgeLength` pixels. */
  extractFrame(path: string, maxEdgeLength: number): Promise<ImageFile>;
}

/** A temporary copy of a file from the photo library, with its original bytes. */
export interface PickedFile {
  path: string;
  fileName: string;
}

export interface MediaPicker {
  /** Returns `[]` when the user cancels. */
  pickMedia(selectionLimit: number): Promise<PickedFile[]>;
  /** Returns a selection that completed after Android destroyed the activity; usually `[]`. */
  getPendingMedia(): Promise<PickedFile[]>;
}

export interface ViewCapturer {
  /**
   * Draws a view into a temporary file without metadata, at `PixelRatio.get()` pixels per point,
   * and returns the path.
   */
  captureView(view: RefObject<View | null>, format: 'png' | 'jpg'): Promise<string>;
}

export interface Printer {
  /** Renders `html` to a temporary PDF whose pages measure `pageSize` points. Returns the path. */
  renderPdf(html: string, pageSize: Size): Promise<string>;
  /** Opens the system's print dialog. */
  printHtml(html: string): Promise<void>;
}

export interface ShareOptions {
  mimeType: string;
  /** The control that an iPad's popover points at, in window coordinates. */
  anchor?: Rectangle;
}

export interface Sharing {
  /** Opens the share sheet. The recipient sees the last segment of `path` as the file name. */
  shareFile(path: string, options: ShareOptions): Promise<void>;
}

export interface VideoPlayerProps {
  uri: string;
  /** Playback pauses when this becomes false. */
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
}

export type VideoPlayerComponent = ComponentType<VideoPlayerProps>;
