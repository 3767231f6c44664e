import { readClinicProfile, writeClinicProfile } from '../db/queries/clinicProfile';
import {
  clinicProfileSchema,
  STANDARD_CONSENT_WORDING,
  type ClinicProfile,
  type ClinicProfileInput,
} from '../models/clinic';
import { parseInput } from '../models/validation';
import type { ServiceContext } from './context';

export function getClinicProfile(context: ServiceContext): Promise<ClinicProfile> {
  return readClinicProfile(context.database.reader);
}

export async function saveClinicProfile(
  context: ServiceContext,
  input: ClinicProfileInput,
): Promise<void> {
  const { clinicName, care, teaching, publication } = parseInput(clinicProfileSchema, input);
  const consentWording = {
    care: care ?? STANDARD_CONSENT_WORDING.care,
    teaching: teaching ?? STANDARD_CONSENT_WORDING.teaching,
    publication: publication ?? STANDARD_CONSENT_WORDING.publication,
  };
  await context.database.runTransaction((transaction) =>
    writeClinicProfile(transaction, { clinicName, consentWording }),
  );
}
