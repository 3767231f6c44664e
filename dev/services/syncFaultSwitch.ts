import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { PushRequest, PushResponse } from '../../protocol/sync';
import type { Limits } from '../../server/context';
import { ApiError, parseInput } from '../../server/errors';
import { SYNC_FAULTS, type SyncFault } from './syncFaults';

const faultBodySchema = z.object({ fault: z.enum(SYNC_FAULTS) });

/**
 * Adds fault injection and its `/dev/fault` routes to `app`, whose limits are `limits`. Returns the
 * function that selects the fault.
 */
export function addFaultSwitch(app: FastifyInstance, limits: Limits): (fault: SyncFault) => void {
  const { quotaBytes } = limits;
  const stalledSockets = new Set<Socket>();
  let fault: SyncFault = 'none';

  function setFault(nextFault: SyncFault): void {
    fault = nextFault;
    limits.quotaBytes = fault === 'full' ? 0 : quotaBytes;
    stalledSockets.forEach((socket) => socket.destroy());
    stalledSockets.clear();
  }

  app.addHook('preHandler', async (request, reply) => {
    const route = request.routeOptions.url ?? '';
    if (route.startsWith('/dev/') || route === '/health') return;

    if (fault === 'fail') throw new ApiError('service_unavailable', 'The fault is set to "fail".');
    if (fault === 'timeout') {
      stalledSockets.add(request.socket);
      reply.hijack();
    }
    if (fault === 'refuse' && route === '/media/:id' && request.method === 'PUT') {
      throw new ApiError('invalid_request', 'The fault is set to "refuse".');
    }
    if (fault === 'refuse' && route === '/sync/push') {
      const { records } = request.body as PushRequest;
      return reply.send({
        results: records.map(() => ({ status: 'refused', reason: 'invalid_record' })),
        cursor: null,
      } satisfies PushResponse);
    }
  });

  app.get('/dev/fault', async () => ({ fault }));
  app.put('/dev/fault', async (request) => {
    setFault(parseInput(faultBodySchema, request.body).fault);
    return { fault };
  });

  return setFault;
}
