import type { ComponentProps, ReactElement } from 'react';

import type { Annotation, MediaItem } from '../../models/records';
import { Photo } from '../media/Photo';

interface AnnotatedPhotoProps extends Omit<ComponentProps<typeof Photo>, 'item' | 'children'> {
  item: MediaItem;
  annotation: Pick<Annotation, 'layers' | 'calibration'> | null;
  /** When false, only redactions are drawn. */
  showsAnnotations?: boolean;
}

// TODO
export function AnnotatedPhoto({ annotation, showsAnnotations, ...photoProps }: AnnotatedPhotoProps): ReactElement {
  return <Photo {...photoProps} />;
}
