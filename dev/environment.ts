import type { AppPlatform } from '../src/platform/types';
import type { SimulationStore } from './browser/simulation';
import type { BrowserControls } from './controls';
import type { FakeBilling } from './fakeBilling';

/** What the dev entry runs the app on. */
export interface DevEnvironment {
  platform: AppPlatform;
  billing: FakeBilling;
  syncUrl: string;
  /** Null on a phone, whose capabilities are real. */
  browser: { simulation: SimulationStore; controls: BrowserControls } | null;
}
