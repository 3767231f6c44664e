import { MAX_CIPHERTEXT_LENGTH } from '../../protocol/limits';
import {
  createEdit,
  createRecord,
  createRecords,
  createTombstone,
  signIn,
  type ApiClient,
} from '../../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';

describe.each(STORE_KINDS)('push (%s)', (store) => {
  const server = setUpTestServer({ store });
  let client: ApiClient;

  beforeEach(async () => {
    client = await signIn(server);
  });

  it.each([
    { updatedAt: 0, changeId: 'NULL' },
    { updatedAt: Number.MAX_SAFE_INTEGER, deletionVersion: 2 ** 31 - 1 },
    { changeId: `'"\\{,};--$1` },
    { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH) },
  ])('stores boundary values unchanged (case %#)', async (fields) => {
    const record = createRecord(fields);

    await client.pushRecords([record]);

    expect(await client.pullAllRecords()).toEqual([record]);
  });

  it('accepts an empty batch', async () => {
    expect(await client.pushRecords([])).toEqual({ results: [], cursor: '0' });
  });

  it('accepts a repeated batch without writing it again', async () => {
    const record = createRecord();
    await client.pushRecords([record]);
    const { cursor } = await client.pullPage();

    const { results } = await client.pushRecords([record]);

    expect(results).toEqual([{ status: 'accepted' }]);
    expect(await client.pullAllRecords(cursor)).toEqual([]);
  });

  it('replaces an older version', async () => {
    const record = createRecord();
    const edit = createEdit(record);
    await client.pushRecords([record]);

    await client.pushRecords([edit]);

    expect(await client.pullAllRecords()).toEqual([edit]);
  });

  it('reports a later edit of a purged record as superseded', async () => {
    const record = createRecord();
    const tombstone = createTombstone(record);
    await client.pushRecords([tombstone]);

    const { results } = await client.pushRecords([createEdit(record)]);

    expect(results).toEqual([{ status: 'superseded' }]);
    expect(await client.pullAllRecords()).toEqual([tombstone]);
  });

  it('keeps the newest of several versions in one batch', async () => {
    const record = createRecord();
    const edit = createEdit(record);

    const { results } = await client.pushRecords([record, edit, record]);

    expect(results.map(({ status }) => status)).toEqual(['accepted', 'accepted', 'superseded']);
    expect(await client.pullAllRecords()).toEqual([edit]);
  });

  it.each([
    ['invalid_record', null],
    ['invalid_record', createRecord({ id: '../other' })],
    ['invalid_record', createRecord({ deletionVersion: 2 ** 31 })],
    ['invalid_record', createRecord({ updatedAt: 1.5 })],
    ['invalid_record', createRecord({ changeId: 'two words' })],
    ['invalid_record', createRecord({ ciphertext: 'AA\u0000A' })],
    ['record_too_large', createRecord({}, MAX_CIPHERTEXT_LENGTH * 0.8)],
  ])('refuses one record as %s and stores the others (case %#)', async (reason, input) => {
    const validRecord = createRecord();

    const { results } = await client.pushRecords([input, validRecord]);

    expect(results).toEqual([{ status: 'refused', reason }, { status: 'accepted' }]);
    expect(await client.pullAllRecords()).toEqual([validRecord]);
  });

  it('answers 413 to more than 500 records', async () => {
    await expectApiError(client.pushRecords(createRecords(501)), 'payload_too_large');
  });

  it('returns a cursor past its own records to a device that is up to date', async () => {
    await client.pushRecords([createRecord()]);
    const page = await client.pullPage();

    const { cursor } = await client.pushRecords(createRecords(3), page.cursor);

    expect(await client.pullPage(cursor ?? '')).toEqual({ records: [], cursor, hasMore: false });
  });

  it('returns no cursor to a device that has records to pull', async () => {
    const page = await client.pullPage();
    await client.pushRecords([createRecord()]);

    const { cursor } = await client.pushRecords([createRecord()], page.cursor);

    expect(cursor).toBeNull();
  });
});

describe('a push that fails on PostgreSQL', () => {
  const server = setUpTestServer({ store: 'postgres' });

  it('stores none of its records', async () => {
    const client = await signIn(server);
    const firstRecord = createRecord();
    await client.pushRecords([firstRecord]);
    const { withAccountLock } = server.backend.store;
    jest
      .spyOn(server.backend.store, 'withAccountLock')
      .mockImplementationOnce((accountId, operation) =>
        withAccountLock(accountId, (transaction) =>
          operation({ ...transaction, saveAccount: () => Promise.reject(new Error('disk full')) }),
        ),
      );

    await expectApiError(client.pushRecords(createRecords(3)), 'internal_error');

    expect(await client.pullAllRecords()).toEqual([firstRecord]);
  });
});
