import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Banner } from '../../components/feedback/Banner';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../models/dates';
import type { PatientProfile } from '../../models/patient';
import { formatCount } from '../../models/text';
import { countPhotos, findRepeatableVisit, type TimelineVisit } from '../../models/timeline';
import { useLayout } from '../../theme/useLayout';
import { ConsentChip } from '../consent/ConsentChip';
import { ActionCard } from './ActionCard';

function PatientNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-label={`Notes: ${notes}`}
      aria-expanded={isExpanded}
      haptic="none"
      onPress={() => setIsExpanded(!isExpanded)}
      className="min-h-11 flex-row gap-2.5 rounded-card bg-card px-4 py-3"
    >
      <Icon name="note" size={20} tone="secondary" />
      <Text variant="subhead" numberOfLines={isExpanded ? undefined : 2} className="flex-1">
        {notes}
      </Text>
    </Touchable>
  );
}

function RepeatVisitButton({
  patientId,
  visit,
}: {
  patientId: string;
  visit: TimelineVisit;
}): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const description = `${formatCount(countPhotos(visit), 'photo')} from ${formatDate(visit.date)}`;
  return (
    <Touchable
      aria-label="Repeat visit"
      accessibilityHint={`Retakes the ${description}`}
      onPress={() => navigation.navigate('Capture', { patientId, repeatVisitId: visit.id })}
      className={clsx(
        'min-h-11 flex-row items-center gap-2.5 rounded-card bg-capture-tint px-4 py-2',
        // With `grow`, a device measures the button at full width and wraps the consent chip.
        isTablet && 'min-w-[340px] flex-1',
      )}
    >
      <Icon name="repeat" size={20} tone="capture" />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="subhead" weight="semibold">
          Repeat visit
        </Text>
        <Text variant="footnote" tone="secondary">
          {description}
        </Text>
      </View>
      <Icon name="chevronRight" size={16} tone="capture" />
    </Touchable>
  );
}

interface PatientOverviewProps {
  patient: PatientProfile;
  visits: TimelineVisit[];
  onAddVisit: () => void;
  onImport: () => void;
}

/** The actions and notes above a patient's visits and comparisons. */
export function PatientOverview({
  patient,
  visits,
  onAddVisit,
  onImport,
}: PatientOverviewProps): ReactElement {
  const { isTablet } = useLayout();
  const repeatableVisit = findRepeatableVisit(visits, useToday());

  if (patient.isRecovered) {
    return (
      <Banner
        variant="warning"
        message="Their patient was permanently deleted on another device. Move these items to a patient, or to Trash."
      />
    );
  }
  return (
    <>
      <ActionCard patientId={patient.id} onAddVisit={onAddVisit} onImport={onImport} />
      {(isTablet || repeatableVisit) && (
        <View className={clsx(isTablet && 'flex-row flex-wrap items-center gap-2')}>
          {repeatableVisit && <RepeatVisitButton patientId={patient.id} visit={repeatableVisit} />}
          {isTablet && <ConsentChip patientId={patient.id} />}
        </View>
      )}
      {!!patient.notes && <PatientNotes notes={patient.notes} />}
    </>
  );
}
