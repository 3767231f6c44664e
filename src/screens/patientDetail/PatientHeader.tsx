import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/lists/Avatar';
import { Text } from '../../components/text/Text';
import { useToday } from '../../hooks/useToday';
import { formatPatientDetails, type PatientProfile } from '../../models/patient';
import { useLayout } from '../../theme/useLayout';
import { ConsentChip } from '../consent/ConsentChip';

const AVATAR_SIZE = 84;

/** The scroll offsets between which the large name passes under the bar. */
const NAME_OFFSETS = [AVATAR_SIZE, AVATAR_SIZE + 36];

interface CollapsingProps {
  patient: PatientProfile;
  scrollOffset: SharedValue<number>;
}

function PatientIdentity({
  patient,
  isCentered,
}: {
  patient: PatientProfile;
  isCentered: boolean;
}): ReactElement {
  const details = formatPatientDetails(patient, useToday());
  const textClassName = clsx('max-w-full', isCentered && 'text-center');
  return (
    <View className={isCentered ? 'w-full items-center' : 'flex-1 items-start'}>
      <Text
        role="heading"
        variant="title1"
        numberOfLines={isCentered ? undefined : 2}
        className={textClassName}
      >
        {patient.displayName}
      </Text>
      {!!details && (
        <Text variant="subhead" tone="secondary" className={textClassName}>
          {details}
        </Text>
      )}
    </View>
  );
}

/** Scrolls with the list on a phone. */
export function PatientHero({ patient, scrollOffset }: CollapsingProps): ReactElement {
  const avatarStyle = useAnimatedStyle(() => {
    const progress = interpolate(scrollOffset.get(), [0, AVATAR_SIZE], [0, 1], 'clamp');
    return {
      opacity: 1 - progress,
      transform: [{ translateY: (progress * AVATAR_SIZE) / 2 }, { scale: 1 - progress }],
    };
  });
  return (
    <View className="items-center gap-2">
      <Animated.View style={avatarStyle}>
        <Avatar name={patient.displayName} size={AVATAR_SIZE} />
      </Animated.View>
      <View className="w-full items-center">
        <PatientIdentity patient={patient} isCentered />
        {!patient.isRecovered && (
          <View className="-mb-1 max-w-full">
            <ConsentChip patientId={patient.id} />
          </View>
        )}
      </View>
    </View>
  );
}

function CompactTitle({ patient, scrollOffset }: CollapsingProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), NAME_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[{ flex: 1 }, style]}>
      <Text variant="headline" numberOfLines={1}>
        {patient.displayName}
      </Text>
    </Animated.View>
  );
}

interface PatientHeaderProps extends CollapsingProps {
  onBack: () => void;
  /** The buttons at the end of the bar. */
  children: ReactNode;
}

/** Stays above the list, so the patient's name is always on screen. */
export function PatientHeader({
  patient,
  scrollOffset,
  onBack,
  children,
}: PatientHeaderProps): ReactElement {
  const { isSplit, isTablet } = useLayout();
  return (
    <View
      className={clsx(
        'flex-row items-center',
        isTablet ? 'gap-4 px-6 py-3' : 'gap-2.5 px-4 pb-1.5 pt-3',
      )}
    >
      {!isSplit && <IconButton icon="back" label="Back" onPress={onBack} />}
      {isTablet ? (
        <>
          <Avatar name={patient.displayName} size={72} />
          <PatientIdentity patient={patient} isCentered={false} />
        </>
      ) : (
        <CompactTitle patient={patient} scrollOffset={scrollOffset} />
      )}
      <View className="flex-row items-center gap-2.5">{children}</View>
    </View>
  );
}
