import fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';

import type { DocumentPicker, FileStore, MediaPicker, PickedFile } from '../../src/platform/types';
import { createTemporaryPath, readFileRange } from './nodeFileStore';

export interface NodeMediaPicker extends MediaPicker {
  /** Queues one selection of absolute paths. With an empty queue, the user cancels. */
  queueSelection(sourcePaths: string[]): void;
  /** Sets what the next `getPendingMedia` returns. */
  setPendingSelection(sourcePaths: string[]): void;
}

export function createNodeMediaPicker(files: FileStore): NodeMediaPicker {
  const selections: string[][] = [];
  let pendingSelection: string[] = [];

  async function copyFiles(sourcePaths: string[]): Promise<PickedFile[]> {
    const pickedFiles: PickedFile[] = [];
    for (const sourcePath of sourcePaths) {
      const path = createTemporaryPath(extname(sourcePath).slice(1) || 'bin');
      await files.writeBytes(path, readFileRange(sourcePath));
      pickedFiles.push({ path, fileName: basename(sourcePath) });
    }
    return pickedFiles;
  }

  return {
    pickMedia: (selectionLimit) => copyFiles((selections.shift() ?? []).slice(0, selectionLimit)),
    getPendingMedia: () => copyFiles(pendingSelection.splice(0)),
    queueSelection(sourcePaths) {
      selections.push(sourcePaths);
    },
    setPendingSelection(sourcePaths) {
      pendingSelection = [...sourcePaths];
    },
  };
}

export interface NodeDocumentPicker extends DocumentPicker {
  /** The absolute path that both methods use. Null makes the user cancel. */
  getDocumentPath(): string | null;
  setDocumentPath(absolutePath: string | null): void;
  /** The `fileName` of each `createDocument` call. */
  suggestedFileNames: string[];
}

export function createNodeDocumentPicker(directory: string): NodeDocumentPicker {
  let documentPath: string | null = join(directory, 'document');
  const suggestedFileNames: string[] = [];

  return {
    suggestedFileNames,
    getDocumentPath: () => documentPath,
    setDocumentPath(absolutePath) {
      documentPath = absolutePath;
    },
    async createDocument(fileName) {
      suggestedFileNames.push(fileName);
      const path = documentPath;
      if (path === null) return null;
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, '');
      return {
        appendBytes: async (bytes) => fs.appendFileSync(path, bytes),
        close: async () => undefined,
        discard: async () => fs.rmSync(path, { force: true }),
      };
    },
    async openDocument() {
      const path = documentPath;
      if (path === null) return null;
      return {
        fileName: basename(path),
        byteCount: fs.statSync(path).size,
        readBytes: async (range) => readFileRange(path, range),
        close: async () => undefined,
      };
    },
  };
}
