import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { OutlineName } from '../../models/builtInSeries';
import { fitSize, type Size } from '../../models/geometry';
import type { Guide } from '../../models/media';
import { BODY_SILHOUETTE } from './bodyOutlines';
import { FACE_OVAL } from './faceOutlines';
import { OUTLINE_BOUNDS, type Outline } from './outlinePaths';
import { OUTLINES } from './outlines';

const OUTLINES_BY_GUIDE: Partial<Record<Guide, Outline>> = {
  face: FACE_OVAL,
  silhouette: BODY_SILHOUETTE,
};

/** Widths and dash lengths are in screen points. */
const LINE_STYLES = {
  contour: { width: 2, opacity: 0.95 },
  features: { width: 1.5, opacity: 0.9 },
  details: { width: 1, opacity: 0.7 },
  axes: { width: 1, opacity: 0.65, dashLength: 6 },
};

const HALO_WIDTH = 2;
const HALO_OPACITY = 0.3;

interface GuideLineProps {
  path: string;
  width: number;
  opacity: number;
  dashLength?: number;
  /** The scale of the enclosing group, which the stroke compensates for. */
  scale?: number;
}

/** A white line over a dark halo, which keeps it visible on pale skin. */
function GuideLine({ path, width, opacity, dashLength, scale = 1 }: GuideLineProps): ReactElement {
  const dashArray = dashLength ? [dashLength / scale, dashLength / scale] : undefined;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDasharray={dashArray}>
      <Path
        d={path}
        stroke="black"
        strokeOpacity={HALO_OPACITY * opacity}
        strokeWidth={(width + HALO_WIDTH) / scale}
      />
      <Path d={path} stroke="white" strokeOpacity={opacity} strokeWidth={width / scale} />
    </G>
  );
}

function GridGuide({ width, height }: Size): ReactElement {
  const path = [1 / 3, 2 / 3]
    .map((fraction) => `M${width * fraction},0 V${height} M0,${height * fraction} H${width}`)
    .join(' ');
  return <GuideLine path={path} {...LINE_STYLES.details} />;
}

function CrossGuide({ width, height }: Size): ReactElement {
  const [x, y] = [width / 2, height / 2];
  const radius = Math.min(width, height) * 0.06;
  const gap = radius * 1.5;
  const axes = `M${x - gap},${y} H0 M${x + gap},${y} H${width} M${x},${y - gap} V0 M${x},${y + gap} V${height}`;
  const cross = `M${x - radius},${y} H${x + radius} M${x},${y - radius} V${y + radius}`;
  return (
    <>
      <GuideLine path={axes} {...LINE_STYLES.axes} />
      <GuideLine path={cross} {...LINE_STYLES.contour} />
    </>
  );
}

function OutlineGuide({ outline, width, height }: Size & { outline: Outline }): ReactElement {
  const fittedSize = fitSize(OUTLINE_BOUNDS, { width, height });
  const scale = fittedSize.height / OUTLINE_BOUNDS.height;
  return (
    <G transform={`translate(${width / 2} ${(height - fittedSize.height) / 2}) scale(${scale})`}>
      {(['axes', 'details', 'features', 'contour'] as const).map((layer) => (
        <GuideLine key={layer} path={outline[layer]} scale={scale} {...LINE_STYLES[layer]} />
      ))}
    </G>
  );
}

interface GuideOverlayProps extends Size {
  guide: Guide;
  /** Drawn over the grid and the cross, and in place of the face oval and the silhouette. */
  outline?: OutlineName;
}

/** Covers a camera frame of `width` by `height` points, from its parent's top left corner. */
export const GuideOverlay = memo(function GuideOverlay({
  guide,
  outline,
  width,
  height,
}: GuideOverlayProps): ReactElement | null {
  if (width <= 0 || height <= 0) return null;
  const visibleOutline = outline ? OUTLINES[outline] : OUTLINES_BY_GUIDE[guide];
  return (
    <View aria-hidden testID="guide-overlay" className="absolute left-0 top-0" pointerEvents="none">
      <Svg width={width} height={height}>
        {guide === 'grid' && <GridGuide width={width} height={height} />}
        {guide === 'cross' && <CrossGuide width={width} height={height} />}
        {visibleOutline && <OutlineGuide outline={visibleOutline} width={width} height={height} />}
      </Svg>
    </View>
  );
});
