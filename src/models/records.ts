import type { ComparisonView } from './comparison';
import type { ConsentScope, Signature } from './consent';
import type { CalendarDate, CaptureTime } from './dates';
import type { RotationDegrees, Size } from './geometry';
import type { CameraFacing, FileExtension, FlashMode, Guide, MediaKind, SyncState } from './media';

/** Times are milliseconds since the epoch. */
interface SyncedRecord {
  id: string;
  updatedAt: number;
  changeId: string;
  deletionVersion: number;
}

interface TrashableRecord extends SyncedRecord {
  createdAt: number;
  deletedAt: number | null;
  /** `rootId:deletionVersion`. Rows with one batch id were deleted together. */
  deletionBatchId: string | null;
}

export interface Patient extends TrashableRecord {
  displayName: string;
  dob: CalendarDate | null;
  recordNo: string | null;
  notes: string | null;
  hidesThumbnails: boolean;
}

export interface Visit extends TrashableRecord {
  patientId: string;
  date: CalendarDate;
  note: string | null;
}

export interface MediaItem extends TrashableRecord, CaptureTime, Size {
  patientId: string;
  visitId: string;
  locationId: string;
  procedureId: string;
  kind: MediaKind;
  fileExtension: FileExtension;
  /** A relative path; null until sync has downloaded the original. */
  fileUri: string | null;
  /** A relative path; null until the thumbnail exists. The thumbnail is not rotated. */
  thumbUri: string | null;
  durationSec: number | null;
  byteCount: number;
  contentHash: string;
  rotationDegrees: RotationDegrees;
  referenceMediaId: string | null;
  guide: Guide;
  cameraFacing: CameraFacing | null;
  flashMode: FlashMode | null;
  viewName: string | null;
  syncState: SyncState;
}

export interface Comparison extends SyncedRecord, Omit<ComparisonView, 'isStacked'> {
  patientId: string;
  createdAt: number;
}

export interface Consent extends SyncedRecord {
  patientId: string;
  scope: ConsentScope;
  date: CalendarDate;
  signerName: string;
  relationship: string;
  /** The text that the signer saw. */
  wording: string;
  signature: Signature;
  withdrawnOn: CalendarDate | null;
  createdAt: number;
}

/** What a grid, strip or picker needs of an item. */
export interface MediaPreview
  extends
    CaptureTime,
    Pick<
      MediaItem,
      | 'id'
      | 'visitId'
      | 'locationId'
      | 'procedureId'
      | 'kind'
      | 'thumbUri'
      | 'rotationDegrees'
      | 'durationSec'
      | 'viewName'
    > {
  isAnnotated: boolean;
}
