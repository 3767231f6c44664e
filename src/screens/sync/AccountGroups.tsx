import type { ReactElement } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useAction } from '../../hooks/useAction';
import { formatServerUrl, type SyncAccount } from '../../models/sync';
import { formatCount } from '../../models/text';
import type { ServiceContext } from '../../services/context';
import { deleteCloudCopy, signOut } from '../../services/sync/controls';
import { getLibraryContents } from '../../services/sync/status';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

async function confirmAndSignOut(context: ServiceContext): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message: 'Sync turns off. Your records stay on this device and in the cloud copy.',
    confirmLabel: 'Sign out',
  });
  if (isConfirmed) await signOut(context);
}

async function confirmAndDeleteCloudCopy(context: ServiceContext): Promise<void> {
  const { missingOriginalCount } = await getLibraryContents(context);
  const consequence =
    missingOriginalCount > 0
      ? `The originals of ${formatCount(missingOriginalCount, 'item')} are not on this device, and are lost unless another device has them.`
      : 'The records on this device are kept.';
  const isConfirmed = await confirmAction({
    title: 'Delete the cloud copy?',
    message: `Everything on the server is erased and all your devices are signed out. ${consequence}`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteCloudCopy(context);
  showToast({ kind: 'success', message: 'Cloud copy deleted' });
}

interface AccountGroupsProps {
  account: SyncAccount;
}

/** The signed-in account, and the two ways to leave it. */
export function AccountGroups({ account }: AccountGroupsProps): ReactElement {
  const signOutAction = useAction('Could not sign out', confirmAndSignOut);
  const deleteAction = useAction('Could not delete the cloud copy', confirmAndDeleteCloudCopy);
  return (
    <>
      <ListGroup header="Account">
        {account.email !== null && <ListRow title="Signed in as" value={account.email} />}
        <ListRow title="Server" value={formatServerUrl(account.serverUrl)} />
        <ListRow
          tone="action"
          title="Sign out"
          isLoading={signOutAction.isRunning}
          onPress={signOutAction.run}
        />
      </ListGroup>
      <ListGroup footer="Erases your records from the server. Each device keeps what it has.">
        <ListRow
          tone="destructive"
          title="Delete cloud copy"
          isLoading={deleteAction.isRunning}
          onPress={deleteAction.run}
        />
      </ListGroup>
    </>
  );
}
