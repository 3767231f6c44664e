import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { mapTagNames, type Tag, type TagKind } from '../models/tags';
import { addTag, listPatientTags, listTags } from '../services/tags/tags';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';

export function useTags(kind: TagKind): UseQueryResult<Tag[]> {
  return useLibraryQuery(['tags', kind], (context) => listTags(context, kind));
}

export function usePatientTags(kind: TagKind, patientId: string): UseQueryResult<Tag[]> {
  return useLibraryQuery(['patientTags', kind, patientId], (context) =>
    listPatientTags(context, kind, patientId),
  );
}

/** Maps every id of every tag of `kind` to the tag's name. */
export function useTagNames(kind: TagKind): ReadonlyMap<string, string> {
  const { data: tags } = useTags(kind);
  return useMemo(() => mapTagNames(tags ?? []), [tags]);
}

export function useAddTag(): Action<[kind: TagKind, name: string], string> {
  return useAction('Could not add that name', addTag);
}
