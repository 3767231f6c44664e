import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/text/Text';
import { useToday } from '../../../hooks/useToday';
import { formatPatientIdentifiers } from '../../../models/patient';
import {
  buildListEntries,
  formatVisitSummary,
  type PatientListEntry,
} from '../../../models/patientList';
import { cleanText, formatCount } from '../../../models/text';
import { AlphabetIndex } from './AlphabetIndex';
import { PatientRow, PatientRowSkeleton } from './PatientRow';
import type { PatientListState } from './usePatientList';

/** A shorter list fits on one screen. */
const MIN_INDEXED_PATIENT_COUNT = 6;
const INDEX_CLEARANCE = 16;

/** Reports rows at once, so the window follows a fast scroll. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface PatientListProps {
  list: PatientListState;
  /** Shows identifiers instead of visits, and disables "Recovered items". */
  isPicker?: boolean;
  selectedId?: string | null;
  onSelect: (patientId: string) => void;
}

/** Lays out every patient, and draws those in the loaded window. */
export function PatientList({
  list,
  isPicker = false,
  selectedId,
  onSelect,
}: PatientListProps): ReactElement {
  const { query, searchText, listKey, loadAround } = list;
  const { patientCount = 0, sections, offset = 0, patients } = query.data ?? {};
  const listRef = useRef<FlashListRef<PatientListEntry>>(null);
  const insets = useSafeAreaInsets();
  const today = useToday();
  const entries = useMemo(
    () => buildListEntries(patientCount, sections ?? []),
    [patientCount, sections],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  function loadAroundEntry(entryIndex: number): void {
    const position = entries
      .slice(entryIndex, entryIndex + 2)
      .find((entry) => typeof entry === 'number');
    if (position !== undefined) loadAround(position);
  }

  function jumpToSection(title: string): void {
    const index = entries.indexOf(title);
    loadAroundEntry(index);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderEntry({ item: entry }: { item: PatientListEntry }): ReactElement {
    if (typeof entry === 'string') {
      return (
        <Text
          role="heading"
          variant="footnote"
          tone="secondary"
          weight="semibold"
          className="px-4 pb-0.5 pt-2"
        >
          {entry}
        </Text>
      );
    }
    const patient = patients?.[entry - offset];
    if (!patient) return <PatientRowSkeleton />;
    const identifiers = isPicker || searchText ? formatPatientIdentifiers(patient) : '';
    return (
      <PatientRow
        patient={patient}
        subtitle={identifiers || formatVisitSummary(patient, today)}
        isSelected={patient.id === selectedId}
        isDisabled={isPicker && patient.isRecovered}
        onPress={() => onSelect(patient.id)}
      />
    );
  }

  if (query.isError)
    return (
      <ErrorState title="Could not load patients" error={query.error} onRetry={query.refetch} />
    );
  if (query.isPending || (patientCount === 0 && !searchText))
    return <ListSkeleton label="Loading patients" rowCount={8} />;
  if (patientCount === 0) {
    return (
      <EmptyState
        icon="search"
        title="No matching patients"
        message={`No name or record number contains “${cleanText(searchText)}”.`}
      />
    );
  }

  const hasIndex = !!sections?.length && patientCount >= MIN_INDEXED_PATIENT_COUNT;
  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={String}
        getItemType={(entry) => typeof entry}
        onViewableItemsChanged={({ viewableItems }) =>
          loadAroundEntry(viewableItems[0]?.index ?? entries.length)
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingBottom: insets.bottom,
          paddingRight: hasIndex ? INDEX_CLEARANCE : 0,
        }}
        ListFooterComponent={
          <Text variant="footnote" tone="secondary" className="py-5 text-center">
            {formatCount(patientCount, 'patient')}
          </Text>
        }
      />
      {hasIndex && <AlphabetIndex sections={sections} onJump={jumpToSection} />}
    </View>
  );
}
