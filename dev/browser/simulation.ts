import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type {
  AuthenticationResult,
  PermissionStatus,
  SecurityLevel,
} from '../../src/platform/types';

export const SIMULATION_STORAGE_KEY = 'sameframe-dev-simulation';

/** The state of the simulated device. It persists across a reload. */
export interface Simulation {
  securityLevel: SecurityLevel;
  /** `prompt` asks through the browser's confirmation dialog. */
  unlockOutcome: 'prompt' | Exclude<AuthenticationResult, 'unavailable'>;
  /** A write of more bytes than this fails, so 0 is a full disk. Writes do not reduce it. */
  freeByteCount: number;
  /** `write` fails every INSERT, UPDATE and DELETE; `open` fails the next launch. */
  databaseFault: 'none' | 'write' | 'open';
  clockOffsetMilliseconds: number;
  /** `webcam` uses the simulated camera when the computer has no webcam that it may use. */
  cameraSource: 'webcam' | 'simulated';
  /** What the simulated camera shows: a file name in `samples/photos`, without its extension. */
  cameraScene: string;
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  /** The result of a request for an `undetermined` or `denied` permission. */
  permissionAnswer: PermissionStatus;
  /** Null while the device lies flat. */
  rollDegrees: number | null;
  /** Read at launch. */
  isPanelVisible: boolean;
}

export type SimulationStore = StoreApi<Simulation>;

export const DEFAULT_SIMULATION: Simulation = {
  securityLevel: 'biometric',
  unlockOutcome: 'prompt',
  freeByteCount: 32_000_000_000,
  databaseFault: 'none',
  clockOffsetMilliseconds: 0,
  cameraSource: 'webcam',
  cameraScene: 'forearmExcision-2-close-up',
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  permissionAnswer: 'granted',
  rollDegrees: 0,
  isPanelVisible: true,
};

export function createSimulationStore(): SimulationStore {
  return createStore(persist(() => DEFAULT_SIMULATION, { name: SIMULATION_STORAGE_KEY }));
}
