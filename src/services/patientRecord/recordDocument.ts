import {
  findCurrentConsent,
  getSignaturePath,
  SCOPE_LABELS,
  SIGNATURE_SIZE,
} from '../../models/consent';
import {
  formatCaptureTime,
  formatDate,
  formatDuration,
  formatLongDate,
  formatVisitDay,
  type CalendarDate,
} from '../../models/dates';
import { html, type Html } from '../../models/html';
import { formatPatientIdentifiers } from '../../models/patient';
import type { Consent } from '../../models/records';
import { formatCount } from '../../models/text';
import { createDocument, createLetterhead, PAGE_PADDING } from '../export/letterhead';
import {
  getRecordItems,
  type PatientRecord,
  type RecordItem,
  type RecordVisit,
} from './patientRecord';

/** A document is printed from one string. This keeps that string near 20 MB. */
export const MAX_VOLUME_ITEM_COUNT = 240;

const COLUMN_COUNT = 3;

/** iOS ignores page margins, so every block that can start a page has its own top padding. */
const STYLES = `
  @page { margin: 20pt 0; }
  body { padding: 20pt ${PAGE_PADDING}pt 0; }
  h2 { padding: 18pt 0 4pt; border-bottom: 0.5pt solid #d1d1d6; font-size: 12pt; }
  h2 .secondary { flex: none; font-size: 9pt; font-weight: 400; }
  .block { page-break-inside: avoid; }
  .note { padding-top: 8pt; white-space: pre-wrap; }
  .row { display: flex; gap: 2%; padding-top: 12pt; }
  figure { width: 32%; font-size: 8pt; }
  .picture { display: block; width: 100%; height: 124pt; margin-bottom: 4pt; border-radius: 4pt; background: #f2f2f7; object-fit: contain; }
  .consent { padding-top: 12pt; }
  .consent svg { flex: none; width: 120pt; height: 48pt; }
  .consent .note { padding-top: 2pt; font-size: 8pt; }
`;

/** The visits of one PDF. A visit with more items than a volume holds appears in several. */
type Volume = RecordVisit[];

function splitIntoChunks<Value>(values: Value[], chunkLength: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkLength) }, (_, index) =>
    values.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** Returns at least one volume, each with at most `MAX_VOLUME_ITEM_COUNT` items. */
export function splitIntoVolumes(visits: RecordVisit[]): Volume[] {
  let volume: Volume = [];
  const volumes = [volume];
  for (const visit of visits) {
    const chunks =
      visit.items.length > 0 ? splitIntoChunks(visit.items, MAX_VOLUME_ITEM_COUNT) : [[]];
    for (const items of chunks) {
      if (getRecordItems(volume).length + items.length > MAX_VOLUME_ITEM_COUNT) {
        volume = [];
        volumes.push(volume);
      }
      volume.push({ ...visit, items });
    }
  }
  return volumes;
}

function createHeading(title: string, detail?: string): Html {
  return html`<h2 class="columns">${title}<span class="secondary">${detail}</span></h2>`;
}

function createNote(text: string | null): Html {
  return text ? html`<p class="note" dir="auto">${text}</p>` : html``;
}

/** Keeps a heading on one page with the first of its blocks. */
function createSection(heading: Html, [firstBlock, ...blocks]: Html[]): Html {
  return html`<div class="block">${heading}${firstBlock}</div>
    ${blocks.map((block) => html`<div class="block">${block}</div>`)}`;
}

function createFigure(item: RecordItem, pictureUri: string | undefined): Html {
  const kind = item.kind === 'video' ? `Video (${formatDuration(item.durationSec ?? 0)})` : 'Photo';
  return html`<figure>
    ${pictureUri ? html`<img class="picture" src="${pictureUri}" alt="" />` : html`<div class="picture"></div>`}
    <p>
      <strong
        >${item.number}.
        <bdi>${[item.location, item.viewName].filter(Boolean).join(' · ')}</bdi></strong
      >
    </p>
    <p class="secondary"><bdi>${item.procedure}</bdi></p>
    <p class="secondary">${kind} · ${formatCaptureTime(item)}</p>
  </figure>`;
}

function createConsentEntry(consent: Consent, isCurrent: boolean): Html {
  const { scope, date, signerName, relationship, wording, signature, withdrawnOn } = consent;
  const standing = isCurrent ? 'Current' : 'No longer in force';
  return html`<div class="columns consent">
    <div>
      <p>
        <strong>${SCOPE_LABELS[scope]}</strong> ·
        ${withdrawnOn ? `Withdrawn ${formatDate(withdrawnOn)}` : standing}
      </p>
      <p>Signed ${formatDate(date)} by <bdi>${signerName}</bdi> (${relationship})</p>
      <div class="secondary">${createNote(wording)}</div>
    </div>
    <svg
      viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}"
      fill="none"
      stroke="black"
      stroke-width="4"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      <path d="${getSignaturePath(signature)}" />
    </svg>
  </div>`;
}

function createConsentHistory(consents: Consent[]): Html {
  const currentConsent = findCurrentConsent(consents);
  const entries = consents.map((consent) =>
    createConsentEntry(consent, consent === currentConsent),
  );
  return createSection(
    createHeading('Consent'),
    entries.length > 0 ? entries : [html`<p class="note secondary">No consent on file.</p>`],
  );
}

interface VolumeContent {
  record: PatientRecord;
  volume: Volume;
  /** For example "Part 2 of 3"; null when the record has one volume. */
  partLabel: string | null;
  /** Data URIs by media id. */
  pictureUris: ReadonlyMap<string, string>;
  date: CalendarDate;
}

/** Each volume repeats the patient's details and consent history, so it can be read alone. */
export function createRecordDocument({
  record,
  volume,
  partLabel,
  pictureUris,
  date,
}: VolumeContent): string {
  const { patient, clinicName, visits, consents } = record;

  function createVisitSection(visit: RecordVisit): Html {
    const day = formatVisitDay(visits[0]?.date ?? visit.date, visit.date);
    const rows = splitIntoChunks(visit.items, COLUMN_COUNT).map(
      (items) =>
        html`<div class="row">
          ${items.map((item) => createFigure(item, pictureUris.get(item.id)))}
        </div>`,
    );
    return createSection(
      html`${createHeading(formatLongDate(visit.date), day)}${createNote(visit.note)}`,
      rows,
    );
  }

  const counts = [
    formatCount(visits.length, 'visit'),
    formatCount(getRecordItems(visits).length, 'item'),
  ];
  return createDocument('Patient record', STYLES, [
    createLetterhead({
      clinicName,
      patient: { name: patient.displayName, identifiers: formatPatientIdentifiers(patient) },
      title: 'Patient record',
      subtitle: [...counts, partLabel].filter(Boolean).join(' · '),
      date,
    }),
    createNote(patient.notes),
    ...volume.map(createVisitSection),
    createConsentHistory(consents),
  ]);
}
