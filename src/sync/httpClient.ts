import axios from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

/** The app's only way to the sync server. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
