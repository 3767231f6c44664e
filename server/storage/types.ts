/** Files in directories. The server generates every name; none comes from a client unparsed. */
export interface MediaStorage {
  /** Replaces the file atomically, and resolves once it is durable. */
  writeFile(directory: string, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Returns null when the file does not exist. */
  readFile(directory: string, fileName: string): Promise<Uint8Array | null>;
  listFileNames(directory: string): Promise<string[]>;
  /** Deletes everything under `directory`, which need not exist. */
  deleteDirectory(directory: string): Promise<void>;
}
