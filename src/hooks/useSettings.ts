import type { UseQueryResult } from '@tanstack/react-query';

import type { Settings } from '../models/settings';
import { getSettings, updateSettings } from '../services/settings';
import { getStorageUsage, type StorageUsage } from '../services/storage';
import { getPlan, type Plan } from '../services/subscription/plan';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useLibraryQuery(['settings'], getSettings);
}

export function useUpdateSettings(): Action<[changes: Partial<Settings>], void> {
  return useAction('Could not save the setting', updateSettings);
}

export function usePlan(): UseQueryResult<Plan> {
  return useLibraryQuery(['plan'], getPlan);
}

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useLibraryQuery(['storageUsage'], getStorageUsage);
}
