/** Converts between table rows and the records that sync and backup carry. */
import { z } from 'zod';

import { syncRecordSchema } from '../../protocol/records';
import { ENTITY_TABLES, type EntityType } from './entities';
import { ENTITY_FORMATS, ENTITY_TYPES } from './recordFields';
import { deferredRecords, tombstones } from './schema/sync';

/** Incremented only for a change that older versions must not read. A new field is not one. */
const FORMAT_VERSION = 1;

/** A record before encryption. */
export const plainRecordSchema = syncRecordSchema.omit({ ciphertext: true }).extend({
  /** The JSON of `{ formatVersion, entityType, row }`; empty for a tombstone. */
  payload: z.string(),
});

export type PlainRecord = z.infer<typeof plainRecordSchema>;

/** Every table that holds records: parents before children, and tombstones last. */
export const SOURCE_TABLES = { ...ENTITY_TABLES, deferred: deferredRecords, tombstone: tombstones };

export type RecordSource = keyof typeof SOURCE_TABLES;

export const RECORD_SOURCES = Object.keys(SOURCE_TABLES) as RecordSource[];

interface DecodedPayload {
  entityType: EntityType;
  /** The `unknown_fields` column, then the entity's fields in order, as SQLite stores them. */
  columnValues: unknown[];
}

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entityType: z.enum(ENTITY_TYPES),
  row: z.custom<Record<string, unknown>>((row) => typeof row === 'object' && row !== null),
});

export function encodePayload({ entityType, columnValues }: DecodedPayload): string {
  const [unknownFields] = columnValues;
  const row: Record<string, unknown> =
    typeof unknownFields === 'string' ? JSON.parse(unknownFields) : {};
  ENTITY_FORMATS[entityType].fields.forEach(({ name, column }, index) => {
    const value = columnValues[index + 1];
    row[name] = value === null ? null : column.mapFromDriverValue(value);
  });
  return JSON.stringify({ formatVersion: FORMAT_VERSION, entityType, row });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null for a newer `formatVersion`, an unknown entity type or an invalid row. */
export function decodePayload(payload: string): DecodedPayload | null {
  const envelope = envelopeSchema.safeParse(parseJson(payload)).data;
  if (!envelope) return null;
  const { fields, rowSchema } = ENTITY_FORMATS[envelope.entityType];
  const row = rowSchema.safeParse(envelope.row).data;
  if (!row) return null;

  const unknownNames = Object.keys(envelope.row).filter((name) => !Object.hasOwn(row, name));
  const unknownFields = Object.fromEntries(unknownNames.map((name) => [name, envelope.row[name]]));
  const fieldValues = fields.map(({ name, column }) =>
    row[name] === null ? null : column.mapToDriverValue(row[name]),
  );
  return {
    entityType: envelope.entityType,
    columnValues: [unknownNames.length > 0 ? JSON.stringify(unknownFields) : null, ...fieldValues],
  };
}
