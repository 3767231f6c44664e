import type { ReactElement } from 'react';

import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { IntroHeader } from '../../../components/layout/IntroHeader';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { formatServerUrl, type SyncAccount } from '../../../models/sync';
import { formatCount } from '../../../models/text';
import type { AccountSwitch } from '../../../services/sync/setUp';

interface SwitchAccountStepProps {
  account: SyncAccount;
  accountSwitch: AccountSwitch;
  onConfirm: () => Promise<void>;
}

function AccountRow({ label, account }: { label: string; account: SyncAccount }): ReactElement {
  const server = formatServerUrl(account.serverUrl);
  return (
    <ListRow
      overline={label}
      title={account.email ?? server}
      subtitle={account.email ? server : undefined}
    />
  );
}

export function SwitchAccountStep({
  account,
  accountSwitch,
  onConfirm,
}: SwitchAccountStepProps): ReactElement {
  const { previousAccount, patientCount, itemCount, missingOriginalCount } = accountSwitch;
  const contents = `${formatCount(patientCount, 'patient')} and ${formatCount(itemCount, 'photo or video', 'photos and videos')}`;
  const isRecreated =
    account.email !== null &&
    account.email === previousAccount.email &&
    account.serverUrl === previousAccount.serverUrl;
  const reason = isRecreated
    ? 'The cloud copy that this device last synced with has been deleted.'
    : 'This device last synced with another account, or with one that has been deleted.';
  return (
    <>
      <IntroHeader
        icon="cloudUpload"
        title="Upload to this account?"
        message={`${reason} ${contents} would be uploaded.`}
      />
      <ListGroup>
        {!isRecreated && <AccountRow label="Last synced with" account={previousAccount} />}
        <AccountRow label="Signed in now" account={account} />
      </ListGroup>
      {missingOriginalCount > 0 && (
        <Banner
          variant="warning"
          message={`The originals of ${formatCount(missingOriginalCount, 'more item')} are not on this device and cannot be uploaded from it.`}
        />
      )}
      <Button size="large" label="Upload to this account" onPress={onConfirm} />
    </>
  );
}
