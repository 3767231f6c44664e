import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '../../components/feedback/ErrorState';
import { useAnnotation } from '../../hooks/useAnnotation';
import { useMediaItem } from '../../hooks/useRecords';
import { DownloadStatus } from '../shared/DownloadStatus';
import { PhotoPage, type PageProps } from './PhotoPage';
import { VideoPage } from './VideoPage';

export function MediaPage({
  mediaId,
  ...pageProps
}: PageProps & { mediaId: string }): ReactElement | null {
  const { data: item, error: itemError, refetch: refetchItem } = useMediaItem(mediaId);
  const annotation = useAnnotation(mediaId);
  const error = itemError ?? annotation.error;

  if (error) {
    const retryQueries = () => Promise.all([refetchItem(), annotation.refetch()]);
    return <ErrorState title="Could not open this item" error={error} onRetry={retryQueries} />;
  }
  // The photo waits for its annotation, so that it never appears without its redactions.
  if (!item || annotation.data === undefined) return null;
  return (
    <>
      {item.kind === 'photo' ? (
        // A rotation changes the content's size, so it starts again from 1×.
        <PhotoPage
          key={item.rotationDegrees}
          item={item}
          annotation={annotation.data}
          {...pageProps}
        />
      ) : (
        <VideoPage item={item} {...pageProps} />
      )}
      {pageProps.isActive && item.fileUri === null && (
        <View className="absolute bottom-4 max-w-full self-center px-4">
          <DownloadStatus item={item} />
        </View>
      )}
    </>
  );
}
