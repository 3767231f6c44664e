import { AppError } from '../../src/models/errors';
import type { Printer } from '../../src/platform/types';
import type { PrintRequest } from '../services/printService';
import type { BrowserFileStore } from './files';

function createPrintError(reason: string, cause?: unknown): AppError {
  return new AppError('storage-failure', `The print service failed: ${reason}`, {
    cause,
    userMessage: `The browser preview could not make the PDF. ${reason}`,
  });
}

export function createBrowserPrinter(files: BrowserFileStore, printServiceUrl: string): Printer {
  return {
    async renderPdf(html, pageSize) {
      const request: PrintRequest = { html, pageSize };
      const response = await fetch(`${printServiceUrl}/pdf`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
      }).catch((error: unknown) => {
        throw createPrintError('Start the dev services with "npm run dev:services".', error);
      });
      if (!response.ok) {
        const { message }: { message: string } = await response.json();
        throw createPrintError(message);
      }
      return files.writeTemporaryFile(await response.blob(), 'pdf');
    },

    async printHtml(html) {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    },
  };
}
