import { createTestContext } from '../../../test/createTestContext';
import { outbox } from '../../db/schema/sync';
import type { SeriesFields } from '../../models/series';
import { deleteSeries, listCustomSeries, saveSeries } from './series';

function createFields(name: string, ...viewNames: string[]): SeriesFields {
  return { name, views: viewNames.map((viewName) => ({ name: viewName })) };
}

it('adds a series with tidy names and queues it for sync', async () => {
  const context = await createTestContext();

  const id = await saveSeries(context, createFields(' Hands ', 'Palms', '手の  甲'));

  expect(await listCustomSeries(context)).toEqual([
    { id, name: 'Hands', viewNames: ['Palms', '手の 甲'] },
  ]);
  expect(await context.database.reader.select().from(outbox)).toMatchObject([{ recordId: id }]);
});

it('reorders the views of a series under its own name', async () => {
  const context = await createTestContext();
  const id = await saveSeries(context, createFields('Hands', 'Palms', 'Backs'));

  await saveSeries(context, createFields('Hands', 'Backs', 'Palms'), id);

  expect(await listCustomSeries(context)).toMatchObject([{ viewNames: ['Backs', 'Palms'] }]);
});

it.each([
  [createFields('face', 'Frontal'), 'Another series has this name.'],
  [createFields('Hands'), 'Add at least one view.'],
  [createFields('Hands', ' '), 'Enter a name.'],
  [createFields('Hands', 'Palms', 'palms'), 'This view is already in the series.'],
])('refuses %j', async (fields, userMessage) => {
  await expect(saveSeries(await createTestContext(), fields)).rejects.toMatchObject({
    userMessage,
  });
});

it('refuses to edit a series that was deleted', async () => {
  const context = await createTestContext();
  const fields = createFields('Hands', 'Palms');
  const id = await saveSeries(context, fields);

  await deleteSeries(context, id);

  await expect(saveSeries(context, fields, id)).rejects.toMatchObject({ code: 'not-found' });
});
