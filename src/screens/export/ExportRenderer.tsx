import { useEffect, useRef, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { AppError } from '../../models/errors';
import { usePlatform } from '../../platform/PlatformContext';
import {
  cancelRenderJob,
  isJobPending,
  useRenderJobStore,
  type RenderJob,
} from '../../stores/renderJobStore';
import { ExportPicture } from './ExportPicture';

function JobCanvas({ job }: { job: RenderJob }): ReactElement {
  const { files, viewCapturer } = usePlatform();
  const canvasRef = useRef<View>(null);
  const hasCaptureStarted = useRef(false);

  async function captureCanvas(): Promise<void> {
    const path = await viewCapturer.captureView(canvasRef, job.format);
    if (isJobPending(job)) job.resolve(path);
    else await files.deleteFile(path);
  }

  function handleDisplay(): void {
    if (hasCaptureStarted.current) return;
    hasCaptureStarted.current = true;
    captureCanvas().catch(job.reject);
  }

  return (
    <View ref={canvasRef} testID="export-canvas" collapsable={false} className="absolute">
      <ExportPicture
        drawing={job.drawing}
        // A capture has one pixel per physical pixel; enlarging it afterwards would blur it.
        width={job.pixelWidth / PixelRatio.get()}
        onDisplay={handleDisplay}
        onError={() => job.reject(new AppError('unreadable-file', 'A photo did not load'))}
      />
    </View>
  );
}

/** Draws the pending render job at full size, hidden beneath the navigator, and captures it. */
export function ExportRenderer(): ReactElement | null {
  const job = useRenderJobStore((state) => state.job);
  useEffect(() => cancelRenderJob, []);
  if (!job) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <JobCanvas key={job.id} job={job} />
    </View>
  );
}
