import type { FastifyServerOptions } from 'fastify';

export interface LogSettings {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** Logs the route pattern in place of the URL, and no header, body or client address. */
export function createLoggerOptions(settings: LogSettings): FastifyServerOptions['logger'] {
  return {
    ...settings,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => {
        const { name, message, stack = '' } = getRootCause(error);
        return { type: name, message, stack };
      },
    },
  };
}

/** Drizzle wraps a driver error in one whose message lists the query's parameters. */
export function getRootCause(error: Error): Error {
  return error.cause ? getRootCause(error.cause as Error) : error;
}
