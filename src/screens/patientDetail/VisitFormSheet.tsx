import type { ReactElement } from 'react';

import { FormTextField } from '../../components/inputs/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useToday } from '../../hooks/useToday';
import { useSaveVisit } from '../../hooks/useVisits';
import type { TimelineVisit } from '../../models/timeline';
import { createVisitSchema, type VisitFields, type VisitInput } from '../../models/visit';
import { FormDateRow } from '../shared/FormDateRow';

interface VisitFormSheetProps {
  patientId: string;
  /** Omit it to add a visit. */
  visit?: TimelineVisit;
  onSaved?: () => void;
  onClose: () => void;
}

export function VisitFormSheet({
  patientId,
  visit,
  onSaved,
  onClose,
}: VisitFormSheetProps): ReactElement {
  const today = useToday();
  const saveVisit = useSaveVisit(patientId, visit?.id);
  const { form, closeForm, cancelForm } = useDraftForm<VisitInput, VisitFields>({
    draftKey: `visit:${visit?.id ?? patientId}`,
    schema: createVisitSchema(today, visit?.date),
    initialValues: { date: visit?.date ?? today, note: visit?.note ?? '' },
    onClose,
  });

  const submitForm = form.handleSubmit(async (fields) => {
    if (!(await saveVisit.run(fields)).isSuccess) return;
    closeForm();
    onSaved?.();
  });

  return (
    <Sheet
      title={visit ? 'Edit visit' : 'New visit'}
      action={{ label: 'Save', onPress: submitForm }}
      onClose={cancelForm}
    >
      <ListGroup>
        <FormDateRow control={form.control} name="date" label="Date" />
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
        />
      </ListGroup>
    </Sheet>
  );
}
