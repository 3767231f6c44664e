import { eq } from 'drizzle-orm';

import { STANDARD_CONSENT_WORDING, type ClinicProfile } from '../../models/clinic';
import { CLINIC_PROFILE_ID } from '../../models/derivedIds';
import type { Queryable, Transaction } from '../database';
import { insertRecord, updateRecords } from '../records';
import { clinicProfiles } from '../schema/library';

const IS_CLINIC_PROFILE = eq(clinicProfiles.id, CLINIC_PROFILE_ID);

export async function readClinicProfile(queryable: Queryable): Promise<ClinicProfile> {
  const row = await queryable.select().from(clinicProfiles).where(IS_CLINIC_PROFILE).get();
  return {
    clinicName: row?.clinicName ?? null,
    consentWording: { ...STANDARD_CONSENT_WORDING, ...row?.consentWording },
  };
}

export async function writeClinicProfile(
  transaction: Transaction,
  profile: ClinicProfile,
): Promise<void> {
  const updatedIds = await updateRecords(transaction, 'clinicProfile', IS_CLINIC_PROFILE, profile);
  if (updatedIds.length === 0)
    await insertRecord(transaction, 'clinicProfile', { ...profile, id: CLINIC_PROFILE_ID });
}
