const runningAppUrl = process.env.E2E_BASE_URL;

/** True when the tests use a server that is already running, instead of a fresh export. */
export const IS_APP_RUNNING = Boolean(runningAppUrl);

export const APP_URL = runningAppUrl || `http://localhost:${process.env.E2E_PORT || 8090}`;

export const APP_PORT = Number(new URL(APP_URL).port);
