import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LiveComparison } from '../../components/comparison/LiveComparison';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { Sheet } from '../../components/overlays/Sheet';
import { useAutoAlign, useComparedPhotos } from '../../hooks/useComparisons';
import {
  NO_ALIGNMENT,
  SIDES,
  type Alignment,
  type ComparisonView,
  type Side,
} from '../../models/comparison';
import { shouldStackPanes } from '../../models/comparisonLayout';
import type { MediaPreview } from '../../models/records';
import { confirmAction, confirmDiscardChanges } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { useLayout } from '../../theme/useLayout';
import { ExportSheet } from '../export/ExportSheet';
import { DownloadStatus } from '../shared/DownloadStatus';
import { AlignEditor } from './align/AlignEditor';
import { CompareHeader } from './CompareHeader';
import { CompareToolbar } from './CompareToolbar';
import { PairBar } from './PairBar';
import { PhotoPicker } from './PhotoPicker';
import { PhotoSidebar } from './PhotoSidebar';
import { useComparisonDraft } from './useComparisonDraft';

interface CompareWorkspaceProps {
  patientId: string;
  patientName: string | undefined;
  initialView: ComparisonView;
  comparisonId: string | undefined;
  /** The patient's photos, oldest first. */
  availablePhotos: MediaPreview[];
}

export function CompareWorkspace({
  patientId,
  patientName,
  initialView,
  comparisonId,
  availablePhotos,
}: CompareWorkspaceProps): ReactElement {
  const navigation = useNavigation();
  const { isSplit, isTablet } = useLayout();
  const draft = useComparisonDraft(initialView, comparisonId);
  const { view } = draft;
  const photosQuery = useComparedPhotos(view);
  const autoAlign = useAutoAlign();
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const [isAligning, setIsAligning] = useState(false);
  const [pickedSide, setPickedSide] = useState<Side | null>(null);
  const [exportedView, setExportedView] = useState<ComparisonView | null>(null);
  const photos = photosQuery.isError ? undefined : photosQuery.data;

  // The editor guards its own work while it is open.
  usePreventRemove(draft.hasUnsavedPoints && !isAligning, async ({ data }) => {
    if (await confirmDiscardChanges()) navigation.dispatch(data.action);
  });

  async function alignAutomatically(): Promise<void> {
    const outcome = await autoAlign.run(view);
    if (!outcome.isSuccess || !navigation.isFocused()) return;
    if (outcome.result) {
      draft.applyAlignment(view, outcome.result, false);
      const resetAlignment = () => draft.applyAlignment(view, NO_ALIGNMENT, false);
      showToast({
        message: 'Photos aligned',
        kind: 'success',
        action: { label: 'Reset', onPress: resetAlignment },
      });
      return;
    }
    const isConfirmed = await confirmAction({
      title: 'No confident match',
      message:
        'These photos could not be aligned automatically. Mark the same two landmarks in each instead.',
      confirmLabel: 'Align by hand',
    });
    setIsAligning(isConfirmed);
  }

  function closeEditor(alignment: Alignment | null): void {
    if (alignment) draft.applyAlignment(view, alignment, true);
    setIsAligning(false);
  }

  function openExport(): void {
    const isStacked = !!photos && !!stageSize && shouldStackPanes(photos, stageSize);
    setExportedView({ ...draft.readView(), isStacked });
  }

  if (isAligning && photos)
    return <AlignEditor photos={photos} initialAlignment={view} onClose={closeEditor} />;

  const pickerProps = { photos: availablePhotos, ids: view };
  return (
    <Screen>
      <CompareHeader
        patientName={patientName}
        photos={photos}
        showsAnnotations={view.showsAnnotations}
        onToggleAnnotations={() => draft.changeView({ showsAnnotations: !view.showsAnnotations })}
        onPresent={() =>
          navigation.navigate('Presentation', {
            content: { kind: 'comparisons', views: [draft.readView()] },
          })
        }
        onExport={openExport}
        onSave={draft.saveDraft}
      />
      <View
        className={isTablet ? 'flex-1 flex-row gap-4 px-5 pb-6 pt-3' : 'flex-1 flex-row px-4 pb-3'}
      >
        <View className={isTablet ? 'flex-1 gap-5' : 'flex-1 gap-3'}>
          {!isSplit && (
            <PairBar {...pickerProps} onPick={setPickedSide} onSwap={draft.swapPhotos} />
          )}
          {photos &&
            SIDES.map((side) => <DownloadStatus key={photos[side].id} item={photos[side]} />)}
          <View className="flex-1" onLayout={handleStageLayout}>
            {photosQuery.isError ? (
              <ErrorState
                title="Could not show these photos"
                error={photosQuery.error}
                onRetry={photosQuery.refetch}
              />
            ) : photos && stageSize ? (
              <LiveComparison
                view={view}
                photos={photos}
                controls={draft.controls}
                bounds={stageSize}
              />
            ) : (
              <Skeleton className="flex-1 rounded-card" />
            )}
          </View>
          <CompareToolbar
            mode={view.mode}
            isDisabled={!photos}
            isAutoAligning={autoAlign.isRunning}
            onChangeMode={(mode) => draft.changeView({ mode })}
            onAutoAlign={alignAutomatically}
            onAlign={() => setIsAligning(true)}
          />
        </View>
        {isSplit && (
          <PhotoSidebar {...pickerProps} onSelect={draft.selectPhoto} onSwap={draft.swapPhotos} />
        )}
      </View>
      {pickedSide && (
        <Sheet
          title={`Choose photo ${pickedSide.toUpperCase()}`}
          isScrollable={false}
          onClose={() => setPickedSide(null)}
        >
          <PhotoPicker
            {...pickerProps}
            onSelect={(mediaId) => draft.selectPhoto(pickedSide, mediaId) && setPickedSide(null)}
          />
        </Sheet>
      )}
      {exportedView && (
        <ExportSheet
          patientId={patientId}
          subject={{ kind: 'comparisons', views: [exportedView] }}
          onClose={() => setExportedView(null)}
        />
      )}
    </Screen>
  );
}
