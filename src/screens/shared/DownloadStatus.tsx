import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useSettings } from '../../hooks/useSettings';
import { useOriginalRequest, useRetrySync, useSyncActivity } from '../../hooks/useSync';
import type { MediaItem } from '../../models/records';
import type { SyncProblem } from '../../models/sync';
import { formatByteCount, formatPercent } from '../../models/text';
import { SHADOWS } from '../../theme/tokens';

const PROBLEM_TEXTS: Partial<Record<SyncProblem, string>> = {
  offline: 'Offline. It will download when you are connected.',
  'signed-out': 'Sign in to sync to download it.',
  'key-mismatch': 'Enter your recovery key to download it.',
  'device-full': 'Free some space to download it.',
  'server-error': 'The server is not answering. It will try again.',
};

/** Returns why the original is not arriving, or null while it is. */
function useDownloadObstacle(hasFailed: boolean): string | null {
  const isSyncOff = useSettings().data?.syncEnabled === false;
  const problem = useSyncActivity((activity) => activity.problem);
  const isBusy = useSyncActivity((activity) => activity.isBusy);
  if (isSyncOff) return 'Turn on sync, or restore a backup, to get it.';
  if (hasFailed) return 'It could not be downloaded intact.';
  return (
    (problem && PROBLEM_TEXTS[problem]) ??
    (isBusy ? null : 'Waiting for the device that took it to upload it.')
  );
}

function DownloadCard({ item }: { item: MediaItem }): ReactElement {
  useOriginalRequest(item.id);
  const progress = useSyncActivity((activity) => activity.transferProgress[item.id] ?? 0);
  const hasFailed = useSyncActivity((activity) => activity.failedDownloadIds.includes(item.id));
  const obstacle = useDownloadObstacle(hasFailed);
  const retrySync = useRetrySync();

  return (
    <View
      testID="download-status"
      className="w-[340px] max-w-full gap-2.5 self-center rounded-card bg-card px-4 py-3"
      style={SHADOWS.floating}
    >
      <View className="flex-row items-center gap-3">
        <Icon
          name={hasFailed ? 'cloudError' : 'cloudDownload'}
          size={24}
          tone={obstacle ? 'secondary' : 'action'}
        />
        <View accessible className="flex-1">
          <Text variant="subhead" weight="semibold">
            {obstacle
              ? `The full ${item.kind} is not here yet`
              : `Downloading the full ${item.kind}`}
          </Text>
          <Text variant="footnote" tone="secondary">
            {obstacle ?? `${formatPercent(progress)} of ${formatByteCount(item.byteCount)}`}
          </Text>
        </View>
        {hasFailed && (
          <Button variant="tinted" size="small" label="Retry" onPress={retrySync.run} />
        )}
      </View>
      {!obstacle && <ProgressBar label="Download progress" progress={progress} />}
    </View>
  );
}

/**
 * A card, positioned by its parent, for an item whose original is not on this device. While it is
 * mounted the item is at the head of the download queue.
 */
export function DownloadStatus({ item }: { item: MediaItem }): ReactNode {
  return item.fileUri === null && <DownloadCard item={item} />;
}
