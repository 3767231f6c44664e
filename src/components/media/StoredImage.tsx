import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { usePlatform } from '../../platform/PlatformContext';

interface StoredImageProps extends Omit<ImageProps, 'source' | 'cachePolicy' | 'placeholder'> {
  /** Relative to the storage root. */
  path: string;
}

/** Draws a library file. Patient images never enter the disk cache, which a purge could miss. */
export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactElement {
  const { files } = usePlatform();
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      draggable={false}
      // A browser would otherwise never load the hidden photos of an export.
      loading="eager"
      {...imageProps}
      source={{ uri: files.getUri(path) }}
      recyclingKey={path}
      cachePolicy="memory"
    />
  );
}
