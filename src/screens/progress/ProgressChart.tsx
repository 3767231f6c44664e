import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { formatDate } from '../../models/dates';
import type { Size } from '../../models/geometry';
import { createPolylinePath } from '../../models/layerShapes';
import {
  formatMeasuredValue,
  MEASUREMENT_UNITS,
  type MeasurementKind,
} from '../../models/measurement';
import type { ProgressPoint } from '../../models/progress';
import { formatCount } from '../../models/text';
import { useThemeColors } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/tokens';
import { getChartLayout, selectLabeledPoints } from './chartLayout';

const AXIS_WIDTH = 44;
const LABEL_WIDTH = 80;
const MARGINS = { top: 30, bottom: 28, left: AXIS_WIDTH + 30, right: LABEL_WIDTH / 2 };

interface ProgressChartProps {
  kind: MeasurementKind;
  points: ProgressPoint[];
}

function ChartDrawing({
  kind,
  points: values,
  size,
}: ProgressChartProps & { size: Size }): ReactElement {
  const colors = useThemeColors();
  const baselineY = size.height - MARGINS.bottom;
  const { ticks, points } = getChartLayout(values, {
    x: MARGINS.left,
    y: MARGINS.top,
    width: size.width - MARGINS.left - MARGINS.right,
    height: baselineY - MARGINS.top,
  });
  const baselineCorners = [...points.slice(-1), ...points.slice(0, 1)].map(({ x }) => ({
    x,
    y: baselineY,
  }));
  const axisFont = { fontFamily: FONT_FAMILIES.regular, fontSize: 12, fill: colors.secondary };

  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <LinearGradient id="progress-area" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.action} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.action} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <SvgText {...axisFont} x={AXIS_WIDTH - 8} y={12} textAnchor="end">
        {MEASUREMENT_UNITS[kind]}
      </SvgText>
      {ticks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={AXIS_WIDTH} x2={size.width} y1={y} y2={y} stroke={colors.separator} />
          <SvgText {...axisFont} x={AXIS_WIDTH - 8} y={y + 4} textAnchor="end">
            {value >= 10_000 ? `${value / 1000}k` : value.toLocaleString('en-US')}
          </SvgText>
        </Fragment>
      ))}
      <Path d={createPolylinePath([...points, ...baselineCorners])} fill="url(#progress-area)" />
      <Path
        d={createPolylinePath(points)}
        fill="none"
        stroke={colors.actionText}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ visitId, x, y }) => (
        <Circle
          key={visitId}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.card}
          stroke={colors.actionText}
          strokeWidth={2.5}
        />
      ))}
      {selectLabeledPoints(points, LABEL_WIDTH).map(({ visitId, date, value, x, y }) => (
        <Fragment key={visitId}>
          <SvgText
            x={x}
            y={y - 14}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.semibold}
            fontSize={13}
            fill={colors.label}
          >
            {formatMeasuredValue(value)}
          </SvgText>
          <SvgText {...axisFont} x={x} y={baselineY + 20} textAnchor="middle">
            {formatDate(date)}
          </SvgText>
        </Fragment>
      ))}
    </Svg>
  );
}

export function ProgressChart({ kind, points }: ProgressChartProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${kind} over ${formatCount(points.length, 'visit')}. The table lists its values.`}
      className="h-60"
      onLayout={handleLayout}
    >
      <View className="absolute">
        {size && <ChartDrawing kind={kind} points={points} size={size} />}
      </View>
    </View>
  );
}
