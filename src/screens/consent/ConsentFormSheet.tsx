import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { FieldError } from '../../components/inputs/FieldError';
import { FormTextField } from '../../components/inputs/FormTextField';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Menu } from '../../components/overlays/Menu';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useClinicProfile } from '../../hooks/useConsent';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePatient } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ClinicProfile } from '../../models/clinic';
import {
  CONSENT_SCOPES,
  createConsentSchema,
  RELATIONSHIPS,
  SCOPE_LABELS,
  type ConsentInput,
  type ConsentScope,
} from '../../models/consent';
import type { Point } from '../../models/geometry';
import type { PatientProfile } from '../../models/patient';
import { recordConsent } from '../../services/consent/consent';
import { showToast } from '../../stores/toastStore';
import { FormDateRow } from '../shared/FormDateRow';
import { SignaturePad } from './SignaturePad';

const SCOPE_OPTIONS = CONSENT_SCOPES.map((value) => ({ value, label: SCOPE_LABELS[value] }));

interface ConsentFormSheetProps {
  patientId: string;
  initialScope?: ConsentScope;
  onClose: () => void;
}

interface ConsentFormProps extends Omit<ConsentFormSheetProps, 'patientId'> {
  patient: PatientProfile;
  clinic: ClinicProfile;
}

function ConsentForm({
  patient,
  clinic,
  initialScope = 'care',
  onClose,
}: ConsentFormProps): ReactElement {
  const today = useToday();
  const saveConsent = useAction('Could not save the consent', recordConsent);
  const [initialValues] = useState<ConsentInput>({
    scope: initialScope,
    date: today,
    signerName: patient.displayName,
    relationship: 'Patient',
    signature: [],
  });
  const { form, closeForm, cancelForm } = useDraftForm({
    draftKey: `consent:${patient.id}`,
    schema: createConsentSchema(today),
    initialValues,
    onClose,
  });
  const { control, setValue, getValues, formState } = form;
  const [scope, relationship, signature] = useWatch({
    control,
    name: ['scope', 'relationship', 'signature'],
  });

  const submitForm = form.handleSubmit(async (input) => {
    if (!(await saveConsent.run(patient.id, input)).isSuccess) return;
    closeForm();
    showToast({ kind: 'success', message: 'Consent saved' });
  });

  /** A signature stands for the wording above it, so other wording needs a new signature. */
  function changeScope(newScope: ConsentScope): void {
    if (newScope !== scope) setValue('signature', []);
    setValue('scope', newScope);
  }

  function addStroke(stroke: Point[]): void {
    setValue('signature', [...getValues('signature'), stroke], {
      shouldValidate: formState.isSubmitted,
    });
  }

  const relationshipItems = RELATIONSHIPS.map((label) => ({
    label,
    isChecked: label === relationship,
    onPress: () => setValue('relationship', label),
  }));

  return (
    <Sheet
      title="Record consent"
      action={{ label: 'Save', onPress: submitForm }}
      onClose={cancelForm}
    >
      <SegmentedControl
        label="Scope"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={changeScope}
      />
      <View className="gap-1.5 rounded-card bg-card p-4">
        <Text variant="footnote" weight="semibold" tone="secondary">
          {[patient.displayName, clinic.clinicName].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="subhead">{clinic.consentWording[scope]}</Text>
      </View>
      <ListGroup>
        <FormTextField
          control={control}
          name="signerName"
          label="Signed by"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Menu label="Relationship" items={relationshipItems}>
          {(openMenu) => <ListRow title="Relationship" value={relationship} onPress={openMenu} />}
        </Menu>
        <FormDateRow control={control} name="date" label="Date" />
      </ListGroup>
      <View className="rounded-card bg-card">
        <View className="-mb-3 flex-row items-center justify-between pl-4">
          <Text variant="footnote" tone="secondary">
            Sign with a finger or pen
          </Text>
          <Button
            size="small"
            variant="plain"
            label="Clear"
            isDisabled={signature.length === 0}
            onPress={() => setValue('signature', [])}
          />
        </View>
        <SignaturePad signature={signature} onAddStroke={addStroke} />
        <View className="px-4">
          <FieldError message={formState.errors.signature?.message} />
        </View>
      </View>
    </Sheet>
  );
}

export function ConsentFormSheet({ patientId, ...formProps }: ConsentFormSheetProps): ReactNode {
  const { data: patient } = usePatient(patientId);
  const { data: clinic } = useClinicProfile();
  return patient && clinic && <ConsentForm patient={patient} clinic={clinic} {...formProps} />;
}
