import { randomBytes, randomUUID } from 'node:crypto';

import type { SyncRecord } from '../../protocol/records';
import {
  createEdit,
  createRecord,
  createTombstone,
  signIn,
  type ApiClient,
} from '../../test/server/apiClient';
import { expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';

describe.each(STORE_KINDS)('accounts (%s)', (store) => {
  const server = setUpTestServer({ store });

  async function createAccountWithPhoto() {
    const subject = randomUUID();
    const owner = await signIn(server, subject);
    const record = createRecord();
    const bytes = randomBytes(64);
    await owner.pushRecords([record]);
    await owner.uploadPart(record.id, 0, bytes);
    return { subject, owner, record, bytes };
  }

  async function putKeyVerifier(client: ApiClient, keyVerifier: string): Promise<string> {
    return (await client.http.put('/account/key-verifier', { keyVerifier })).data.keyVerifier;
  }

  describe('key verifier', () => {
    it('keeps the first one', async () => {
      const client = await signIn(server);
      await putKeyVerifier(client, 'Zmlyc3Q=');

      expect(await putKeyVerifier(client, 'c2Vjb25k')).toBe('Zmlyc3Q=');
    });

    it('returns the same one to devices that race', async () => {
      const client = await signIn(server);

      const verifiers = await Promise.all(
        ['AAAA', 'BBBB', 'CCCC', 'DDDD'].map((verifier) => putKeyVerifier(client, verifier)),
      );

      expect(new Set(verifiers).size).toBe(1);
    });
  });

  describe('deletion', () => {
    it('erases the rows and the files', async () => {
      const { owner, record, bytes } = await createAccountWithPhoto();

      await owner.http.delete('/account');

      const content = await server.readAllContent();
      expect(
        [record.id, record.ciphertext, bytes].filter((value) => content.includes(value)),
      ).toEqual([]);
    });

    it('ends the sessions of all devices', async () => {
      const { subject, owner } = await createAccountWithPhoto();
      const secondDevice = await signIn(server, subject);

      await owner.http.delete('/account');

      await expectApiError(secondDevice.pullPage(), 'invalid_session');
    });

    it('gives the next sign-in a new account that accepts a new key', async () => {
      const { subject, owner } = await createAccountWithPhoto();
      await putKeyVerifier(owner, 'AAAA');
      await owner.http.delete('/account');

      const client = await signIn(server, subject);

      expect(client.accountId).not.toBe(owner.accountId);
      expect(await putKeyVerifier(client, 'BBBB')).toBe('BBBB');
    });
  });

  describe('isolation', () => {
    it("does not return another account's rows or files", async () => {
      const { record } = await createAccountWithPhoto();
      const otherClient = await signIn(server);
      const otherRecord = createRecord();
      await otherClient.pushRecords([otherRecord]);

      expect(await otherClient.pullAllRecords()).toEqual([otherRecord]);
      await expectApiError(otherClient.downloadPart(record.id, 0), 'record_not_found');
      await expectApiError(otherClient.listParts(record.id), 'record_not_found');
    });

    it("does not return another account's files for a record with the same id", async () => {
      const { record } = await createAccountWithPhoto();
      const otherClient = await signIn(server);

      await otherClient.pushRecords([record]);

      expect(await otherClient.listParts(record.id)).toEqual([]);
      await expectApiError(otherClient.downloadPart(record.id, 0), 'part_not_found');
    });

    it.each<[string, (client: ApiClient, record: SyncRecord) => Promise<unknown>]>([
      ['an edit', (client, record) => client.pushRecords([createEdit(record)])],
      ['an upload', (client, record) => client.uploadPart(record.id, 0, randomBytes(64))],
      ['a purge', (client, record) => client.pushRecords([createTombstone(record)])],
      ['an account deletion', (client) => client.http.delete('/account')],
    ])('keeps rows and files after %s by another account', async (_description, writeData) => {
      const { owner, record, bytes } = await createAccountWithPhoto();
      const otherClient = await signIn(server);
      await otherClient.pushRecords([record]);

      await writeData(otherClient, record);

      expect(await owner.pullAllRecords()).toEqual([record]);
      expect(await owner.listParts(record.id)).toEqual([0]);
      expect(await owner.downloadPart(record.id, 0)).toEqual(bytes);
    });
  });
});
