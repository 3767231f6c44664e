import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/text/Text';
import { useCaptureQueue, useShots } from '../../hooks/useCaptureQueue';
import type { Shot } from '../../models/capture';
import { getUserMessage } from '../../models/errors';
import { formatCount } from '../../models/text';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

/** Clears every screen's header, and the tags of Capture. */
const REMINDER_TOP_OFFSET = 116;

function describeShots(shots: Shot[]): string {
  return (['photo', 'video'] as const)
    .flatMap((kind) => {
      const count = shots.filter((shot) => shot.file.kind === kind).length;
      return count > 0 ? formatCount(count, kind) : [];
    })
    .join(' and ');
}

/** Reports failed saves on whichever screen is open, until they are saved or discarded. */
export function UnsavedShotsNotice(): ReactElement | null {
  const queue = useCaptureQueue();
  const insets = useSafeAreaInsets();
  const failedShots = useShots().filter((shot) => shot.status === 'failed');
  const [postponedShot, setPostponedShot] = useState<Shot | null>(null);
  const latestShot = failedShots.at(-1);
  if (!latestShot) return null;
  const description = describeShots(failedShots);
  const title = `${description} not saved`;

  async function retryShots(): Promise<void> {
    await queue.retryFailedShots();
    if (queue.store.getState().shots.some((shot) => shot.status === 'failed')) return;
    showToast({ message: `${description} saved`, kind: 'success' });
  }

  async function discardShots(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Discard ${description}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discardFailedShots();
  }

  if (latestShot === postponedShot) {
    return (
      <View className="absolute self-center" style={{ top: insets.top + REMINDER_TOP_OFFSET }}>
        <Button
          variant="destructive"
          size="small"
          icon="warning"
          label={title}
          onPress={() => setPostponedShot(null)}
        />
      </View>
    );
  }

  return (
    <Sheet
      title={title}
      cancelLabel="Later"
      onClose={() => setPostponedShot(latestShot)}
      footer={
        <>
          <Button label="Try again" icon="retry" size="large" onPress={retryShots} />
          <Button label="Discard" variant="plain" tone="destructive" onPress={discardShots} />
        </>
      }
    >
      <Banner variant="destructive" message={getUserMessage(latestShot.error)} />
      <Text variant="subhead" tone="secondary" className="px-1">
        Sameframe keeps what you took until the app is closed. You can leave this screen, put the
        problem right and try again.
      </Text>
    </Sheet>
  );
}
