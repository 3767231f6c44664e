import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import type { MediaKind } from '../../models/media';

const APPEARANCES = {
  photo: { label: 'Take photo', className: 'h-[62px] w-[62px] rounded-full bg-white' },
  video: { label: 'Start recording', className: 'h-[62px] w-[62px] rounded-full bg-destructive' },
  recording: { label: 'Stop recording', className: 'h-8 w-8 rounded-md bg-destructive' },
};

interface ShutterButtonProps {
  kind: MediaKind;
  isRecording: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  kind,
  isRecording,
  ...touchableProps
}: ShutterButtonProps): ReactElement {
  const { label, className } = APPEARANCES[isRecording ? 'recording' : kind];
  return (
    <Touchable
      aria-label={label}
      haptic="heavy"
      className="h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white"
      {...touchableProps}
    >
      <View className={className} />
    </Touchable>
  );
}
