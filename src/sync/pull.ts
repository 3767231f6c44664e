import type { PullResponse } from '../../protocol/sync';
import { mergeRecords } from '../db/queries/recordMerge';
import { decryptRecord } from './encryption';
import { settleAll, yieldToEventLoop } from './promises';
import type { SyncSession } from './session';

/** Saves the page with its cursor. A record that fails authentication is counted and skipped. */
async function applyPage(session: SyncSession, page: PullResponse): Promise<void> {
  // The request for the next page leaves before this one occupies the thread.
  if (page.hasMore) await yieldToEventLoop();
  const decrypted = await Promise.all(
    page.records.map((record) => decryptRecord(session.cipher, record)),
  );
  const records = decrypted.filter((record) => record !== null);

  await session.commitProgress(async (transaction, state) => {
    const { needsCleanup } = await mergeRecords(transaction, records, { queuesInOutbox: false });
    return {
      cursor: page.cursor,
      isCleanupPending: state.isCleanupPending || needsCleanup,
      rejectedRecordCount: state.rejectedRecordCount + decrypted.length - records.length,
    };
  });
  session.activity.setState({ hasMorePages: page.hasMore });
}

/** Pulls every page after the cursor, fetching each while the previous one is saved. */
export async function pullChanges(session: SyncSession): Promise<void> {
  let page = await session.api.pullRecords(session.state.cursor);
  while (page.hasMore) {
    [page] = await settleAll([session.api.pullRecords(page.cursor), applyPage(session, page)]);
  }
  await applyPage(session, page);

  // Only now: a tombstone on one page can be undone by a restore on a later one.
  if (session.state.isCleanupPending) {
    await session.onPullApplied();
    await session.commitProgress(async () => ({ isCleanupPending: false }));
  }
}
