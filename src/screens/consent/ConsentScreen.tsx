import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/buttons/IconButton';
import { Badge } from '../../components/feedback/Badge';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useAction } from '../../hooks/useAction';
import { useConsents } from '../../hooks/useConsent';
import { usePatient } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { findCurrentConsent, SCOPE_LABELS } from '../../models/consent';
import { formatDate } from '../../models/dates';
import type { Consent } from '../../models/records';
import { withdrawConsent } from '../../services/consent/consent';
import { confirmAction } from '../../stores/dialogStore';
import { ConsentDetailSheet } from './ConsentDetailSheet';
import { ConsentFormSheet } from './ConsentFormSheet';

const SCOPE_SUMMARIES = {
  care: 'Photos may be used for care only.',
  teaching: 'Photos may be used for care and, without identifiers, for teaching.',
  publication:
    'Photos may be used for care and, without identifiers, for teaching and publication.',
};

const SCOPE_ICONS = { care: 'consent', teaching: 'teaching', publication: 'publication' } as const;

function ConsentHistory({ history }: { history: Consent[] }): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const openConsent = history.find((consent) => consent.id === openId);
  const withdraw = useAction('Could not withdraw the consent', withdrawConsent);
  const currentConsent = findCurrentConsent(history);

  async function confirmWithdrawal(consent: Consent): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw consent?',
      message:
        'Photos can then be exported for care only. The signed consent stays in the history.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) await withdraw.run(consent);
  }

  function renderStatus(consent: Consent): ReactElement {
    if (consent === currentConsent) return <Badge variant="success" label="Current" />;
    return consent.withdrawnOn ? (
      <Badge variant="warning" label="Withdrawn" />
    ) : (
      <Badge variant="neutral" label="Replaced" />
    );
  }

  return (
    <>
      {currentConsent ? (
        <Banner variant="success" message={SCOPE_SUMMARIES[currentConsent.scope]} />
      ) : (
        <Banner
          variant="warning"
          message="Consent was withdrawn. Photos can be exported for care only."
        />
      )}
      <ListGroup header="History">
        {history.map((consent) => (
          <ListRow
            key={consent.id}
            icon={SCOPE_ICONS[consent.scope]}
            iconColor={consent === currentConsent ? 'green' : 'gray'}
            title={SCOPE_LABELS[consent.scope]}
            subtitle={`${formatDate(consent.date)} · ${consent.signerName} (${consent.relationship})`}
            accessory="none"
            trailing={renderStatus(consent)}
            onPress={() => setOpenId(consent.id)}
          />
        ))}
      </ListGroup>
      {currentConsent && (
        <ListGroup>
          <ListRow
            tone="destructive"
            title="Withdraw consent"
            onPress={() => confirmWithdrawal(currentConsent)}
          />
        </ListGroup>
      )}
      {openConsent && <ConsentDetailSheet consent={openConsent} onClose={() => setOpenId(null)} />}
    </>
  );
}

export function ConsentScreen(): ReactElement {
  const navigation = useNavigation();
  const { patientId } = useRouteParams('Consent');
  const { data: patient } = usePatient(patientId);
  const consents = useConsents(patientId);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const recordAction = {
    label: 'Record consent',
    icon: 'add',
    onPress: () => setIsFormOpen(true),
  } as const;
  const hasHistory = Boolean(consents.data?.length);

  function renderContent(): ReactElement {
    if (consents.isError)
      return (
        <ErrorState
          title="Could not load consent"
          error={consents.error}
          onRetry={consents.refetch}
        />
      );
    if (consents.isPending) return <ListSkeleton label="Loading consent" rowCount={2} />;
    if (hasHistory) return <ConsentHistory history={consents.data} />;
    return (
      <EmptyState
        icon="signature"
        title="No consent on file"
        message="You can capture and export for care without it. Teaching and publication need a signature."
        action={recordAction}
      />
    );
  }

  return (
    <Page
      title="Consent"
      subtitle={patient?.displayName}
      onBack={navigation.goBack}
      actions={hasHistory && <IconButton variant="filled" {...recordAction} />}
    >
      {renderContent()}
      {isFormOpen && (
        <ConsentFormSheet patientId={patientId} onClose={() => setIsFormOpen(false)} />
      )}
    </Page>
  );
}
