import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { AnnotatedPhoto } from '../../../components/annotation/AnnotatedPhoto';
import { Badge } from '../../../components/feedback/Badge';
import { Magnifier } from '../../../components/media/Magnifier';
import type { ComparedPhoto, Side } from '../../../models/comparison';
import { formatDate, getCaptureDate } from '../../../models/dates';
import type { Size } from '../../../models/geometry';
import { getDisplayTransform, transformPoint } from '../../../models/transform';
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
  const { livePoints } = session;
  const displayTransform = getDisplayTransform(photo, size);
  const draggedIndex = useSharedValue<PointId['index'] | null>(null);
  const draggedPosition = useDerivedValue(() => {
    const index = draggedIndex.get();
    return index === null ? null : transformPoint(displayTransform, livePoints.get()[side][index]);
  });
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
          displayTransform={displayTransform}
          draggedIndex={draggedIndex}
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
