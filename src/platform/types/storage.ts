export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access to it. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays in column order; `[]` when it has none. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openConnection(): Promise<SqliteConnection>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * App-private files, addressed by paths relative to the storage root. Paths under
 * `TEMPORARY_DIRECTORY` are temporary, and every adapter that produces a file returns such a path.
 * Writes create missing parent directories. A write to a full disk rejects with
 * `AppError('storage-full')`.
 */
export interface FileStore {
  /** Returns a URI for image and video views. It is valid for this launch only. */
  getUri(path: string): string;
  /** Returns null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** Returns an exactly sized buffer. A `range` past the end of the file is shortened. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces an existing destination. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes the directory with its contents. Succeeds when it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes `TEMPORARY_DIRECTORY` and the cache directories of the native modules. */
  clearTemporaryFiles(): Promise<void>;
  /** Returns null when the system does not report it. */
  getFreeByteCount(): Promise<number | null>;
}

/** A file outside the app that is written front to back. */
export interface DocumentWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Closes and deletes the incomplete file. */
  discard(): Promise<void>;
}

export interface DocumentReader {
  fileName: string;
  byteCount: number;
  readBytes(range: ByteRange): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Files in a location that the user chooses. Both methods return null when the user cancels. */
export interface DocumentPicker {
  createDocument(fileName: string, mimeType: string): Promise<DocumentWriter | null>;
  openDocument(): Promise<DocumentReader | null>;
}

export interface SecureStore {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}
