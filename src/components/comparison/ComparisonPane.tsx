import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ComparedPhoto, ComparisonMode, Pair, Side } from '../../models/comparison';
import type { ComparisonLayout } from '../../models/comparisonLayout';
import { PALETTES } from '../../theme/tokens';
import { AnnotatedPhoto } from '../annotation/AnnotatedPhoto';
import type { PaneStyles } from './paneStyles';

const MIN_DIVIDER_WIDTH = 2;
const DIVIDER_WIDTH_RATIO = 0.002;

/** Up to this enlargement, a photo decoded at the size of its view still looks sharp. */
export const MAX_DOWNSCALED_MAGNIFICATION = 1.25;

/** One photo of a side-by-side comparison, or both photos combined. */
type PaneContent = Side | Exclude<ComparisonMode, 'side'>;

export function getPaneContents(mode: ComparisonMode): PaneContent[] {
  return mode === 'side' ? ['a', 'b'] : [mode];
}

interface ComparisonPaneProps {
  content: PaneContent;
  photos: Pair<ComparedPhoto>;
  layout: ComparisonLayout;
  paneStyles: PaneStyles;
  showsAnnotations: boolean;
  /** Decodes the photos at full resolution. */
  isMagnified: boolean;
  onDisplay?: (side: Side) => void;
  onError?: () => void;
}

/** Uses only translation, rotation, scale, opacity and clipping, all of which a view capture draws. */
export function ComparisonPane({
  content,
  photos,
  layout,
  paneStyles,
  showsAnnotations,
  isMagnified,
  onDisplay,
  onError,
}: ComparisonPaneProps): ReactElement {
  const { paneSize, photoSizes } = layout;

  function renderLayer(side: Side, children: ReactElement): ReactElement {
    return (
      <Animated.View style={[styles.layer, paneStyles.zoom]}>
        <Animated.View testID={`photo-${side}`} style={side === 'b' && paneStyles.placement}>
          {children}
        </Animated.View>
      </Animated.View>
    );
  }

  function renderPhoto(side: Side): ReactElement {
    return renderLayer(
      side,
      <AnnotatedPhoto
        key={photos[side].id}
        item={photos[side]}
        annotation={photos[side].annotation}
        size={photoSizes[side]}
        showsAnnotations={showsAnnotations}
        allowDownscaling={!isMagnified}
        onDisplay={() => onDisplay?.(side)}
        onError={onError}
      />,
    );
  }

  /** Repeats a photo's redactions above the blend, which would otherwise make them translucent. */
  function renderRedactions(side: Side): ReactElement | null {
    const { annotation } = photos[side];
    if (!annotation?.layers.some((layer) => layer.type === 'redaction')) return null;
    const itemWithoutImage = { ...photos[side], fileUri: null, thumbUri: null };
    return renderLayer(
      side,
      <AnnotatedPhoto
        item={itemWithoutImage}
        annotation={annotation}
        size={photoSizes[side]}
        showsAnnotations={false}
      />,
    );
  }

  const dividerWidth = Math.max(MIN_DIVIDER_WIDTH, paneSize.width * DIVIDER_WIDTH_RATIO);

  return (
    <View style={[styles.pane, paneSize]}>
      {(content === 'a' || content === 'b') && renderPhoto(content)}
      {content === 'overlay' && (
        <>
          {renderPhoto('a')}
          <Animated.View needsOffscreenAlphaCompositing style={[styles.layer, paneStyles.opacity]}>
            {renderPhoto('b')}
          </Animated.View>
          {renderRedactions('a')}
          {renderRedactions('b')}
        </>
      )}
      {content === 'slider' && (
        <>
          {renderPhoto('b')}
          <Animated.View style={[styles.layer, paneStyles.clip]}>
            {/* A view of its own, because a browser's capture clips before it transforms. */}
            <View style={[styles.layer, styles.pane]}>
              <Animated.View style={[styles.layer, paneStyles.clipContent]}>
                {renderPhoto('a')}
              </Animated.View>
            </View>
          </Animated.View>
          <Animated.View style={[styles.layer, paneStyles.clip]}>
            <View style={[styles.divider, { width: dividerWidth, right: -dividerWidth / 2 }]} />
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden', backgroundColor: PALETTES.dark.card },
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { position: 'absolute', top: 0, bottom: 0, backgroundColor: 'white' },
});
