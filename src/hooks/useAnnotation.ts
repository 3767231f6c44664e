import type { UseQueryResult } from '@tanstack/react-query';

import type { AnnotationContent } from '../models/annotation';
import { getAnnotation, saveAnnotation } from '../services/annotations/annotations';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';

/** Draw the photo only once this has succeeded, or it appears without its redactions. */
export function useAnnotation(mediaId: string): UseQueryResult<AnnotationContent | null> {
  return useLibraryQuery(['annotation', mediaId], (context) => getAnnotation(context, mediaId));
}

export function useSaveAnnotation(): Action<[mediaId: string, content: AnnotationContent], void> {
  return useAction('Could not save the annotations', saveAnnotation);
}
