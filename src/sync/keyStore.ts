import { Mutex } from 'async-mutex';

import { formatRecoveryKey, getKeyBytes, KEY_BYTE_COUNT } from '../models/recoveryKey';
import type { Cipher, ServicePlatform } from '../platform/types';

const STORE_KEY = 'recoveryKey';

/** Two first uses at once must not create two keys. */
const keyMutex = new Mutex();

/** Returns this device's recovery key in canonical form, and creates it on first use. */
export function loadRecoveryKey({ secureStore, crypto }: ServicePlatform): Promise<string> {
  return keyMutex.runExclusive(async () => {
    const storedKey = await secureStore.getValue(STORE_KEY);
    if (storedKey !== null) return storedKey;
    const recoveryKey = formatRecoveryKey(await crypto.getRandomBytes(KEY_BYTE_COUNT));
    await secureStore.setValue(STORE_KEY, recoveryKey);
    return recoveryKey;
  });
}

export function storeRecoveryKey(
  { secureStore }: ServicePlatform,
  recoveryKey: string,
): Promise<void> {
  return keyMutex.runExclusive(() => secureStore.setValue(STORE_KEY, recoveryKey));
}

export function createKeyCipher({ crypto }: ServicePlatform, recoveryKey: string): Promise<Cipher> {
  return crypto.createCipher(getKeyBytes(recoveryKey));
}
