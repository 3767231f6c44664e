import type { UseQueryResult } from '@tanstack/react-query';

import type { PatientProfile } from '../models/patient';
import type { MediaItem } from '../models/records';
import type { TimelineVisit } from '../models/timeline';
import { getMediaItem } from '../services/media/getMediaItem';
import { getPatient } from '../services/patients/patients';
import { getTimeline } from '../services/visits/visits';
import { useLibraryQuery } from './useLibraryQuery';

export function usePatient(patientId: string): UseQueryResult<PatientProfile | null> {
  return useLibraryQuery(['patient', patientId], (context) => getPatient(context, patientId));
}

export function useTimeline(patientId: string): UseQueryResult<TimelineVisit[]> {
  return useLibraryQuery(['timeline', patientId], (context) => getTimeline(context, patientId));
}

export function useMediaItem(mediaId: string | null): UseQueryResult<MediaItem | null> {
  return useLibraryQuery(['mediaItem', mediaId], async (context) =>
    mediaId === null ? null : getMediaItem(context, mediaId),
  );
}
