import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Avatar } from '../../../components/lists/Avatar';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { Text } from '../../../components/text/Text';
import type { PatientSummary } from '../../../models/patientList';

const THUMBNAIL_SIZE = { width: 44, height: 44 };
const ROW_CLASS_NAME = 'mx-2 min-h-[62px] flex-row items-center gap-3 rounded-input p-2';

interface PatientRowProps {
  patient: PatientSummary;
  subtitle: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PatientRow({
  patient,
  subtitle,
  isSelected,
  isDisabled,
  onPress,
}: PatientRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${patient.displayName}, ${subtitle}`}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      feedback="highlight"
      haptic="none"
      isDisabled={isDisabled}
      onPress={onPress}
      className={clsx(ROW_CLASS_NAME, isSelected && 'bg-action-tint')}
    >
      <Avatar name={patient.displayName}>
        {patient.thumbUri && (
          <Thumbnail item={patient} size={THUMBNAIL_SIZE} className="rounded-full" />
        )}
      </Avatar>
      <View className="flex-1 items-start">
        <Text variant="headline" numberOfLines={1} className="max-w-full">
          {patient.displayName}
        </Text>
        <Text variant="subhead" tone="secondary" numberOfLines={1} className="max-w-full">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

/** Stands in for a row outside the loaded window. */
export function PatientRowSkeleton(): ReactElement {
  return (
    <View className={ROW_CLASS_NAME}>
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="gap-2">
        <Skeleton className="h-3.5 w-40 rounded-full" />
        <Skeleton className="h-3 w-24 rounded-full" />
      </View>
    </View>
  );
}
