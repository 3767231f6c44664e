import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { DarkScope } from '../../components/layout/DarkScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAnnotation } from '../../hooks/useAnnotation';
import { useMediaItem } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { EMPTY_ANNOTATION } from '../../models/annotation';
import { EditorWorkspace } from './EditorWorkspace';

export function AnnotationEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const { mediaId } = useRouteParams('AnnotationEditor');
  const item = useMediaItem(mediaId);
  const annotation = useAnnotation(mediaId);

  function renderPlaceholder(): ReactElement {
    const failedQuery = [item, annotation].find((query) => query.isError);
    if (failedQuery)
      return (
        <ErrorState
          title="Could not open this photo"
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      );
    if (item.isPending || annotation.isPending)
      return <Skeleton className="mx-5 mb-40 flex-1 rounded-card" />;
    return (
      <EmptyState
        icon="photo"
        title="This photo is not available"
        message="It may have been moved to the trash on another device."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <DarkScope isFocused={useIsFocused()}>
      <Screen>
        {item.data?.kind === 'photo' && annotation.data !== undefined ? (
          <EditorWorkspace
            key={mediaId}
            item={item.data}
            savedContent={annotation.data ?? EMPTY_ANNOTATION}
          />
        ) : (
          <>
            <ScreenHeader variant="glass" backIcon="close" onBack={navigation.goBack} />
            {renderPlaceholder()}
          </>
        )}
      </Screen>
    </DarkScope>
  );
}
