import type { FastifyInstance } from 'fastify';

import { sessionRequestSchema, type AuthConfig, type SessionResponse } from '../../protocol/auth';
import type { ServerContext } from '../context';
import { ApiError, parseInput } from '../errors';
import { setCheckpointHeader } from '../http/authentication';
import { limitSignInRate } from '../services/rateLimits';
import { createSession } from '../services/sessions';

export function registerPublicRoutes(app: FastifyInstance, context: ServerContext): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await context.store.checkHealth().catch((error: unknown) => {
      throw new ApiError('service_unavailable', 'The database is unreachable.', { cause: error });
    });
    return { status: 'ok' };
  });

  app.get('/auth/config', async (): Promise<AuthConfig> => context.identity.config);

  app.post('/auth/session', async (request, reply): Promise<SessionResponse> => {
    await limitSignInRate(context, request.ip);
    const { idToken } = parseInput(sessionRequestSchema, request.body);
    const { sessionToken, account, email } = await createSession(context, idToken);
    setCheckpointHeader(reply, account);
    return { sessionToken, accountId: account.id, email };
  });
}
