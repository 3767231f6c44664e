import { useState, type ReactElement } from 'react';

import { Button } from '../../components/buttons/Button';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { usePatientTags, useTagNames } from '../../hooks/useTags';
import type { CaptureTags } from '../../models/capture';
import type { TagKind } from '../../models/tags';
import { TagPickerSheet } from '../shared/TagPickerSheet';

interface TagQuestionSheetProps {
  patientId: string;
  onConfirm: (tags: CaptureTags) => void;
  onClose: () => void;
}

/** Offers the patient's latest tags for confirmation. Without any, it opens each picker in turn. */
export function TagQuestionSheet({
  patientId,
  onConfirm,
  onClose,
}: TagQuestionSheetProps): ReactElement | null {
  const locationNames = useTagNames('location');
  const procedureNames = useTagNames('procedure');
  const recentLocations = usePatientTags('location', patientId);
  const recentProcedures = usePatientTags('procedure', patientId);
  const [choices, setChoices] = useState<Partial<CaptureTags>>({});
  const [editedKind, setEditedKind] = useState<TagKind | null>(null);
  if (recentLocations.isPending || recentProcedures.isPending) return null;

  const locationId = choices.locationId ?? recentLocations.data?.find((tag) => !tag.archived)?.id;
  const procedureId =
    choices.procedureId ?? recentProcedures.data?.find((tag) => !tag.archived)?.id;

  function chooseTag(kind: TagKind, tagId: string): void {
    setChoices({ ...choices, [`${kind}Id`]: tagId });
    setEditedKind(null);
  }

  const pickerProps = { patientId, onClose };
  if (!locationId) {
    return (
      <TagPickerSheet
        key="location"
        kind="location"
        {...pickerProps}
        onSelect={(tagId) => chooseTag('location', tagId)}
      />
    );
  }
  if (!procedureId) {
    return (
      <TagPickerSheet
        key="procedure"
        kind="procedure"
        {...pickerProps}
        onSelect={(tagId) => onConfirm({ locationId, procedureId: tagId })}
      />
    );
  }

  const tags = { locationId, procedureId };
  return (
    <>
      <Sheet
        title="Before you start"
        onClose={onClose}
        footer={
          <Button label="Start" variant="capture" size="large" onPress={() => onConfirm(tags)} />
        }
      >
        <ListGroup
          separatorInset="icon"
          footer="Every shot is filed under these until you change them."
        >
          <ListRow
            icon="location"
            iconColor="blue"
            title="Location"
            value={locationNames.get(locationId)}
            onPress={() => setEditedKind('location')}
          />
          <ListRow
            icon="procedure"
            iconColor="teal"
            title="Procedure"
            value={procedureNames.get(procedureId)}
            onPress={() => setEditedKind('procedure')}
          />
        </ListGroup>
      </Sheet>
      {editedKind && (
        <TagPickerSheet
          kind={editedKind}
          patientId={patientId}
          selectedId={tags[`${editedKind}Id`]}
          onSelect={(tagId) => chooseTag(editedKind, tagId)}
          onClose={() => setEditedKind(null)}
        />
      )}
    </>
  );
}
