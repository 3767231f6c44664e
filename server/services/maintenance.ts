import type { ServerContext } from '../context';
import { retryFileDeletions } from './files';
import { RATE_LIMIT_WINDOW_MS } from './rateLimits';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

const MAINTENANCE_INTERVAL_MS = 5 * 60 * 1000;

/** Idempotent, so every copy of the server runs it without coordination. */
export async function runMaintenance(context: ServerContext): Promise<void> {
  const now = context.getTime();
  await context.store.deleteSessionsUsedBefore(now - SESSION_IDLE_TIMEOUT_MS);
  await context.store.deleteRequestCountsBefore(now - RATE_LIMIT_WINDOW_MS);
  await retryFileDeletions(context);
}

/** Runs the maintenance now and then periodically. Returns the function that stops it. */
export function scheduleMaintenance(context: ServerContext): () => void {
  function startMaintenance(): void {
    runMaintenance(context).catch((error: unknown) =>
      context.logger.error({ err: error }, 'Maintenance failed'),
    );
  }

  startMaintenance();
  const timer = setInterval(startMaintenance, MAINTENANCE_INTERVAL_MS);
  return () => clearInterval(timer);
}
