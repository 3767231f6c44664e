/** Which columns of each table are synced, and which values a record from elsewhere may hold. */
import { getTableColumns, type Column } from 'drizzle-orm';
import { z } from 'zod';

import { recordIdSchema } from '../../protocol/records';
import { LAYER_TYPES } from '../models/annotation';
import { GUIDES, MIME_TYPES_BY_EXTENSION } from '../models/media';
import { ENTITY_TABLES, type EntityType } from './entities';

/** The version travels beside the payload; the others never leave the device as columns. */
const EXCLUDED_FIELD_NAMES = new Set([
  ...['id', 'updatedAt', 'changeId', 'deletionVersion'],
  ...['unknownFields', 'retentionStartedAt', 'fileUri', 'thumbUri', 'syncState'],
]);

/** The range of a JavaScript `Date`, less a margin for UTC offsets. */
const timeSchema = z.int().min(-8e15).max(8e15);
const dateSchema = z.iso.date();
const pointSchema = z.looseObject({ x: z.number(), y: z.number() });
const pointPairSchema = z.tuple([pointSchema, pointSchema]);

const layerSchema = z.looseObject({
  type: z.enum(LAYER_TYPES),
  points: z.array(pointSchema),
  color: z.string(),
  width: z.number(),
  text: z.string().optional(),
});

/** Fields that are narrower than their column's type. A name means the same in every table. */
const SCHEMAS_BY_FIELD_NAME: Partial<Record<string, z.ZodType>> = {
  patientId: recordIdSchema,
  visitId: recordIdSchema,
  locationId: recordIdSchema,
  procedureId: recordIdSchema,
  mediaId: recordIdSchema,
  mediaAId: recordIdSchema,
  mediaBId: recordIdSchema,
  referenceMediaId: recordIdSchema,
  createdAt: timeSchema,
  deletedAt: timeSchema,
  capturedAt: timeSchema,
  dob: dateSchema,
  date: dateSchema,
  withdrawnOn: dateSchema,
  kind: z.enum(['photo', 'video']),
  fileExtension: z.enum(Object.keys(MIME_TYPES_BY_EXTENSION)),
  width: z.int().positive(),
  height: z.int().positive(),
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  byteCount: z
    .int()
    .nonnegative()
    .max(2 ** 40),
  rotationDegrees: z.literal([0, 90, 180, 270]),
  guide: z.enum(GUIDES),
  cameraFacing: z.enum(['back', 'front']),
  flashMode: z.enum(['off', 'on', 'auto']),
  layers: z.array(layerSchema),
  calibration: z.looseObject({
    points: pointPairSchema,
    distanceMillimeters: z.number().positive(),
  }),
  mode: z.enum(['side', 'overlay', 'slider']),
  transform: z.looseObject({
    scale: z.number().positive(),
    rotation: z.number(),
    tx: z.number(),
    ty: z.number(),
  }),
  alignPoints: z.looseObject({ a: pointPairSchema, b: pointPairSchema }),
  viewport: z.looseObject({ scale: z.number(), offsetX: z.number(), offsetY: z.number() }),
  viewNames: z.array(z.string()),
  scope: z.enum(['care', 'teaching', 'publication']),
  signature: z.array(z.array(pointSchema)),
  consentWording: z.record(z.string(), z.string()),
};

const SCHEMAS_BY_COLUMN_TYPE: Partial<Record<string, z.ZodType>> = {
  SQLiteText: z.string(),
  SQLiteInteger: z.int(),
  SQLiteReal: z.number(),
  SQLiteBoolean: z.boolean(),
};

interface EntityFormat {
  fields: { name: string; column: Column }[];
  /** Gives a missing field its column's default, so that older app versions stay readable. */
  rowSchema: z.ZodObject;
}

function createFieldSchema(name: string, column: Column): z.ZodType {
  const schema =
    SCHEMAS_BY_FIELD_NAME[name] ?? SCHEMAS_BY_COLUMN_TYPE[column.columnType] ?? z.json();
  if (!column.notNull) return schema.nullable().default(null);
  return column.default === undefined ? schema : schema.default(column.default);
}

function createEntityFormat(entityType: EntityType): EntityFormat {
  const fields = Object.entries(getTableColumns(ENTITY_TABLES[entityType]))
    .filter(([name]) => !EXCLUDED_FIELD_NAMES.has(name))
    .map(([name, column]) => ({ name, column }));
  const shape = Object.fromEntries(
    fields.map(({ name, column }) => [name, createFieldSchema(name, column)]),
  );
  return { fields, rowSchema: z.object(shape) };
}

/** Parents first. */
export const ENTITY_TYPES = Object.keys(ENTITY_TABLES) as EntityType[];

export const ENTITY_FORMATS = Object.fromEntries(
  ENTITY_TYPES.map((entityType) => [entityType, createEntityFormat(entityType)]),
) as Record<EntityType, EntityFormat>;
