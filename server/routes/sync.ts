import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { keyVerifierSchema, type KeyVerifierMessage } from '../../protocol/auth';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORD_COUNT } from '../../protocol/limits';
import type { PullResponse, PushResponse } from '../../protocol/sync';
import type { ServerContext } from '../context';
import { ApiError, createQuotaError, parseInput } from '../errors';
import { getRequestAccount, setCheckpointHeader } from '../http/authentication';
import { registerKeyVerifier } from '../services/accounts';
import { pullRecords } from '../services/pull';
import { pushRecords } from '../services/push';

/** A cursor is the decimal sequence of the last record that the device has. */
const cursorSchema = z
  .string()
  .regex(/^\d{0,15}$/, 'Expected a cursor from an earlier response')
  .transform(Number)
  .default(0);

/** Records are validated one by one, so that an invalid one does not block the others. */
const pushBodySchema = z.object({ records: z.array(z.unknown()), since: cursorSchema });

const pullQuerySchema = z.object({ since: cursorSchema });

export function registerSyncRoutes(scope: FastifyInstance, context: ServerContext): void {
  scope.put('/account/key-verifier', async (request, reply): Promise<KeyVerifierMessage> => {
    const { keyVerifier } = parseInput(keyVerifierSchema, request.body);
    const account = await registerKeyVerifier(context, getRequestAccount(request), keyVerifier);
    setCheckpointHeader(reply, account);
    return { keyVerifier: account.keyVerifier ?? keyVerifier };
  });

  scope.post(
    '/sync/push',
    { bodyLimit: MAX_PUSH_BYTES },
    async (request, reply): Promise<PushResponse> => {
      const { records, since } = parseInput(pushBodySchema, request.body);
      if (records.length > MAX_PUSH_RECORD_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `records has ${records.length} entries; the limit is ${MAX_PUSH_RECORD_COUNT}.`,
        );
      }

      const outcome = await pushRecords(context, getRequestAccount(request).id, records);
      setCheckpointHeader(reply, outcome.account);
      if (outcome.isQuotaExceeded) throw createQuotaError(context.limits.quotaBytes);
      const isDeviceCurrent = since === outcome.previousRecordSequence;
      return {
        results: outcome.results,
        cursor: isDeviceCurrent ? String(outcome.account.recordSequence) : null,
      };
    },
  );

  scope.get('/sync/pull', async (request, reply): Promise<PullResponse> => {
    const { since } = parseInput(pullQuerySchema, request.query);
    const page = await pullRecords(context, getRequestAccount(request), since);
    setCheckpointHeader(reply, page.account);
    return { records: page.records, cursor: String(page.lastSequence), hasMore: page.hasMore };
  });
}
