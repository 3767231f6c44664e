import { TARGET_BATCH_LENGTH } from '../../protocol/limits';
import {
  createEdit,
  createRecord,
  createRecords,
  signIn,
  type ApiClient,
} from '../../test/server/apiClient';
import { expectApiError, pauseNextCommit, setUpTestServer } from '../../test/server/serverFixture';
import { waitForLockWaiter } from '../../test/server/testDatabase';
import { STORE_KINDS } from '../../test/server/testServer';

describe.each(STORE_KINDS)('pull (%s)', (store) => {
  const server = setUpTestServer({ store });
  let client: ApiClient;

  beforeEach(async () => {
    client = await signIn(server);
  });

  it('returns pages of 500 records in the order of their writes', async () => {
    const records = createRecords(600);
    await client.pushRecords(records.slice(0, 300));
    await client.pushRecords(records.slice(300));

    const firstPage = await client.pullPage();
    const secondPage = await client.pullPage(firstPage.cursor);

    expect(firstPage).toMatchObject({ records: records.slice(0, 500), hasMore: true });
    expect(secondPage).toMatchObject({ records: records.slice(500), hasMore: false });
  });

  it('ends a page of large records at the target length', async () => {
    await client.pushRecords(createRecords(3, TARGET_BATCH_LENGTH / 2));

    const { records, hasMore } = await client.pullPage();

    expect({ recordCount: records.length, hasMore }).toEqual({ recordCount: 2, hasMore: true });
  });

  it('returns only what changed after the cursor', async () => {
    const record = createRecord();
    const edit = createEdit(record);
    await client.pushRecords([record, createRecord()]);
    const { cursor } = await client.pullPage();

    await client.pushRecords([edit]);

    expect(await client.pullAllRecords(cursor)).toEqual([edit]);
  });

  it('refuses a malformed cursor', async () => {
    await expectApiError(client.pullPage('2027-01-01'), 'invalid_request');
  });
});

describe('concurrent pushes on PostgreSQL', () => {
  const server = setUpTestServer({ store: 'postgres' });

  it('does not skip a push that is held open during another push and a pull', async () => {
    const client = await signIn(server);
    const [firstRecord, heldRecord, laterRecord] = createRecords(3);
    await client.pushRecords([firstRecord]);
    const commitGate = pauseNextCommit(server);
    const heldPush = client.pushRecords([heldRecord]);
    await commitGate.arrival;

    const laterPush = client.pushRecords([laterRecord]);
    await waitForLockWaiter(String(server.backend.databaseUrl));
    const pageDuringPushes = await client.pullPage();
    commitGate.resume();
    await Promise.all([heldPush, laterPush]);

    expect(pageDuringPushes.records).toEqual([firstRecord]);
    expect(await client.pullAllRecords(pageDuringPushes.cursor)).toEqual([heldRecord, laterRecord]);
  });

  it('does not block one account on the push of another', async () => {
    const [heldClient, otherClient] = [await signIn(server), await signIn(server)];
    const commitGate = pauseNextCommit(server);
    const heldPush = heldClient.pushRecords([createRecord()]);
    await commitGate.arrival;

    const { results } = await otherClient.pushRecords([createRecord()]);
    commitGate.resume();
    await heldPush;

    expect(results).toEqual([{ status: 'accepted' }]);
  });
});
