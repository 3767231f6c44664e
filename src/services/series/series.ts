import { isInList } from '../../db/conditions';
import { selectCustomSeries } from '../../db/queries/series';
import { insertRecord, purgeRecords, updateRecords } from '../../db/records';
import { customSeries } from '../../db/schema/library';
import { AppError } from '../../models/errors';
import { createSeriesSchema, type Series, type SeriesFields } from '../../models/series';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

export function listCustomSeries(context: ServiceContext): Promise<Series[]> {
  return selectCustomSeries(context.database.reader);
}

/** Updates `editedId`, or adds a series without one. Returns the id of the series. */
export function saveSeries(
  context: ServiceContext,
  input: SeriesFields,
  editedId?: string,
): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const schema = createSeriesSchema(await selectCustomSeries(transaction), editedId);
    const { name, views } = parseInput(schema, input);
    const fields = { name, viewNames: views.map((view) => view.name) };
    if (editedId === undefined) {
      const id = context.platform.crypto.createUuid();
      await insertRecord(transaction, 'customSeries', {
        ...fields,
        id,
        createdAt: transaction.now,
      });
      return id;
    }
    const condition = isInList(customSeries.id, [editedId]);
    const [id] = await updateRecords(transaction, 'customSeries', condition, fields);
    if (!id) throw new AppError('not-found', `Series ${editedId} does not exist`);
    return id;
  });
}

/** Photos that were taken with the series keep their view names. */
export async function deleteSeries(context: ServiceContext, id: string): Promise<void> {
  await context.database.runTransaction((transaction) =>
    purgeRecords(transaction, 'customSeries', isInList(customSeries.id, [id])),
  );
}
