import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { getRequestAccount, getSessionToken } from '../http/authentication';
import { deleteAccount } from '../services/accounts';
import { deleteSession } from '../services/sessions';

export function registerAccountRoutes(scope: FastifyInstance, context: ServerContext): void {
  scope.delete('/auth/session', async (request, reply) => {
    await deleteSession(context, getSessionToken(request));
    return reply.code(204).send();
  });

  scope.delete('/account', async (request, reply) => {
    await deleteAccount(context, getRequestAccount(request).id);
    return reply.code(204).send();
  });
}
