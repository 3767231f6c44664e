import {
  FIRST_RECORD_CURSOR,
  readRecordPage,
  type RecordCursor,
} from '../../src/db/queries/recordReads';
import type { PlainRecord } from '../../src/db/recordCodec';
import type { ServiceContext } from '../../src/services/context';

/** Returns every row and tombstone, in an order that is the same on every device. */
export async function readAllRecords({ database }: ServiceContext): Promise<PlainRecord[]> {
  const records: PlainRecord[] = [];
  let cursor: RecordCursor | null = FIRST_RECORD_CURSOR;
  while (cursor) {
    const page = await readRecordPage(database.reader, cursor);
    records.push(...page.records);
    cursor = page.nextCursor;
  }
  return records;
}
