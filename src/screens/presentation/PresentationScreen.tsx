import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ErrorState } from '../../components/feedback/ErrorState';
import { DarkScope } from '../../components/layout/DarkScope';
import { Screen } from '../../components/layout/Screen';
import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { Appear } from '../../components/overlays/Appear';
import { Text } from '../../components/text/Text';
import { useRouteParams } from '../../hooks/useRouteParams';
import { clampValue, type Size } from '../../models/geometry';
import { PresentedComparison } from './PresentedComparison';
import { PresentedPhoto } from './PresentedPhoto';
import { usePresentationGuard } from './usePresentationGuard';

/** For the patient to hold: the chosen content, with no name and no way to another record. */
export function PresentationScreen(): ReactElement {
  const { content } = useRouteParams('Presentation');
  const navigation = useNavigation();
  const guard = usePresentationGuard();
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const [pageIndex, setPageIndex] = useState(0);
  const pages = content.kind === 'photos' ? content.mediaIds : content.views;

  function changePage(step: number): void {
    setPageIndex(clampValue(pageIndex + step, 0, pages.length - 1));
  }

  function renderPage(bounds: Size): ReactNode {
    const page = pages[pageIndex];
    if (typeof page === 'string')
      return <PresentedPhoto mediaId={page} bounds={bounds} onSwipe={changePage} />;
    return page && <PresentedComparison view={page} bounds={bounds} />;
  }

  return (
    <DarkScope isFocused>
      <Screen testID="presentation">
        <View className="flex-row items-center gap-3 px-4 py-2">
          {pages.length > 1 && (
            <>
              <IconButton
                icon="chevronLeft"
                label="Previous"
                variant="glass"
                isDisabled={pageIndex === 0}
                onPress={() => changePage(-1)}
              />
              <Text aria-live="polite" variant="subhead" weight="medium">
                {pageIndex + 1} of {pages.length}
              </Text>
              <IconButton
                icon="chevronRight"
                label="Next"
                variant="glass"
                isDisabled={pageIndex === pages.length - 1}
                onPress={() => changePage(1)}
              />
            </>
          )}
          <Button
            variant="glass"
            icon="lock"
            label="End"
            aria-label="End presentation"
            onPress={navigation.goBack}
            className="ml-auto"
          />
        </View>
        <View className="mx-2 mb-2 flex-1" onLayout={handleStageLayout}>
          {guard.error && (
            <ErrorState
              title="Could not start the presentation"
              error={guard.error}
              onRetry={guard.retryStart}
            />
          )}
          {guard.isStarted && stageSize && (
            <Appear key={pageIndex} style={StyleSheet.absoluteFill}>
              {renderPage(stageSize)}
            </Appear>
          )}
        </View>
      </Screen>
    </DarkScope>
  );
}
