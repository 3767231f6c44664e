import type { ReactElement } from 'react';

import type { CaptureSettings } from '../../models/capture';
import type { MediaPreview } from '../../models/records';
import { createSeriesPlan } from '../../models/shotPlan';
import type { TagKind } from '../../models/tags';
import { TagPickerSheet } from '../shared/TagPickerSheet';
import { ReferencePickerSheet } from './ReferencePickerSheet';
import { SeriesPickerSheet } from './SeriesPickerSheet';
import { TagQuestionSheet } from './TagQuestionSheet';
import type { CaptureSession } from './useCaptureSession';

export type CaptureSheet = TagKind | 'tags' | 'reference' | 'series';

interface CaptureSheetsProps {
  sheet: CaptureSheet;
  patientId: string;
  session: CaptureSession;
  photos: MediaPreview[];
  onClose: () => void;
}

export function CaptureSheets({
  sheet,
  patientId,
  session,
  photos,
  onClose,
}: CaptureSheetsProps): ReactElement {
  const { tags, referenceMediaId } = session.settings;

  function applyChoice(changes: Partial<CaptureSettings>): void {
    session.updateSettings(changes);
    onClose();
  }

  if (sheet === 'reference') {
    return (
      <ReferencePickerSheet
        photos={photos}
        locationId={tags?.locationId}
        selectedId={referenceMediaId}
        onSelect={(mediaId) => applyChoice({ referenceMediaId: mediaId })}
        onClose={onClose}
      />
    );
  }
  if (sheet === 'series') {
    return (
      <SeriesPickerSheet
        plan={session.plan}
        onSelect={(series) => {
          // Choosing the running series again keeps its progress.
          if (series?.id !== session.plan?.seriesId)
            session.startPlan(series && createSeriesPlan(series));
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  if (sheet === 'tags' || !tags) {
    return (
      <TagQuestionSheet
        patientId={patientId}
        onConfirm={(chosenTags) => applyChoice({ tags: chosenTags })}
        onClose={onClose}
      />
    );
  }
  return (
    <TagPickerSheet
      kind={sheet}
      patientId={patientId}
      selectedId={tags[`${sheet}Id`]}
      onSelect={(tagId) => applyChoice({ tags: { ...tags, [`${sheet}Id`]: tagId } })}
      onClose={onClose}
    />
  );
}
