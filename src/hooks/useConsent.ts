import type { UseQueryResult } from '@tanstack/react-query';

import type { ClinicProfile } from '../models/clinic';
import type { ConsentScope } from '../models/consent';
import type { Consent } from '../models/records';
import { getClinicProfile } from '../services/clinic';
import { getConsentScope, listConsents } from '../services/consent/consent';
import { useLibraryQuery } from './useLibraryQuery';

export function useConsents(patientId: string): UseQueryResult<Consent[]> {
  return useLibraryQuery(['consents', patientId], (context) => listConsents(context, patientId));
}

export function useConsentScope(patientId: string): UseQueryResult<ConsentScope | null> {
  return useLibraryQuery(['consentScope', patientId], (context) =>
    getConsentScope(context, patientId),
  );
}

export function useClinicProfile(): UseQueryResult<ClinicProfile> {
  return useLibraryQuery(['clinicProfile'], getClinicProfile);
}
