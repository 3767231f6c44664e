import { type File, type FileHandle, FileMode } from 'expo-file-system';

import type { ByteRange } from '../types';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

/**
 * Writes to an existing file. A handle reports a full disk, whereas `File.write` can write only
 * a part on Android, and raises an Objective-C exception when it appends on iOS.
 */
export function writeThroughHandle(
  file: File,
  bytes: Uint8Array,
  mode: FileMode,
  offset?: number,
): void {
  withHandle(file, mode, (handle) => {
    if (offset !== undefined) handle.offset = offset;
    handle.writeBytes(bytes);
  });
}
