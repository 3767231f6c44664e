import {
  annotations,
  clinicProfiles,
  comparisons,
  consents,
  customSeries,
  locations,
  mediaItems,
  patients,
  procedures,
  visits,
} from './schema/library';

/** The synced tables by entity type, parents first. The keys are part of the sync format. */
export const ENTITY_TABLES = {
  location: locations,
  procedure: procedures,
  customSeries,
  clinicProfile: clinicProfiles,
  patient: patients,
  consent: consents,
  visit: visits,
  mediaItem: mediaItems,
  annotation: annotations,
  comparison: comparisons,
};

export type EntityType = keyof typeof ENTITY_TABLES;

export type EntityTable<Type extends EntityType = EntityType> = (typeof ENTITY_TABLES)[Type];
