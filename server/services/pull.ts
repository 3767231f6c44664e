import { MAX_PULL_RECORD_COUNT, TARGET_BATCH_LENGTH } from '../../protocol/limits';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import type { Account, RecordPage } from '../store/types';
import { getAccount } from './accounts';

interface PullOutcome extends RecordPage {
  account: Account;
  hasMore: boolean;
}

export async function pullRecords(
  context: ServerContext,
  account: Account,
  afterSequence: number,
): Promise<PullOutcome> {
  if (afterSequence > account.recordSequence) {
    throw new ApiError(
      'unknown_checkpoint',
      'The cursor is past the newest record: the server was restored from a backup.',
    );
  }
  if (afterSequence === account.recordSequence) {
    return { records: [], lastSequence: afterSequence, account, hasMore: false };
  }

  const page = await context.store.listRecords(account.id, {
    afterSequence,
    maxCount: MAX_PULL_RECORD_COUNT,
    targetByteCount: TARGET_BATCH_LENGTH,
  });
  // Read after the page, so that the checkpoint covers every record in it.
  const currentAccount = await getAccount(context, account.id);
  const hasMore = page.lastSequence < currentAccount.recordSequence;
  return { ...page, account: currentAccount, hasMore };
}
