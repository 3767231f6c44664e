import { createAuthentication } from './expo/authentication';
import { createCamera } from './expo/camera';
import { expoCryptography } from './expo/cryptography';
import { createDocumentPicker } from './expo/documentPicker';
import { ExpoVideoPlayer } from './expo/ExpoVideoPlayer';
import { createFileStore } from './expo/fileStore';
import { createImageProcessor } from './expo/imageProcessor';
import { withJpegVerification } from './expo/jpegVerification';
import { createLifecycle } from './expo/lifecycle';
import { createMediaPicker } from './expo/mediaPicker';
import { expoMotionSensor } from './expo/motionSensor';
import { NativeDatePicker } from './expo/NativeDatePicker';
import { createNetwork } from './expo/network';
import { createOpenIdClient } from './expo/openIdClient';
import { createPrinter } from './expo/printer';
import { expoScreenPrivacy } from './expo/screenPrivacy';
import { expoSecureStore } from './expo/secureStore';
import { createSharing } from './expo/sharing';
import { createSqliteDriver } from './expo/sqlite';
import { expoSystemSettings } from './expo/systemSettings';
import { createVideoProcessor } from './expo/videoProcessor';
import { createViewCapturer } from './expo/viewCapturer';
import { systemClock } from './systemClock';
import type { AppPlatform } from './types';
import { unreachableBilling } from './unreachableBilling';

/** Assembles the adapters of an iOS or Android device. */
export function createDevicePlatform(): AppPlatform {
  const { createUuid } = expoCryptography;
  const { lifecycle, trackPrompt } = createLifecycle();
  const files = createFileStore(createUuid);
  const jpegFiles = withJpegVerification(files);

  return {
    authentication: createAuthentication(trackPrompt),
    billing: unreachableBilling,
    camera: createCamera(files, trackPrompt),
    clock: systemClock,
    crypto: expoCryptography,
    documents: createDocumentPicker(trackPrompt),
    files,
    images: createImageProcessor(jpegFiles),
    lifecycle,
    mediaPicker: createMediaPicker(files, trackPrompt),
    motion: expoMotionSensor,
    network: createNetwork(),
    openId: createOpenIdClient(trackPrompt, createUuid),
    printer: createPrinter(files, trackPrompt),
    screenPrivacy: expoScreenPrivacy,
    secureStore: expoSecureStore,
    server: { defaultUrl: process.env.EXPO_PUBLIC_SYNC_SERVER_URL || null, allowsHttp: false },
    sharing: createSharing(files, trackPrompt),
    sqlite: createSqliteDriver(),
    systemSettings: expoSystemSettings,
    videos: createVideoProcessor(jpegFiles),
    viewCapturer: createViewCapturer(files, createUuid),
    DatePicker: NativeDatePicker,
    VideoPlayer: ExpoVideoPlayer,
  };
}
