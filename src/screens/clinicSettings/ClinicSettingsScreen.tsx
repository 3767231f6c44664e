import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useClinicProfile } from '../../hooks/useConsent';
import { CONSENT_SCOPES, SCOPE_LABELS } from '../../models/consent';
import { ClinicFormSheet, type ClinicField } from './ClinicFormSheet';

export function ClinicSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: profile, error, isPending, refetch } = useClinicProfile();
  const [editedField, setEditedField] = useState<ClinicField | null>(null);

  return (
    <Page title="Clinic and consent" onBack={navigation.goBack}>
      {isPending && <ListSkeleton label="Loading" leading="none" rowCount={4} />}
      {error && (
        <ErrorState title="Could not load these settings" error={error} onRetry={refetch} />
      )}
      {profile && (
        <>
          <ListGroup footer="It heads exported PDFs.">
            <ListRow
              icon="clinic"
              iconColor="orange"
              title="Clinic name"
              value={profile.clinicName ?? 'None'}
              onPress={() => setEditedField('clinicName')}
            />
          </ListGroup>
          <ListGroup
            header="Consent wording"
            footer="Check the wording against the rules where you practise. A signed consent keeps the wording that it was signed under."
          >
            {CONSENT_SCOPES.map((scope) => (
              <ListRow
                key={scope}
                title={SCOPE_LABELS[scope]}
                subtitle={profile.consentWording[scope]}
                onPress={() => setEditedField(scope)}
              />
            ))}
          </ListGroup>
          {editedField && (
            <ClinicFormSheet
              profile={profile}
              field={editedField}
              onClose={() => setEditedField(null)}
            />
          )}
        </>
      )}
    </Page>
  );
}
