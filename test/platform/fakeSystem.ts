import type {
  Clock,
  Lifecycle,
  LifecycleState,
  Network,
  SystemSettings,
} from '../../src/platform/types';

const INITIAL_TIME = Date.parse('2027-01-11T10:00:00Z');

function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => value,
    setValue(nextValue: Value) {
      value = nextValue;
      for (const listener of [...listeners]) listener(nextValue);
    },
    addListener(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export interface FakeClock extends Clock {
  setTime(time: number): void;
  advanceTime(milliseconds: number): void;
}

/** The time changes only through `setTime` and `advanceTime`. */
export function createFakeClock(): FakeClock {
  const time = createObservable(INITIAL_TIME);
  return {
    getTime: time.getValue,
    setTime: time.setValue,
    advanceTime: (milliseconds) => time.setValue(time.getValue() + milliseconds),
  };
}

export interface FakeLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
  setSystemPromptOpen(isOpen: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const state = createObservable<LifecycleState>('active');
  const isSystemPromptOpen = createObservable(false);
  return {
    getState: state.getValue,
    setState: state.setValue,
    subscribeToState: state.addListener,
    isSystemPromptOpen: isSystemPromptOpen.getValue,
    setSystemPromptOpen: isSystemPromptOpen.setValue,
  };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const isOnline = createObservable(true);
  return {
    isOnline: async () => isOnline.getValue(),
    setOnline: isOnline.setValue,
    subscribeToConnectivity: isOnline.addListener,
  };
}

export interface FakeSystemSettings extends SystemSettings {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const settings: FakeSystemSettings = {
    openCount: 0,
    async openAppSettings() {
      settings.openCount += 1;
    },
  };
  return settings;
}
