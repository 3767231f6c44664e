import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSavePatient } from '../../hooks/usePatients';
import { useToday } from '../../hooks/useToday';
import {
  createPatientSchema,
  type PatientFields,
  type PatientInput,
  type PatientProfile,
} from '../../models/patient';
import { DateRow } from './DateRow';

/** Where the picker starts: few turns of the year wheel from most adults. */
const INITIAL_DOB = '1980-01-01';

interface PatientFormSheetProps {
  /** Omit it to add a patient. */
  patient?: PatientProfile;
  onSaved?: (patientId: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function PatientFormSheet({
  patient,
  onSaved,
  onDelete,
  onClose,
}: PatientFormSheetProps): ReactElement {
  const savePatient = useSavePatient(patient?.id);
  const { form, closeForm, cancelForm } = useDraftForm<PatientInput, PatientFields>({
    draftKey: `patient:${patient?.id ?? 'new'}`,
    schema: createPatientSchema(useToday(), patient?.dob),
    initialValues: {
      displayName: patient?.displayName ?? '',
      dob: patient?.dob ?? null,
      recordNo: patient?.recordNo ?? '',
      notes: patient?.notes ?? '',
      hidesThumbnails: patient?.hidesThumbnails ?? false,
    },
    onClose,
  });
  const { control } = form;

  const submitForm = form.handleSubmit(async (fields) => {
    const outcome = await savePatient.run(fields);
    if (!outcome.isSuccess) return;
    closeForm();
    onSaved?.(outcome.result);
  });

  function deletePatient(): void {
    closeForm();
    onDelete?.();
  }

  return (
    <Sheet
      title={patient ? 'Edit patient' : 'New patient'}
      action={{ label: 'Save', onPress: submitForm }}
      onClose={cancelForm}
    >
      <ListGroup>
        <FormTextField
          control={control}
          name="displayName"
          label="Name or code"
          placeholder="Required"
          autoFocus={!patient}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('recordNo')}
        />
        <FormTextField
          control={control}
          name="recordNo"
          label="Record number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="dob"
          render={({ field, fieldState }) => (
            <DateRow
              label="Date of birth"
              value={field.value ?? null}
              onChange={field.onChange}
              error={fieldState.error?.message}
            >
              {field.value ? (
                <IconButton
                  icon="clear"
                  label="Clear date of birth"
                  variant="plain"
                  tone="tertiary"
                  className="-mr-3"
                  onPress={() => field.onChange(null)}
                />
              ) : (
                <Button
                  label="Add"
                  aria-label="Add date of birth"
                  variant="tinted"
                  size="small"
                  onPress={() => field.onChange(INITIAL_DOB)}
                />
              )}
            </DateRow>
          )}
        />
      </ListGroup>
      <ListGroup>
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Optional"
          multiline
        />
      </ListGroup>
      <ListGroup footer="For sensitive sites. The patient list shows initials instead of a photo.">
        <Controller
          control={control}
          name="hidesThumbnails"
          render={({ field }) => (
            <ListRow
              title="Hide thumbnails"
              accessory="switch"
              isChecked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
      </ListGroup>
      {onDelete && (
        <ListGroup footer="Their visits, photos and videos go with them, and can be restored for 30 days.">
          <ListRow title="Move patient to Trash" tone="destructive" onPress={deletePatient} />
        </ListGroup>
      )}
    </Sheet>
  );
}
