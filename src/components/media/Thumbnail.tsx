import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import { RotatedBox } from './RotatedBox';
import { StoredImage } from './StoredImage';

interface ThumbnailProps {
  item: Pick<MediaItem, 'thumbUri' | 'rotationDegrees'>;
  size: Size;
  /** Sets the corner radius. */
  className?: string;
  /** Badges, drawn over the image. */
  children?: ReactNode;
}

/** Crops a thumbnail to `size`. It never decodes the original. */
export function Thumbnail({
  item,
  size,
  className = 'rounded-[10px]',
  children,
}: ThumbnailProps): ReactElement {
  return (
    <View className={clsx('overflow-hidden bg-separator', className)} style={size}>
      {item.thumbUri && (
        <RotatedBox size={size} rotationDegrees={item.rotationDegrees}>
          <StoredImage path={item.thumbUri} contentFit="cover" style={StyleSheet.absoluteFill} />
        </RotatedBox>
      )}
      {children}
    </View>
  );
}
