import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppMark } from '../../components/brand/AppMark';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useLayout } from '../../theme/useLayout';
import { PatientDetail } from '../patientDetail/PatientDetail';
import { PatientFormSheet } from '../shared/PatientFormSheet';
import { PatientSidebar } from './PatientSidebar';

function WelcomePane(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-1.5 px-8">
      <AppMark size={88} />
      <Text role="heading" variant="title2" className="mt-5 text-center">
        The same view, every visit
      </Text>
      <Text variant="subhead" tone="secondary" className="max-w-[340px] text-center">
        Add or choose a patient to see their visits, take photos and compare them.
      </Text>
    </View>
  );
}

interface PatientBrowserProps {
  patientId: string | null;
  onSelect: (patientId: string) => void;
  onDeselect: () => void;
}

/**
 * The list beside the detail in a wide window, and one of them in a narrow one. The detail keeps
 * its position in the tree, so a rotation keeps its filters, selection and open sheets.
 */
export function PatientBrowser({
  patientId,
  onSelect,
  onDeselect,
}: PatientBrowserProps): ReactElement {
  const { isSplit } = useLayout();
  const [isAddingPatient, setIsAddingPatient] = useState(false);

  return (
    <View className="flex-1 flex-row">
      {(isSplit || !patientId) && (
        <View className={clsx(isSplit ? 'w-sidebar border-r border-separator' : 'flex-1')}>
          <Screen background="card" edges={isSplit ? ['top', 'left'] : ['top', 'left', 'right']}>
            <PatientSidebar
              selectedId={patientId}
              onSelect={onSelect}
              onAddPatient={() => setIsAddingPatient(true)}
            />
          </Screen>
        </View>
      )}
      {(isSplit || !!patientId) && (
        <Screen edges={isSplit ? ['top', 'right'] : ['top', 'left', 'right']}>
          {patientId ? (
            <PatientDetail key={patientId} patientId={patientId} onClose={onDeselect} />
          ) : (
            <WelcomePane />
          )}
        </Screen>
      )}
      {isAddingPatient && (
        <PatientFormSheet onSaved={onSelect} onClose={() => setIsAddingPatient(false)} />
      )}
    </View>
  );
}
