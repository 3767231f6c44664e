import type { ReactElement } from 'react';

import { ProgressPanel } from '../../components/feedback/ProgressPanel';
import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import type { BackupJob } from '../../stores/backupStore';

const STAGE_TEXTS = {
  'backing-up': { title: 'Backing up', detail: 'Keep Sameframe open until it finishes.' },
  verifying: {
    title: 'Checking the backup',
    detail: 'Nothing is changed until the whole file is checked.',
  },
  restoring: {
    title: 'Restoring',
    detail: 'If you cancel, restore the same file again to continue.',
  },
};

export function BackupProgress({ job }: { job: BackupJob }): ReactElement {
  useKeepScreenOn();
  return (
    <ProgressPanel {...STAGE_TEXTS[job.stage]} progress={job.progress} onCancel={job.cancel} />
  );
}
