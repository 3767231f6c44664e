import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ProgressPanel } from '../../components/feedback/ProgressPanel';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { useTagNames } from '../../hooks/useTags';
import { useTrashEntries } from '../../hooks/useTrash';
import { TRASH_RETENTION_DAYS } from '../../models/retention';
import { describeEntry } from './describeEntry';
import { TrashRow } from './TrashRow';
import { useTrashActions } from './useTrashActions';

export function TrashScreen(): ReactElement {
  const navigation = useNavigation();
  const { entries, loadMore } = useTrashEntries();
  const locationNames = useTagNames('location');
  const { restoreSelection, purgeSelection, purgeProgress, isRestoring } = useTrashActions();
  const entryCount = entries.data?.length ?? 0;

  function renderContent(): ReactElement {
    if (purgeProgress !== null)
      return <ProgressPanel title="Erasing files" progress={purgeProgress} />;
    if (entries.isError)
      return (
        <ErrorState title="Could not load Trash" error={entries.error} onRetry={entries.refetch} />
      );
    if (entries.isPending) return <ListSkeleton label="Loading Trash" leading="thumbnail" />;
    if (entryCount === 0) {
      return (
        <EmptyState
          icon="trash"
          title="Trash is empty"
          message="Patients, visits and photos that you delete wait here, in case you need them back."
        />
      );
    }
    return (
      <FlashList
        data={entries.data}
        keyExtractor={(entry) => entry.id}
        onEndReached={loadMore}
        contentContainerStyle={{ paddingBottom: 24 }}
        renderItem={({ item: entry, index }) => (
          <TrashRow
            entry={entry}
            {...describeEntry(entry, locationNames)}
            isFirst={index === 0}
            isLast={index === entryCount - 1}
            onRestore={() => restoreSelection(entry)}
            onDelete={() => purgeSelection(entry)}
          />
        )}
      />
    );
  }

  return (
    <Page
      title="Trash"
      subtitle={`Deleted permanently after ${TRASH_RETENTION_DAYS} days.`}
      isScrollable={false}
      onBack={navigation.goBack}
      actions={
        entryCount > 0 && (
          <>
            <Button
              variant="card"
              label="Restore all"
              isLoading={isRestoring}
              onPress={() => restoreSelection('all')}
            />
            <Button
              variant="card"
              tone="destructive"
              label="Delete all"
              onPress={() => void purgeSelection('all')}
            />
          </>
        )
      }
    >
      {renderContent()}
    </Page>
  );
}
