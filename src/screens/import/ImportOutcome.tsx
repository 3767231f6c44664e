import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { formatImportTitle, SKIP_REASONS, type ImportResult } from '../../models/import';
import { formatCount } from '../../models/text';
import { openPaywall } from '../../stores/paywallStore';
import { ImportHeading } from './ImportHeading';
import { SkippedFileList } from './SkippedFileList';

export function ImportOutcome({ result }: { result: ImportResult }): ReactElement {
  const visitCount = new Set(result.importedItems.map((item) => item.visitId)).size;
  const hasImported = visitCount > 0;
  return (
    <>
      <ImportHeading
        tone={hasImported ? 'success' : 'warning'}
        title={formatImportTitle(result)}
        detail={
          hasImported
            ? `Filed under ${formatCount(visitCount, 'visit')}`
            : 'The record is unchanged.'
        }
      />
      <SkippedFileList files={result.skippedFiles} />
      {result.skippedFiles.some(({ reason }) => reason === SKIP_REASONS.cap) && (
        <Button variant="proTinted" label="See Sameframe Pro" onPress={() => openPaywall('cap')} />
      )}
      {hasImported && (
        <Banner
          variant="action"
          icon="photos"
          title="The originals are still in your photo library"
          message="Sameframe’s lock does not cover them. Delete them there, and from its trash, if they should be kept only in this record."
        />
      )}
    </>
  );
}
