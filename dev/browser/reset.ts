import { promisifyRequest } from 'idb-keyval';

import { FILE_DATABASE_NAME } from './blobStore';

const RESET_REQUEST_KEY = 'sameframe-dev-reset';

/** SQLite holds its files open, so they are deleted after a reload, before it starts again. */
export function requestReset(): void {
  sessionStorage.setItem(RESET_REQUEST_KEY, 'true');
  location.reload();
}

export async function completeRequestedReset(): Promise<void> {
  if (!sessionStorage.getItem(RESET_REQUEST_KEY)) {
    return;
  }
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys()) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  await promisifyRequest(indexedDB.deleteDatabase(FILE_DATABASE_NAME));
  localStorage.clear();
  sessionStorage.clear();
}
