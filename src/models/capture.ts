import type { CaptureTime } from './dates';
import type { Size } from './geometry';
import { MAX_FILE_GIGABYTES } from './import';
import type { CameraFacing, FlashMode, Guide } from './media';
import type { MediaItem } from './records';

/** From this many remaining items downwards, Capture shows the count. */
export const LOW_CAPACITY_COUNT = 10;

export const LOW_SPACE_BYTE_COUNT = 200e6;

/** Left free by a recording, so that the clip can be finalized and indexed. */
export const RESERVED_BYTE_COUNT = 50e6;

const MAX_RECORDING_BYTE_COUNT = MAX_FILE_GIGABYTES * 1e9;

export interface CaptureTags {
  locationId: string;
  procedureId: string;
}

export interface CaptureSettings {
  /** Null until the user has been asked. */
  tags: CaptureTags | null;
  referenceMediaId: string | null;
  guide: Guide;
  cameraFacing: CameraFacing;
  flashMode: FlashMode;
}

/** What is bound to a shot when the shutter is pressed. */
export interface ShotDetails
  extends
    CaptureTags,
    CaptureTime,
    Omit<CaptureSettings, 'tags'>,
    Pick<MediaItem, 'patientId' | 'viewName'> {
  /** Null selects the patient's visit on the date of the capture. */
  visitId: string | null;
}

/** A temporary file from the camera. `estimate` describes a video whose metadata is unreadable. */
export type CapturedFile =
  | { kind: 'photo'; path: string }
  | { kind: 'video'; path: string; estimate: Size & { durationSec: number } };

export interface Shot {
  id: string;
  file: CapturedFile;
  details: ShotDetails;
  /** Identifies a view of a running series. A shot replaces the previous one with the same key. */
  viewKey: string | null;
  status: 'saving' | 'saved' | 'failed';
  mediaId?: string;
  error?: unknown;
}

/** Returns the shot that currently stands for a view. */
export function findViewShot(shots: Shot[], viewKey: string): Shot | undefined {
  return shots.findLast((shot) => shot.viewKey === viewKey && shot.status !== 'failed');
}

/** Returns 0 when there is too little free space to record. `freeByteCount` is null when it is unknown. */
export function getMaxRecordingByteCount(freeByteCount: number | null): number {
  const usableByteCount = (freeByteCount ?? Infinity) - RESERVED_BYTE_COUNT;
  return Math.max(0, Math.min(usableByteCount, MAX_RECORDING_BYTE_COUNT));
}

/** The nominal size of the camera's frame, which has the aspect ratio of the saved file. */
export function getCameraFrameSize(isLandscape: boolean): Size {
  return isLandscape ? { width: 1440, height: 1080 } : { width: 1080, height: 1440 };
}
