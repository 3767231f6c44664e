import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { MAX_PART_BYTES } from '../../protocol/limits';
import { PART_CONTENT_TYPE, PART_SHA256_HEADER } from '../../protocol/media';
import type { SyncRecord } from '../../protocol/records';
import {
  createEdit,
  createRecord,
  createTombstone,
  signIn,
  type ApiClient,
} from '../../test/server/apiClient';
import { createGate, expectApiError, setUpTestServer } from '../../test/server/serverFixture';
import { STORE_KINDS } from '../../test/server/testServer';
import { computeSha256Hex } from '../hashing';
import { getAccountDirectory } from './files';

describe.each(STORE_KINDS)('media parts (%s)', (store) => {
  const server = setUpTestServer({ store });
  let client: ApiClient;
  let record: SyncRecord;
  let bytes: Buffer;

  beforeEach(async () => {
    client = await signIn(server);
    record = createRecord();
    bytes = randomBytes(64);
    await client.pushRecords([record]);
  });

  function createUploadHeaders(hashedBytes: Buffer) {
    return {
      'content-type': PART_CONTENT_TYPE,
      [PART_SHA256_HEADER]: computeSha256Hex(hashedBytes),
    };
  }

  function purgeRecord() {
    return client.pushRecords([createTombstone(record)]);
  }

  function restoreRecord() {
    return client.pushRecords([{ ...record, deletionVersion: 2 }]);
  }

  async function isStored(content: Buffer): Promise<boolean> {
    return (await server.readAllContent()).includes(content);
  }

  /** Runs `interruption` after the upload has checked its record and before it writes the file. */
  async function uploadDuring(interruption: () => Promise<unknown>) {
    const { storage } = server.backend;
    const { writeFile } = storage;
    jest.spyOn(storage, 'writeFile').mockImplementationOnce(async (...parameters) => {
      await interruption();
      await writeFile(...parameters);
    });
    return client.uploadPart(record.id, 0, bytes);
  }

  it('returns a full-size part byte for byte', async () => {
    const fullPart = randomBytes(MAX_PART_BYTES);

    await client.uploadPart(record.id, 3, fullPart);

    expect(fullPart.equals(await client.downloadPart(record.id, 3))).toBe(true);
  });

  it('uses part 0 by default', async () => {
    await client.http.put(`/media/${record.id}`, bytes, { headers: createUploadHeaders(bytes) });

    expect(await client.downloadPart(record.id, 0)).toEqual(bytes);
  });

  it('lists the uploaded parts', async () => {
    await client.uploadPart(record.id, 'thumbnail', bytes);
    await client.uploadPart(record.id, 2, bytes);

    expect(new Set(await client.listParts(record.id))).toEqual(new Set(['thumbnail', 2]));
  });

  it('does not list a part that storage has lost', async () => {
    await client.uploadPart(record.id, 0, bytes);

    await server.backend.storage.deleteDirectory(getAccountDirectory(client.accountId));

    expect(await client.listParts(record.id)).toEqual([]);
  });

  it('does not publish a part whose SHA-256 differs', async () => {
    const headers = createUploadHeaders(randomBytes(64));

    await expectApiError(
      client.http.put(`/media/${record.id}`, bytes, { headers }),
      'checksum_mismatch',
    );

    await expectApiError(client.downloadPart(record.id, 0), 'part_not_found');
  });

  it('does not publish a part whose upload was cut', async () => {
    const upload = request(`${server.url}/media/${record.id}`, {
      method: 'PUT',
      headers: {
        ...createUploadHeaders(bytes),
        authorization: `Bearer ${client.sessionToken}`,
        'content-length': bytes.length * 2,
      },
    });

    upload.write(bytes, () => upload.destroy());
    await once(upload, 'error');

    await expectApiError(client.downloadPart(record.id, 0), 'part_not_found');
  });

  it.each(['../0', '-1', '01', 'original'])('refuses the part name "%s"', async (part) => {
    await expectApiError(
      client.http.get(`/media/${record.id}`, { params: { part } }),
      'invalid_request',
    );
  });

  it('refuses an id that is not a UUID', async () => {
    await expectApiError(client.uploadPart('..%2Fother', 0, bytes), 'invalid_request');
  });

  it('refuses a part of an unknown record', async () => {
    await expectApiError(client.uploadPart(randomUUID(), 0, bytes), 'record_not_found');
  });

  it('refuses a part of a purged record', async () => {
    await purgeRecord();

    await expectApiError(client.uploadPart(record.id, 0, bytes), 'record_purged');
  });

  it('keeps the parts of an edited and trashed record', async () => {
    await client.uploadPart(record.id, 0, bytes);

    await client.pushRecords([{ ...createEdit(record), deletionVersion: 1 }]);

    expect(await client.downloadPart(record.id, 0)).toEqual(bytes);
  });

  it('deletes the files of a purged record', async () => {
    await client.uploadPart(record.id, 0, bytes);

    await purgeRecord();

    expect(await isStored(bytes)).toBe(false);
  });

  it('keeps the files when a restore supersedes the purge', async () => {
    await client.uploadPart(record.id, 0, bytes);
    await restoreRecord();

    await purgeRecord();

    expect(await client.downloadPart(record.id, 0)).toEqual(bytes);
  });

  it('keeps a part that is uploaded after a restore, while the purge is still deleting', async () => {
    await client.uploadPart(record.id, 0, randomBytes(64));
    const { storage } = server.backend;
    const { deleteDirectory } = storage;
    const deletionGate = createGate();
    jest.spyOn(storage, 'deleteDirectory').mockImplementationOnce(async (directory) => {
      await deletionGate.pauseHere();
      await deleteDirectory(directory);
    });
    const purge = purgeRecord();
    await deletionGate.arrival;

    await restoreRecord();
    const partsAfterRestore = await client.listParts(record.id);
    await client.uploadPart(record.id, 0, bytes);
    deletionGate.resume();
    await purge;

    expect(partsAfterRestore).toEqual([]);
    expect(await client.downloadPart(record.id, 0)).toEqual(bytes);
  });

  it('leaves no file when the record is purged during an upload', async () => {
    await expectApiError(uploadDuring(purgeRecord), 'record_purged');

    expect(await isStored(bytes)).toBe(false);
  });

  it('stores the part when the record is purged and restored during its upload', async () => {
    await uploadDuring(() => purgeRecord().then(restoreRecord));

    expect(await client.downloadPart(record.id, 0)).toEqual(bytes);
  });

  it('leaves no file when the account is deleted during an upload', async () => {
    await expectApiError(
      uploadDuring(() => client.http.delete('/account')),
      'invalid_session',
    );

    expect(await isStored(bytes)).toBe(false);
  });
});
