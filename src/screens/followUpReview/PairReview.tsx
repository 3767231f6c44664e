import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CardGrid } from '../../components/lists/CardGrid';
import { useAction } from '../../hooks/useAction';
import { useTagNames } from '../../hooks/useTags';
import type {
  Alignment,
  ComparedPhoto,
  ComparisonMode,
  ComparisonView,
  Pair,
} from '../../models/comparison';
import { formatViewTitle } from '../../models/comparisonPairs';
import { saveComparisons } from '../../services/comparisons/comparisons';
import { confirmDiscardChanges, showAlert } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { useLayout } from '../../theme/useLayout';
import { AlignEditor } from '../compare/align/AlignEditor';
import { ExportSheet } from '../export/ExportSheet';
import { PairCard } from './PairCard';
import { ReviewSummary } from './ReviewSummary';
import { useFollowUpReview, type ReviewedPair } from './useFollowUpReview';

const MIN_CARD_WIDTH = 340;

function formatSavedMessage(savedCount: number, pairCount: number): string {
  const message = savedCount === 1 ? '1 comparison saved' : `${savedCount} comparisons saved`;
  return savedCount === pairCount ? message : `${message}, ${pairCount - savedCount} left out`;
}

interface PairReviewProps {
  patientId: string;
  patientName: string | undefined;
  photoPairs: Pair<ComparedPhoto>[];
}

export function PairReview({ patientId, patientName, photoPairs }: PairReviewProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const locationNames = useTagNames('location');
  const [mode, setMode] = useState<ComparisonMode>('side');
  const [adjustedPair, setAdjustedPair] = useState<ReviewedPair | null>(null);
  const [exportedViews, setExportedViews] = useState<ComparisonView[] | null>(null);
  const { pairs, hasManualAlignment, decidePair, waitForPairs } = useFollowUpReview(
    photoPairs,
    mode,
  );
  const isSavedRef = useRef(false);

  // The editor guards its own work while it is open.
  usePreventRemove(hasManualAlignment && !adjustedPair, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscardChanges())) navigation.dispatch(data.action);
  });

  /** Resolves to null when nothing is included, or when the user has left meanwhile. */
  async function waitForIncludedViews(): Promise<ComparisonView[] | null> {
    const views = (await waitForPairs()).filter((pair) => pair.isIncluded).map((pair) => pair.view);
    if (!navigation.isFocused()) return null;
    if (views.length > 0) return views;
    void showAlert({
      title: 'No pair is included',
      message: 'Align a pair by hand, or tick it to use it as it is.',
    });
    return null;
  }

  const saveAll = useAction('Could not save the comparisons', async (context) => {
    const views = await waitForIncludedViews();
    if (!views) return;
    await saveComparisons(context, views);
    isSavedRef.current = true;
    showToast({ message: formatSavedMessage(views.length, pairs.length), kind: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });

  async function presentPairs(): Promise<void> {
    const views = await waitForIncludedViews();
    if (views) navigation.navigate('Presentation', { content: { kind: 'comparisons', views } });
  }

  function closeEditor(pair: ReviewedPair, alignment: Alignment | null): void {
    if (alignment) decidePair(pair, { alignment, isIncluded: true });
    setAdjustedPair(null);
  }

  if (adjustedPair) {
    return (
      <AlignEditor
        photos={adjustedPair.photos}
        initialAlignment={adjustedPair.view}
        onClose={(alignment) => closeEditor(adjustedPair, alignment)}
      />
    );
  }

  const isSaving = saveAll.isRunning;
  const buttonProps = isTablet ? {} : ({ size: 'large', className: 'flex-1' } as const);
  const actions = (
    <>
      <Button
        {...buttonProps}
        variant="card"
        icon="share"
        label="Export PDF"
        isDisabled={isSaving}
        onPress={async () => setExportedViews(await waitForIncludedViews())}
      />
      <Button {...buttonProps} label="Save all" onPress={() => saveAll.run()} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Follow-up"
        subtitle={patientName}
        backIcon="close"
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton
              icon="present"
              label="Present"
              isDisabled={isSaving}
              onPress={presentPairs}
            />
            {isTablet && actions}
          </>
        }
      />
      <CardGrid
        items={pairs}
        minCardWidth={MIN_CARD_WIDTH}
        header={
          <ReviewSummary pairs={pairs} mode={mode} isDisabled={isSaving} onChangeMode={setMode} />
        }
        renderCard={(pair, width) => (
          <PairCard
            pair={pair}
            title={formatViewTitle(pair.photos.b, locationNames)}
            width={width}
            isDisabled={isSaving}
            onToggle={() => decidePair(pair, { isIncluded: !pair.isIncluded })}
            onAdjust={() => setAdjustedPair(pair)}
          />
        )}
      />
      {!isTablet && <View className="flex-row gap-3 px-4 py-3">{actions}</View>}
      {exportedViews && (
        <ExportSheet
          patientId={patientId}
          subject={{ kind: 'comparisons', views: exportedViews }}
          onClose={() => setExportedViews(null)}
        />
      )}
    </Screen>
  );
}
