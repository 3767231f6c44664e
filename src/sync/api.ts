import { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import {
  authConfigSchema,
  keyVerifierSchema,
  sessionResponseSchema,
  type AuthConfig,
  type SessionResponse,
} from '../../protocol/auth';
import { CHECKPOINT_HEADER, formatCheckpoint, parseCheckpoint } from '../../protocol/checkpoints';
import {
  PART_CONTENT_TYPE,
  PART_SHA256_HEADER,
  partListSchema,
  type MediaPart,
} from '../../protocol/media';
import {
  pullResponseSchema,
  pushResponseSchema,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '../../protocol/sync';
import type { Credentials } from './credentials';
import { httpClient } from './httpClient';

export async function fetchAuthConfig(serverUrl: string): Promise<AuthConfig> {
  const response = await httpClient.get('/auth/config', { baseURL: serverUrl });
  return authConfigSchema.parse(response.data);
}

export async function createServerSession(
  serverUrl: string,
  idToken: string,
): Promise<SessionResponse> {
  const response = await httpClient.post('/auth/session', { idToken }, { baseURL: serverUrl });
  return sessionResponseSchema.parse(response.data);
}

/** The authenticated routes. A failed request rejects with its `AxiosError`. */
export interface SyncApi {
  /** Returns the newest checkpoint of any response so far. */
  getCheckpoint(): string | null;
  /** Returns the verifier that the account holds, which is the first one that it was given. */
  putKeyVerifier(keyVerifier: string): Promise<string>;
  pushRecords(request: PushRequest): Promise<PushResponse>;
  pullRecords(since: string | null): Promise<PullResponse>;
  listParts(mediaId: string): Promise<MediaPart[]>;
  uploadPart(mediaId: string, part: MediaPart, bytes: Uint8Array, sha256: string): Promise<void>;
  downloadPart(mediaId: string, part: MediaPart): Promise<Uint8Array>;
  deleteSession(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface ApiOptions {
  checkpoint?: string | null;
  signal?: AbortSignal;
}

export function createSyncApi(
  { serverUrl, sessionToken }: Credentials,
  options: ApiOptions = {},
): SyncApi {
  let checkpoint = parseCheckpoint(options.checkpoint ?? '');
  const getCheckpoint = () => checkpoint && formatCheckpoint(checkpoint);

  function observeCheckpoint(response: AxiosResponse | undefined): void {
    const received = parseCheckpoint(String(response?.headers[CHECKPOINT_HEADER]));
    if (received && received.sequence > (checkpoint?.sequence ?? -1)) checkpoint = received;
  }

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const headers = {
      ...config.headers,
      authorization: `Bearer ${sessionToken}`,
      [CHECKPOINT_HEADER]: getCheckpoint(),
    };
    try {
      const response = await httpClient.request<Data>({
        ...config,
        baseURL: serverUrl,
        headers,
        signal: options.signal,
      });
      observeCheckpoint(response);
      return response.data;
    } catch (error) {
      if (isAxiosError(error)) observeCheckpoint(error.response);
      throw error;
    }
  }

  return {
    getCheckpoint,
    async putKeyVerifier(keyVerifier) {
      const body = await sendRequest({
        method: 'put',
        url: '/account/key-verifier',
        data: { keyVerifier },
      });
      return keyVerifierSchema.parse(body).keyVerifier;
    },
    async pushRecords(request) {
      const body = await sendRequest({ method: 'post', url: '/sync/push', data: request });
      return pushResponseSchema
        .refine(({ results }) => results.length === request.records.length)
        .parse(body);
    },
    pullRecords: async (since) =>
      pullResponseSchema.parse(await sendRequest({ url: '/sync/pull', params: { since } })),
    listParts: async (mediaId) =>
      partListSchema.parse(await sendRequest({ url: `/media/${mediaId}/parts` })).parts,
    uploadPart: (mediaId, part, bytes, sha256) =>
      sendRequest({
        method: 'put',
        url: `/media/${mediaId}`,
        params: { part },
        headers: { 'content-type': PART_CONTENT_TYPE, [PART_SHA256_HEADER]: sha256 },
        // axios sends a typed array's whole backing buffer, which may be larger than the array.
        data: bytes.byteLength === bytes.buffer.byteLength ? bytes : bytes.slice(),
      }),
    async downloadPart(mediaId, part) {
      const config = {
        url: `/media/${mediaId}`,
        params: { part },
        responseType: 'arraybuffer',
      } as const;
      return new Uint8Array(await sendRequest<ArrayBuffer>(config));
    },
    deleteSession: () => sendRequest({ method: 'delete', url: '/auth/session' }),
    deleteAccount: () => sendRequest({ method: 'delete', url: '/account' }),
  };
}
