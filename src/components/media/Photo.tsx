import type { ImageProps } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Size } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import { RotatedBox } from './RotatedBox';
import { StoredImage } from './StoredImage';

export type PhotoSource = Pick<MediaItem, 'fileUri' | 'thumbUri' | 'rotationDegrees'>;

interface PhotoProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'onDisplay' | 'onError' | 'testID'
> {
  item: PhotoSource;
  /** Must have the aspect ratio of `getDisplayedSize(item)`; `fitSize` returns such a size. */
  size: Size;
  /** Drawn over the photo in its stored orientation, and rotated with it. */
  children?: ReactNode;
}

/** Draws a whole photo, or its thumbnail while the original is not on this device. */
export function Photo({ item, size, children, ...imageProps }: PhotoProps): ReactElement {
  const path = item.fileUri ?? item.thumbUri;
  return (
    <RotatedBox size={size} rotationDegrees={item.rotationDegrees}>
      {path && (
        <StoredImage
          path={path}
          contentFit="fill"
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
      {children}
    </RotatedBox>
  );
}
