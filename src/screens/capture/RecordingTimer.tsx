import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/text/Text';
import { formatDuration } from '../../models/dates';
import { usePlatform } from '../../platform/PlatformContext';

const TICK_INTERVAL_MS = 250;

export function RecordingTimer({ startedAt }: { startedAt: number }): ReactElement {
  const { clock } = usePlatform();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((clock.getTime() - startedAt) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, startedAt]);

  return (
    <View
      role="timer"
      className="min-w-[84px] flex-row items-center justify-center gap-2 rounded-full bg-destructive px-3 py-1"
    >
      <View className="h-2 w-2 rounded-full bg-white" />
      <Text variant="headline" tone="white" style={{ fontVariant: ['tabular-nums'] }}>
        {formatDuration(elapsedSeconds)}
      </Text>
    </View>
  );
}
