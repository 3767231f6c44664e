/** The steps of set-up. Nothing is stored or uploaded before `joinAccount`. */
import {
  bindAccount,
  readReplicationState,
  updateReplicationState,
} from '../../db/queries/replicationState';
import { writeSettings } from '../../db/queries/settings';
import { countLibraryContents, type LibraryContents } from '../../db/queries/syncBacklog';
import { AppError, hasErrorCode } from '../../models/errors';
import { recoveryKeySchema } from '../../models/recoveryKey';
import { createServerUrlSchema, type SyncAccount } from '../../models/sync';
import { parseInput } from '../../models/validation';
import { createServerSession, createSyncApi, fetchAuthConfig } from '../../sync/api';
import {
  isSameAccount,
  loadCredentials,
  storeCredentials,
  type Credentials,
} from '../../sync/credentials';
import { verifyAccountKey } from '../../sync/encryption';
import { createKeyCipher, loadRecoveryKey, storeRecoveryKey } from '../../sync/keyStore';
import type { ServiceContext } from '../context';
import { getSettings, updateSettings } from '../settings';
import { throwServerError } from './serverErrors';

/** What switching accounts would upload, and from which account the library would part. */
export interface AccountSwitch extends LibraryContents {
  previousAccount: SyncAccount;
}

/** Rejects with `cancelled` when the user closes the sign-in page. */
export async function signIn(
  { platform }: ServiceContext,
  serverAddress: string,
): Promise<Credentials> {
  const urlSchema = createServerUrlSchema(platform.server.allowsHttp);
  const serverUrl = parseInput(urlSchema, serverAddress);
  const provider = await fetchAuthConfig(serverUrl).catch(throwServerError);
  if (!platform.server.allowsHttp && !provider.issuer.startsWith('https://')) {
    throw new AppError('sign-in-failed', `Issuer ${provider.issuer} does not use HTTPS`, {
      userMessage: 'This server’s sign-in page is not secure. Tell whoever runs the server.',
    });
  }
  const idToken = await platform.openId.requestIdToken(provider).catch((cause) => {
    throw new AppError('sign-in-failed', `Issuer ${provider.issuer} gave no ID token`, { cause });
  });
  if (idToken === null) throw new AppError('cancelled', 'The user closed the sign-in page');
  return { serverUrl, ...(await createServerSession(serverUrl, idToken).catch(throwServerError)) };
}

/** Returns null when the library is bound to `account` or to none. */
export async function getAccountSwitch(
  { database }: ServiceContext,
  account: SyncAccount,
): Promise<AccountSwitch | null> {
  const previousAccount = await readReplicationState(database.reader);
  if (!previousAccount || isSameAccount(previousAccount, account)) return null;
  return { previousAccount, ...(await countLibraryContents(database.reader)) };
}

async function verifyRecoveryKey(
  { platform }: ServiceContext,
  credentials: Credentials,
  recoveryKey: string,
): Promise<void> {
  await verifyAccountKey(
    createSyncApi(credentials),
    await createKeyCipher(platform, recoveryKey),
  ).catch(throwServerError);
}

/** Tells what the user must do before joining. A new account takes this device's key. */
export async function checkDeviceKey(
  context: ServiceContext,
  credentials: Credentials,
): Promise<'ready' | 'unsaved' | 'mismatch'> {
  try {
    await verifyRecoveryKey(context, credentials, await loadRecoveryKey(context.platform));
  } catch (error) {
    if (hasErrorCode(error, 'wrong-recovery-key')) return 'mismatch';
    throw error;
  }
  return (await getSettings(context)).isRecoveryKeySaved ? 'ready' : 'unsaved';
}

/** Ends a session on the server if it can be reached. One that is left expires unused. */
export async function endServerSession(credentials: Credentials): Promise<void> {
  await createSyncApi(credentials)
    .deleteSession()
    .catch(() => undefined);
}

async function saveAccount(context: ServiceContext, credentials: Credentials): Promise<void> {
  await storeCredentials(context.platform, credentials);
  await context.database.runTransaction(async (transaction) => {
    const previousAccount = await readReplicationState(transaction);
    if (previousAccount && isSameAccount(previousAccount, credentials)) {
      await updateReplicationState(transaction, { email: credentials.email });
    } else {
      await bindAccount(transaction, credentials);
      await writeSettings(transaction, { lastSyncAt: null });
    }
    await writeSettings(transaction, { syncEnabled: true });
  });
}

/** The settings go first: a crash may then cause a needless reminder, but never a missing one. */
async function replaceRecoveryKey(context: ServiceContext, recoveryKey: string): Promise<void> {
  const recoveryKeyReplacedAt = context.platform.clock.getTime();
  await updateSettings(context, { recoveryKeyReplacedAt, isRecoveryKeySaved: true });
  await storeRecoveryKey(context.platform, recoveryKey);
}

/**
 * Binds the library to the account and turns sync on. `typedKey`, the account's recovery key,
 * replaces this device's; it rejects with `wrong-recovery-key` and changes nothing if it is not.
 */
export async function joinAccount(
  context: ServiceContext,
  credentials: Credentials,
  typedKey?: string,
): Promise<void> {
  const recoveryKey = typedKey === undefined ? null : parseInput(recoveryKeySchema, typedKey);
  if (recoveryKey) await verifyRecoveryKey(context, credentials, recoveryKey);
  const previousCredentials = await loadCredentials(context.platform);
  await context.sync.runWhileStopped(async () => {
    await saveAccount(context, credentials);
    if (recoveryKey) await replaceRecoveryKey(context, recoveryKey);
  });
  if (previousCredentials && previousCredentials.sessionToken !== credentials.sessionToken) {
    void endServerSession(previousCredentials);
  }
}

/** Erases the account's rows, files and sessions. It needs no recovery key. */
export async function eraseAccount(credentials: Credentials): Promise<void> {
  await createSyncApi(credentials).deleteAccount().catch(throwServerError);
}
