import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear } from './Appear';

interface BackdropProps {
  onPress?: () => void;
  isDimmed?: boolean;
}

/** Blocks touches on the content beneath. It takes no focus: Back and Escape do the same job. */
export function Backdrop({ onPress, isDimmed = true }: BackdropProps): ReactElement {
  return (
    <Appear style={StyleSheet.absoluteFill}>
      <View
        aria-hidden
        testID="backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onPress?.()}
        className={clsx('flex-1', isDimmed && 'bg-scrim')}
      />
    </Appear>
  );
}
