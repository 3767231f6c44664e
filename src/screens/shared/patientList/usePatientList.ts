import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { usePatientListWindow } from '../../../hooks/usePatients';
import {
  getWindowOffset,
  type PatientListWindow,
  type PatientSort,
} from '../../../models/patientList';

export interface PatientListState {
  query: UseQueryResult<PatientListWindow>;
  searchText: string;
  /** Changes when the list must start from the top again. */
  listKey: string;
  /** Moves the loaded window so that it holds the patients around `position`. */
  loadAround: (position: number) => void;
}

export function usePatientList(sort: PatientSort, searchText: string): PatientListState {
  const listKey = `${sort}:${searchText}`;
  const [offset, setOffset] = useState(0);
  const [previousListKey, setPreviousListKey] = useState(listKey);
  if (listKey !== previousListKey) {
    setPreviousListKey(listKey);
    setOffset(0);
  }
  const query = usePatientListWindow({ sort, searchText, offset });

  return {
    query,
    searchText,
    listKey,
    loadAround: (position) => setOffset(getWindowOffset(position)),
  };
}
