import { usePreventRemove } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Toolbar, ToolbarDivider, ToolbarItem } from '../../../components/buttons/Toolbar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useMeasuredSize } from '../../../components/media/useMeasuredSize';
import { useAutoAlign } from '../../../hooks/useComparisons';
import { isAligned } from '../../../models/alignment';
import {
  getPairIds,
  NO_ALIGNMENT,
  SIDES,
  type Alignment,
  type ComparedPhoto,
  type Pair,
} from '../../../models/comparison';
import { shouldStackPanes } from '../../../models/comparisonLayout';
import { fitSize, getDisplayedSize, type Size } from '../../../models/geometry';
import { confirmDiscardChanges } from '../../../stores/dialogStore';
import { showToast } from '../../../stores/toastStore';
import { useLayout } from '../../../theme/useLayout';
import { AlignPane } from './AlignPane';
import { AlignResult } from './AlignResult';
import { formatPointName } from './PointHandle';
import { useAlignSession, type PointId } from './useAlignSession';

const PANE_GAP = 8;

const NUDGES = [
  { name: 'left', icon: 'arrowLeft', direction: { x: -1, y: 0 } },
  { name: 'up', icon: 'moveUp', direction: { x: 0, y: -1 } },
  { name: 'down', icon: 'moveDown', direction: { x: 0, y: 1 } },
  { name: 'right', icon: 'arrowRight', direction: { x: 1, y: 0 } },
] as const;

function splitStage({ width, height }: Size, isStacked: boolean): Size {
  return isStacked
    ? { width, height: (height - PANE_GAP) / 2 }
    : { width: (width - PANE_GAP) / 2, height };
}

interface AlignEditorProps {
  photos: Pair<ComparedPhoto>;
  initialAlignment: Alignment;
  /** Receives null when nothing is to change. */
  onClose: (alignment: Alignment | null) => void;
}

/** Align mode. It replaces the content of the screen that opens it, and takes over going back. */
export function AlignEditor({ photos, initialAlignment, onClose }: AlignEditorProps): ReactElement {
  const { isTablet } = useLayout();
  const session = useAlignSession(photos, initialAlignment);
  const autoAlign = useAutoAlign();
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const [selectedPoint, setSelectedPoint] = useState<PointId>({ side: 'b', index: 0 });
  const isStacked = !!stageSize && shouldStackPanes(photos, stageSize);
  const labelPosition = isTablet ? 'beside' : 'below';

  async function cancelEditing(): Promise<void> {
    if (!session.hasChanges || (await confirmDiscardChanges())) onClose(null);
  }
  usePreventRemove(true, cancelEditing);

  async function alignAutomatically(): Promise<void> {
    const outcome = await autoAlign.run(getPairIds(photos));
    if (!outcome.isSuccess) return;
    if (outcome.result) session.replaceAlignment(outcome.result);
    else showToast({ message: 'No confident match. Drag the points instead.' });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Align"
        subtitle="Drag 1 and 2 onto landmarks"
        backIcon="close"
        onBack={cancelEditing}
        actions={
          <Button
            label="Done"
            onPress={() => onClose(session.hasChanges ? session.alignment : null)}
          />
        }
      />
      <View className={clsx('flex-1 gap-3', isTablet ? 'px-5 pb-5' : 'px-4 pb-3')}>
        <View className="flex-1" onLayout={handleStageLayout}>
          <View
            className={clsx(
              'absolute inset-0 items-center justify-center',
              !isStacked && 'flex-row',
            )}
            style={{ gap: PANE_GAP }}
          >
            {stageSize &&
              SIDES.map((side) => (
                <AlignPane
                  key={side}
                  side={side}
                  photo={photos[side]}
                  size={fitSize(getDisplayedSize(photos[side]), splitStage(stageSize, isStacked))}
                  session={session}
                  selectedPoint={selectedPoint}
                  onSelectPoint={setSelectedPoint}
                />
              ))}
          </View>
        </View>
        <AlignResult photos={photos} session={session} />
        <Toolbar label="Alignment">
          {NUDGES.map(({ name, icon, direction }) => (
            <ToolbarItem
              key={name}
              icon={icon}
              label={`Move ${name}: ${formatPointName(selectedPoint)}`}
              labelPosition="hidden"
              onPress={() => session.nudgePoint(selectedPoint, direction)}
            />
          ))}
          <ToolbarDivider />
          <ToolbarItem
            icon="autoAlign"
            label="Auto-align"
            labelPosition={labelPosition}
            isLoading={autoAlign.isRunning}
            onPress={alignAutomatically}
          />
          <ToolbarItem
            icon="reset"
            label="Reset"
            labelPosition={labelPosition}
            isDisabled={!isAligned(session.alignment)}
            onPress={() => session.replaceAlignment(NO_ALIGNMENT)}
          />
        </Toolbar>
      </View>
    </Screen>
  );
}
