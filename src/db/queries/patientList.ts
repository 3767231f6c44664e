import { and, desc, eq, gt, gte, ne, or, sql, type SQL } from 'drizzle-orm';

import type { PatientFields } from '../../models/patient';
import {
  getPatientKeys,
  PATIENT_WINDOW_SIZE,
  type PatientSection,
  type PatientSort,
  type PatientSummary,
} from '../../models/patientList';
import type { Queryable } from '../database';
import { patientSections, patientSummaries as summaries } from '../schema/patientSummaries';

const SUMMARY_COLUMNS = {
  id: summaries.patientId,
  displayName: summaries.displayName,
  dob: summaries.dob,
  recordNo: summaries.recordNo,
  isRecovered: summaries.isRecovered,
  visitCount: summaries.visitCount,
  lastVisitDate: summaries.lastVisitDate,
  thumbUri: summaries.thumbUri,
  rotationDegrees: summaries.rotationDegrees,
};

/** Each order is that of one index, so no query sorts. */
const SORT_ORDERS = {
  name: [summaries.sectionIndex, summaries.normalizedName],
  lastVisit: [desc(summaries.lastVisitDate), desc(summaries.createdAt)],
  added: [desc(summaries.createdAt)],
};

interface SummaryRange {
  sort: PatientSort;
  searchTerms: string[];
  /** With the name order, `offset` counts from the start of this section. */
  firstSectionIndex?: number;
  offset: number;
}

/** `instr` has no wildcards, so `%` and `_` are text. */
function containsAllTerms(searchTerms: string[]): SQL | undefined {
  return and(...searchTerms.map((term) => sql`instr(${summaries.searchKey}, ${term}) > 0`));
}

export function selectPatientSections(queryable: Queryable): Promise<PatientSection[]> {
  return queryable
    .select()
    .from(patientSections)
    .where(gt(patientSections.patientCount, 0))
    .orderBy(patientSections.sectionIndex);
}

export function selectPatientSummaries(
  queryable: Queryable,
  { sort, searchTerms, firstSectionIndex, offset }: SummaryRange,
): Promise<PatientSummary[]> {
  const isFromSection =
    firstSectionIndex === undefined ? undefined : gte(summaries.sectionIndex, firstSectionIndex);
  return queryable
    .select(SUMMARY_COLUMNS)
    .from(summaries)
    .where(and(isFromSection, containsAllTerms(searchTerms)))
    .orderBy(...SORT_ORDERS[sort])
    .limit(PATIENT_WINDOW_SIZE)
    .offset(offset);
}

/** Returns another patient with the same name and birth date, or the same record number. */
export function selectDuplicatePatient(
  queryable: Queryable,
  fields: PatientFields,
  ownId: string | undefined,
): Promise<PatientSummary | undefined> {
  const { sectionIndex, normalizedName, normalizedRecordNo } = getPatientKeys(fields);
  const hasSameIdentity = and(
    eq(summaries.sectionIndex, sectionIndex),
    eq(summaries.normalizedName, normalizedName),
    sql`${summaries.dob} is ${fields.dob}`,
  );
  const hasSameRecordNo = normalizedRecordNo
    ? eq(summaries.normalizedRecordNo, normalizedRecordNo)
    : undefined;
  return queryable
    .select(SUMMARY_COLUMNS)
    .from(summaries)
    .where(
      and(or(hasSameIdentity, hasSameRecordNo), ownId ? ne(summaries.patientId, ownId) : undefined),
    )
    .limit(1)
    .get();
}
