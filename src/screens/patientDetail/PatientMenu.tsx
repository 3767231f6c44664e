import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/buttons/IconButton';
import { Menu, type MenuItem } from '../../components/overlays/Menu';
import type { PatientProfile } from '../../models/patient';
import type { DetailSheet } from './DetailSheets';

interface PatientMenuProps {
  patient: PatientProfile;
  onOpenSheet: (sheet: DetailSheet) => void;
  onDelete: () => void;
}

export function PatientMenu({ patient, onOpenSheet, onDelete }: PatientMenuProps): ReactElement {
  const navigation = useNavigation();
  const patientId = patient.id;
  const recordItems: MenuItem[] = [
    { label: 'Edit patient', icon: 'edit', onPress: () => onOpenSheet({ name: 'patient' }) },
    {
      label: 'Progress',
      icon: 'chart',
      onPress: () => navigation.navigate('Progress', { patientId }),
    },
    {
      label: 'Consent',
      icon: 'consent',
      onPress: () => navigation.navigate('Consent', { patientId }),
    },
    { label: 'Export record', icon: 'share', onPress: () => onOpenSheet({ name: 'record' }) },
  ];
  const trashItem: MenuItem = {
    label: 'Move to Trash',
    icon: 'trash',
    isDestructive: true,
    startsGroup: true,
    onPress: onDelete,
  };

  return (
    <Menu label="Patient" items={patient.isRecovered ? [trashItem] : [...recordItems, trashItem]}>
      {(openMenu) => <IconButton icon="more" label="Patient actions" onPress={openMenu} />}
    </Menu>
  );
}
