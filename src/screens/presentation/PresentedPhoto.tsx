import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AnnotatedPhoto } from '../../components/annotation/AnnotatedPhoto';
import { Badge } from '../../components/feedback/Badge';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useZoom } from '../../components/media/useZoom';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import type { ComparedPhoto } from '../../models/comparison';
import { formatDate, getCaptureDate } from '../../models/dates';
import { fitSize, getDisplayedSize, type Size } from '../../models/geometry';
import { getPresentedPhoto } from '../../services/comparisons/presentation';
import { DownloadStatus } from '../shared/DownloadStatus';

const MIN_SWIPE_DISTANCE = 60;

interface PageProps {
  bounds: Size;
  /** `step` is 1 for the next page and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

function ZoomablePhoto({
  photo,
  bounds,
  onSwipe,
}: PageProps & { photo: ComparedPhoto }): ReactElement {
  const contentSize = fitSize(getDisplayedSize(photo), bounds);
  const zoom = useZoom({ containerSize: bounds, contentSize });
  const { pinch, pan, doubleTap } = zoom.createGestures();
  const date = formatDate(getCaptureDate(photo));
  const swipe = Gesture.Pan()
    .enabled(!zoom.isZoomed)
    .maxPointers(1)
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap, swipe)}>
      <View
        accessible
        role="img"
        aria-label={`Photo of ${date}`}
        collapsable={false}
        className="absolute items-center justify-center overflow-hidden"
        style={bounds}
      >
        <Animated.View style={[contentSize, zoom.zoomStyle]}>
          <AnnotatedPhoto
            item={photo}
            annotation={photo.annotation}
            size={contentSize}
            allowDownscaling={!zoom.isZoomed}
          />
        </Animated.View>
        <Badge variant="glass" label={date} className="absolute bottom-3" />
      </View>
    </GestureDetector>
  );
}

export function PresentedPhoto({
  mediaId,
  ...pageProps
}: PageProps & { mediaId: string }): ReactElement {
  const photo = useLibraryQuery(['presentedPhoto', mediaId], (context) =>
    getPresentedPhoto(context, mediaId),
  );
  if (photo.isError)
    return (
      <ErrorState title="Could not show this photo" error={photo.error} onRetry={photo.refetch} />
    );
  if (photo.isPending) return <Skeleton className="flex-1 rounded-card" />;
  if (!photo.data) return <EmptyState icon="photo" title="This photo is not available" />;
  return (
    <>
      <ZoomablePhoto photo={photo.data} {...pageProps} />
      <DownloadStatus item={photo.data} />
    </>
  );
}
