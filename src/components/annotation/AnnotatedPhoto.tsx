import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  EMPTY_ANNOTATION,
  type AnnotationContent,
  type AnnotationLayer,
} from '../../models/annotation';
import { getBoundingBox, type Size } from '../../models/geometry';
import { getLayerLabel } from '../../models/layerLabels';
import { createLayerPath, getDrawingUnit, transformLayer } from '../../models/layerShapes';
import { getDisplayTransform, type PhotoGeometry } from '../../models/transform';
import { Photo, type PhotoSource } from '../media/Photo';
import { LabelPill } from './LabelPill';
import { getPathStyles, REDACTION_COLOR } from './layerStyles';

interface AnnotatedPhotoProps extends Omit<ComponentProps<typeof Photo>, 'item' | 'children'> {
  item: PhotoSource & PhotoGeometry;
  /** Null means that the photo has none. While it is loading, do not render this component. */
  annotation: AnnotationContent | null;
  /** When false, only redactions are drawn. */
  showsAnnotations?: boolean;
}

/** A plain view appears in the frame that mounts it, so the image never precedes it. */
function RedactionBox({ layer }: { layer: AnnotationLayer }): ReactElement {
  const { x, y, width, height } = getBoundingBox(layer.points);
  // Rounded outward, so that no hidden pixel is blended into an edge.
  const left = Math.floor(x);
  const top = Math.floor(y);
  const frame = {
    left,
    top,
    width: Math.ceil(x + width) - left,
    height: Math.ceil(y + height) - top,
  };
  return <View testID="redaction" style={[styles.redaction, frame]} />;
}

function LayerPaths({ layers, size }: { layers: AnnotationLayer[]; size: Size }): ReactElement {
  const unit = getDrawingUnit(size);
  return (
    <Svg width={size.width} height={size.height}>
      {layers.flatMap((layer, layerIndex) => {
        const path = createLayerPath(layer, unit);
        return getPathStyles(layer, unit).map((style, index) => (
          <Path key={`${layerIndex}-${index}`} d={path} {...style} />
        ));
      })}
    </Svg>
  );
}

/** Draws a photo with its layers, for the editor, the viewer, comparisons and exports alike. */
export function AnnotatedPhoto({
  item,
  size,
  annotation,
  showsAnnotations = true,
  ...photoProps
}: AnnotatedPhotoProps): ReactElement {
  const { layers, calibration } = annotation ?? EMPTY_ANNOTATION;
  const transform = getDisplayTransform(item, size);
  const shownLayers = layers.filter(
    (layer) => layer.points.length > 0 && (showsAnnotations || layer.type === 'redaction'),
  );
  const viewLayers = shownLayers.map((layer) => transformLayer(transform, layer));
  const strokedLayers = viewLayers.filter(({ type }) => type !== 'redaction' && type !== 'text');

  return (
    <View style={{ width: size.width, height: size.height }}>
      <Photo item={item} size={size} {...photoProps} />
      {viewLayers.map(
        (layer, index) => layer.type === 'redaction' && <RedactionBox key={index} layer={layer} />,
      )}
      <View style={styles.overlay}>
        {strokedLayers.length > 0 && <LayerPaths layers={strokedLayers} size={size} />}
        {shownLayers.map((layer, index) => {
          const label = getLayerLabel(layer, calibration, item, size);
          return label && <LabelPill key={index} layer={layer} label={label} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  redaction: { position: 'absolute', backgroundColor: REDACTION_COLOR },
});
