import type { Checkpoint } from '../../protocol/checkpoints';
import type { RecordVersion, SyncRecord } from '../../protocol/records';

export interface Account {
  id: string;
  checkpoint: Checkpoint;
  /** The sequence of the newest record. Other writes advance only the checkpoint. */
  recordSequence: number;
  usedBytes: number;
  keyVerifier: string | null;
}

export interface Session {
  account: Account;
  lastUsedAt: number;
}

export interface NewSession {
  tokenHash: string;
  issuer: string;
  subject: string;
  lastUsedAt: number;
}

export interface RecordState extends RecordVersion {
  id: string;
  /** The length of the ciphertext. */
  byteCount: number;
  /** The number of purges so far. It selects the directory of the record's parts. */
  fileGeneration: number;
}

export interface StoredRecord extends RecordState, SyncRecord {
  sequence: number;
}

export interface RecordPageQuery {
  afterSequence: number;
  maxCount: number;
  /** The page ends with the record that brings the sum of `byteCount` to this value. */
  targetByteCount: number;
}

export interface RecordPage {
  records: SyncRecord[];
  /** The sequence of the last record, or `afterSequence` when there is none. */
  lastSequence: number;
}

/** Writes to one account, made while its lock is held. */
export interface AccountTransaction {
  /** The account as it was when the lock was acquired. */
  account: Account;
  findRecordStates(recordIds: string[]): Promise<RecordState[]>;
  saveRecords(records: StoredRecord[]): Promise<void>;
  /** Returns the byte count of the part that it replaced, or 0. */
  savePart(recordId: string, partName: string, byteCount: number): Promise<number>;
  /** Returns the total byte count of the deleted parts. */
  deleteParts(recordIds: string[]): Promise<number>;
  queueFileDeletions(directories: string[]): Promise<void>;
  /** Also adds the account's checkpoint to its known checkpoints. */
  saveAccount(account: Account): Promise<void>;
  /** Deletes the account with its sessions, records, parts and checkpoints. */
  deleteAccount(): Promise<void>;
}

export interface SyncStore {
  /** Rejects when the store cannot be reached. */
  checkHealth(): Promise<void>;

  /** Returns the account of the session's identity, which is `newAccount` on its first sign-in. */
  createSession(session: NewSession, newAccount: Account): Promise<Account>;
  findSession(tokenHash: string): Promise<Session | null>;
  touchSession(tokenHash: string, lastUsedAt: number): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteSessionsUsedBefore(time: number): Promise<void>;

  findAccount(accountId: string): Promise<Account | null>;
  hasCheckpoint(accountId: string, checkpoint: Checkpoint): Promise<boolean>;
  findRecordState(accountId: string, recordId: string): Promise<RecordState | null>;
  listRecords(accountId: string, query: RecordPageQuery): Promise<RecordPage>;
  listPartNames(accountId: string, recordId: string): Promise<string[]>;
  /**
   * Runs `operation` in a transaction that holds the account's lock until it commits. Returns null
   * when the account does not exist.
   */
  withAccountLock<Result>(
    accountId: string,
    operation: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result | null>;

  queueFileDeletions(directories: string[]): Promise<void>;
  listFileDeletions(maxCount: number): Promise<string[]>;
  completeFileDeletions(directories: string[]): Promise<void>;

  /** Returns the number of requests counted for `key` in the window, this one included. */
  incrementRequestCount(key: string, windowStart: number): Promise<number>;
  deleteRequestCountsBefore(windowStart: number): Promise<void>;
}
