import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toolbar, ToolbarDivider, ToolbarItem } from '../../components/buttons/Toolbar';
import { Menu, type MenuItem } from '../../components/overlays/Menu';
import { Text } from '../../components/text/Text';
import { useMoveToTrash } from '../../hooks/useMoveToTrash';
import { useReassignMedia } from '../../hooks/useReassignMedia';
import type { PatientProfile } from '../../models/patient';
import type { TagKind } from '../../models/tags';
import { formatCount } from '../../models/text';
import type { AssignmentChanges } from '../../services/media/reassignMedia';
import { PatientPickerSheet } from '../shared/PatientPickerSheet';
import { TagPickerSheet } from '../shared/TagPickerSheet';
import { VisitPickerSheet } from '../shared/VisitPickerSheet';
import type { MediaSelection } from './useMediaSelection';

interface SelectionToolbarProps {
  patient: PatientProfile;
  selection: MediaSelection;
}

export function SelectionToolbar({ patient, selection }: SelectionToolbarProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const reassignMedia = useReassignMedia();
  const moveToTrash = useMoveToTrash();
  const [picker, setPicker] = useState<'patient' | 'visit' | TagKind | null>(null);

  const { items, stopSelecting } = selection;
  const mediaIds = items.map((item) => item.id);
  const photoIds = items.filter((item) => item.kind === 'photo').map((item) => item.id);
  const isDisabled = items.length === 0;
  const closePicker = () => setPicker(null);

  function findSharedId(field: 'visitId' | 'locationId' | 'procedureId'): string | undefined {
    const id = items[0]?.[field];
    return items.every((item) => item[field] === id) ? id : undefined;
  }

  async function applyChanges(changes: AssignmentChanges): Promise<void> {
    closePicker();
    if (changes.patientId === patient.id) return;
    if ((await reassignMedia.run(mediaIds, changes)).isSuccess) stopSelecting();
  }

  async function trashItems(): Promise<void> {
    const targets = mediaIds.map((id) => ({ type: 'mediaItem' as const, id }));
    if ((await moveToTrash.run(targets, formatCount(targets.length, 'item'))).isSuccess)
      stopSelecting();
  }

  const moveItems: MenuItem[] = [
    {
      label: 'To another visit',
      icon: 'calendar',
      isDisabled: patient.isRecovered,
      onPress: () => setPicker('visit'),
    },
    { label: 'To another patient', icon: 'patient', onPress: () => setPicker('patient') },
  ];
  const tagItems: MenuItem[] = [
    { label: 'Change location', icon: 'location', onPress: () => setPicker('location') },
    { label: 'Change procedure', icon: 'procedure', onPress: () => setPicker('procedure') },
  ];

  return (
    <View
      className="absolute inset-x-2"
      style={{ bottom: insets.bottom + 16, pointerEvents: 'box-none' }}
    >
      <Toolbar label="Selected items">
        <Text
          aria-live="polite"
          variant="subhead"
          weight="semibold"
          className="min-w-[100px] pl-3 pr-1 text-center"
        >
          {items.length.toLocaleString('en-US')} selected
        </Text>
        <ToolbarDivider />
        <Menu label="Move" items={moveItems}>
          {(openMenu) => (
            <ToolbarItem
              icon="folder"
              label="Move"
              labelPosition="below"
              isDisabled={isDisabled}
              isLoading={reassignMedia.isRunning}
              onPress={openMenu}
            />
          )}
        </Menu>
        {!patient.isRecovered && (
          <Menu label="Retag" items={tagItems}>
            {(openMenu) => (
              <ToolbarItem
                icon="tag"
                label="Retag"
                labelPosition="below"
                isDisabled={isDisabled}
                onPress={openMenu}
              />
            )}
          </Menu>
        )}
        <ToolbarItem
          icon="present"
          label="Present"
          labelPosition="below"
          isDisabled={photoIds.length === 0}
          onPress={() =>
            navigation.navigate('Presentation', { content: { kind: 'photos', mediaIds: photoIds } })
          }
        />
        <ToolbarItem
          icon="trash"
          label="Trash"
          aria-label="Move to Trash"
          labelPosition="below"
          tone="destructive"
          isDisabled={isDisabled}
          onPress={trashItems}
        />
      </Toolbar>
      {picker === 'patient' && (
        <PatientPickerSheet
          selectedId={patient.id}
          onSelect={(patientId) => applyChanges({ patientId })}
          onClose={closePicker}
        />
      )}
      {picker === 'visit' && (
        <VisitPickerSheet
          patientId={patient.id}
          selectedId={findSharedId('visitId')}
          onSelect={(visit) => applyChanges({ visit })}
          onClose={closePicker}
        />
      )}
      {(picker === 'location' || picker === 'procedure') && (
        <TagPickerSheet
          kind={picker}
          patientId={patient.id}
          selectedId={findSharedId(`${picker}Id`)}
          onSelect={(tagId) => applyChanges({ [`${picker}Id`]: tagId })}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
