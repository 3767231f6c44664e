import type { ReactElement } from 'react';

import { FormTextField } from '../../components/inputs/FormTextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import {
  clinicProfileSchema,
  type ClinicProfile,
  type ClinicProfileInput,
} from '../../models/clinic';
import { SCOPE_LABELS } from '../../models/consent';
import { saveClinicProfile } from '../../services/clinic';

export type ClinicField = keyof ClinicProfileInput;

interface ClinicFormSheetProps {
  profile: ClinicProfile;
  field: ClinicField;
  onClose: () => void;
}

export function ClinicFormSheet({ profile, field, onClose }: ClinicFormSheetProps): ReactElement {
  const saveProfile = useAction('Could not save', saveClinicProfile);
  const initialValues: ClinicProfileInput = {
    clinicName: profile.clinicName ?? '',
    ...profile.consentWording,
  };
  const { form, closeForm, cancelForm } = useDraftForm({
    draftKey: 'clinicProfile',
    schema: clinicProfileSchema,
    initialValues,
    onClose,
  });

  const submitForm = form.handleSubmit(async (input) => {
    if ((await saveProfile.run(input)).isSuccess) closeForm();
  });

  return (
    <Sheet
      title={field === 'clinicName' ? 'Clinic name' : SCOPE_LABELS[field]}
      action={{ label: 'Save', onPress: submitForm }}
      onClose={cancelForm}
    >
      {field === 'clinicName' ? (
        <ListGroup>
          <FormTextField
            control={form.control}
            name={field}
            label="Name"
            placeholder="Optional"
            autoCapitalize="words"
            autoFocus
          />
        </ListGroup>
      ) : (
        <ListGroup footer="Leave it empty to use the standard wording.">
          <FormTextField
            control={form.control}
            name={field}
            label="Wording"
            multiline
            numberOfLines={9}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
