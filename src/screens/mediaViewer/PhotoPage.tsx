import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AnnotatedPhoto } from '../../components/annotation/AnnotatedPhoto';
import { ErrorState } from '../../components/feedback/ErrorState';
import { useZoom } from '../../components/media/useZoom';
import type { AnnotationContent } from '../../models/annotation';
import { formatCaptureTime } from '../../models/dates';
import { fitSize, getDisplayedSize, type Size } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import { FULL_VIEWPORT } from '../../models/viewport';

const MAX_TAP_DISTANCE = 10;

export interface PageProps {
  /** For example, "3 of 9". */
  positionLabel: string;
  size: Size;
  isActive: boolean;
  onTap: () => void;
  onZoomChange: (isZoomed: boolean) => void;
}

interface PhotoPageProps extends PageProps {
  item: MediaItem;
  annotation: AnnotationContent | null;
}

export function PhotoPage({
  item,
  annotation,
  positionLabel,
  size,
  isActive,
  onTap,
  onZoomChange,
}: PhotoPageProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const contentSize = fitSize(getDisplayedSize(item), size);
  const { viewport, isZoomed, zoomStyle, createGestures } = useZoom({
    containerSize: size,
    contentSize,
  });
  const { pinch, pan, doubleTap } = createGestures();
  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onEnd((_event, isSuccess) => isSuccess && onTap());

  useEffect(() => {
    if (!isActive) viewport.set(FULL_VIEWPORT);
  }, [isActive, viewport]);

  useEffect(() => {
    if (!isActive || !isZoomed) return;
    onZoomChange(true);
    return () => onZoomChange(false);
  }, [isActive, isZoomed, onZoomChange]);

  if (hasFailed) {
    return (
      <ErrorState
        title="Could not show this photo"
        message="Its file could not be read. The details and annotations are kept."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, tap))}>
      <View
        accessible
        role="img"
        aria-label={`Photo ${positionLabel}, ${formatCaptureTime(item)}`}
        collapsable={false}
        className="items-center justify-center overflow-hidden"
        style={size}
      >
        <Animated.View
          testID={isActive ? 'viewer-photo' : undefined}
          style={[contentSize, zoomStyle]}
        >
          <AnnotatedPhoto
            item={item}
            annotation={annotation}
            size={contentSize}
            allowDownscaling={!isZoomed}
            onError={() => setHasFailed(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
