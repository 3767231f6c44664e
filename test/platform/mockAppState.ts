import { AppState, type AppStateStatus } from 'react-native';

/** Starts `AppState` as active, and returns the function that changes it. */
export function mockAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  return (status) => {
    AppState.currentState = status;
    for (const listener of [...listeners]) listener(status);
  };
}
