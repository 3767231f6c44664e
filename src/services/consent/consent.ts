import { eq } from 'drizzle-orm';

import { readClinicProfile } from '../../db/queries/clinicProfile';
import { selectConsents } from '../../db/queries/consents';
import { selectPatient } from '../../db/queries/patients';
import { insertRecord, purgeRecords } from '../../db/records';
import { consents } from '../../db/schema/library';
import {
  createConsentSchema,
  findCurrentConsent,
  type ConsentInput,
  type ConsentScope,
} from '../../models/consent';
import { getLocalDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { Consent } from '../../models/records';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

/** Returns the patient's consent history, newest first. */
export function listConsents(context: ServiceContext, patientId: string): Promise<Consent[]> {
  return selectConsents(context.database.reader, patientId);
}

/** Returns null when no consent is in force. */
export async function getConsentScope(
  context: ServiceContext,
  patientId: string,
): Promise<ConsentScope | null> {
  return findCurrentConsent(await listConsents(context, patientId))?.scope ?? null;
}

/** Adds to the history, with a copy of the clinic's current wording for the scope. */
export function recordConsent(
  context: ServiceContext,
  patientId: string,
  input: ConsentInput,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const fields = parseInput(createConsentSchema(getLocalDate(transaction.now)), input);
    if (!(await selectPatient(transaction, patientId))) {
      throw new AppError('not-found', `Patient ${patientId} does not exist`);
    }
    const history = await selectConsents(transaction, patientId);
    const { consentWording } = await readClinicProfile(transaction);
    await insertRecord(transaction, 'consent', {
      ...fields,
      id: context.platform.crypto.createUuid(),
      patientId,
      wording: consentWording[fields.scope],
      // On one date the later entry is in force, also when this device's clock is slow.
      createdAt: Math.max(transaction.now, ...history.map((consent) => consent.createdAt + 1)),
    });
  });
}

/** Writes the withdrawal under a new id, so no concurrent version of the consent can outrank it. */
export function withdrawConsent(context: ServiceContext, consent: Consent): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await purgeRecords(transaction, 'consent', eq(consents.id, consent.id));
    await insertRecord(transaction, 'consent', {
      ...consent,
      id: context.platform.crypto.createUuid(),
      withdrawnOn: getLocalDate(transaction.now),
      createdAt: consent.createdAt + 1,
    });
  });
}
