import type { AxiosError, AxiosResponse } from 'axios';

import { CHECKPOINT_HEADER } from '../../protocol/checkpoints';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../../protocol/errors';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Runs one server for the enclosing `describe`. The returned object is filled in `beforeAll`. */
export function setUpTestServer(options: TestServerOptions): TestServer {
  const server: Partial<TestServer> = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.close?.());
  return server as TestServer;
}

/** Asserts that `request` fails with `code` and its HTTP status, and returns the response. */
export async function expectApiError(
  request: Promise<unknown>,
  code: ErrorCode,
): Promise<AxiosResponse> {
  const response = await request.then(
    () => undefined,
    (error: AxiosError) => error.response,
  );
  if (!response) throw new Error(`Expected an error response with code ${code}`);
  const body = Buffer.isBuffer(response.data) ? JSON.parse(String(response.data)) : response.data;
  expect({ status: response.status, code: body.error.code }).toEqual({
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    code,
  });
  return response;
}

export function getCheckpointHeader(response: AxiosResponse): string {
  return response.headers[CHECKPOINT_HEADER];
}

interface Gate {
  /** Resolves once `pauseHere` has been called. */
  arrival: Promise<void>;
  /** Resolves once `resume` has been called. */
  pauseHere(): Promise<void>;
  resume(): void;
}

/** Holds the server at a chosen step while the test makes other requests. */
export function createGate(): Gate {
  let reportArrival = () => {};
  let resume = () => {};
  const arrival = new Promise<void>((resolve) => (reportArrival = resolve));
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  return {
    arrival,
    resume,
    pauseHere() {
      reportArrival();
      return resumption;
    },
  };
}

/** Holds the next write transaction after its last statement, before it commits. */
export function pauseNextCommit({ backend: { store } }: TestServer): Gate {
  const gate = createGate();
  const { withAccountLock } = store;
  jest.spyOn(store, 'withAccountLock').mockImplementationOnce((accountId, operation) =>
    withAccountLock(accountId, async (transaction) => {
      const result = await operation(transaction);
      await gate.pauseHere();
      return result;
    }),
  );
  return gate;
}
