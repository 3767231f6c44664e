import type { ExportTask, RenderRequest } from '../src/models/export';
import { getTemporaryPath } from '../src/models/filePaths';
import type { ServiceContext } from '../src/services/context';

export const RENDERED_BYTES = new TextEncoder().encode('rendered image');

interface TestExportTask extends ExportTask {
  requests: RenderRequest[];
  progressValues: number[];
  cancel: () => void;
}

/** Records each render request of a service, and returns a file of `RENDERED_BYTES`. */
export function createExportTask({ platform }: ServiceContext): TestExportTask {
  const controller = new AbortController();
  const requests: RenderRequest[] = [];
  const progressValues: number[] = [];
  return {
    requests,
    progressValues,
    signal: controller.signal,
    cancel: () => controller.abort(),
    onProgress: (progress) => progressValues.push(progress),
    async renderDrawing(request) {
      requests.push(request);
      const path = getTemporaryPath(platform.crypto.createUuid());
      await platform.files.writeBytes(path, RENDERED_BYTES);
      return path;
    },
  };
}
