import { z } from 'zod';

/** The SHA-256 of a part's body in lowercase hexadecimal; required by `PUT /media/{id}`. */
export const PART_SHA256_HEADER = 'part-sha256';

export const PART_CONTENT_TYPE = 'application/octet-stream';

/** `thumbnail`, or the index of a chunk of the original. */
export const mediaPartSchema = z.union([z.literal('thumbnail'), z.int32().nonnegative()]);

export type MediaPart = z.infer<typeof mediaPartSchema>;

/** The response of `GET /media/{id}/parts`. */
export const partListSchema = z.object({ parts: z.array(mediaPartSchema) });

export type PartList = z.infer<typeof partListSchema>;
