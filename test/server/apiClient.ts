import { randomBytes, randomUUID } from 'node:crypto';

import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import type { SessionResponse } from '../../protocol/auth';
import {
  PART_CONTENT_TYPE,
  PART_SHA256_HEADER,
  type MediaPart,
  type PartList,
} from '../../protocol/media';
import type { SyncRecord } from '../../protocol/records';
import type { PullResponse, PushResponse } from '../../protocol/sync';
import { computeSha256Hex } from '../../server/hashing';

interface SignInTarget {
  url: string;
  issueIdToken(subject: string): Promise<string>;
}

/** Calls the API without encryption or retries. A status other than 2xx rejects. */
export interface ApiClient extends SessionResponse {
  http: AxiosInstance;
  pushRecords(records: unknown[], since?: string): Promise<PushResponse>;
  pullPage(since?: string): Promise<PullResponse>;
  pullAllRecords(since?: string): Promise<SyncRecord[]>;
  uploadPart(recordId: string, part: MediaPart, bytes: Buffer): Promise<AxiosResponse>;
  downloadPart(recordId: string, part: MediaPart): Promise<Buffer>;
  listParts(recordId: string): Promise<MediaPart[]>;
}

export function createHttpClient(url: string, headers?: Record<string, string>): AxiosInstance {
  return axios.create({ baseURL: url, headers, proxy: false, maxRedirects: 0 });
}

/** Signs in as `subject`; by default, to a new account. */
export async function signIn(
  server: SignInTarget,
  subject: string = randomUUID(),
): Promise<ApiClient> {
  const { data } = await createHttpClient(server.url).post<SessionResponse>('/auth/session', {
    idToken: await server.issueIdToken(subject),
  });
  return createApiClient(server.url, data);
}

export function createApiClient(url: string, session: SessionResponse): ApiClient {
  const http = createHttpClient(url, { authorization: `Bearer ${session.sessionToken}` });

  async function pullPage(since?: string): Promise<PullResponse> {
    return (await http.get<PullResponse>('/sync/pull', { params: { since } })).data;
  }

  async function pullAllRecords(since?: string): Promise<SyncRecord[]> {
    const { records, cursor, hasMore } = await pullPage(since);
    return hasMore ? records.concat(await pullAllRecords(cursor)) : records;
  }

  return {
    ...session,
    http,
    pullPage,
    pullAllRecords,
    async pushRecords(records, since) {
      return (await http.post<PushResponse>('/sync/push', { records, since })).data;
    },
    uploadPart: (recordId, part, bytes) =>
      http.put(`/media/${recordId}`, bytes, {
        params: { part },
        headers: {
          'content-type': PART_CONTENT_TYPE,
          [PART_SHA256_HEADER]: computeSha256Hex(bytes),
        },
      }),
    async downloadPart(recordId, part) {
      const response = await http.get<Buffer>(`/media/${recordId}`, {
        params: { part },
        responseType: 'arraybuffer',
      });
      return response.data;
    },
    async listParts(recordId) {
      return (await http.get<PartList>(`/media/${recordId}/parts`)).data.parts;
    },
  };
}

/** Returns a record whose ciphertext is `byteCount` random bytes. */
export function createRecord(overrides: Partial<SyncRecord> = {}, byteCount = 48): SyncRecord {
  return {
    id: randomUUID(),
    deletionVersion: 0,
    isPurged: false,
    updatedAt: 1_800_000_000_000,
    changeId: randomUUID(),
    ciphertext: randomBytes(byteCount).toString('base64'),
    ...overrides,
  };
}

export function createRecords(recordCount: number, byteCount?: number): SyncRecord[] {
  return Array.from({ length: recordCount }, () => createRecord({}, byteCount));
}

export function createEdit({ id, deletionVersion, updatedAt }: SyncRecord): SyncRecord {
  return createRecord({ id, deletionVersion, updatedAt: updatedAt + 1 });
}

export function createTombstone({ id, deletionVersion }: SyncRecord): SyncRecord {
  return createRecord({ id, deletionVersion: deletionVersion + 1, isPurged: true }, 28);
}
