import {
  selectDuplicatePatient,
  selectPatientSections,
  selectPatientSummaries,
} from '../../db/queries/patientList';
import { rebuildStaleSummaries, selectStalePatientIds } from '../../db/queries/patientSummaries';
import { hasErrorCode } from '../../models/errors';
import type { PatientFields } from '../../models/patient';
import {
  getSearchTerms,
  type PatientListRequest,
  type PatientListWindow,
  type PatientSection,
  type PatientSummary,
} from '../../models/patientList';
import type { ServiceContext } from '../context';

/** On a full disk the previous summaries stay, so the user can still reach records to delete. */
async function refreshSummaries({ database }: ServiceContext): Promise<void> {
  try {
    while ((await selectStalePatientIds(database.reader)).length > 0) {
      await database.runTransaction(rebuildStaleSummaries);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'storage-full')) throw error;
  }
}

/** Restates `offset` from the start of its section, so the query skips only that section's rows. */
function locateInSections(
  sections: PatientSection[],
  offset: number,
): { firstSectionIndex?: number; offset: number } {
  let remainder = offset;
  for (const { sectionIndex, patientCount } of sections) {
    if (remainder < patientCount) return { firstSectionIndex: sectionIndex, offset: remainder };
    remainder -= patientCount;
  }
  return { offset };
}

export async function getPatientListWindow(
  context: ServiceContext,
  { sort, searchText, offset }: PatientListRequest,
): Promise<PatientListWindow> {
  await refreshSummaries(context);
  const { reader } = context.database;
  const searchTerms = getSearchTerms(searchText);

  if (searchTerms.length > 0) {
    const patients = await selectPatientSummaries(reader, { sort, searchTerms, offset });
    return { patientCount: offset + patients.length, sections: [], offset, patients };
  }

  const allSections = await selectPatientSections(reader);
  const sections = sort === 'name' ? allSections : [];
  return {
    patientCount: allSections.reduce((sum, section) => sum + section.patientCount, 0),
    sections,
    offset,
    patients: await selectPatientSummaries(reader, {
      sort,
      searchTerms,
      ...locateInSections(sections, offset),
    }),
  };
}

/** Returns a patient other than `ownId` whom `fields` may describe a second time. */
export async function findDuplicatePatient(
  context: ServiceContext,
  fields: PatientFields,
  ownId?: string,
): Promise<PatientSummary | undefined> {
  await refreshSummaries(context);
  return selectDuplicatePatient(context.database.reader, fields, ownId);
}
