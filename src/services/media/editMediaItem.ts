import { eq } from 'drizzle-orm';

import { selectMediaItem } from '../../db/queries/mediaItems';
import { updateRecords, type RecordChanges } from '../../db/records';
import { mediaItems } from '../../db/schema/library';
import { AppError } from '../../models/errors';
import type { RotationDegrees } from '../../models/geometry';
import {
  createCaptureTimeSchema,
  resolveWallClockTime,
  type CaptureTimeInput,
} from '../../models/recordedTime';
import type { MediaItem } from '../../models/records';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

const NEXT_ROTATIONS: Record<RotationDegrees, RotationDegrees> = {
  0: 90,
  90: 180,
  180: 270,
  270: 0,
};

function editMediaItem(
  context: ServiceContext,
  id: string,
  getChanges: (item: MediaItem, now: number) => RecordChanges<'mediaItem'>,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const item = await selectMediaItem(transaction, id);
    if (!item) throw new AppError('not-found', `Media item ${id} does not exist`);
    const changes = getChanges(item, transaction.now);
    await updateRecords(transaction, 'mediaItem', eq(mediaItems.id, id), changes);
  });
}

/** Turns a photo 90° clockwise wherever it is drawn. Its file does not change. */
export function rotatePhoto(context: ServiceContext, id: string): Promise<void> {
  return editMediaItem(context, id, ({ kind, rotationDegrees }) => {
    if (kind !== 'photo') throw new AppError('invalid-input', `Media item ${id} is a ${kind}`);
    return { rotationDegrees: NEXT_ROTATIONS[rotationDegrees] };
  });
}

/** `input` is read in the UTC offset of the capture. The item stays in its visit. */
export function setCaptureTime(
  context: ServiceContext,
  id: string,
  input: CaptureTimeInput,
): Promise<void> {
  return editMediaItem(context, id, ({ utcOffsetMinutes }, now) => {
    const schema = createCaptureTimeSchema(utcOffsetMinutes, () => now);
    const { date, time } = parseInput(schema, input);
    return { ...resolveWallClockTime(date, time, utcOffsetMinutes) };
  });
}
