import type { DocumentPicker, MediaPicker, Sharing } from '../../src/platform/types';
import type { BrowserFileStore } from './files';
import { createBlob, getBlobBytes } from './files';

function downloadBlob(blob: Blob, fileName: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blob], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Returns `[]` when the user cancels. */
function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserSharing(files: BrowserFileStore): Sharing {
  return {
    async shareFile(path, { mimeType }) {
      downloadBlob(await files.readBlob(path), path.slice(path.lastIndexOf('/') + 1), mimeType);
    },
  };
}

export function createBrowserMediaPicker(files: BrowserFileStore): MediaPicker {
  return {
    // Like Android's older picker, a file input has no selection limit.
    async pickMedia() {
      const selection = await chooseFiles({ accept: 'image/*,video/*,.heic', multiple: true });
      return Promise.all(
        selection.map(async (file) => ({
          path: await files.writeTemporaryFile(file, file.name.split('.').pop() ?? ''),
          fileName: file.name,
        })),
      );
    },
    getPendingMedia: async () => [],
  };
}

export const browserDocumentPicker: DocumentPicker = {
  async createDocument(fileName, mimeType) {
    const parts: Blob[] = [];
    return {
      async appendBytes(bytes) {
        parts.push(createBlob(bytes));
      },
      async close() {
        downloadBlob(new Blob(parts), fileName, mimeType);
      },
      async discard() {
        parts.length = 0;
      },
    };
  },

  async openDocument() {
    const [file] = await chooseFiles({});
    if (!file) {
      return null;
    }
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: ({ offset, length }) => getBlobBytes(file.slice(offset, offset + length)),
      close: async () => {},
    };
  },
};
