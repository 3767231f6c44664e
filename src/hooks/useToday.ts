import { useSyncExternalStore } from 'react';

import { getLocalDate, type CalendarDate } from '../models/dates';
import { usePlatform } from '../platform/PlatformContext';

/** Returns today's date, and renders again when the app resumes on a later day. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = usePlatform();
  return useSyncExternalStore(lifecycle.subscribeToState, () => getLocalDate(clock.getTime()));
}
