import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/text/Text';
import { formatDate } from '../../models/dates';
import {
  formatMeasurement,
  MEASUREMENT_NAMES,
  type MeasurementKind,
} from '../../models/measurement';
import { formatPercentChange, type ProgressPoint } from '../../models/progress';

const COLLAPSED_ROW_COUNT = 6;
const COLUMN_CLASS_NAMES = ['flex-[3]', 'flex-[3] text-right', 'flex-[2] text-right'] as const;

interface ProgressTableProps {
  kind: MeasurementKind;
  points: ProgressPoint[];
}

export function ProgressTable({ kind, points }: ProgressTableProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstPoint] = points;
  const shownPoints = isExpanded ? points : points.slice(-COLLAPSED_ROW_COUNT);

  function renderRow(point: ProgressPoint): ReactElement {
    const date = formatDate(point.date);
    const value = formatMeasurement({ kind, value: point.value });
    const note = point.measurementCount > 1 ? `Largest of ${point.measurementCount}` : null;
    const change =
      firstPoint && point !== firstPoint
        ? formatPercentChange(firstPoint.value, point.value)
        : null;
    return (
      <View
        key={point.visitId}
        accessible
        role="row"
        aria-label={[date, value, note, change && `${change} from the first measurement`]
          .filter(Boolean)
          .join(', ')}
        className="min-h-11 flex-row items-center gap-2 border-t border-separator py-2"
      >
        <Text role="cell" variant="subhead" className={COLUMN_CLASS_NAMES[0]}>
          {date}
        </Text>
        <View role="cell" className="flex-[3] items-end">
          <Text variant="subhead" weight="semibold">
            {value}
          </Text>
          {!!note && (
            <Text variant="caption" tone="secondary">
              {note}
            </Text>
          )}
        </View>
        <Text role="cell" variant="subhead" tone="secondary" className={COLUMN_CLASS_NAMES[2]}>
          {change ?? '–'}
        </Text>
      </View>
    );
  }

  return (
    <View className="grow gap-1 rounded-card bg-card px-4 pb-3 pt-1">
      <View role="table" aria-label={`${MEASUREMENT_NAMES[kind]} at each visit`}>
        <View role="row" className="flex-row gap-2 py-3">
          {['Visit', MEASUREMENT_NAMES[kind], 'From first'].map((heading, index) => (
            <Text
              key={heading}
              role="columnheader"
              variant="footnote"
              weight="semibold"
              tone="secondary"
              className={COLUMN_CLASS_NAMES[index]}
            >
              {heading}
            </Text>
          ))}
        </View>
        {shownPoints.map(renderRow)}
      </View>
      {shownPoints.length < points.length && (
        <Button
          variant="plain"
          label={`Show all ${points.length} visits`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="footnote" tone="secondary" className="mt-auto pt-2">
        When a visit has several measurements, the largest is shown.
      </Text>
    </View>
  );
}
