import { AppError } from '../../models/errors';

/** Native modules give a full disk no code of its own; these are the texts of both systems. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space/i;

/** Runs a native write, and rejects with `AppError('storage-full')` when the disk is full. */
export async function runWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (DISK_FULL_PATTERN.test(String(error))) {
      throw new AppError('storage-full', 'A write failed on a full disk', { cause: error });
    }
    throw error;
  }
}

export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
