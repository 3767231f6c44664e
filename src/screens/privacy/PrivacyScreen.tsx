import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';

const STATEMENTS: ComponentProps<typeof ListRow>[] = [
  {
    icon: 'eyeOff',
    iconColor: 'blue',
    title: 'Sameframe collects nothing',
    subtitle:
      'There are no analytics, no tracking and no account with us. With sync off, the app contacts only the app store, about your subscription.',
  },
  {
    icon: 'photos',
    iconColor: 'teal',
    title: 'Apart from your photo library',
    subtitle:
      'Photos and videos stay inside Sameframe. They are left out of iCloud and Android device backups, so use Backup or sync to keep a second copy.',
  },
  {
    icon: 'key',
    iconColor: 'orange',
    title: 'Only your devices can read a copy',
    subtitle:
      'Sync and backups are encrypted on this device with your recovery key. The server never has that key.',
  },
  {
    icon: 'share',
    iconColor: 'indigo',
    title: 'Exports carry no hidden details',
    subtitle:
      'Shared files have no location or camera data, and no patient name in the file name. Once shared, a file is outside Sameframe’s protection.',
  },
  {
    icon: 'deleteForever',
    iconColor: 'red',
    title: 'Deleted means deleted',
    subtitle:
      'After 30 days in Trash, or when you delete permanently, a record is erased from this device and from your synced devices. Backups that you made earlier still hold it.',
  },
];

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Page
      title="Your privacy"
      subtitle="Patient records belong to you and your patients."
      onBack={navigation.goBack}
    >
      <ListGroup>
        {STATEMENTS.map((statement) => (
          <ListRow key={statement.title} className="py-1.5" {...statement} />
        ))}
      </ListGroup>
    </Page>
  );
}
