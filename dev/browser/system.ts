import { createStore } from 'zustand';

import type {
  DeviceAuthentication,
  Lifecycle,
  LifecycleState,
  MotionSensor,
  SecureStore,
} from '../../src/platform/types';
import type { SimulationStore } from './simulation';

interface BrowserLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
}

/** Hiding the tab moves the app to the background. */
export function createBrowserLifecycle(): BrowserLifecycle {
  const store = createStore<LifecycleState>(() => 'active');
  document.addEventListener('visibilitychange', () => {
    store.setState(document.hidden ? 'background' : 'active');
  });
  return {
    getState: store.getState,
    setState: store.setState,
    subscribeToState: (listener) => store.subscribe((state) => listener(state)),
    isSystemPromptOpen: () => false,
  };
}

export function createSimulatedAuthentication(simulation: SimulationStore): DeviceAuthentication {
  return {
    getSecurityLevel: async () => simulation.getState().securityLevel,
    async authenticateUser(promptMessage) {
      const { securityLevel, unlockOutcome } = simulation.getState();
      if (securityLevel === 'none') {
        return 'unavailable';
      }
      if (unlockOutcome === 'prompt') {
        return confirm(promptMessage) ? 'success' : 'cancelled';
      }
      return unlockOutcome;
    },
  };
}

export function createSimulatedMotionSensor(simulation: SimulationStore): MotionSensor {
  return {
    subscribeToRoll(listener) {
      listener(simulation.getState().rollDegrees);
      return simulation.subscribe(({ rollDegrees }) => listener(rollDegrees));
    },
  };
}

export const browserSecureStore: SecureStore = {
  getValue: async (key) => localStorage.getItem(`secure-store/${key}`),
  setValue: async (key, value) => localStorage.setItem(`secure-store/${key}`, value),
  deleteValue: async (key) => localStorage.removeItem(`secure-store/${key}`),
};
