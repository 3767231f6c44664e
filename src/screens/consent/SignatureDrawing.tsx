import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { getSignaturePath, SIGNATURE_SIZE, type Signature } from '../../models/consent';
import { useThemeColors } from '../../theme/ThemeProvider';

const { width, height } = SIGNATURE_SIZE;
const BASELINE = { x1: 30, x2: width - 30, y1: height - 50, y2: height - 50 };

interface SignatureDrawingProps {
  signature: Signature;
  /** Further paths, drawn with the same pen. */
  children?: ReactNode;
}

export function SignatureDrawing({ signature, children }: SignatureDrawingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={{ aspectRatio: width / height, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line {...BASELINE} stroke={colors.separator} strokeWidth={2} />
        <G
          fill="none"
          stroke={colors.label}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={getSignaturePath(signature)} />
          {children}
        </G>
      </Svg>
    </View>
  );
}
