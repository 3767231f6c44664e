import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/text/Text';
import { formatDate } from '../../models/dates';
import { formatMeasurement, type MeasurementKind } from '../../models/measurement';
import type { ProgressPoint } from '../../models/progress';
import { useLayout } from '../../theme/useLayout';
import { ProgressChart } from './ProgressChart';
import { ProgressTable } from './ProgressTable';

const MEASURING_STEPS: Record<MeasurementKind, string> = {
  length: 'Draw a Ruler line along the lesion, and tap Done.',
  area: 'Trace around the lesion with Outline, and tap Done.',
};

function MeasuringGuide({ kind }: { kind: MeasurementKind }): ReactElement {
  const steps = [
    'Choose a photo below that shows a ruler.',
    'Tap Set scale, drag between two marks on the ruler and enter their distance.',
    MEASURING_STEPS[kind],
  ];
  return (
    <View className="gap-3 rounded-card bg-card p-5">
      <Text role="heading" variant="title3">{`No ${kind} measured here yet`}</Text>
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-action-tint">
            <Text variant="subhead" weight="semibold" tone="action" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="subhead" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ProgressSummaryProps {
  kind: MeasurementKind;
  points: ProgressPoint[];
}

/** The chart and its table, or how to measure while there is nothing to plot. */
export function ProgressSummary({ kind, points }: ProgressSummaryProps): ReactElement {
  const { isSplit } = useLayout();
  const latestPoint = points.at(-1);
  if (!latestPoint) return <MeasuringGuide kind={kind} />;
  return (
    <View className={clsx('gap-3', isSplit && 'flex-row')}>
      <View className={clsx('gap-3 rounded-card bg-card p-4', isSplit && 'flex-1')}>
        <View>
          <Text
            variant="footnote"
            weight="semibold"
            tone="secondary"
          >{`Latest ${kind} · ${formatDate(latestPoint.date)}`}</Text>
          <Text variant="title1">{formatMeasurement({ kind, value: latestPoint.value })}</Text>
        </View>
        <ProgressChart kind={kind} points={points} />
      </View>
      <View className={clsx(isSplit && 'w-sidebar')}>
        <ProgressTable kind={kind} points={points} />
      </View>
    </View>
  );
}
