import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { Appear } from '../../components/overlays/Appear';
import { Sheet } from '../../components/overlays/Sheet';
import { formatDate, formatVisitDay, getCaptureDate } from '../../models/dates';
import type { PatientProfile } from '../../models/patient';
import type { MediaPreview } from '../../models/records';
import type { TimelineVisit } from '../../models/timeline';
import { useLayout } from '../../theme/useLayout';
import { DetailEditor, type DetailField } from './DetailEditor';
import { Filmstrip } from './Filmstrip';
import { MediaDetails } from './MediaDetails';
import { MediaPager } from './MediaPager';
import { ViewerActions } from './ViewerActions';
import { ViewerHeader } from './ViewerHeader';

interface MediaViewerProps {
  patient: PatientProfile;
  timeline: TimelineVisit[];
  items: MediaPreview[];
  /** `items[index]`. */
  item: MediaPreview;
  index: number;
  onSelectIndex: (index: number) => void;
}

export function MediaViewer({
  patient,
  timeline,
  items,
  item,
  index,
  onSelectIndex,
}: MediaViewerProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet, isSplit } = useLayout();
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(isSplit);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The edit keeps its item, so it cannot apply to another one that sync moves into view.
  const [edit, setEdit] = useState<{ field: DetailField; item: MediaPreview } | null>(null);

  // A video's player takes the tap that would bring the controls back.
  const showsControls = !areControlsHidden || item.kind === 'video';
  const showsPanel = isTablet && isPanelOpen && showsControls;
  const visitDate = timeline.find(({ id }) => id === item.visitId)?.date ?? getCaptureDate(item);
  const visitDay = formatVisitDay(timeline.at(-1)?.date ?? visitDate, visitDate);
  const detailsProps = {
    patient,
    item,
    visitDate,
    onEdit: (field: DetailField) => setEdit({ field, item }),
  };

  return (
    <>
      {showsControls && (
        <Appear>
          <ViewerHeader
            title={patient.displayName}
            subtitle={`${formatDate(visitDate)} · ${visitDay}`}
            isDetailsOpen={isTablet ? isPanelOpen : isSheetOpen}
            onToggleDetails={() => (isTablet ? setIsPanelOpen(!isPanelOpen) : setIsSheetOpen(true))}
            onBack={navigation.goBack}
          />
        </Appear>
      )}
      <View className={clsx('flex-1 flex-row gap-5', isTablet && showsControls && 'px-5')}>
        <View className="flex-1">
          <View className="flex-1" onLayout={handleStageLayout}>
            {stageSize && (
              <MediaPager
                items={items}
                index={index}
                size={stageSize}
                onSelectIndex={onSelectIndex}
                onTap={() => setAreControlsHidden(!areControlsHidden)}
                onClose={navigation.goBack}
              />
            )}
          </View>
          {showsControls && (
            <Appear>
              <Filmstrip items={items} index={index} onSelectIndex={onSelectIndex} />
              <ViewerActions
                patientId={patient.id}
                item={item}
                hasLabels={isSplit || (isTablet && !showsPanel)}
              />
            </Appear>
          )}
        </View>
        {showsPanel && (
          <ScrollView
            role="region"
            aria-label="Details"
            className="w-[328px] shrink-0 grow-0"
            contentContainerClassName="pb-5"
          >
            <MediaDetails {...detailsProps} hasHeading />
          </ScrollView>
        )}
      </View>
      {isSheetOpen && !isTablet && (
        <Sheet
          title="Details"
          cancelLabel={null}
          action={{ label: 'Done', onPress: () => setIsSheetOpen(false) }}
          onClose={() => setIsSheetOpen(false)}
        >
          <MediaDetails {...detailsProps} />
        </Sheet>
      )}
      {edit && <DetailEditor {...edit} patientId={patient.id} onClose={() => setEdit(null)} />}
    </>
  );
}
