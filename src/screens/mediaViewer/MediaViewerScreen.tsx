import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { DarkScope } from '../../components/layout/DarkScope';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { usePatient, useTimeline } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { filterTimeline } from '../../models/timeline';
import { MediaViewer } from './MediaViewer';
import { useCurrentItem } from './useCurrentItem';

export function MediaViewerScreen(): ReactElement {
  const { patientId, mediaId, filter } = useRouteParams('MediaViewer');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const patient = usePatient(patientId);
  const timeline = useTimeline(patientId);
  const items = useMemo(
    () => filterTimeline(timeline.data ?? [], filter ?? {}).flatMap((visit) => visit.items),
    [timeline.data, filter],
  );
  const { item, index, selectIndex } = useCurrentItem(items, mediaId);
  const error = timeline.error ?? patient.error;
  const isEmpty = timeline.isSuccess && !timeline.isFetching && (!item || patient.data === null);

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  return (
    <DarkScope isFocused={isFocused}>
      <Screen testID="media-viewer">
        {item && patient.data && timeline.data ? (
          <MediaViewer
            patient={patient.data}
            timeline={timeline.data}
            items={items}
            item={item}
            index={index}
            onSelectIndex={selectIndex}
          />
        ) : (
          <>
            <ScreenHeader variant="glass" onBack={navigation.goBack} />
            {error ? (
              <ErrorState
                title="Could not open this item"
                error={error}
                onRetry={() => Promise.all([timeline.refetch(), patient.refetch()])}
              />
            ) : (
              <Skeleton className="mx-5 mb-32 flex-1 rounded-card" />
            )}
          </>
        )}
      </Screen>
    </DarkScope>
  );
}
