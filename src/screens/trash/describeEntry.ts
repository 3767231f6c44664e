import { formatDate } from '../../models/dates';
import { RECOVERED_PATIENT_NAME } from '../../models/patient';
import { formatCount } from '../../models/text';
import type { TrashEntry } from '../../models/trash';

export function describeEntry(
  entry: TrashEntry,
  locationNames: ReadonlyMap<string, string>,
): { title: string; detail: string } {
  const title = entry.patientName ?? RECOVERED_PATIENT_NAME;
  const date = entry.date && formatDate(entry.date);
  const parts = entry.item
    ? [
        entry.item.kind === 'photo' ? 'Photo' : 'Video',
        locationNames.get(entry.item.locationId),
        date,
      ]
    : [entry.type === 'patient' ? 'Patient' : 'Visit', date, formatCount(entry.itemCount, 'item')];
  return { title, detail: parts.filter(Boolean).join(' · ') };
}
