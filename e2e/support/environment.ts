const { E2E_BASE_URL, E2E_PORT = '8090' } = process.env;

/** True when the tests use a server that is already running, instead of a fresh export. */
export const IS_APP_RUNNING = Boolean(E2E_BASE_URL);

export const APP_URL = E2E_BASE_URL || `http://localhost:${E2E_PORT}`;

export const APP_PORT = Number(new URL(APP_URL).port);
