import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/inputs/SearchField';
import { Menu } from '../../components/overlays/Menu';
import { Text } from '../../components/text/Text';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { PatientSort } from '../../models/patientList';
import { DEFAULT_SETTINGS } from '../../models/settings';
import { useIsDark } from '../../theme/ThemeProvider';
import { BackupReminder } from '../backup/BackupReminder';
import { PatientList } from '../shared/patientList/PatientList';
import { usePatientList } from '../shared/patientList/usePatientList';
import { SyncChip } from '../sync/SyncChip';

const SORT_OPTIONS: { sort: PatientSort; label: string }[] = [
  { sort: 'name', label: 'Name' },
  { sort: 'lastVisit', label: 'Last visit' },
  { sort: 'added', label: 'Recently added' },
];

interface PatientSidebarProps {
  selectedId: string | null;
  onSelect: (patientId: string) => void;
  onAddPatient: () => void;
}

export function PatientSidebar({
  selectedId,
  onSelect,
  onAddPatient,
}: PatientSidebarProps): ReactElement {
  const navigation = useNavigation();
  const { patientSort } = useSettings().data ?? DEFAULT_SETTINGS;
  // A shadow outlines a `card` button on the sidebar only in light mode.
  const buttonVariant = useIsDark() ? 'gray' : 'card';
  const updateSettings = useUpdateSettings();
  const [searchText, setSearchText] = useState('');
  const list = usePatientList(patientSort, searchText);
  const isLibraryEmpty =
    list.query.data?.patientCount === 0 && !list.query.isPlaceholderData && !searchText;

  const sortItems = SORT_OPTIONS.map(({ sort, label }) => ({
    label,
    isChecked: sort === patientSort,
    onPress: () => updateSettings.run({ patientSort: sort }),
  }));

  return (
    <>
      <View className="gap-2 px-4 pb-2 pt-3">
        <View className="flex-row gap-2.5">
          <IconButton
            icon="settings"
            variant={buttonVariant}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton
            icon="trash"
            variant={buttonVariant}
            label="Trash"
            className="mr-auto"
            onPress={() => navigation.navigate('Trash')}
          />
          {!isLibraryEmpty && (
            <Menu label="Sort by" items={sortItems}>
              {(openMenu) => (
                <IconButton
                  icon="sort"
                  variant={buttonVariant}
                  label="Sort patients"
                  onPress={openMenu}
                />
              )}
            </Menu>
          )}
          <IconButton icon="add" label="Add patient" variant="filled" onPress={onAddPatient} />
        </View>
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="largeTitle">
            Patients
          </Text>
          <SyncChip />
        </View>
        {!isLibraryEmpty && (
          <SearchField
            label="Search patients"
            placeholder="Name or record number"
            background="card"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <BackupReminder />
      </View>
      {isLibraryEmpty ? (
        <EmptyState
          icon="patient"
          title="No patients yet"
          message="Photos you take here stay in Sameframe and never go to your photo library."
          action={{ label: 'Add patient', icon: 'add', onPress: onAddPatient }}
          className="mb-20"
        />
      ) : (
        <PatientList list={list} selectedId={selectedId} onSelect={onSelect} />
      )}
    </>
  );
}
