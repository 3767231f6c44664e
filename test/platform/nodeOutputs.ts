import { basename } from 'node:path';

import type { Size } from '../../src/models/geometry';
import type { FileStore, Printer, ShareOptions, Sharing } from '../../src/platform/types';
import { createTemporaryPath } from './nodeFileStore';

interface SharedFile extends ShareOptions {
  path: string;
  fileName: string;
  /** The content at the time of sharing. */
  bytes: Uint8Array;
}

export interface NodeSharing extends Sharing {
  sharedFiles: SharedFile[];
}

export function createNodeSharing(files: FileStore): NodeSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile(path, options) {
      const bytes = await files.readBytes(path);
      sharedFiles.push({ ...options, path, fileName: basename(path), bytes });
    },
  };
}

export interface NodePrinter extends Printer {
  renderedDocuments: { html: string; pageSize: Size }[];
  printedHtml: string[];
}

/** The file that `renderPdf` writes is a PDF header followed by the HTML. */
export function createNodePrinter(files: FileStore): NodePrinter {
  const renderedDocuments: NodePrinter['renderedDocuments'] = [];
  const printedHtml: string[] = [];
  return {
    renderedDocuments,
    printedHtml,
    async renderPdf(html, pageSize) {
      renderedDocuments.push({ html, pageSize });
      const path = createTemporaryPath('pdf');
      await files.writeBytes(path, new TextEncoder().encode(`%PDF-1.4\n${html}`));
      return path;
    },
    async printHtml(html) {
      printedHtml.push(html);
    },
  };
}
