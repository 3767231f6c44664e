import { useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ProgressPanel } from '../../components/feedback/ProgressPanel';
import type { FileExport } from '../../hooks/useExport';
import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import { getUserMessage } from '../../models/errors';
import type { Rectangle } from '../../models/geometry';

interface ExportFooterProps {
  fileExport: FileExport;
  label: string;
  progressTitle: string;
  isDisabled: boolean;
}

/** The screen stays on, because the app lock would cancel a long export. */
function ExportProgress(props: ComponentProps<typeof ProgressPanel>): ReactElement {
  useKeepScreenOn();
  return <ProgressPanel {...props} />;
}

/** The button that starts an export, then its progress or its error. */
export function ExportFooter({
  fileExport,
  label,
  progressTitle,
  isDisabled,
}: ExportFooterProps): ReactElement {
  const { state, start, cancel } = fileExport;
  const footerRef = useRef<View>(null);

  /** The New Architecture measures synchronously. */
  function getAnchor(): Rectangle | undefined {
    let anchor: Rectangle | undefined;
    footerRef.current?.measureInWindow((x, y, width, height) => (anchor = { x, y, width, height }));
    return anchor;
  }

  return (
    <View ref={footerRef} collapsable={false} className="gap-2">
      {state.status === 'failed' && (
        <Banner
          variant="destructive"
          title="Could not export"
          message={getUserMessage(state.error)}
        />
      )}
      {state.status === 'ready' && <Banner variant="success" message="Your file is ready." />}
      {state.status === 'running' ? (
        <ExportProgress title={progressTitle} progress={state.progress} onCancel={cancel} />
      ) : (
        <Button
          label={state.status === 'ready' ? 'Share' : label}
          icon="share"
          size="large"
          isDisabled={isDisabled}
          onPress={() => start(getAnchor)}
        />
      )}
    </View>
  );
}
