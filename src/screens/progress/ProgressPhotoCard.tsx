import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Badge } from '../../components/feedback/Badge';
import { Thumbnail } from '../../components/media/Thumbnail';
import { Text } from '../../components/text/Text';
import { formatDate } from '../../models/dates';
import { formatMeasurement, type MeasurementKind } from '../../models/measurement';
import { getMeasuredValues, type MeasuredPhoto } from '../../models/progress';

interface ProgressPhotoCardProps {
  photo: MeasuredPhoto;
  kind: MeasurementKind;
  width: number;
  onPress: () => void;
}

export function ProgressPhotoCard({
  photo,
  kind,
  width,
  onPress,
}: ProgressPhotoCardProps): ReactElement {
  const values = getMeasuredValues(photo, kind);
  const measurement =
    values.length > 0 ? formatMeasurement({ kind, value: Math.max(...values) }) : null;
  const date = formatDate(photo.visitDate);
  const details = [photo.viewName, !measurement && 'Not measured'].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-label={[`Measure photo of ${date}`, details, measurement].filter(Boolean).join(', ')}
      onPress={onPress}
      className="gap-1.5"
      style={{ width }}
    >
      <Thumbnail item={photo} size={{ width, height: Math.round(width * 0.75) }}>
        {!!measurement && (
          <Badge variant="glass" label={measurement} className="absolute bottom-2 left-2" />
        )}
      </Thumbnail>
      <View>
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {date}
        </Text>
        {!!details && (
          <Text variant="footnote" tone="secondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
