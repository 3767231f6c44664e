import { readRecordPage } from '../../src/db/queries/recordReads';
import { RECORD_SOURCES, type PlainRecord } from '../../src/db/recordCodec';
import type { ServiceContext } from '../../src/services/context';

/** Returns every row and tombstone, in an order that is the same on every device. */
export async function readAllRecords({ database }: ServiceContext): Promise<PlainRecord[]> {
  const records: PlainRecord[] = [];
  for (const source of RECORD_SOURCES) {
    let page = await readRecordPage(database.reader, source);
    while (page.length > 0) {
      records.push(...page);
      page = await readRecordPage(database.reader, source, page.at(-1)?.id);
    }
  }
  return records;
}
