import { fromByteArray } from 'base64-js';

import { expoCryptography } from '../../src/platform/expo/cryptography';
import { ExpoVideoPlayer } from '../../src/platform/expo/ExpoVideoPlayer';
import { createNetwork } from '../../src/platform/expo/network';
import { createOpenIdClient } from '../../src/platform/expo/openIdClient';
import type { AppPlatform, Clock } from '../../src/platform/types';
import type { BrowserControls, SystemState } from '../controls';
import type { DevEnvironment } from '../environment';
import { createFakeBilling } from '../fakeBilling';
import { hidePanel, setPanelOpen } from '../panel/panelStore';
import { getServiceUrl } from '../ports';
import { createBrowserCamera } from './camera/createBrowserCamera';
import { preserveCoveredScreenLayout } from './coveredScreens';
import { DateInput } from './DateInput';
import {
  browserDocumentPicker,
  createBrowserMediaPicker,
  createBrowserSharing,
} from './fileDialogs';
import { createBrowserFileStore } from './files';
import { createBrowserImageProcessor, createBrowserVideoProcessor } from './mediaProcessors';
import { createBrowserPrinter } from './printer';
import { completeRequestedReset, requestReset } from './reset';
import { createSimulationStore } from './simulation';
import { createBrowserSqliteDriver } from './sqlite';
import {
  browserSecureStore,
  createBrowserLifecycle,
  createSimulatedAuthentication,
  createSimulatedMotionSensor,
} from './system';
import { createBrowserViewCapturer } from './viewCapturer';

/** The Expo adapters that work in a browser, and stand-ins for the others. */
export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  await completeRequestedReset();
  preserveCoveredScreenLayout();

  const simulation = createSimulationStore();
  if (!simulation.getState().isPanelVisible) {
    hidePanel();
  }
  const systemState: SystemState = { isScreenProtected: false, settingsOpenCount: 0 };
  const files = await createBrowserFileStore(simulation);
  const sqlite = createBrowserSqliteDriver(simulation);
  const lifecycle = createBrowserLifecycle();
  const clock: Clock = {
    getTime: () => Date.now() + simulation.getState().clockOffsetMilliseconds,
  };
  const billing = createFakeBilling(clock, localStorage);
  const syncUrl = getServiceUrl(location.host, 'sync');

  const platform: AppPlatform = {
    authentication: createSimulatedAuthentication(simulation),
    billing,
    camera: await createBrowserCamera(files, simulation),
    clock,
    crypto: expoCryptography,
    DatePicker: DateInput,
    documents: browserDocumentPicker,
    files,
    images: createBrowserImageProcessor(files),
    lifecycle,
    mediaPicker: createBrowserMediaPicker(files),
    motion: createSimulatedMotionSensor(simulation),
    network: createNetwork(),
    openId: createOpenIdClient((openPrompt) => openPrompt(), expoCryptography.createUuid),
    printer: createBrowserPrinter(files, getServiceUrl(location.host, 'print')),
    screenPrivacy: {
      async setProtectionEnabled(isEnabled) {
        systemState.isScreenProtected = isEnabled;
      },
    },
    secureStore: browserSecureStore,
    server: { defaultUrl: syncUrl, allowsHttp: true },
    sharing: createBrowserSharing(files),
    sqlite,
    systemSettings: {
      // The dev panel holds the permissions, as the system's settings do on a device.
      async openAppSettings() {
        systemState.settingsOpenCount++;
        setPanelOpen(true);
      },
    },
    VideoPlayer: ExpoVideoPlayer,
    videos: createBrowserVideoProcessor(files),
    viewCapturer: createBrowserViewCapturer(files),
  };

  function advanceClock(milliseconds: number): void {
    const { clockOffsetMilliseconds } = simulation.getState();
    simulation.setState({ clockOffsetMilliseconds: clockOffsetMilliseconds + milliseconds });
  }

  const controls: BrowserControls = {
    updateSimulation: (changes) => void simulation.setState(changes),
    advanceClock,
    async suspendApp(milliseconds) {
      lifecycle.setState('background');
      // The app renders its background state before any time passes.
      await new Promise(requestAnimationFrame);
      advanceClock(milliseconds);
      lifecycle.setState('active');
    },
    setLifecycleState: lifecycle.setState,
    getSystemState: () => systemState,
    listFiles: (directory) => files.listPaths(directory ? `${directory}/` : ''),
    readFileAsBase64: async (path) => fromByteArray(await files.readBytes(path)),
    executeQuery: (sql, parameters = []) => sqlite.getConnection().executeQuery(sql, parameters),
    resetDevice: requestReset,
  };

  return { platform, billing, syncUrl, browser: { simulation, controls } };
}
