import type { ReactElement } from 'react';

import { Icon } from '../../components/icons/Icon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { groupFileNamesByReason, type SkippedFile } from '../../models/import';
import { formatCount } from '../../models/text';

export function SkippedFileList({ files }: { files: SkippedFile[] }): ReactElement | null {
  if (files.length === 0) return null;
  return (
    <ListGroup header={`${formatCount(files.length, 'file')} skipped`} separatorInset={50}>
      {groupFileNamesByReason(files).map(([reason, fileNames]) => (
        <ListRow
          key={reason}
          leading={<Icon name="warning" tone="warning" />}
          title={fileNames.join(', ')}
          subtitle={reason}
        />
      ))}
    </ListGroup>
  );
}
