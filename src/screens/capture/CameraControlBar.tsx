import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import type { MediaKind } from '../../models/media';
import { useLayout } from '../../theme/useLayout';
import { FlashButton, GuideButton, KindSwitch } from './cameraButtons';
import type { CameraControls } from './useCamera';
import type { CaptureSession } from './useCaptureSession';

/** The window height from which every control fits in one column. */
const SINGLE_COLUMN_HEIGHT = 700;

interface CameraControlBarProps {
  kind: MediaKind;
  session: CaptureSession;
  camera: CameraControls;
  hasReference: boolean;
  isAudioEnabled: boolean;
  shutter: ReactNode;
  lastShot: ReactNode;
  onChangeKind: (kind: MediaKind) => void;
  onToggleAudio: () => Promise<void>;
  onOpenSheet: (sheet: 'reference' | 'series') => void;
}

/** Two rows beneath a portrait frame, or one or two columns beside a landscape one. */
export function CameraControlBar({
  kind,
  session,
  camera,
  hasReference,
  isAudioEnabled,
  shutter,
  lastShot,
  onChangeKind,
  onToggleAudio,
  onOpenSheet,
}: CameraControlBarProps): ReactElement {
  const { isLandscape, height } = useLayout();
  const { settings, updateSettings } = session;
  const isRecording = camera.recordingStartedAt !== null;

  async function switchKind(nextKind: MediaKind): Promise<void> {
    await camera.finishCapturing();
    onChangeKind(nextKind);
  }

  async function switchCamera(): Promise<void> {
    await camera.finishCapturing();
    updateSettings({ cameraFacing: settings.cameraFacing === 'back' ? 'front' : 'back' });
  }

  const leadingTools = (
    <>
      <FlashButton
        value={settings.flashMode}
        kind={kind}
        onChange={(flashMode) => updateSettings({ flashMode })}
      />
      {kind === 'photo' ? (
        <IconButton
          variant="glass"
          icon="series"
          label="Series"
          isActive={!!session.plan}
          onPress={() => onOpenSheet('series')}
        />
      ) : (
        <IconButton
          variant="glass"
          icon={isAudioEnabled ? 'mic' : 'micOff'}
          label="Record sound"
          isActive={isAudioEnabled}
          isDisabled={isRecording}
          onPress={onToggleAudio}
        />
      )}
    </>
  );
  const trailingTools = (
    <>
      <GuideButton value={settings.guide} onChange={(guide) => updateSettings({ guide })} />
      <IconButton
        variant="glass"
        icon="layers"
        label="Reference"
        isActive={hasReference}
        onPress={() => onOpenSheet('reference')}
      />
    </>
  );
  const kindSwitch = (
    <KindSwitch
      value={kind}
      isVertical={isLandscape}
      isDisabled={isRecording}
      onChange={switchKind}
    />
  );
  const facingButton = (
    <IconButton
      variant="glass"
      icon="flipCamera"
      label={settings.cameraFacing === 'back' ? 'Use front camera' : 'Use back camera'}
      isDisabled={isRecording}
      onPress={switchCamera}
    />
  );

  if (isLandscape) {
    const isSingleColumn = height >= SINGLE_COLUMN_HEIGHT;
    return (
      <View
        className={clsx(
          'items-center justify-center',
          isSingleColumn ? 'w-32 gap-7' : 'flex-row gap-4 px-4',
        )}
      >
        <View className="gap-3">
          {leadingTools}
          {trailingTools}
        </View>
        <View className={clsx('items-center', isSingleColumn ? 'gap-3' : 'gap-1.5')}>
          {shutter}
          {kindSwitch}
          {facingButton}
          {lastShot}
        </View>
      </View>
    );
  }

  return (
    <View className="w-full max-w-sheet gap-3 self-center px-3 py-3">
      <View className="flex-row items-center justify-between">
        <View className="flex-row gap-2">{leadingTools}</View>
        {kindSwitch}
        <View className="flex-row gap-2">{trailingTools}</View>
      </View>
      <View className="flex-row items-center justify-between">
        {lastShot}
        {shutter}
        {facingButton}
      </View>
    </View>
  );
}
