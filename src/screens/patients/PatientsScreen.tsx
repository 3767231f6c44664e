import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../theme/useLayout';
import { PatientBrowser } from './PatientBrowser';

export function PatientsScreen(): ReactElement {
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useAndroidBack(selectedId !== null, () => setSelectedId(null));

  function openPatient(patientId: string): void {
    Keyboard.dismiss();
    if (isSplit) setSelectedId(patientId);
    else navigation.navigate('PatientDetail', { patientId });
  }

  return (
    <PatientBrowser
      patientId={selectedId}
      onSelect={openPatient}
      onDeselect={() => setSelectedId(null)}
    />
  );
}
