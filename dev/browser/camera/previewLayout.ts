import type { CSSProperties } from 'react';

import type { Size } from '../../../src/models/geometry';

export const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Returns the photo size, 4:3 or 3:4, that matches the orientation of `preview`. */
export function getPhotoSize(preview: HTMLElement): Size {
  return preview.offsetWidth >= preview.offsetHeight
    ? { width: 1600, height: 1200 }
    : { width: 1200, height: 1600 };
}
