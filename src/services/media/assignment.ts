import type { Transaction } from '../../db/database';
import { selectPatient } from '../../db/queries/patients';
import { selectTags } from '../../db/queries/tags';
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
  if ('id' in choice) {
    if ((await selectVisit(transaction, choice.id))?.patientId !== patientId) {
      throw new AppError('not-found', `Patient ${patientId} has no visit ${choice.id}`);
    }
    return choice.id;
  }
  const [visit] = await selectVisits(transaction, patientId, choice.date);
  if (visit) return visit.id;
  const id = context.platform.crypto.createUuid();
  await insertRecord(transaction, 'visit', {
    id,
    patientId,
    date: choice.date,
    createdAt: transaction.now,
  });
  return id;
}
