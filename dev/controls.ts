import axios from 'axios';

import type { LifecycleState, SqlValue } from '../src/platform/types';
import type { ServiceContext } from '../src/services/context';
import { refreshEntitlement } from '../src/services/subscription/billing';
import type { Simulation } from './browser/simulation';
import type { DevEnvironment } from './environment';
import type { BillingOutcome } from './fakeBilling';
import { fillLibrary } from './samples/fillLibrary';
import { loadSampleData } from './samples/loadSampleData';
import type { SamplePatientName } from './samples/samplePatients';
import type { SyncFault } from './services/syncFaults';

export type SubscriptionState = 'none' | 'active' | 'lapsed';

/** Available on a phone and in a browser. */
export interface DevControls {
  /** Returns true once the app has opened its database. */
  isLaunched(): boolean;
  /** Adds the sample patients that the library does not have yet; by default all of them. */
  loadSampleData(patientNames?: SamplePatientName[]): Promise<void>;
  /** Adds photos, regardless of the free cap, until `itemCount` items are outside the trash. */
  fillLibrary(itemCount: number): Promise<void>;
  setBillingOutcome(outcome: BillingOutcome): void;
  /** Changes the store's subscription and lets the app read it. */
  setSubscription(state: SubscriptionState): Promise<void>;
  getServerFault(): Promise<SyncFault>;
  setServerFault(fault: SyncFault): Promise<void>;
  /** The next sync request of every device gets a 401. */
  expireSessions(): Promise<void>;
}

/** What the app has asked of the simulated system since its launch. */
export interface SystemState {
  isScreenProtected: boolean;
  settingsOpenCount: number;
}

export interface BrowserControls {
  updateSimulation(changes: Partial<Simulation>): void;
  advanceClock(milliseconds: number): void;
  setLifecycleState(state: LifecycleState): void;
  /** Moves the app to the background, advances the clock by `milliseconds` and returns to it. */
  suspendApp(milliseconds: number): Promise<void>;
  getSystemState(): SystemState;
  /** Returns the paths of the app's files, optionally only those under `directory`. */
  listFiles(directory?: string): Promise<string[]>;
  readFileAsBase64(path: string): Promise<string>;
  /** Runs `sql` in its own transaction. The app is not told about writes. */
  executeQuery(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  /** Deletes all data and reloads, like a reinstall. */
  resetDevice(): void;
}

interface ContextHolder {
  /** Throws until the app has launched. */
  getContext(): ServiceContext;
  setContext(context: ServiceContext): void;
}

declare global {
  interface Window {
    sameframeDev: DevControls & BrowserControls & ContextHolder;
  }
}

export function createDevControls({
  billing,
  syncUrl,
}: DevEnvironment): DevControls & ContextHolder {
  const syncServer = axios.create({ baseURL: syncUrl });
  let launchedContext: ServiceContext | null = null;

  function getContext(): ServiceContext {
    if (!launchedContext) {
      throw new Error('The app has not launched');
    }
    return launchedContext;
  }

  return {
    getContext,
    setContext(context) {
      launchedContext = context;
    },
    isLaunched: () => launchedContext !== null,
    loadSampleData: (patientNames) => loadSampleData(getContext(), patientNames),
    fillLibrary: (itemCount) => fillLibrary(getContext(), itemCount),
    setBillingOutcome: billing.setOutcome,
    async setSubscription(state) {
      billing.setSubscriptionActive(state !== 'none');
      if (state === 'lapsed') {
        billing.lapseSubscription();
      }
      await refreshEntitlement(getContext());
    },
    getServerFault: async () =>
      (await syncServer.get<{ fault: SyncFault }>('/dev/fault')).data.fault,
    async setServerFault(fault) {
      await syncServer.put('/dev/fault', { fault });
    },
    async expireSessions() {
      await syncServer.delete('/dev/sessions');
    },
  };
}
