import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { CheckboxMark } from '../../components/inputs/CheckboxMark';
import { Menu, type MenuItem } from '../../components/overlays/Menu';
import { Text } from '../../components/text/Text';
import { useMoveToTrash } from '../../hooks/useMoveToTrash';
import { useToday } from '../../hooks/useToday';
import { formatVisitDay, type CalendarDate } from '../../models/dates';
import { RECOVERED_PATIENT_NAME, type PatientProfile } from '../../models/patient';
import { countPhotos, type TimelineVisit } from '../../models/timeline';
import { formatVisitTitle } from '../../models/visit';
import type { DetailSheet } from './DetailSheets';
import type { MediaSelection } from './useMediaSelection';

interface VisitHeaderProps {
  patient: PatientProfile;
  visit: TimelineVisit;
  firstVisitDate: CalendarDate;
  procedureNames: ReadonlyMap<string, string>;
  selection: MediaSelection;
  onOpenSheet: (sheet: DetailSheet) => void;
}

/** The top of a visit's card, and all of it when the visit has no items. */
export function VisitHeader({
  patient,
  visit,
  firstVisitDate,
  procedureNames,
  selection,
  onOpenSheet,
}: VisitHeaderProps): ReactElement {
  const navigation = useNavigation();
  const moveToTrash = useMoveToTrash();
  const title = formatVisitTitle(visit.date, useToday());
  const patientId = patient.id;
  const isEmpty = visit.items.length === 0;
  const isEditable = !patient.isRecovered && !visit.isRecovered;
  const procedures = [...new Set(visit.items.map((item) => procedureNames.get(item.procedureId)))];
  const summary = [procedures.filter(Boolean).join(', '), visit.note].filter(Boolean).join(' · ');

  const openCapture = () => navigation.navigate('Capture', { patientId, visitId: visit.id });
  const openImport = () => onOpenSheet({ name: 'import', visitId: visit.id });
  const editingItems: MenuItem[] = [
    { label: 'Capture into this visit', icon: 'camera', onPress: openCapture },
    { label: 'Import into this visit', icon: 'import', onPress: openImport },
    {
      label: 'Repeat this visit',
      icon: 'repeat',
      isDisabled: countPhotos(visit) === 0,
      onPress: () => navigation.navigate('Capture', { patientId, repeatVisitId: visit.id }),
    },
    { label: 'Edit visit', icon: 'edit', onPress: () => onOpenSheet({ name: 'visit', visit }) },
  ];
  const trashItem: MenuItem = {
    label: 'Move to Trash',
    icon: 'trash',
    isDestructive: true,
    startsGroup: true,
    onPress: () => moveToTrash.run([{ type: 'visit', id: visit.id }], 'Visit'),
  };

  return (
    <View
      className={clsx('bg-card px-4 pb-2.5 pt-1', isEmpty ? 'mb-3 rounded-card' : 'rounded-t-card')}
    >
      <View className="-mr-3 min-h-11 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <View>
            {visit.isRecovered ? (
              <Badge variant="warning" label={RECOVERED_PATIENT_NAME} />
            ) : (
              <Badge label={formatVisitDay(firstVisitDate, visit.date)} />
            )}
          </View>
        </View>
        {!selection.isActive && (
          <Menu label="Visit" items={isEditable ? [...editingItems, trashItem] : [trashItem]}>
            {(openMenu) => (
              <IconButton
                icon="more"
                label={`Visit actions, ${title}`}
                variant="plain"
                tone="secondary"
                onPress={openMenu}
              />
            )}
          </Menu>
        )}
        {selection.isActive && !isEmpty && (
          <Touchable
            role="checkbox"
            aria-label={`Whole visit, ${title}`}
            aria-checked={selection.areSelected(visit.items)}
            onPress={() => selection.toggleItems(visit.items)}
            className="h-11 w-11 items-center justify-center"
          >
            <CheckboxMark isChecked={selection.areSelected(visit.items)} />
          </Touchable>
        )}
      </View>
      {(!!summary || isEmpty) && (
        <Text variant="subhead" tone="secondary" className="-mt-2 mr-8">
          {summary || 'No photos or videos yet.'}
        </Text>
      )}
      {isEmpty && isEditable && !selection.isActive && (
        <View className="mt-1.5 flex-row flex-wrap gap-x-2">
          <Button
            label="Take photos"
            icon="camera"
            variant="tinted"
            size="small"
            onPress={openCapture}
          />
          <Button
            label="Add from library"
            icon="import"
            variant="tinted"
            size="small"
            onPress={openImport}
          />
        </View>
      )}
    </View>
  );
}
