import { v5 as createNameBasedUuid } from 'uuid';

import type { TagKind } from './tags';

/** Part of the stored format: every device must derive the same ids, so it never changes. */
const ID_NAMESPACE = '6f1c2b0e-5a3d-4c87-9e41-7d2a8b9c0f35';

export const CLINIC_PROFILE_ID = createNameBasedUuid('clinicProfile', ID_NAMESPACE);

export function getAnnotationId(mediaId: string): string {
  return createNameBasedUuid(`annotation:${mediaId}`, ID_NAMESPACE);
}

export function getDefaultTagId(kind: TagKind, name: string): string {
  return createNameBasedUuid(`${kind}:${name}`, ID_NAMESPACE);
}
