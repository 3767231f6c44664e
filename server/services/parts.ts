import type { ServerContext } from '../context';
import { ApiError, createInvalidSessionError, createQuotaError } from '../errors';
import { computeSha256Hex } from '../hashing';
import type { Account, RecordState } from '../store/types';
import { advanceAccount, getAccount } from './accounts';
import { deleteFilesPromptly, getAccountDirectory, getRecordDirectory } from './files';

interface PartAddress {
  recordId: string;
  partName: string;
}

interface PartUpload extends PartAddress {
  bytes: Uint8Array;
  sha256: string;
}

/** Returns the account after the write. */
export async function uploadPart(
  context: ServerContext,
  account: Account,
  upload: PartUpload,
): Promise<Account> {
  if (computeSha256Hex(upload.bytes) !== upload.sha256) {
    throw new ApiError('checksum_mismatch', `The body does not have SHA-256 ${upload.sha256}.`);
  }
  // Checked outside the lock, which is never held across storage calls. Concurrent uploads can
  // therefore exceed the quota by one part each.
  if (account.usedBytes + upload.bytes.length > context.limits.quotaBytes) {
    throw createQuotaError(context.limits.quotaBytes);
  }
  return storePart(context, account.id, upload);
}

/** The file is written before its row, so a checkpoint never covers a part that is not stored. */
async function storePart(
  context: ServerContext,
  accountId: string,
  upload: PartUpload,
): Promise<Account> {
  const { recordId, partName, bytes } = upload;
  const record = await getUnpurgedRecord(context, accountId, recordId);
  const directory = getRecordDirectory(accountId, record);
  await context.storage.writeFile(directory, partName, bytes);

  const outcome = await context.store.withAccountLock(accountId, async (transaction) => {
    const [currentRecord] = await transaction.findRecordStates([recordId]);
    if (currentRecord?.fileGeneration !== record.fileGeneration) return 'purged';
    const replacedBytes = await transaction.savePart(recordId, partName, bytes.length);
    const usedBytes = transaction.account.usedBytes + bytes.length - replacedBytes;
    return advanceAccount(transaction, { usedBytes });
  });

  if (outcome === null) {
    await discardDirectory(context, getAccountDirectory(accountId));
    throw createInvalidSessionError();
  }
  if (outcome === 'purged') {
    await discardDirectory(context, directory);
    // Throws `record_purged` unless the record has also been restored meanwhile.
    return storePart(context, accountId, upload);
  }
  return outcome;
}

/** Deletes a directory that the upload recreated after a purge or an account deletion. */
async function discardDirectory(context: ServerContext, directory: string): Promise<void> {
  await context.store.queueFileDeletions([directory]);
  await deleteFilesPromptly(context, [directory]);
}

export async function downloadPart(
  context: ServerContext,
  accountId: string,
  { recordId, partName }: PartAddress,
): Promise<Uint8Array> {
  const record = await getUnpurgedRecord(context, accountId, recordId);
  const bytes = await context.storage.readFile(getRecordDirectory(accountId, record), partName);
  if (!bytes) throw new ApiError('part_not_found', `Record ${recordId} has no part ${partName}.`);
  return bytes;
}

/**
 * Lists a part only when both its file and its row exist. After a restore from a backup either can
 * be missing, and the device repairs both by uploading the part again.
 */
export async function listStoredParts(
  context: ServerContext,
  accountId: string,
  recordId: string,
): Promise<{ partNames: string[]; account: Account }> {
  const record = await getUnpurgedRecord(context, accountId, recordId);
  const directory = getRecordDirectory(accountId, record);
  const fileNames = new Set(await context.storage.listFileNames(directory));
  const partNames = await context.store.listPartNames(accountId, recordId);
  return {
    partNames: partNames.filter((partName) => fileNames.has(partName)),
    // Read last, so that the checkpoint covers every listed part.
    account: await getAccount(context, accountId),
  };
}

async function getUnpurgedRecord(
  context: ServerContext,
  accountId: string,
  recordId: string,
): Promise<RecordState> {
  const record = await context.store.findRecordState(accountId, recordId);
  if (!record) throw new ApiError('record_not_found', `Record ${recordId} has not been pushed.`);
  if (record.isPurged) throw new ApiError('record_purged', `Record ${recordId} is purged.`);
  return record;
}
