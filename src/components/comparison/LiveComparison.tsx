import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getRelativeScale, getScaleNote } from '../../models/alignment';
import {
  getCaptions,
  SIDES,
  type ComparedPhoto,
  type ComparisonView,
  type Pair,
} from '../../models/comparison';
import {
  getComparisonLayout,
  getPlacementTransform,
  shouldStackPanes,
} from '../../models/comparisonLayout';
import { clampValue, type Size } from '../../models/geometry';
import { PercentLabel } from '../inputs/PercentLabel';
import { Slider } from '../inputs/Slider';
import { useZoom } from '../media/useZoom';
import { Text } from '../text/Text';
import { CaptionBadge } from './CaptionBadge';
import { ComparisonPane, getPaneContents, MAX_DOWNSCALED_MAGNIFICATION } from './ComparisonPane';
import { DividerGrip } from './DividerGrip';
import { getClipContentStyle, getClipStyle, type PaneStyles } from './paneStyles';
import type { ComparisonControls } from './useComparisonControls';

/** A narrower pane cannot fit the interval beside a second caption. */
const MIN_DETAILED_PANE_WIDTH = 440;

interface LiveComparisonProps {
  view: Pick<ComparisonView, 'mode' | 'transform' | 'alignPoints' | 'showsAnnotations'>;
  photos: Pair<ComparedPhoto>;
  controls: ComparisonControls;
  /** The comparison fills a view of this size, and is centered in it. */
  bounds: Size;
}

/** A comparison with its divider, opacity and linked zoom. No gesture renders per frame. */
export function LiveComparison({
  view,
  photos,
  controls,
  bounds,
}: LiveComparisonProps): ReactElement {
  const { mode } = view;
  const { sliderPos, opacity, viewport } = controls;
  const isStacked = shouldStackPanes(photos, bounds);
  const layout = getComparisonLayout(photos, { mode, isStacked }, bounds);
  const paneWidth = layout.paneSize.width;
  const zoom = useZoom({ containerSize: layout.paneSize, contentSize: layout.paneSize, viewport });
  const captions = getCaptions(photos);

  const shareOfA = useDerivedValue(() => {
    if (mode === 'side') return 0.5;
    return mode === 'slider' ? sliderPos.get() : 1 - opacity.get();
  });
  const paneStyles: PaneStyles = {
    zoom: zoom.zoomStyle,
    placement: { transform: getPlacementTransform(photos, view, layout.photoSizes.a) },
    opacity: useAnimatedStyle(() => ({ opacity: opacity.get() })),
    clip: useAnimatedStyle(() => getClipStyle(sliderPos.get(), paneWidth)),
    clipContent: useAnimatedStyle(() => getClipContentStyle(sliderPos.get(), paneWidth)),
  };

  function createPaneGesture(): ComposedGesture {
    const { pinch, pan, doubleTap } = zoom.createGestures();
    // While zoomed, one finger moves the photos and only the grip moves the divider.
    const slide = Gesture.Pan()
      .enabled(mode === 'slider' && !zoom.isZoomed)
      .maxPointers(1)
      .onUpdate((event) => sliderPos.set(clampValue(event.x / paneWidth, 0, 1)));
    return Gesture.Simultaneous(pinch, pan, doubleTap, slide);
  }

  return (
    <View className="absolute items-center justify-center" style={bounds}>
      <View
        testID="comparison"
        className={clsx('justify-between', !isStacked && 'flex-row')}
        style={layout.size}
      >
        {getPaneContents(mode).map((content) => (
          <View key={content}>
            <GestureDetector gesture={createPaneGesture()}>
              <View collapsable={false} className="overflow-hidden rounded-card">
                <ComparisonPane
                  content={content}
                  photos={photos}
                  layout={layout}
                  paneStyles={paneStyles}
                  showsAnnotations={view.showsAnnotations}
                  isMagnified={
                    zoom.isZoomed || getRelativeScale(photos, view) > MAX_DOWNSCALED_MAGNIFICATION
                  }
                />
              </View>
            </GestureDetector>
            {SIDES.filter((side) => mode !== 'side' || side === content).map((side) => (
              <CaptionBadge
                key={side}
                side={side}
                caption={captions[side]}
                shareOfA={shareOfA}
                note={side === 'b' ? getScaleNote(photos, view) : null}
                isCompact={mode !== 'side' && paneWidth < MIN_DETAILED_PANE_WIDTH}
                isTrailing={side === 'b' && mode !== 'side'}
              />
            ))}
            {mode === 'slider' && <DividerGrip sliderPos={sliderPos} paneSize={layout.paneSize} />}
          </View>
        ))}
      </View>
      {mode === 'overlay' && (
        <View className="absolute bottom-3 w-[340px] max-w-full flex-row items-center gap-3 rounded-full border border-glass-border bg-glass px-4">
          <Text variant="footnote" weight="medium" tone="white">
            Opacity
          </Text>
          <Slider value={opacity} label="Opacity" variant="glass" className="flex-1" />
          <PercentLabel value={opacity} tone="white" />
        </View>
      )}
    </View>
  );
}
