import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getDisplayedSize, type RotationDegrees, type Size } from '../../models/geometry';

interface RotatedBoxProps {
  /** The box as the user sees it, after the rotation. */
  size: Size;
  rotationDegrees: RotationDegrees;
  /** Laid out in the unrotated box. */
  children: ReactNode;
}

export function RotatedBox({ size, rotationDegrees, children }: RotatedBoxProps): ReactElement {
  const unrotatedSize = getDisplayedSize({ ...size, rotationDegrees });
  return (
    <View style={{ width: size.width, height: size.height }}>
      <View
        style={{
          ...unrotatedSize,
          position: 'absolute',
          left: (size.width - unrotatedSize.width) / 2,
          top: (size.height - unrotatedSize.height) / 2,
          transform: [{ rotate: `${rotationDegrees}deg` }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
