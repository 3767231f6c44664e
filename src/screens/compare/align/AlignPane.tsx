import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AnnotatedPhoto } from '../../../components/annotation/AnnotatedPhoto';
import { Badge } from '../../../components/feedback/Badge';
import { Magnifier } from '../../../components/media/Magnifier';
import type { ComparedPhoto, Side } from '../../../models/comparison';
import { formatDate, getCaptureDate } from '../../../models/dates';
import type { Point, Size } from '../../../models/geometry';
import { getDisplayTransform } from '../../../models/transform';
import { PointHandle } from './PointHandle';
import type { AlignSession, PointId } from './useAlignSession';

const POINT_INDEXES = [0, 1] as const;

interface AlignPaneProps {
  side: Side;
  photo: ComparedPhoto;
  size: Size;
  session: AlignSession;
  selectedPoint: PointId;
  onSelectPoint: (id: PointId) => void;
}

/** One whole photo with its two points. */
export function AlignPane({
  side,
  photo,
  size,
  session,
  selectedPoint,
  onSelectPoint,
}: AlignPaneProps): ReactElement {
  const draggedPosition = useSharedValue<Point | null>(null);
  const photoProps = { item: photo, annotation: photo.annotation, size, showsAnnotations: false };
  return (
    <View testID={`align-pane-${side}`} style={size}>
      <View className="overflow-hidden rounded-card bg-fill">
        <AnnotatedPhoto {...photoProps} />
      </View>
      <Badge
        variant="glass"
        label={`${side.toUpperCase()} · ${formatDate(getCaptureDate(photo))}`}
        className="absolute left-2.5 top-2.5"
      />
      {POINT_INDEXES.map((index) => (
        <PointHandle
          key={index}
          id={{ side, index }}
          session={session}
          displayTransform={getDisplayTransform(photo, size)}
          draggedPosition={draggedPosition}
          isSelected={selectedPoint.side === side && selectedPoint.index === index}
          onSelect={onSelectPoint}
        />
      ))}
      <Magnifier point={draggedPosition} size={size}>
        <AnnotatedPhoto {...photoProps} allowDownscaling={false} />
      </Magnifier>
    </View>
  );
}
