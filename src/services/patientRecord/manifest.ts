import { formatCaptureTime } from '../../models/dates';
import type { Comparison, Consent } from '../../models/records';
import { getRecordItems, type PatientRecord, type RecordItem } from './patientRecord';

/** Raise it when a field is removed or changes its meaning. */
const MANIFEST_VERSION = 1;

const HASH_METHOD = "SHA-256 of the concatenated SHA-256 digests of the file's 1 MiB chunks";

function serializeItem(item: RecordItem): object {
  return {
    id: item.id,
    visitId: item.visitId,
    number: item.number,
    path: item.archivePath,
    kind: item.kind,
    capturedAt: new Date(item.capturedAt).toISOString(),
    localTime: formatCaptureTime(item, 'YYYY-MM-DD[T]HH:mm:ss'),
    location: item.location,
    procedure: item.procedure,
    viewName: item.viewName,
    width: item.width,
    height: item.height,
    rotationDegrees: item.rotationDegrees,
    durationSeconds: item.durationSec,
    byteCount: item.byteCount,
    contentHash: item.contentHash,
    annotation: item.annotation,
  };
}

function serializeComparison(comparison: Comparison): object {
  const { id, mediaAId, mediaBId, mode, opacity, sliderPos, transform, alignPoints } = comparison;
  return {
    id,
    createdAt: new Date(comparison.createdAt).toISOString(),
    itemAId: mediaAId,
    itemBId: mediaBId,
    mode,
    opacity,
    sliderPosition: sliderPos,
    transform,
    alignPoints,
  };
}

function serializeConsent(consent: Consent): object {
  const { id, scope, date, signerName, relationship, wording, signature, withdrawnOn } = consent;
  return { id, scope, date, signerName, relationship, wording, signature, withdrawnOn };
}

/** Names each field, so that a new database column never leaves the device by accident. */
export function createManifest(record: PatientRecord, exportedAt: number): string {
  const { id, displayName, dob, recordNo, notes } = record.patient;
  const manifest = {
    format: 'sameframe-patient-record',
    version: MANIFEST_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    hashMethod: HASH_METHOD,
    clinicName: record.clinicName,
    patient: { id, name: displayName, birthDate: dob, recordNumber: recordNo, notes },
    visits: record.visits.map((visit) => ({ id: visit.id, date: visit.date, note: visit.note })),
    items: getRecordItems(record.visits).map(serializeItem),
    comparisons: record.comparisons.map(serializeComparison),
    consents: record.consents.map(serializeConsent),
  };
  return JSON.stringify(manifest, null, 2);
}
