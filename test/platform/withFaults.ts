import type { FileStore, ServicePlatform, SqliteDriver } from '../../src/platform/types';

/** `fail` rejects one call. `crash` rejects that call and every later one. */
export type FaultKind = 'fail' | 'crash';

interface FaultControls {
  /** Arms a fault for the file or database call `callNumber`, counted from 1 after this call. */
  injectFault(kind: FaultKind, callNumber: number): void;
  clearFault(): void;
  /** Returns false when the operation made fewer than `callNumber` calls, which ends a sweep. */
  hasFaultOccurred(): boolean;
}

type Guard = <Arguments extends unknown[], Result>(
  operation: (...parameters: Arguments) => Promise<Result>,
  runPartially?: (...parameters: Arguments) => Promise<Result>,
) => (...parameters: Arguments) => Promise<Result>;

function getFirstHalf(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

function guardFileStore(files: FileStore, guard: Guard): Partial<FileStore> {
  return {
    getByteCount: guard(files.getByteCount),
    readBytes: guard(files.readBytes),
    writeBytes: guard(files.writeBytes, (path, bytes) =>
      files.writeBytes(path, getFirstHalf(bytes)),
    ),
    appendBytes: guard(files.appendBytes, (path, bytes) =>
      files.appendBytes(path, getFirstHalf(bytes)),
    ),
    overwriteBytes: guard(files.overwriteBytes),
    moveFile: guard(files.moveFile),
    copyFile: guard(files.copyFile),
    deleteFile: guard(files.deleteFile),
    deleteDirectory: guard(files.deleteDirectory),
    clearTemporaryFiles: guard(files.clearTemporaryFiles),
  };
}

function guardSqliteDriver(sqlite: SqliteDriver, guard: Guard): SqliteDriver {
  return {
    openConnection: guard(async () => {
      const connection = await sqlite.openConnection();
      return {
        executeScript: guard(connection.executeScript),
        executeQuery: guard(connection.executeQuery),
        close: connection.close,
      };
    }),
  };
}

/** Adds fault injection to `files` and `sqlite`. A faulted write leaves half of its bytes. */
export function withFaults<Platform extends ServicePlatform>(
  platform: Platform,
): Platform & { faults: FaultControls } {
  let fault: { kind: FaultKind; callNumber: number } | null = null;
  let callCount = 0;

  const guard: Guard =
    (operation, runPartially) =>
    async (...parameters) => {
      callCount += 1;
      const { kind, callNumber } = fault ?? { kind: 'fail', callNumber: Infinity };
      if (callCount < callNumber || (callCount > callNumber && kind === 'fail')) {
        return operation(...parameters);
      }
      if (callCount === callNumber) await runPartially?.(...parameters);
      throw new Error(`Injected fault "${kind}" at call ${callNumber}`);
    };

  return {
    ...platform,
    files: { ...platform.files, ...guardFileStore(platform.files, guard) },
    sqlite: { ...platform.sqlite, ...guardSqliteDriver(platform.sqlite, guard) },
    faults: {
      injectFault(kind, callNumber) {
        fault = { kind, callNumber };
        callCount = 0;
      },
      clearFault() {
        fault = null;
      },
      hasFaultOccurred: () => fault !== null && callCount >= fault.callNumber,
    },
  };
}
