import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

interface ProgressPanelProps {
  title: string;
  detail?: string;
  /** From 0 to 1. Without it the panel shows a spinner. */
  progress?: number;
  onCancel?: () => void;
}

export function ProgressPanel({
  title,
  detail,
  progress,
  onCancel,
}: ProgressPanelProps): ReactElement {
  return (
    <View className="items-center gap-4 rounded-card bg-card p-5">
      <View className="gap-1">
        <Text variant="headline" className="text-center">
          {title}
        </Text>
        {!!detail && (
          <Text variant="subhead" tone="secondary" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      {progress === undefined ? (
        <Spinner label={title} />
      ) : (
        <ProgressBar progress={progress} label={title} />
      )}
      {onCancel && <Button label="Cancel" variant="gray" onPress={onCancel} />}
    </View>
  );
}
