import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { getRelativeScale } from '../../models/alignment';
import {
  SIDES,
  type ComparedPhoto,
  type ComparisonView,
  type Pair,
  type Side,
} from '../../models/comparison';
import { getComparisonLayout, getPlacementTransform } from '../../models/comparisonLayout';
import type { Size } from '../../models/geometry';
import { getViewportTransform } from '../../models/viewport';
import { ComparisonPane, getPaneContents, MAX_DOWNSCALED_MAGNIFICATION } from './ComparisonPane';
import { getClipContentStyle, getClipStyle, type PaneStyles } from './paneStyles';

interface ComparisonPictureProps {
  view: ComparisonView;
  photos: Pair<ComparedPhoto>;
  /** The picture is the largest that fits inside; `getComparisonAspectRatio` gives its shape. */
  size: Size;
  /** Called once per mount, when both photos are drawn. */
  onDisplay?: () => void;
  onError?: () => void;
}

/** A still picture of a comparison, without labels. */
export function ComparisonPicture({
  view,
  photos,
  size,
  onDisplay,
  onError,
}: ComparisonPictureProps): ReactElement {
  const pendingSides = useRef(new Set<Side>(SIDES));
  const layout = getComparisonLayout(photos, view, size);
  const magnification = view.viewport.scale * Math.max(1, getRelativeScale(photos, view));
  const paneStyles: PaneStyles = {
    zoom: { transform: getViewportTransform(view.viewport, layout.paneSize) },
    placement: { transform: getPlacementTransform(photos, view, layout.photoSizes.a) },
    opacity: { opacity: view.opacity },
    clip: getClipStyle(view.sliderPos, layout.paneSize.width),
    clipContent: getClipContentStyle(view.sliderPos, layout.paneSize.width),
  };

  function handleDisplay(side: Side): void {
    if (pendingSides.current.delete(side) && pendingSides.current.size === 0) onDisplay?.();
  }

  return (
    <View
      className={view.isStacked ? 'justify-between' : 'flex-row justify-between'}
      style={layout.size}
    >
      {getPaneContents(view.mode).map((content) => (
        <ComparisonPane
          key={content}
          content={content}
          photos={photos}
          layout={layout}
          paneStyles={paneStyles}
          showsAnnotations={view.showsAnnotations}
          isMagnified={magnification > MAX_DOWNSCALED_MAGNIFICATION}
          onDisplay={handleDisplay}
          onError={onError}
        />
      ))}
    </View>
  );
}
