import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components/inputs/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { PatientList } from './patientList/PatientList';
import { usePatientList } from './patientList/usePatientList';

interface PatientPickerSheetProps {
  selectedId?: string;
  /** The caller closes the sheet. */
  onSelect: (patientId: string) => void;
  onClose: () => void;
}

export function PatientPickerSheet({
  selectedId,
  onSelect,
  onClose,
}: PatientPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const list = usePatientList('name', searchText);

  return (
    <Sheet title="Patient" isScrollable={false} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchField
          label="Search patients"
          placeholder="Name or record number"
          background="page"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <View className="flex-1 bg-card">
        <PatientList list={list} isPicker selectedId={selectedId} onSelect={onSelect} />
      </View>
    </Sheet>
  );
}
