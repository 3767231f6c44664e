import { posix } from 'node:path';

/**
 * An in-memory stand-in for expo-file-system that is as strict as the native module: `delete` and
 * `open` throw on a missing file, and `move` needs an existing parent and mutates `uri`.
 */
export const fakeDisk = {
  containerUri: '',
  bytesByUri: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
  openHandleCount: 0,
  /** Thrown by every write while it is set. */
  writeError: null as Error | null,
};

export function resetFakeDisk(): void {
  fakeDisk.containerUri = 'file:///container-1';
  fakeDisk.bytesByUri = new Map();
  fakeDisk.directoryUris = new Set();
  fakeDisk.openHandleCount = 0;
  fakeDisk.writeError = null;
}

/** Moves every file to `containerUri`, as iOS does when it updates an app. */
export function moveFakeContainer(containerUri: string): void {
  fakeDisk.bytesByUri = new Map(
    [...fakeDisk.bytesByUri].map(([uri, bytes]) => [
      uri.replace(fakeDisk.containerUri, containerUri),
      bytes,
    ]),
  );
  fakeDisk.containerUri = containerUri;
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

function joinUri(segments: (string | { uri: string })[]): string {
  return segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

function getBytes(uri: string): Uint8Array {
  const bytes = fakeDisk.bytesByUri.get(uri);
  if (!bytes) throw new Error(`${uri} does not exist`);
  return bytes;
}

function writeAtOffset(uri: string, offset: number, bytes: Uint8Array): void {
  if (fakeDisk.writeError) throw fakeDisk.writeError;
  const result = new Uint8Array(Math.max(getBytes(uri).length, offset + bytes.length));
  result.set(getBytes(uri));
  result.set(bytes, offset);
  fakeDisk.bytesByUri.set(uri, result);
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  readonly uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = joinUri(segments);
  }

  get exists(): boolean {
    return fakeDisk.directoryUris.has(this.uri) || this.listFileUris().length > 0;
  }

  create(): void {
    fakeDisk.directoryUris.add(this.uri);
  }

  createFile(name: string): File {
    const file = new File(this, name);
    file.create();
    return file;
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listFileUris()) fakeDisk.bytesByUri.delete(uri);
    fakeDisk.directoryUris.delete(this.uri);
  }

  private listFileUris(): string[] {
    return [...fakeDisk.bytesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

export class File {
  static pickFileAsync = jest.fn();
  uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = joinUri(segments);
  }

  get exists(): boolean {
    return fakeDisk.bytesByUri.has(this.uri);
  }

  get name(): string {
    return posix.basename(this.uri);
  }

  get size(): number {
    return getBytes(this.uri).length;
  }

  get parentDirectory(): Directory {
    return new Directory(posix.dirname(this.uri));
  }

  create(): void {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    fakeDisk.bytesByUri.set(this.uri, new Uint8Array());
  }

  async bytes(): Promise<Uint8Array> {
    return getBytes(this.uri).slice();
  }

  write(bytes: Uint8Array, options: { append: boolean }): void {
    if (!options.append) fakeDisk.bytesByUri.set(this.uri, new Uint8Array());
    writeAtOffset(this.uri, this.size, bytes);
  }

  open(mode: string) {
    const { uri, size } = this;
    if (mode === FileMode.Truncate) fakeDisk.bytesByUri.set(uri, new Uint8Array());
    fakeDisk.openHandleCount += 1;
    const handle = {
      offset: mode === FileMode.Append ? size : 0,
      readBytes: (length: number) => getBytes(uri).slice(handle.offset, handle.offset + length),
      writeBytes: (bytes: Uint8Array) => writeAtOffset(uri, handle.offset, bytes),
      close() {
        fakeDisk.openHandleCount -= 1;
      },
    };
    return handle;
  }

  async copy(destination: File, options?: { overwrite: boolean }): Promise<void> {
    if (!destination.parentDirectory.exists) throw new Error('The parent does not exist');
    if (destination.exists && !options?.overwrite) throw new Error('The destination exists');
    fakeDisk.bytesByUri.set(destination.uri, getBytes(this.uri));
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete(): void {
    if (!fakeDisk.bytesByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export const Paths = {
  availableDiskSpace: null,
  get document(): Directory {
    return new Directory(fakeDisk.containerUri, 'Documents');
  },
  get cache(): Directory {
    return new Directory(fakeDisk.containerUri, 'Caches');
  },
};
