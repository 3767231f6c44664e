import { z } from 'zod';

import type { SyncAccount } from '../models/sync';
import type { ServicePlatform } from '../platform/types';

const STORE_KEY = 'syncCredentials';

const credentialsSchema = z.object({
  serverUrl: z.string(),
  accountId: z.string(),
  email: z.string().nullable(),
  sessionToken: z.string(),
});

/** The token is stored with its server, so that it is never sent to another. */
export type Credentials = z.infer<typeof credentialsSchema>;

export function isSameAccount(first: SyncAccount, second: SyncAccount): boolean {
  return first.serverUrl === second.serverUrl && first.accountId === second.accountId;
}

export async function loadCredentials({
  secureStore,
}: ServicePlatform): Promise<Credentials | null> {
  const storedValue = await secureStore.getValue(STORE_KEY);
  return storedValue === null ? null : credentialsSchema.parse(JSON.parse(storedValue));
}

export function storeCredentials(
  { secureStore }: ServicePlatform,
  credentials: Credentials,
): Promise<void> {
  return secureStore.setValue(STORE_KEY, JSON.stringify(credentials));
}

export function deleteCredentials({ secureStore }: ServicePlatform): Promise<void> {
  return secureStore.deleteValue(STORE_KEY);
}
