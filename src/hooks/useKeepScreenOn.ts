import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the caller is mounted. */
export function useKeepScreenOn(): void {
  // On Android, deactivation rejects if the activity has been destroyed by then.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
