import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { AnnotationLayer } from '../../models/annotation';
import { LABEL_METRICS, type LayerLabel } from '../../models/layerLabels';
import { FONT_FAMILIES } from '../../theme/tokens';
import { isLightColor } from './layerStyles';

const MEASUREMENT_BACKGROUND = 'rgba(20,20,22,0.8)';

interface LabelPillProps {
  layer: AnnotationLayer;
  label: LayerLabel;
}

/** Native text, since SVG text has no line breaking and loses its font in a browser's capture. */
export function LabelPill({ layer, label }: LabelPillProps): ReactElement {
  const { text, fontSize, center, size, maxWidth } = label;
  const isTextLayer = layer.type === 'text';
  // Twice the estimated height, so that an extra line is never cut off.
  const frame = {
    left: center.x - maxWidth / 2,
    top: center.y - size.height,
    width: maxWidth,
    height: 2 * size.height,
  };
  return (
    <View className="absolute items-center justify-center" style={frame}>
      <View
        style={{
          maxWidth,
          backgroundColor: isTextLayer ? layer.color : MEASUREMENT_BACKGROUND,
          borderRadius: LABEL_METRICS.radius * fontSize,
          paddingHorizontal: LABEL_METRICS.paddingX * fontSize,
          paddingVertical: LABEL_METRICS.paddingY * fontSize,
        }}
      >
        <Text
          allowFontScaling={false}
          selectable={false}
          style={{
            color: isTextLayer && isLightColor(layer.color) ? 'black' : 'white',
            fontFamily: FONT_FAMILIES.semibold,
            fontSize,
            lineHeight: LABEL_METRICS.lineHeight * fontSize,
            textAlign: 'center',
          }}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}
