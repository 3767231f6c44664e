import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/buttons/Chip';
import { useConsentScope } from '../../hooks/useConsent';
import { SCOPE_LABELS } from '../../models/consent';

export function ConsentChip({ patientId }: { patientId: string }): ReactElement {
  const navigation = useNavigation();
  const { data: scope } = useConsentScope(patientId);
  if (scope === undefined) return <View className="h-11" />;
  return (
    <Chip
      icon={scope ? 'consent' : 'signature'}
      iconTone={scope ? 'success' : 'secondary'}
      label={scope ? `Consent: ${SCOPE_LABELS[scope]}` : 'No consent on file'}
      onPress={() => navigation.navigate('Consent', { patientId })}
    />
  );
}
