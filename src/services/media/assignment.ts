import type { Transaction } from '../../db/database';
import { selectPatient } from '../../db/queries/patients';
import { selectTags } from '../../db/queries/tags';
import { selectPurgedIds } from '../../db/queries/tombstones';
import { selectVisit, selectVisits } from '../../db/queries/visits';
import { insertRecord } from '../../db/records';
import type { CalendarDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import { findTagById, type TagKind } from '../../models/tags';
import type { ServiceContext } from '../context';

/** An existing visit, or the patient's visit on a date, which is created when there is none. */
export type VisitChoice = { id: string } | { date: CalendarDate };

export async function assertTagExists(
  transaction: Transaction,
  kind: TagKind,
  id: string,
): Promise<void> {
  if (!findTagById(await selectTags(transaction, kind), id)) {
    throw new AppError('invalid-input', `No ${kind} has id ${id}`, {
      userMessage: `Choose a ${kind} first.`,
    });
  }
}

async function findOrCreateVisit(
  context: ServiceContext,
  transaction: Transaction,
  patientId: string,
  date: CalendarDate,
): Promise<string> {
  const [visit] = await selectVisits(transaction, patientId, date);
  if (visit) return visit.id;
  const id = context.platform.crypto.createUuid();
  await insertRecord(transaction, 'visit', { id, patientId, date, createdAt: transaction.now });
  return id;
}

/** Checks that the patient exists and returns the id of their chosen visit. */
export async function resolveVisitId(
  context: ServiceContext,
  transaction: Transaction,
  patientId: string,
  choice: VisitChoice,
): Promise<string> {
  if (!(await selectPatient(transaction, patientId))) {
    throw new AppError('not-found', `Patient ${patientId} does not exist`);
  }
  if ('date' in choice) return findOrCreateVisit(context, transaction, patientId, choice.date);
  if ((await selectVisit(transaction, choice.id))?.patientId !== patientId) {
    throw new AppError('not-found', `Patient ${patientId} has no visit ${choice.id}`);
  }
  return choice.id;
}

/**
 * Like `resolveVisitId`, but accepts a patient or visit that was purged after it was chosen. A shot
 * cannot be taken again, so it is kept, and shown under "Recovered items".
 */
export async function resolveNewItemVisitId(
  context: ServiceContext,
  transaction: Transaction,
  patientId: string,
  choice: VisitChoice,
): Promise<string> {
  const parentIds = 'id' in choice ? [patientId, choice.id] : [patientId];
  if ((await selectPurgedIds(transaction, parentIds)).size === 0) {
    return resolveVisitId(context, transaction, patientId, choice);
  }
  return 'id' in choice
    ? choice.id
    : findOrCreateVisit(context, transaction, patientId, choice.date);
}
