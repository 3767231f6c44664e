import type { ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { usePatient } from '../../hooks/useRecords';
import {
  MAX_FILE_GIGABYTES,
  MAX_IMPORT_FILE_COUNT,
  MAX_PHOTO_MEGAPIXELS,
} from '../../models/import';
import { formatPatientIdentifiers } from '../../models/patient';
import { FREE_ITEM_CAP } from '../../models/subscription';
import { formatCount } from '../../models/text';
import { ImportHeading } from './ImportHeading';

const LIMITS_TEXT = `Up to ${MAX_IMPORT_FILE_COUNT} items at a time: photos up to ${MAX_PHOTO_MEGAPIXELS} megapixels, videos up to ${MAX_FILE_GIGABYTES} GB.`;

interface ImportIntroductionProps {
  patientId: string;
  remainingCapacity: number;
}

export function ImportIntroduction({
  patientId,
  remainingCapacity,
}: ImportIntroductionProps): ReactElement {
  const { data: patient } = usePatient(patientId);
  return (
    <>
      <ImportHeading
        tone="action"
        title={`Add to ${patient?.displayName ?? 'this patient'}`}
        detail={patient ? formatPatientIdentifiers(patient) : ''}
      />
      {remainingCapacity !== Infinity && (
        <Banner
          variant={remainingCapacity === 0 ? 'pro' : 'action'}
          message={
            remainingCapacity === 0
              ? `You have used all ${FREE_ITEM_CAP} free photos and videos.`
              : `The free plan has room for ${formatCount(remainingCapacity, 'more item')}.`
          }
        />
      )}
      <ListGroup footer={LIMITS_TEXT}>
        <ListRow
          icon="calendar"
          iconColor="orange"
          title="Dated as taken"
          subtitle="Each item keeps its original date and time."
        />
        <ListRow
          icon="shield"
          iconColor="green"
          title="No GPS position"
          subtitle="It is removed from the copy in Sameframe."
        />
        <ListRow
          icon="copy"
          iconColor="indigo"
          title="Copied, not moved"
          subtitle="The originals stay in your photo library."
        />
      </ListGroup>
    </>
  );
}
