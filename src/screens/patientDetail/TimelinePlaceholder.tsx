import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import type { ProgressiveTimeline } from '../../hooks/useVisits';

export function VisitSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading visits"
      className="gap-3 rounded-card bg-card p-4"
    >
      <Skeleton className="h-4 w-40 rounded-full" />
      <Skeleton className="h-3 w-56 rounded-full" />
      <View className="flex-row gap-2">
        <Skeleton className="h-28 w-36 rounded-thumbnail" />
        <Skeleton className="h-28 w-36 rounded-thumbnail" />
      </View>
    </View>
  );
}

interface TimelinePlaceholderProps {
  timeline: ProgressiveTimeline;
  onCapture: () => void;
  onClearFilters: () => void;
}

/** Says why no visit is listed. */
export function TimelinePlaceholder({
  timeline,
  onCapture,
  onClearFilters,
}: TimelinePlaceholderProps): ReactElement {
  if (timeline.error)
    return (
      <ErrorState
        title="Could not load the visits"
        error={timeline.error}
        onRetry={timeline.refetch}
      />
    );
  if (!timeline.data) return <VisitSkeleton />;
  if (timeline.data.visits.length > 0) {
    return (
      <EmptyState
        icon="filter"
        title="Nothing matches"
        message="No photo or video has this location and procedure."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="camera"
      title="No visits yet"
      message="The first photo starts today’s visit."
      action={{ label: 'Take first photo', icon: 'camera', onPress: onCapture }}
    />
  );
}
