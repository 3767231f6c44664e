import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import { CHECKPOINT_HEADER } from '../protocol/checkpoints';
import type { ServerContext, ServerDependencies } from './context';
import { ApiError } from './errors';
import { requireKnownCheckpoint, requireSession } from './http/authentication';
import { sendError } from './http/errorResponses';
import { createLoggerOptions, type LogSettings } from './http/logging';
import { registerAccountRoutes } from './routes/account';
import { registerMediaRoutes } from './routes/media';
import { registerPublicRoutes } from './routes/public';
import { registerSyncRoutes } from './routes/sync';

/** Push and part uploads set their own limits. */
const DEFAULT_BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export interface HttpSettings {
  /** Browser origins that may call the API; `*` allows any. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  log: LogSettings;
}

export function createApp(
  dependencies: ServerDependencies,
  settings: HttpSettings,
): FastifyInstance {
  const app = Fastify({
    logger: createLoggerOptions(settings.log),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const context: ServerContext = { ...dependencies, logger: app.log };

  addResponseHeaders(app);
  app.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [CHECKPOINT_HEADER, 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('route_not_found', `No ${request.method} route matches this path.`);
  });

  registerPublicRoutes(app, context);
  app.register(async (sessionScope) => {
    requireSession(sessionScope, context);
    registerAccountRoutes(sessionScope, context);

    sessionScope.register(async (checkpointScope) => {
      requireKnownCheckpoint(checkpointScope, context);
      registerSyncRoutes(checkpointScope, context);
      registerMediaRoutes(checkpointScope, context);
    });
  });
  return app;
}

function addResponseHeaders(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    // A kept-alive connection would delay the shutdown until it times out.
    if (isClosing) reply.header('connection', 'close');
  });
}
