import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Text } from '../../components/text/Text';
import { formatDate, type CalendarDate } from '../../models/dates';
import { formatPatientIdentifiers, type PatientProfile } from '../../models/patient';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import type { SessionView } from './useCaptureSession';

interface CaptureHeaderProps {
  patient: PatientProfile;
  olderVisitDate: CalendarDate | null;
  views: SessionView[];
  tagChips: ReactNode;
  onClose: () => Promise<void>;
  onDone: () => Promise<void>;
}

export function CaptureHeader({
  patient,
  olderVisitDate,
  views,
  tagChips,
  onClose,
  onDone,
}: CaptureHeaderProps): ReactElement {
  const { isTablet, isSplit } = useLayout();
  const visitText = olderVisitDate ? `Visit of ${formatDate(olderVisitDate)}` : 'Today’s visit';
  const takenCount = views.filter((view) => view.shot).length;

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ScreenHeader
          title={patient.displayName}
          subtitle={formatPatientIdentifiers(patient)}
          subtitleLineCount={2}
          variant="glass"
          backIcon="close"
          onBack={onClose}
        />
      </View>
      <View className="max-w-[36%]">{tagChips}</View>
      <View
        className={clsx(
          'flex-row items-center justify-end gap-3.5',
          isTablet ? 'pr-5' : 'pr-4',
          isSplit && 'flex-1',
        )}
      >
        {isTablet && (
          <Text
            variant="footnote"
            tone="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            className="shrink"
          >
            {views.length > 0 ? `${visitText} · ${takenCount} of ${views.length}` : visitText}
          </Text>
        )}
        <Button label="Done" variant="capture" onPress={onDone} />
      </View>
    </View>
  );
}
