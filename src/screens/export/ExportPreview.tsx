import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { Text } from '../../components/text/Text';
import { getPictureSize, type ExportDrawing } from '../../models/export';
import { fitSize, getDisplayedSize } from '../../models/geometry';
import type { ExportPlan } from '../../services/export/exportPlan';
import { SHADOWS } from '../../theme/tokens';
import { ExportPicture } from './ExportPicture';

const PREVIEW_HEIGHT = 224;

/** Leaves space for a header of two lines. */
const PICTURE_HEIGHT = 196;

const VIDEO_BOUNDS = { width: 280, height: PICTURE_HEIGHT };

function DrawingPreview({ drawings }: { drawings: ExportDrawing[] }): ReactElement {
  const [areaSize, handleLayout] = useMeasuredSize();
  const [pageIndex, setPageIndex] = useState(0);
  const drawing = drawings[pageIndex];

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label="Preview of the export"
        onLayout={handleLayout}
        className="items-center justify-center"
        style={{ minHeight: PREVIEW_HEIGHT }}
      >
        {drawing && areaSize && (
          <View aria-hidden style={SHADOWS.floating}>
            <ExportPicture
              key={pageIndex}
              drawing={drawing}
              width={
                fitSize(getPictureSize(drawing.content, 1), {
                  width: areaSize.width,
                  height: PICTURE_HEIGHT,
                }).width
              }
            />
          </View>
        )}
      </View>
      {drawings.length > 1 && (
        <View className="-mb-3 flex-row items-center justify-center gap-2">
          <IconButton
            icon="chevronLeft"
            label="Previous page"
            variant="plain"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="footnote" tone="secondary" aria-live="polite">
            Page {pageIndex + 1} of {drawings.length}
          </Text>
          <IconButton
            icon="chevronRight"
            label="Next page"
            variant="plain"
            isDisabled={pageIndex === drawings.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

export function ExportPreview({ plan }: { plan: ExportPlan }): ReactElement {
  if (plan.kind === 'drawings') return <DrawingPreview drawings={plan.drawings} />;
  return (
    <View className="items-center gap-3">
      <Thumbnail item={plan.video} size={fitSize(getDisplayedSize(plan.video), VIDEO_BOUNDS)} />
      <Text variant="footnote" tone="secondary" className="px-4 text-center">
        A video is shared as it was recorded, with its sound and without labels or redaction.
      </Text>
    </View>
  );
}
