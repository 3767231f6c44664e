import { sql } from 'drizzle-orm';

import { createTestContext, relaunchApp } from '../../test/createTestContext';
import { createTestPatient } from '../../test/factories';
import { readSettings, writeSettings } from './queries/settings';
import { outbox } from './schema/sync';

it('keeps a concurrent write when another transaction rolls back', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await writeSettings(transaction, { lockEnabled: true });
      throw new Error('Rolled back');
    }),
    database.runTransaction((transaction) => writeSettings(transaction, { lockTimeoutMin: 5 })),
  ]);

  expect(await readSettings(database.reader)).toMatchObject({
    lockEnabled: false,
    lockTimeoutMin: 5,
  });
});

it('queues a new record in the outbox', async () => {
  const context = await createTestContext();

  const recordId = await createTestPatient(context);

  expect(await context.database.reader.select().from(outbox)).toMatchObject([
    { recordId, entityType: 'patient' },
  ]);
});

it('reports the tables that a commit changed', async () => {
  const { database } = await createTestContext();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction((transaction) => writeSettings(transaction, { lockEnabled: true }));

  expect(listener.mock.calls).toEqual([[new Set(['settings'])]]);
});

it('reports a full database as storage-full', async () => {
  const { database } = await createTestContext();
  await database.executeScript('pragma max_page_count = 1');

  const write = database.runTransaction((transaction) =>
    transaction.run(sql`insert into settings values ('large', zeroblob(1000000))`),
  );

  await expect(write).rejects.toMatchObject({ code: 'storage-full' });
});

it('refuses a database from a newer version of the app', async () => {
  const context = await createTestContext();
  await context.database.executeScript('pragma user_version = 1000');

  await expect(relaunchApp(context)).rejects.toMatchObject({ code: 'newer-database' });
});
