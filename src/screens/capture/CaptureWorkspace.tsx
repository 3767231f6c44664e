import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useShots } from '../../hooks/useCaptureQueue';
import { useMediaItem } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { findBuiltInView } from '../../models/builtInSeries';
import { listComparablePhotos } from '../../models/comparisonPairs';
import type { MediaKind } from '../../models/media';
import type { PatientProfile } from '../../models/patient';
import type { ShotPlan } from '../../models/shotPlan';
import type { TimelineVisit } from '../../models/timeline';
import { usePlatform } from '../../platform/PlatformContext';
import type { CameraHandle } from '../../platform/types';
import { useLayout } from '../../theme/useLayout';
import { CameraControlBar } from './CameraControlBar';
import { CameraUnavailable } from './CameraUnavailable';
import { CaptureHeader } from './CaptureHeader';
import { CaptureNotices } from './CaptureNotices';
import { CaptureSheets, type CaptureSheet } from './CaptureSheets';
import { LastShotButton } from './LastShotButton';
import { LiveCamera } from './LiveCamera';
import { requestMicrophone } from './prompts';
import { RecordingTimer } from './RecordingTimer';
import { ReferenceBar } from './ReferenceBar';
import { SeriesStrip } from './SeriesStrip';
import { ShutterButton } from './ShutterButton';
import { TagChips } from './TagChips';
import { useCamera } from './useCamera';
import { useCameraAccess } from './useCameraAccess';
import { useCaptureExits } from './useCaptureExits';
import { useCaptureSession } from './useCaptureSession';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { ViewHint } from './ViewHint';

const DEFAULT_GHOST_OPACITY = 0.4;

interface CaptureWorkspaceProps {
  patient: PatientProfile;
  timeline: TimelineVisit[];
  visitId: string | undefined;
  /** Read once, so that the new shots do not change the plan. */
  repeatPlan: ShotPlan | null;
}

/** One tree serves every layout, because a remounted preview would end a recording. */
export function CaptureWorkspace({
  patient,
  timeline,
  visitId,
  repeatPlan,
}: CaptureWorkspaceProps): ReactElement {
  const platform = usePlatform();
  const isFocused = useIsFocused();
  const { isLandscape, isSplit } = useLayout();
  const today = useToday();
  // Once the chosen visit is deleted, shots go to today's visit, as the header then says.
  const chosenVisit = timeline.find((visit) => visit.id === visitId);
  const visitDate = chosenVisit?.date ?? today;
  const olderVisitDate = visitDate === today ? null : visitDate;
  const photos = useMemo(() => listComparablePhotos(timeline), [timeline]);
  const earlierPhotos = useMemo(
    () => listComparablePhotos(timeline.filter((visit) => visit.date < visitDate)),
    [timeline, visitDate],
  );

  const session = useCaptureSession(patient.id, repeatPlan, earlierPhotos);
  const { settings } = session;
  const [kind, setKind] = useState<MediaKind>('photo');
  const [isAudioEnabled, setIsAudioEnabled] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [sheet, setSheet] = useState<CaptureSheet | null>(settings.tags ? null : 'tags');
  const ghostOpacity = useSharedValue(DEFAULT_GHOST_OPACITY);
  const referenceItem = useMediaItem(settings.referenceMediaId).data;
  const reference = referenceItem?.patientId === patient.id ? referenceItem : null;
  const lastShot = useShots().findLast(
    (shot) => shot.details.patientId === patient.id && shot.status !== 'failed',
  );

  const handleRef = useRef<CameraHandle>(null);
  const access = useCameraAccess();
  const camera = useCamera(handleRef);
  const exits = useCaptureExits(patient.id, camera, session);
  const shutter = useShutter({
    patientId: patient.id,
    visitId: chosenVisit?.id ?? null,
    kind,
    camera,
    session,
    onMissingTags: () => setSheet('tags'),
  });

  const isRecording = camera.recordingStartedAt !== null;
  const hasCamera =
    access.permission === 'granted' &&
    !access.error &&
    (isRecording || platform.camera.isAvailableInWindow());
  const hasSeries = kind === 'photo' && session.views.length > 0;
  const currentView = hasSeries ? session.currentView : undefined;

  const tagChips = <TagChips tags={settings.tags} isDisabled={isRecording} onPress={setSheet} />;
  const strip = hasSeries && (
    <SeriesStrip session={session} photos={photos} isVertical={isLandscape} />
  );

  return (
    <>
      <CaptureHeader
        patient={patient}
        olderVisitDate={olderVisitDate}
        views={session.views}
        tagChips={isSplit && hasCamera && tagChips}
        onClose={exits.closeScreen}
        onDone={exits.finishSession}
      />
      {hasCamera ? (
        <View className={clsx('flex-1', isLandscape && 'flex-row', isSplit && 'pb-6 pt-3')}>
          {isLandscape && <View className={isSplit ? 'w-[116px]' : 'w-20'}>{strip}</View>}
          <Viewfinder
            settings={settings}
            outline={findBuiltInView(currentView?.viewName ?? '')?.outline}
            reference={reference}
            ghostOpacity={ghostOpacity}
            blinkOpacity={shutter.blinkOpacity}
            preview={
              isFocused && (
                <LiveCamera
                  key={`${kind}-${settings.cameraFacing}`}
                  ref={handleRef}
                  kind={kind}
                  facing={settings.cameraFacing}
                  flashMode={settings.flashMode}
                  isAudioEnabled={isAudioEnabled}
                  onReadyChange={setIsCameraReady}
                  onError={access.reportFailure}
                />
              )
            }
            header={
              <>
                {!isSplit && tagChips}
                {camera.recordingStartedAt !== null && (
                  <RecordingTimer startedAt={camera.recordingStartedAt} />
                )}
                <CaptureNotices
                  olderVisitDate={olderVisitDate}
                  remainingCapacity={shutter.remainingCapacity}
                  reference={reference}
                />
              </>
            }
            footer={
              <>
                {hasSeries && <ViewHint session={session} />}
                {reference && (
                  <ReferenceBar
                    reference={reference}
                    opacity={ghostOpacity}
                    onPress={() => setSheet('reference')}
                  />
                )}
              </>
            }
          />
          {!isLandscape && strip}
          <CameraControlBar
            kind={kind}
            session={session}
            camera={camera}
            hasReference={reference !== null}
            isAudioEnabled={isAudioEnabled}
            onChangeKind={setKind}
            onToggleAudio={async () =>
              setIsAudioEnabled(!isAudioEnabled && (await requestMicrophone(platform)))
            }
            onOpenSheet={setSheet}
            shutter={
              <ShutterButton
                kind={kind}
                isRecording={isRecording}
                isDisabled={!isCameraReady}
                onPress={shutter.pressShutter}
              />
            }
            lastShot={
              <LastShotButton shot={lastShot} isDisabled={isRecording} onOpen={exits.openItem} />
            }
          />
        </View>
      ) : (
        <CameraUnavailable access={access} />
      )}
      {hasCamera && sheet && (
        <CaptureSheets
          sheet={sheet}
          patientId={patient.id}
          session={session}
          photos={photos}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
