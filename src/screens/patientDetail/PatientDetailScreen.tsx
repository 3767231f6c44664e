import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRouteParams } from '../../hooks/useRouteParams';
import { PatientBrowser } from '../patients/PatientBrowser';

export function PatientDetailScreen(): ReactElement {
  const navigation = useNavigation();
  const { patientId } = useRouteParams('PatientDetail');
  return (
    <PatientBrowser
      patientId={patientId}
      onSelect={(nextId) => navigation.navigate('PatientDetail', { patientId: nextId })}
      onDeselect={() => navigation.goBack()}
    />
  );
}
