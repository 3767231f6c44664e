import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useMemo, useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '../../components/buttons/Button';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { useAction } from '../../hooks/useAction';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { ProgressiveTimeline } from '../../hooks/useVisits';
import type { PatientProfile } from '../../models/patient';
import { filterTimeline, type MediaFilter, type TimelineVisit } from '../../models/timeline';
import { getPlan } from '../../services/subscription/plan';
import { openPaywall } from '../../stores/paywallStore';
import { useLayout } from '../../theme/useLayout';
import { ComparisonList } from '../compare/ComparisonList';
import { DetailSheets, type DetailSheet } from './DetailSheets';
import { PatientHeader, PatientHero } from './PatientHeader';
import { PatientMenu } from './PatientMenu';
import { PatientOverview } from './PatientOverview';
import { SelectionToolbar } from './SelectionToolbar';
import { TagFilter } from './TagFilter';
import { TimelinePlaceholder } from './TimelinePlaceholder';
import { useMediaSelection } from './useMediaSelection';
import { VisitList } from './VisitList';

type Tab = 'visits' | 'comparisons';

const TABS: { value: Tab; label: string }[] = [
  { value: 'visits', label: 'Visits' },
  { value: 'comparisons', label: 'Comparisons' },
];
const NO_VISITS: TimelineVisit[] = [];

interface PatientRecordProps {
  patient: PatientProfile;
  timeline: ProgressiveTimeline;
  onDelete: () => void;
  onBack: () => void;
}

export function PatientRecord({
  patient,
  timeline,
  onDelete,
  onBack,
}: PatientRecordProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const checkPlan = useAction('Could not start selecting', getPlan);
  const scrollOffset = useSharedValue(0);
  const [tab, setTab] = useState<Tab>('visits');
  const [filter, setFilter] = useState<MediaFilter>({});
  const [sheet, setSheet] = useState<DetailSheet | null>(null);

  const patientId = patient.id;
  const visits = (!timeline.error && timeline.data?.visits) || NO_VISITS;
  const filteredVisits = useMemo(() => filterTimeline(visits, filter), [visits, filter]);
  const selection = useMediaSelection(filteredVisits);
  const hasItems = visits.some((visit) => visit.items.length > 0);
  useAndroidBack(selection.isActive, selection.stopSelecting);

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    scrollOffset.set(nativeEvent.contentOffset.y);
  }

  function showTab(nextTab: Tab): void {
    if (nextTab === tab) return;
    scrollOffset.set(0);
    selection.stopSelecting();
    setTab(nextTab);
  }

  function showAllVisits(): void {
    showTab('visits');
    setFilter({});
  }

  async function startSelecting(): Promise<void> {
    // A subscription expires without a commit, so a cached plan can be outdated.
    const outcome = await checkPlan.run();
    if (!outcome.isSuccess) return;
    if (!outcome.result.isSubscribed) return openPaywall('batch');
    showTab('visits');
    selection.startSelecting();
  }

  const header = (
    <View className={clsx('gap-3 pb-2', isTablet ? 'px-6 pt-1' : 'px-4')}>
      {!isTablet && <PatientHero patient={patient} scrollOffset={scrollOffset} />}
      <PatientOverview
        patient={patient}
        visits={visits}
        onAddVisit={() => setSheet({ name: 'visit' })}
        onImport={() => setSheet({ name: 'import' })}
      />
      <View
        className={clsx(
          '-mt-0.5',
          isTablet && 'flex-row flex-wrap items-center justify-between gap-x-4',
        )}
      >
        {!patient.isRecovered && (
          <SegmentedControl
            label="Show"
            fitsContent={isTablet}
            options={TABS}
            value={tab}
            onChange={showTab}
          />
        )}
        {tab === 'visits' && hasItems && (
          <View className="shrink flex-row flex-wrap gap-x-2">
            <TagFilter
              kind="location"
              visits={visits}
              selectedIds={filter.locationIds}
              onChange={(locationIds) => setFilter({ ...filter, locationIds })}
            />
            <TagFilter
              kind="procedure"
              visits={visits}
              selectedIds={filter.procedureIds}
              onChange={(procedureIds) => setFilter({ ...filter, procedureIds })}
            />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <>
      <PatientHeader patient={patient} scrollOffset={scrollOffset} onBack={onBack}>
        {selection.isActive ? (
          <Button label="Done" onPress={selection.stopSelecting} />
        ) : (
          <>
            {hasItems && <Button label="Select" variant="card" onPress={startSelecting} />}
            <PatientMenu patient={patient} onOpenSheet={setSheet} onDelete={onDelete} />
          </>
        )}
      </PatientHeader>
      {tab === 'comparisons' ? (
        <ComparisonList patientId={patientId} header={header} onScroll={handleScroll} />
      ) : (
        <VisitList
          patient={patient}
          visits={filteredVisits}
          firstVisitDate={timeline.data?.firstVisitDate}
          selection={selection}
          onScroll={handleScroll}
          header={header}
          placeholder={
            <TimelinePlaceholder
              timeline={timeline}
              onCapture={() => navigation.navigate('Capture', { patientId })}
              onClearFilters={showAllVisits}
            />
          }
          onOpenItem={(mediaId) =>
            navigation.navigate('MediaViewer', { patientId, mediaId, filter })
          }
          onOpenSheet={setSheet}
        />
      )}
      {selection.isActive && <SelectionToolbar patient={patient} selection={selection} />}
      {sheet && (
        <DetailSheets
          sheet={sheet}
          patient={patient}
          onVisitAdded={showAllVisits}
          onDeletePatient={onDelete}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
